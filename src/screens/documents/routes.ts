import type { ScreenDefinitions } from '../../navigation/routes';
import { DocumentListScreen } from './DocumentListScreen';
import { DocumentPreviewScreen } from './DocumentPreviewScreen';

export type DocumentRoutes = {
  Documents: { visitId: string };
  DocumentPreview: { visitId: string; documentId: string };
};

export const documentScreens: ScreenDefinitions<DocumentRoutes> = {
  Documents: { component: DocumentListScreen },
  DocumentPreview: { component: DocumentPreviewScreen },
};
