import { screen } from '@testing-library/react-native';

import { wholeSiteTag } from '../../src/domain/media/photos';
import { createTestServices, type TestServices } from './createTestServices';
import { renderApp, type RenderedApp } from './renderApp';

export interface PhotoApp extends RenderedApp {
  pressButton(name: string | RegExp): Promise<void>;
  /** From Home. */
  openPhotosTab(): Promise<void>;
}

/** Starts the app on the Photos tab of a surveyed visit that has `photoCount` untagged photos. */
export async function renderPhotosTab(
  photoCount = 0,
  services: TestServices = createTestServices(),
): Promise<PhotoApp> {
  const app = await renderApp({
    services,
    async seed({ stores, addVisit }) {
      const visitId = await addVisit({ example: 'multi-split' });
      const { pickImages, importImages } = stores.photos.getState();
      services.camera.queueImages(...Array.from({ length: photoCount }, () => ({})));
      await importImages(await pickImages({ visitId, ...wholeSiteTag }, 'library'));
    },
  });
  const pressButton = async (name: string | RegExp) =>
    app.user.press(await screen.findByRole('button', { name }));
  async function openPhotosTab() {
    await pressButton(/^Priya Raman/);
    await app.user.press(await screen.findByRole('tab', { name: 'Photos' }));
  }
  await openPhotosTab();
  return { ...app, pressButton, openPhotosTab };
}
