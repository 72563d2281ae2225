import { setDrawingMarks } from '../../src/domain/media/drawings';
import { markColors } from '../../src/domain/media/markStyle';
import { addPhoto, type PhotoTag, wholeSiteTag } from '../../src/domain/media/photos';
import type { Mark, Photo } from '../../src/domain/media/types';
import { EXPORTS_DIRECTORY } from '../../src/domain/visit/filePaths';
import type { Services } from '../../src/services/services';
import type { Stores } from '../../src/store/createStores';
import { storePhotoFiles } from '../../src/store/photoFiles';
import { pictureSize } from './pictures';

const { red, yellow, blue, navy } = markColors;

const roomMarks: Mark[] = [
  {
    id: 'unit',
    color: red,
    kind: 'stroke',
    points: [
      [860, 185],
      [1020, 172],
      [1190, 180],
      [1215, 250],
      [1195, 325],
      [1020, 335],
      [850, 322],
      [832, 250],
      [875, 170],
    ],
  },
  { id: 'route', color: blue, kind: 'arrow', start: [1240, 260], end: [1430, 290] },
  { id: 'label', color: red, kind: 'text', position: [1020, 95], text: 'Indoor unit' },
];

const outsideWallMarks: Mark[] = [
  { id: 'route', color: yellow, kind: 'arrow', start: [1260, 180], end: [1260, 760] },
  {
    id: 'unit',
    color: yellow,
    kind: 'stroke',
    points: [
      [800, 700],
      [1000, 688],
      [1190, 700],
      [1200, 820],
      [1190, 945],
      [1000, 955],
      [800, 945],
      [790, 820],
      [805, 680],
    ],
  },
  { id: 'label', color: yellow, kind: 'text', position: [950, 625], text: 'Outdoor unit' },
];

const layoutMarks: Mark[] = [
  { id: 'walls', color: navy, kind: 'rectangle', start: [150, 400], end: [1050, 1250] },
  { id: 'partition', color: navy, kind: 'line', start: [650, 400], end: [650, 1250] },
  { id: 'study-wall', color: navy, kind: 'line', start: [650, 850], end: [1050, 850] },
  { id: 'lounge', color: navy, kind: 'text', position: [400, 850], text: 'Lounge' },
  { id: 'bedroom', color: navy, kind: 'text', position: [850, 680], text: 'Bedroom' },
  { id: 'study', color: navy, kind: 'text', position: [850, 1120], text: 'Study' },
  { id: 'lounge-pipe', color: red, kind: 'line', start: [400, 460], end: [550, 230] },
  { id: 'bedroom-pipe', color: red, kind: 'line', start: [850, 460], end: [650, 230] },
  { id: 'outdoor', color: blue, kind: 'symbol', position: [600, 220], symbol: 'outdoor_unit' },
  { id: 'isolator', color: blue, kind: 'symbol', position: [830, 220], symbol: 'isolator' },
  { id: 'lounge-unit', color: blue, kind: 'symbol', position: [400, 470], symbol: 'indoor_unit' },
  { id: 'bedroom-unit', color: blue, kind: 'symbol', position: [850, 470], symbol: 'indoor_unit' },
  { id: 'study-unit', color: blue, kind: 'symbol', position: [850, 920], symbol: 'indoor_unit' },
];

/** Adds photos of a visit's first room and first system, a marked-up one of each, and a drawing. */
export async function addDemoPhotos(
  services: Services,
  stores: Stores,
  visitId: string,
  images: { roomPhoto: Uint8Array; outsideWallPhoto: Uint8Array },
): Promise<void> {
  const { editVisit, getVisit } = stores.visits.getState();
  const { rooms, systems } = getVisit(visitId);
  const roomTag: PhotoTag = { ...wholeSiteTag, roomId: rooms[0]?.id ?? null };
  const systemTag: PhotoTag = { ...wholeSiteTag, systemId: systems[0]?.id ?? null };

  async function addImage(bytes: Uint8Array, tag: PhotoTag, details: Partial<Photo>): Promise<void> {
    const sourcePath = `${EXPORTS_DIRECTORY}/demo-photo.jpg`;
    await services.files.write(sourcePath, bytes);
    const source = { ...pictureSize, uri: services.files.getUri(sourcePath) };
    const photo = await storePhotoFiles(services, source, { visitId, ...tag });
    await services.files.remove(sourcePath);
    await editVisit(visitId, (visit) => addPhoto(visit, { ...photo, ...details }));
  }

  await addImage(images.roomPhoto, roomTag, { caption: 'Wall unit above the sofa', marks: roomMarks });
  await addImage(images.roomPhoto, roomTag, { caption: 'As found' });
  await addImage(images.outsideWallPhoto, systemTag, {
    caption: 'Rear wall, trunking beside the downpipe',
    marks: outsideWallMarks,
  });
  await editVisit(visitId, (visit) => setDrawingMarks(visit, services.createId(), layoutMarks));
}
