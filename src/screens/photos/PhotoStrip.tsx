import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Section } from '../../components/Section';
import { hasSameTag } from '../../domain/media/photos';
import { useIsReadOnly } from '../../store/context';
import { useVisit } from '../../store/useVisit';
import { AddPhotoSheet } from './AddPhotoSheet';
import { ImportStatus } from './ImportStatus';
import { ActionTile, PhotoTile, TileGrid } from './Tiles';

interface PhotoStripProps {
  title?: string;
  roomId?: string;
  systemId?: string;
}

/** A section with the photos of one room or one system, and a tile that adds another. */
export function PhotoStrip({ title = 'Photos', roomId, systemId }: PhotoStripProps): ReactElement | null {
  const tag = { roomId: roomId ?? null, systemId: systemId ?? null };
  const photos = useVisit(useShallow((visit) => visit.photos.filter((photo) => hasSameTag(photo, tag))));
  const isReadOnly = useIsReadOnly();
  const [isAdding, setIsAdding] = useState(false);

  function handleAdd(): void {
    Keyboard.dismiss();
    setIsAdding(true);
  }

  if (isReadOnly && photos.length === 0) return null;
  return (
    <Section title={title}>
      <TileGrid columnCount={3}>
        {photos.map((photo, index) => (
          <PhotoTile key={photo.id} photo={photo} name={`Photo ${index + 1}`} />
        ))}
        {!isReadOnly && <ActionTile icon="add-a-photo" label="Add photo" onPress={handleAdd} />}
      </TileGrid>
      {isAdding ? <AddPhotoSheet tag={tag} onClose={() => setIsAdding(false)} /> : <ImportStatus />}
    </Section>
  );
}
