import type { View } from 'react-native';

import { createTestServices } from '../../dev/testing/createTestServices';
import { startSeeder } from '../../dev/testing/seedApp';
import { parseImageBytes } from '../../dev/testing/testImages';
import { type PhotoTag, removePhoto, wholeSiteTag } from '../domain/media/photos';
import type { Mark } from '../domain/media/types';
import { removeRoom } from '../domain/survey/rooms';
import { ReadOnlyError } from './writeStore';

const view = {} as View;
const marks: Mark[] = [{ id: 'arrow', color: '#E11D2E', kind: 'arrow', start: [1, 2], end: [300, 400] }];

async function startPhone() {
  const services = createTestServices();
  const { stores, addVisit } = await startSeeder(services);
  const visitId = await addVisit({ example: 'multi-split' });
  const photos = stores.photos.getState();
  const getVisit = () => stores.visits.getState().getVisit(visitId);
  const pickImages = (tag: PhotoTag = wholeSiteTag) => photos.pickImages({ visitId, ...tag }, 'library');
  return {
    services,
    stores,
    visitId,
    photos,
    getVisit,
    pickImages,
    roomTag: { ...wholeSiteTag, roomId: getVisit().rooms[0].id },
    async addPhotos(...labels: string[]) {
      services.camera.queueImages(...labels.map((label) => ({ label })));
      await photos.importImages(await pickImages());
      return getVisit().photos;
    },
    readImage: async (path: string | null) =>
      parseImageBytes(await services.files.readBytes(services.files.getUri(path!))),
    async loadVisitAfterRestart() {
      const restarted = await startSeeder(services);
      return (await restarted.stores.visits.getState().openVisit(visitId))!;
    },
  };
}

describe('adding photos', () => {
  it('stores a 12-megapixel pick at 2,000 px with a thumbnail', async () => {
    const { addPhotos, readImage } = await startPhone();
    const [photo] = await addPhotos('lounge');
    expect(photo).toMatchObject({ width: 2000, height: 1500 });
    expect(await readImage(photo.originalPath)).toEqual({ width: 2000, height: 1500, label: 'lounge' });
    expect(await readImage(photo.thumbnailPath)).toEqual({ width: 480, height: 360, label: 'lounge' });
  });

  it('leaves no copy in the cache', async () => {
    const { services, addPhotos } = await startPhone();
    await addPhotos('first', 'second');
    expect(await services.files.listTemporaryUris()).toEqual([]);
  });

  it('finds a photo after an update has moved the documents directory', async () => {
    const { services, addPhotos, readImage, loadVisitAfterRestart } = await startPhone();
    await addPhotos('lounge');
    services.volume.changeRoot();
    const [photo] = (await loadVisitAfterRestart()).photos;
    expect((await readImage(photo.originalPath)).label).toBe('lounge');
  });

  it('reports progress for each image', async () => {
    const { stores, addPhotos } = await startPhone();
    const completedCounts: (number | undefined)[] = [];
    stores.photos.subscribe(({ progress }) => completedCounts.push(progress?.completedCount));
    await addPhotos('first', 'second', 'third');
    expect(completedCounts).toEqual([0, 1, 2, undefined]);
  });

  it('adds the other images when one cannot be decoded', async () => {
    const { services, stores, addPhotos } = await startPhone();
    jest.spyOn(services.images, 'encode').mockRejectedValueOnce(new Error('Unsupported format'));
    expect(await addPhotos('broken', 'second')).toHaveLength(1);
    expect(stores.photos.getState().failures).toMatchObject([
      { message: expect.stringContaining('Unsupported format') },
    ]);
  });

  it('adds an image on a retry after the disk was full', async () => {
    const { services, photos, pickImages, getVisit } = await startPhone();
    services.camera.queueImages({});
    const pickedImages = await pickImages();
    services.configure({ isDiskFull: true });
    await photos.importImages(pickedImages);
    expect(getVisit().photos).toHaveLength(0);

    services.configure({ isDiskFull: false });
    await photos.retryFailures();
    expect(getVisit().photos).toHaveLength(1);
  });

  it('drops the tag of a room that was deleted meanwhile', async () => {
    const { services, stores, visitId, photos, pickImages, roomTag, getVisit } = await startPhone();
    services.camera.queueImages({});
    const pickedImages = await pickImages(roomTag);
    await stores.visits.getState().editVisit(visitId, (visit) => removeRoom(visit, roomTag.roomId));
    await photos.importImages(pickedImages);
    expect(getVisit().photos).toMatchObject([{ roomId: null }]);
  });

  it('opens no picker once the subscription has expired', async () => {
    const { services, stores, pickImages } = await startPhone();
    services.billing.configure({ account: 'expired' });
    await stores.subscription.getState().refresh();
    await expect(pickImages()).rejects.toThrow(ReadOnlyError);
  });
});

describe('after Android kills the app', () => {
  it('adds the pending photo to the room that it was taken for', async () => {
    const { services, visitId, photos, roomTag, loadVisitAfterRestart } = await startPhone();
    await new Promise<void>((onCameraOpen) => {
      services.camera.takePhoto = () => new Promise(() => onCameraOpen());
      void photos.pickImages({ visitId, ...roomTag }, 'camera');
    });
    services.camera.queuePendingImages({});
    expect((await loadVisitAfterRestart()).photos).toMatchObject([roomTag]);
  });

  it('ignores the pending result of another picker, such as the logo’s', async () => {
    const { services, pickImages, loadVisitAfterRestart } = await startPhone();
    await pickImages();
    services.camera.queuePendingImages({});
    expect((await loadVisitAfterRestart()).photos).toEqual([]);
  });
});

describe('saving marks', () => {
  it('keeps the original and saves the flattened copy beside it', async () => {
    const { visitId, photos, addPhotos, readImage, loadVisitAfterRestart } = await startPhone();
    const [{ id }] = await addPhotos('lounge');
    await photos.savePhotoMarks(visitId, id, marks, view);
    const [photo] = (await loadVisitAfterRestart()).photos;
    expect((await readImage(photo.originalPath)).label).toBe('lounge');
    expect((await readImage(photo.annotatedPath)).label).toBe('capture');
  });

  it('keeps the marks when the capture fails', async () => {
    const { services, visitId, photos, addPhotos, loadVisitAfterRestart } = await startPhone();
    const [{ id }] = await addPhotos('lounge');
    jest.spyOn(services.images, 'captureView').mockRejectedValue(new Error('Snapshot failed'));
    await photos.savePhotoMarks(visitId, id, marks, view);
    expect((await loadVisitAfterRestart()).photos).toMatchObject([{ marks, annotatedPath: null }]);
  });

  it('deletes the flattened copy once every mark is erased', async () => {
    const { services, visitId, photos, addPhotos } = await startPhone();
    const [photo] = await addPhotos('lounge');
    await photos.savePhotoMarks(visitId, photo.id, marks, view);
    await photos.savePhotoMarks(visitId, photo.id, [], view);
    expect((await services.files.listFiles('visits')).sort()).toEqual([
      photo.originalPath,
      photo.thumbnailPath,
    ]);
  });

  it('gives each new drawing an unused title', async () => {
    const { visitId, photos, getVisit } = await startPhone();
    for (const id of ['first', 'second', 'first']) await photos.saveDrawingMarks(visitId, id, marks, view);
    expect(getVisit().drawings.map(({ title }) => title)).toEqual(['Site layout', 'Site layout 2']);
  });
});

it('deletes the files of a deleted photo', async () => {
  const { services, stores, visitId, photos, addPhotos } = await startPhone();
  const [{ id }] = await addPhotos('lounge');
  await photos.savePhotoMarks(visitId, id, marks, view);
  await stores.visits.getState().editVisit(visitId, (visit) => removePhoto(visit, id));
  expect(await services.files.listFiles('visits')).toEqual([]);
});
