import type { ScreenDefinitions } from '../../navigation/routes';
import { VisitEditorScreen } from './VisitEditorScreen';
import { VisitListScreen } from './VisitListScreen';

export type VisitRoutes = {
  VisitList: undefined;
  /** Edits `visitId`, or creates a visit, with the survey of `sourceVisitId` if given. */
  VisitEditor: { visitId?: string; sourceVisitId?: string } | undefined;
};

export const visitScreens: ScreenDefinitions<VisitRoutes> = {
  VisitList: { component: VisitListScreen },
  VisitEditor: { component: VisitEditorScreen, options: { animation: 'slide_from_bottom' } },
};
