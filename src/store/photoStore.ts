import type { View } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { loadPhotoTarget, savePhotoTarget } from '../database/photoTargetRepository';
import { describeError } from '../domain/errors';
import { formatCount } from '../domain/format';
import { setDrawingMarks, updateDrawing } from '../domain/media/drawings';
import { addPhoto, type PhotoTarget, updatePhoto } from '../domain/media/photos';
import type { Mark } from '../domain/media/types';
import type { ImageFile } from '../services/images';
import type { CoreDependencies } from './createStores';
import { getImageDirectory, storeCapture, storePhotoFiles } from './photoFiles';

export type PhotoSource = 'camera' | 'library';

/** A picker result that is still in the cache. */
interface PickedImage {
  image: ImageFile;
  target: PhotoTarget;
}

/** `view` shows the marks, or is `null` if it cannot be flattened. Resolves to whether the marks were saved. */
type SaveMarks = (visitId: string, id: string, marks: Mark[], view: View | null) => Promise<boolean>;

export interface PhotoState {
  progress: { completedCount: number; totalCount: number } | null;
  /** The images that could not be stored, kept for a retry. */
  failures: (PickedImage & { message: string })[];
  /** Opens the camera, which needs its permission, or the library. Resolves to no images on cancel. */
  pickImages: (target: PhotoTarget, source: PhotoSource) => Promise<PickedImage[]>;
  /** Adds each image to its visit as soon as it is stored. One that fails joins `failures`. */
  importImages: (pickedImages: PickedImage[]) => Promise<void>;
  retryFailures: () => Promise<void>;
  discardFailures: () => void;
  savePhotoMarks: SaveMarks;
  saveDrawingMarks: SaveMarks;
}

export type PhotoStore = StoreApi<PhotoState>;

/** Adds the result of a camera or picker that was open when Android killed the app. */
async function recoverPendingImages(store: PhotoStore, dependencies: CoreDependencies): Promise<void> {
  const { services, database, visits, feedback } = dependencies;
  const target = await loadPhotoTarget(database);
  if (!target) return;
  const images = await services.camera.getPendingImages();
  const visit = images.length > 0 ? await visits.getState().openVisit(target.visitId) : null;
  if (visit) {
    await store.getState().importImages(images.map((image) => ({ image, target })));
    const message = `${formatCount(images.length, 'photo')} recovered. See Photos for ${visit.customerName}.`;
    feedback.getState().showToast({ message });
  }
  await savePhotoTarget(database, null);
}

export async function createPhotoStore(dependencies: CoreDependencies): Promise<PhotoStore> {
  const { services, database, writes, visits } = dependencies;
  const { camera, files } = services;
  const { runEdit } = writes.getState();
  const { editVisit } = visits.getState();

  async function openPicker(source: PhotoSource): Promise<ImageFile[]> {
    if (source === 'library') return camera.pickImages({ allowsMultiple: true });
    const image = await camera.takePhoto();
    return image ? [image] : [];
  }

  /** The source may carry GPS tags. If it cannot be deleted, the system purges it with the cache. */
  async function removeSource({ image }: PickedImage): Promise<void> {
    await Promise.allSettled([files.removeTemporary(image.uri)]);
  }

  async function importImage(picked: PickedImage): Promise<void> {
    const { image, target } = picked;
    const isVisitDeleted = !visits.getState().visits[target.visitId];
    if (!isVisitDeleted) {
      const photo = await runEdit(() => storePhotoFiles(services, image, target));
      await editVisit(target.visitId, (visit) => addPhoto(visit, photo));
    }
    await removeSource(picked);
  }

  const store = createStore<PhotoState>((set, get) => ({
    progress: null,
    failures: [],

    pickImages: (target, source) =>
      runEdit(async () => {
        await savePhotoTarget(database, target);
        try {
          return (await openPicker(source)).map((image) => ({ image, target }));
        } finally {
          // A failure to clear the target must not lose the images.
          await Promise.allSettled([savePhotoTarget(database, null)]);
        }
      }),

    async importImages(pickedImages) {
      for (const [index, picked] of pickedImages.entries()) {
        set({ progress: { completedCount: index, totalCount: pickedImages.length } });
        try {
          await importImage(picked);
        } catch (error) {
          set({ failures: [...get().failures, { ...picked, message: describeError(error) }] });
        }
      }
      set({ progress: null });
    },

    retryFailures() {
      const { failures, importImages } = get();
      set({ failures: [] });
      return importImages(failures);
    },

    discardFailures() {
      for (const failure of get().failures) void removeSource(failure);
      set({ failures: [] });
    },

    // The marks are saved before the capture, so that a capture cannot lose them.
    async savePhotoMarks(visitId, id, marks, view) {
      const isSaved = await editVisit(visitId, (visit) =>
        updatePhoto(visit, id, { marks, annotatedPath: null }),
      );
      if (isSaved && view && marks.length > 0) {
        const annotatedPath = await storeCapture(services, view, getImageDirectory(visitId, 'photos', id));
        await editVisit(visitId, (visit) => updatePhoto(visit, id, { annotatedPath }));
      }
      return isSaved;
    },

    async saveDrawingMarks(visitId, id, marks, view) {
      const isSaved = await editVisit(visitId, (visit) => setDrawingMarks(visit, id, marks));
      if (isSaved && view) {
        const imagePath = await storeCapture(services, view, getImageDirectory(visitId, 'drawings', id));
        await editVisit(visitId, (visit) => updateDrawing(visit, id, { imagePath }));
      }
      return isSaved;
    },
  }));

  // A failed recovery must not stop the app from starting.
  await Promise.allSettled([recoverPendingImages(store, dependencies)]);
  return store;
}
