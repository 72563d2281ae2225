import type { ScreenDefinitions } from '../../navigation/routes';

export type VisitRoutes = {
  VisitList: undefined; /** Edits `visitId`, or creates a visit, with the survey of `sourceVisitId` if given. */
  VisitEditor: { visitId?: string; sourceVisitId?: string } | undefined;
};

export const visitScreens: ScreenDefinitions<VisitRoutes> = {};
