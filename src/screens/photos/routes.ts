import type { ScreenDefinitions, TabComponents } from '../../navigation/routes';
import { AnnotatorScreen } from './AnnotatorScreen';
import { DrawingViewerScreen } from './DrawingViewerScreen';
import { PhotosTab } from './PhotosTab';
import { PhotoViewerScreen } from './PhotoViewerScreen';
import { SketchScreen } from './SketchScreen';

export type PhotoRoutes = {
  PhotoViewer: { visitId: string; photoId: string };
  Annotator: { visitId: string; photoId: string };
  DrawingViewer: { visitId: string; drawingId: string };
  /** Starts a new drawing without `drawingId`. */
  Sketch: { visitId: string; drawingId?: string };
};

/** A stroke that starts at the screen's edge must not swipe the screen away. */
const canvasOptions = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export const photoScreens: ScreenDefinitions<PhotoRoutes> = {
  PhotoViewer: { component: PhotoViewerScreen },
  Annotator: { component: AnnotatorScreen, options: canvasOptions },
  DrawingViewer: { component: DrawingViewerScreen },
  Sketch: { component: SketchScreen, options: canvasOptions },
};

export const photoTabs: TabComponents = { Photos: PhotosTab };
