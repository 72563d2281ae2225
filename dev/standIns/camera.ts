import type { Camera, ImageFile } from '../../src/services/images';
import type { SettingsStore } from './settings';

/** Supplies the images that the user takes or picks. */
export type ImageSource = Pick<Camera, 'pickImages' | 'getPendingImages'>;

export function createCamera(settings: SettingsStore, source: ImageSource): Camera {
  return {
    ...source,
    getPermission: () => Promise.resolve(settings.getState().cameraPermission),
    requestPermission() {
      const { cameraPermission, cameraPromptAnswer } = settings.getState();
      const showsPrompt = cameraPermission === 'undetermined' || cameraPermission === 'denied';
      if (showsPrompt) settings.setState({ cameraPermission: cameraPromptAnswer });
      return Promise.resolve(settings.getState().cameraPermission);
    },
    async takePhoto(): Promise<ImageFile | null> {
      const { cameraPermission } = settings.getState();
      if (cameraPermission !== 'granted') {
        throw new Error(`takePhoto needs the camera permission: cameraPermission=${cameraPermission}`);
      }
      const [image] = await source.pickImages({ allowsMultiple: false });
      return image ?? null;
    },
  };
}
