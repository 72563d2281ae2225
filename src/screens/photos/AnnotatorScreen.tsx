import { type ReactElement, useState } from 'react';

import { findById } from '../../domain/collections';
import type { ScreenProps } from '../../navigation/routes';
import { useStores } from '../../store/context';
import { useVisit } from '../../store/useVisit';
import { photoTools } from './canvasTools';
import { getMarkDraftKey } from './markDrafts';
import { MarkEditor } from './MarkEditor';
import { StoredImage } from './StoredImage';

export function AnnotatorScreen({ navigation, route }: ScreenProps<'Annotator'>): ReactElement | null {
  const { visitId, photoId } = route.params;
  const photo = useVisit((visit) => findById(visit.photos, photoId));
  const { savePhotoMarks } = useStores().photos.getState();
  const [isImageLoaded, setIsImageLoaded] = useState(false);
  if (!photo) return null;

  return (
    <MarkEditor
      title="Mark up"
      canvasLabel="Photo to mark up"
      canvas={photo}
      draftKey={getMarkDraftKey(visitId, photoId)}
      tools={photoTools}
      initialTool="pen"
      initialColor="red"
      // A capture before the image has loaded would succeed, with no photo in it.
      onSave={(marks, view) => savePhotoMarks(visitId, photoId, marks, isImageLoaded ? view : null)}
      onDone={() => navigation.goBack()}
    >
      <StoredImage path={photo.originalPath} onLoad={() => setIsImageLoaded(true)} />
    </MarkEditor>
  );
}
