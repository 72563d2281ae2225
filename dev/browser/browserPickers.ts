import type { FilePicker } from '../../src/services/files';
import type { ImageFile } from '../../src/services/images';
import type { ImageSource } from '../standIns/camera';
import type { StandInFileStorage } from '../standIns/fileStorage';

function chooseFiles(options: { accept: string; multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export async function writeTemporaryBlob(
  files: StandInFileStorage,
  fileName: string,
  blob: Blob,
): Promise<string> {
  return files.writeTemporary(fileName, new Uint8Array(await blob.arrayBuffer()));
}

export function createBrowserFilePicker(files: StandInFileStorage): FilePicker {
  return {
    async pickFile() {
      const [file] = await chooseFiles({ accept: '', multiple: false });
      if (!file) return null;
      return { uri: await writeTemporaryBlob(files, 'picked', file), name: file.name, sizeBytes: file.size };
    },
  };
}

/** The browser's file chooser stands in for both the camera and the photo library. */
export function createBrowserImageSource(files: StandInFileStorage): ImageSource {
  async function copyImage(file: File): Promise<ImageFile> {
    const { width, height } = await createImageBitmap(file);
    return { uri: await writeTemporaryBlob(files, 'picked', file), width, height };
  }

  return {
    async pickImages({ allowsMultiple }) {
      const chosenFiles = await chooseFiles({ accept: 'image/*', multiple: allowsMultiple });
      return Promise.all(chosenFiles.map(copyImage));
    },
    getPendingImages: () => Promise.resolve([]),
  };
}
