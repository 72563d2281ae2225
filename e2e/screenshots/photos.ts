import { HomePage } from '../pages/HomePage';
import { outsideWallPhotoPath, PhotosPage, roomPhotoPath } from '../pages/PhotosPage';
import type { Scene, SceneContext } from '../support/scenes';

async function openPhotos({ page, app }: SceneContext, customerName: string): Promise<PhotosPage> {
  const photos = new PhotosPage(page, app);
  await new HomePage(page).openVisit(customerName);
  await photos.open();
  return photos;
}

export const scenes: Scene[] = [
  {
    name: 'adding',
    async run(context) {
      const { app, page, capture } = context;
      await app.open({
        demoData: 'long',
        settings: { cameraPermission: 'undetermined', cameraPromptAnswer: 'blocked' },
      });
      const photos = await openPhotos(context, 'Featherstonehaugh');
      await capture('empty');
      await photos.getButton('Add photo').click();
      await capture('add-photo');
      await photos.getButton(/Take a photo/).click();
      await capture('camera-denied');

      await app.configure({ delayMs: 3000 });
      await app.chooseFiles(photos.getButton(/Choose from library/), [roomPhotoPath, outsideWallPhotoPath]);
      await page.getByText(/^Adding photo/).waitFor();
      await app.configure({ isDiskFull: true });
      await capture('adding');
      await page.getByText(/not added$/).waitFor();
      await capture('add-failed');
      await app.configure({ delayMs: 0, isDiskFull: false });
      await photos.getButton('Try again').click();
      await photos.getButton('Close').click();

      await photos.getButton('Whole site photo 2').click();
      await page
        .getByLabel('Caption')
        .fill('The north wall behind the lift motor room, with the downpipe and the gas meter. '.repeat(2));
      await capture('viewer-long', { isFullHeight: true });
    },
  },
  {
    name: 'marking up',
    async run(context) {
      const { app, page, capture } = context;
      await app.open({ demoData: 'visits' });
      const photos = await openPhotos(context, 'Priya Raman');
      await capture('tab');
      await photos.getButton(/^Multi-split photo 1/).click();
      await capture('viewer');
      await photos.getButton('View full screen').click();
      await capture('full-screen');
      await page.getByRole('img', { name: /^Rear wall/ }).dblclick();
      await capture('zoomed');
      await photos.getButton('Close').click();

      await photos.getButton('Edit marks').click();
      await photos.choose('White');
      await photos.choose('Arrow');
      await photos.draw([0.55, 0.92], [0.8, 0.86]);
      await photos.choose('Text');
      await photos.draw([0.42, 0.92]);
      await capture('add-text');
      await photos.getButton('Drain').click();
      await capture('annotator');
      await photos.getButton('Close').click();
      await capture('discard-marks');

      await app.restart();
      await openPhotos(context, 'Priya Raman');
      await photos.getButton(/^Multi-split photo 1/).click();
      await capture('unsaved-marks');
    },
  },
  {
    name: 'sketching',
    async run(context) {
      const { app, capture } = context;
      await app.open({ demoData: 'visits' });
      const photos = await openPhotos(context, 'Priya Raman');
      await photos.getButton('Sketch').click();
      await capture('sketch-empty');
      await photos.getButton('Close').click();
      await photos.getButton('Drawing, Site layout').click();
      await capture('drawing');
      await photos.getButton('Edit drawing').click();
      await photos.choose('Indoor');
      await capture('sketch');
    },
  },
  {
    name: 'read-only',
    async run(context) {
      const { app, page, capture } = context;
      await app.open({ demoData: 'visits', billing: { account: 'expired' } });
      await page.getByRole('button', { name: 'View visits' }).click();
      const photos = await openPhotos(context, 'Priya Raman');
      await capture('tab-read-only');
      await photos.getButton(/^Lounge photo 1/).click();
      await capture('viewer-read-only');
    },
  },
];
