import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useTask } from '../../components/useTask';
import type { PhotoTag } from '../../domain/media/photos';
import { useServices, useStores } from '../../store/context';
import type { PhotoSource } from '../../store/photoStore';
import { useVisitId } from '../../store/useVisit';
import { ImportStatus } from './ImportStatus';
import { useCameraPermission } from './useCameraPermission';

interface AddPhotoSheetProps {
  tag: PhotoTag;
  onClose: () => void;
}

/** Offers the camera and the library, and explains the camera permission where it is needed. */
export function AddPhotoSheet({ tag, onClose }: AddPhotoSheetProps): ReactElement {
  const { device } = useServices();
  const { photos } = useStores();
  const { pickImages, importImages, progress } = useStore(photos);
  const visitId = useVisitId();
  const { status, requestPermission } = useCameraPermission();
  const { errorMessage, runTask } = useTask();
  const isRefused = status === 'denied' || status === 'blocked';

  function handlePick(source: PhotoSource): void {
    runTask(async () => {
      if (source === 'camera' && (await requestPermission()) !== 'granted') return;
      // The sheet stays open throughout: iOS cannot close a modal while a picker opens or closes over it.
      const pickedImages = await pickImages({ visitId, ...tag }, source);
      if (pickedImages.length === 0) return;
      await importImages(pickedImages);
      if (photos.getState().failures.length === 0) onClose();
    });
  }

  return (
    <Sheet title="Add a photo" onClose={onClose}>
      <ImportStatus />
      {isRefused && !progress && (
        <Banner
          tone="amber"
          icon="no-photography"
          title="Lineset cannot use the camera"
          message="Allow the camera in Settings to photograph the site. You can still choose photos from your library."
        />
      )}
      {errorMessage !== null && <Banner tone="red" title="That did not open" message={errorMessage} />}
      {!progress && (
        <RowGroup>
          {status !== 'blocked' && (
            <ListRow
              icon="photo-camera"
              title="Take a photo"
              detail={status === 'granted' ? 'Opens the camera' : 'Asks you to allow the camera'}
              onPress={() => handlePick('camera')}
            />
          )}
          <ListRow
            icon="photo-library"
            title="Choose from library"
            detail="One or several at once"
            onPress={() => handlePick('library')}
          />
          {isRefused && (
            <ListRow
              icon="settings"
              title="Open Settings"
              detail="Switch on Camera for Lineset"
              onPress={() => runTask(() => device.openSystemSettings())}
            />
          )}
        </RowGroup>
      )}
      <Text variant="caption">
        Photos stay on this phone until you share them. Their location tags are removed.
      </Text>
    </Sheet>
  );
}
