import type { ScreenDefinitions, TabComponents } from '../../navigation/routes';

export type PhotoRoutes = {
  PhotoViewer: { visitId: string; photoId: string };
};

export const photoScreens: ScreenDefinitions<PhotoRoutes> = {};

export const photoTabs: TabComponents = {};
