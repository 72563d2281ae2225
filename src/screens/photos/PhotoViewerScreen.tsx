import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipGroup';
import { FormTextField } from '../../components/forms/FormTextField';
import { useAutosaveForm } from '../../components/forms/useAutosaveForm';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { theme } from '../../constants/theme';
import { formatDateTime } from '../../domain/dates';
import {
  captionSchema,
  findTagOption,
  groupPhotos,
  listTagOptions,
  MAX_CAPTION_LENGTH,
  removePhoto,
  updatePhoto,
} from '../../domain/media/photos';
import type { Photo } from '../../domain/media/types';
import type { ScreenProps } from '../../navigation/routes';
import { useIsReadOnly } from '../../store/context';
import { useEditVisit, useVisit, useVisitId } from '../../store/useVisit';
import { noMarks, useHasMarkDraft } from './markDrafts';
import { PicturePreview } from './PicturePreview';
import { PhotoPicture } from './Pictures';
import { ViewerActions } from './ViewerActions';

function CaptionField({ photo: { id, caption } }: { photo: Photo }): ReactElement {
  const editVisit = useEditVisit();
  const { control } = useAutosaveForm({
    draftKey: `${useVisitId()}/caption/${id}`,
    schema: captionSchema,
    values: useMemo(() => ({ caption }), [caption]),
    onSave: (changes) => editVisit((visit) => updatePhoto(visit, id, changes)),
  });
  return (
    <FormTextField
      control={control}
      name="caption"
      label="Caption"
      placeholder="Printed under the photo in the report"
      maxLength={MAX_CAPTION_LENGTH}
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
    />
  );
}

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactElement | null {
  const { visitId, photoId } = route.params;
  const visit = useVisit((current) => current);
  const editVisit = useEditVisit();
  const isReadOnly = useIsReadOnly();
  const photos = groupPhotos(visit).flatMap((group) => group.photos);
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  const hasDraft = useHasMarkDraft(photoId, photo?.marks ?? noMarks);
  // A deleted photo's screen stays mounted during the closing transition.
  if (!photo) return null;

  const tagOptions = listTagOptions(visit);
  const selectedOption = findTagOption(tagOptions, photo);
  const handleMarkUp = (): void => navigation.navigate('Annotator', { visitId, photoId });
  const handleStep = (step: number): void =>
    navigation.setParams({ photoId: photos[index + step]?.id ?? photoId });

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={`Photo ${index + 1} of ${photos.length}`}
          subtitle={formatDateTime(photo.takenAt)}
        >
          <ViewerActions
            noun="photo"
            sharedPath={photo.marks.length > 0 ? photo.annotatedPath : photo.originalPath}
            onDelete={() => editVisit((current) => removePhoto(current, photoId))}
          />
        </ScreenHeader>
      }
      footer={
        <View style={styles.footer}>
          <IconButton
            icon="chevron-left"
            label="Previous photo"
            isDisabled={index === 0}
            onPress={() => handleStep(-1)}
          />
          <Button
            label={photo.marks.length > 0 ? 'Edit marks' : 'Mark up'}
            icon="draw"
            variant="action"
            isDisabled={isReadOnly}
            style={styles.markUp}
            onPress={handleMarkUp}
          />
          <IconButton
            icon="chevron-right"
            label="Next photo"
            isDisabled={index === photos.length - 1}
            onPress={() => handleStep(1)}
          />
        </View>
      }
    >
      {hasDraft && (
        <Banner
          tone="blue"
          icon="draw"
          title="You have unsaved marks"
          actionLabel="Continue"
          onPress={handleMarkUp}
        />
      )}
      <PicturePreview size={photo} label={photo.caption || `${selectedOption.label} photo`}>
        <PhotoPicture photo={photo} path={photo.originalPath} />
      </PicturePreview>
      <CaptionField key={photoId} photo={photo} />
      <Section title="Room or system">
        <ChipRow label="Room or system" role="radiogroup">
          {tagOptions.map(({ key, label, tag }) => (
            <Chip
              key={key}
              label={label}
              isSelected={key === selectedOption.key}
              isDisabled={isReadOnly}
              onPress={() => editVisit((current) => updatePhoto(current, photoId, tag))}
            />
          ))}
        </ChipRow>
      </Section>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  markUp: { flex: 1 },
});
