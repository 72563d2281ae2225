import { type ReactElement, useMemo } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/forms/FormTextField';
import { useAutosaveForm } from '../../components/forms/useAutosaveForm';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { findById } from '../../domain/collections';
import {
  drawingTitleSchema,
  MAX_TITLE_LENGTH,
  removeDrawing,
  updateDrawing,
} from '../../domain/media/drawings';
import type { Drawing } from '../../domain/media/types';
import type { ScreenProps } from '../../navigation/routes';
import { useIsReadOnly } from '../../store/context';
import { useEditVisit, useVisit, useVisitId } from '../../store/useVisit';
import { noMarks, useHasMarkDraft } from './markDrafts';
import { PicturePreview } from './PicturePreview';
import { DrawingPicture } from './Pictures';
import { ViewerActions } from './ViewerActions';

function TitleField({ drawing: { id, title } }: { drawing: Drawing }): ReactElement {
  const editVisit = useEditVisit();
  const { control } = useAutosaveForm({
    draftKey: `${useVisitId()}/title/${id}`,
    schema: drawingTitleSchema,
    values: useMemo(() => ({ title }), [title]),
    onSave: (changes) => editVisit((visit) => updateDrawing(visit, id, changes)),
  });
  return (
    <FormTextField
      control={control}
      name="title"
      label="Title"
      maxLength={MAX_TITLE_LENGTH}
      selectTextOnFocus
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      onSubmitEditing={undefined}
    />
  );
}

export function DrawingViewerScreen({
  navigation,
  route,
}: ScreenProps<'DrawingViewer'>): ReactElement | null {
  const { visitId, drawingId } = route.params;
  const drawing = useVisit((visit) => findById(visit.drawings, drawingId));
  const editVisit = useEditVisit();
  const isReadOnly = useIsReadOnly();
  const hasDraft = useHasMarkDraft(drawingId, drawing?.marks ?? noMarks);
  // A deleted drawing's screen stays mounted during the closing transition.
  if (!drawing) return null;

  const handleEdit = (): void => navigation.navigate('Sketch', { visitId, drawingId });

  return (
    <ScreenLayout
      header={
        <ScreenHeader title={drawing.title} subtitle="Drawing, not to scale">
          <ViewerActions
            noun="drawing"
            sharedPath={drawing.imagePath}
            onDelete={() => editVisit((visit) => removeDrawing(visit, drawingId))}
          />
        </ScreenHeader>
      }
      footer={
        <Button
          label="Edit drawing"
          icon="draw"
          variant="action"
          isDisabled={isReadOnly}
          onPress={handleEdit}
        />
      }
    >
      {hasDraft && (
        <Banner
          tone="blue"
          icon="draw"
          title="You have unsaved changes"
          actionLabel="Continue"
          onPress={handleEdit}
        />
      )}
      <TitleField drawing={drawing} />
      <PicturePreview size={drawing} label={drawing.title}>
        <DrawingPicture drawing={drawing} />
      </PicturePreview>
    </ScreenLayout>
  );
}
