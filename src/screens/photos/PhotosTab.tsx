import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { MessageView } from '../../components/MessageView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { theme } from '../../constants/theme';
import { formatCount } from '../../domain/format';
import { groupPhotos, wholeSiteTag } from '../../domain/media/photos';
import { useIsReadOnly } from '../../store/context';
import { useVisit } from '../../store/useVisit';
import { AddPhotoSheet } from './AddPhotoSheet';
import { ImportStatus } from './ImportStatus';
import { noMarks, useHasMarkDraft } from './markDrafts';
import { DrawingTile, PhotoTile, TileGrid } from './Tiles';

export function PhotosTab(): ReactElement {
  const navigation = useNavigation();
  const visit = useVisit((current) => current);
  const isReadOnly = useIsReadOnly();
  const hasSketchDraft = useHasMarkDraft(undefined, noMarks);
  const [isAdding, setIsAdding] = useState(false);
  const columnCount = useWindowDimensions().width >= theme.sizes.maxContentWidth ? 3 : 2;
  const isEmpty = visit.photos.length === 0 && visit.drawings.length === 0;

  const handleSketch = (): void => navigation.navigate('Sketch', { visitId: visit.id });
  const buttons = !isReadOnly && (
    <ButtonRow>
      <Button label="Sketch" icon="draw" variant="outlined" onPress={handleSketch} />
      <Button label="Add photo" icon="add-a-photo" variant="action" onPress={() => setIsAdding(true)} />
    </ButtonRow>
  );

  return (
    <ScreenLayout footer={!isEmpty && buttons}>
      {!isAdding && <ImportStatus />}
      {hasSketchDraft && (
        <Banner
          tone="blue"
          icon="draw"
          title="You have an unsaved sketch"
          actionLabel="Continue"
          onPress={handleSketch}
        />
      )}
      {isEmpty && (
        <MessageView
          illustration="photos"
          title="No photos yet"
          message="Photograph the site and mark where the units and pipes go, or sketch the layout."
        >
          {buttons}
        </MessageView>
      )}
      {groupPhotos(visit).map(({ key, label, photos }) => (
        <Section key={key} title={label} value={formatCount(photos.length, 'photo')}>
          <TileGrid columnCount={columnCount}>
            {photos.map((photo, index) => (
              <PhotoTile key={photo.id} photo={photo} name={`${label} photo ${index + 1}`} />
            ))}
          </TileGrid>
        </Section>
      ))}
      {visit.drawings.length > 0 && (
        <Section title="Drawings">
          <TileGrid columnCount={columnCount}>
            {visit.drawings.map((drawing) => (
              <DrawingTile key={drawing.id} drawing={drawing} />
            ))}
          </TileGrid>
        </Section>
      )}
      {isAdding && <AddPhotoSheet tag={wholeSiteTag} onClose={() => setIsAdding(false)} />}
    </ScreenLayout>
  );
}
