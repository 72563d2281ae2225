import type { ScreenDefinitions, TabComponents } from '../../navigation/routes';

export type SurveyRoutes = {
  RoomEditor: { visitId: string; roomId: string };
  SystemEditor: { visitId: string; systemId: string; unitId?: string };
};

export const surveyScreens: ScreenDefinitions<SurveyRoutes> = {};

export const surveyTabs: TabComponents = {};
