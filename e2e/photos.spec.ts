import { createCanvas, loadImage } from '@napi-rs/canvas';
import type { Page } from '@playwright/test';

import { markColors } from '../src/domain/media/markStyle';
import { HomePage } from './pages/HomePage';
import { outsideWallPhotoPath, PhotosPage, roomPhotoPath } from './pages/PhotosPage';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/test';

async function openPhotos(page: Page, app: AppDriver): Promise<PhotosPage> {
  const photos = new PhotosPage(page, app);
  await new HomePage(page).openVisit('Marcus Bell');
  await photos.open();
  return photos;
}

/** The largest difference of a channel between `color` and the centre pixel of an image. */
async function measureCentreDifference(bytes: Uint8Array, color: string): Promise<number> {
  const image = await loadImage(Buffer.from(bytes));
  const context = createCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  const pixel = context.getImageData(image.width / 2, image.height / 2, 1, 1).data;
  return Math.max(
    ...Buffer.from(color.slice(1), 'hex').map((channel, index) => Math.abs(channel - pixel[index])),
  );
}

test.beforeEach(({ app }) => app.open({ demoData: 'visits' }));

test('a stroke drawn with the pointer is in the shared copy, where it was drawn', async ({ page, app }) => {
  const photos = await openPhotos(page, app);
  await photos.addPhotos(roomPhotoPath, outsideWallPhotoPath);
  await photos.openAnnotator();
  await photos.choose('Green');
  await photos.draw([0.5, 0.2], [0.5, 0.8]);
  await photos.save();
  await photos.getButton('Share photo').click();

  const { bytes } = await app.waitForSharedFile();
  expect(await measureCentreDifference(bytes, markColors.green)).toBeLessThan(70);
});

test('text is moved by dragging, and is still there after a restart', async ({ page, app }) => {
  const photos = await openPhotos(page, app);
  await photos.addPhotos(roomPhotoPath);
  await photos.openAnnotator();
  await photos.addText([0.3, 0.3], 'Unit here');
  await photos.draw([0.3, 0.3], [0.7, 0.8]);
  await photos.save();

  await app.restart();
  await openPhotos(page, app);
  const label = page.locator('text', { hasText: 'Unit here' }).last();
  expect(Number(await label.getAttribute('x')) / 1600).toBeCloseTo(0.7, 1);
});
