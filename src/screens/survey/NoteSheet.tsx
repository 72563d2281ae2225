import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FormTextField } from '../../components/forms/FormTextField';
import { useAutosaveForm } from '../../components/forms/useAutosaveForm';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { noteKindLabels } from '../../domain/labels';
import { noteSchema } from '../../domain/survey/formSchemas';
import { removeNote, restoreNote, saveNote } from '../../domain/survey/notes';
import { findById } from '../../domain/collections';
import { type Note, type NoteKind, noteKinds } from '../../domain/survey/types';
import { useEditVisit, useVisit, useVisitId } from '../../store/useVisit';
import { useUndoableEdit } from './useUndoableEdit';

const kindOptions = noteKinds.map((value) => ({ value, label: noteKindLabels[value] }));

const placeholders: Record<NoteKind, string> = {
  install: 'What the fitters need to know',
  engineering: 'Structure, loads, anything to check',
  access: 'Parking, ladders, keys, working hours',
};

/** Edits the note with the ID of `initialNote`, which is stored while it has text. */
export function NoteSheet({
  initialNote,
  onClose,
}: {
  initialNote: Note;
  onClose: () => void;
}): ReactElement {
  const { id } = initialNote;
  const visitId = useVisitId();
  const text = useVisit((visit) => findById(visit.notes, id)?.text ?? '');
  const [kind, setKind] = useState(initialNote.kind);
  const editVisit = useEditVisit();
  const applyUndoableEdit = useUndoableEdit();

  const { control } = useAutosaveForm({
    draftKey: `${visitId}/note/${id}`,
    schema: noteSchema,
    values: { text },
    onSave: (changes) => editVisit((visit) => saveNote(visit, { id, kind, text, ...changes })),
  });

  const handleKindChange = (newKind: NoteKind): void => {
    setKind(newKind);
    if (text) editVisit((visit) => saveNote(visit, { id, kind: newKind, text }));
  };

  const handleDelete = (): void => {
    onClose();
    applyUndoableEdit({
      message: 'Deleted the note',
      edit: (visit) => removeNote(visit, id),
      undo: (visit, previous) => restoreNote(visit, previous, id),
    });
  };

  const footer = (
    <ButtonRow>
      <Button label="Delete" variant="outlined" isDisabled={!text} onPress={handleDelete} />
      <Button label="Done" onPress={onClose} />
    </ButtonRow>
  );
  return (
    <Sheet title={initialNote.text ? 'Edit note' : 'New note'} onClose={onClose} footer={footer}>
      <SegmentedControl label="Kind of note" options={kindOptions} value={kind} onChange={handleKindChange} />
      <FormTextField
        control={control}
        name="text"
        label="Note"
        placeholder={placeholders[kind]}
        maxLength={5000}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
