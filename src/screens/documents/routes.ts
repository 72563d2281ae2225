import type { ScreenDefinitions } from '../../navigation/routes';

export type DocumentRoutes = {
  Documents: { visitId: string };
  DocumentPreview: { visitId: string; documentId: string };
};

export const documentScreens: ScreenDefinitions<DocumentRoutes> = {};
