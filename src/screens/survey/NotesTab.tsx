import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { MessageView } from '../../components/MessageView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { theme } from '../../constants/theme';
import { groupBy } from '../../domain/collections';
import { noteKindLabels } from '../../domain/labels';
import { type Note, noteKinds } from '../../domain/survey/types';
import { useIsReadOnly, useServices } from '../../store/context';
import { useVisit } from '../../store/useVisit';
import { NoteSheet } from './NoteSheet';

function NoteList({ onEdit }: { onEdit: ((note: Note) => void) | undefined }): ReactElement {
  const notesByKind = groupBy(
    useVisit((visit) => visit.notes),
    (note) => note.kind,
  );
  return (
    <>
      {noteKinds
        .filter((kind) => notesByKind.has(kind))
        .map((kind) => (
          <Section key={kind} title={noteKindLabels[kind]}>
            {notesByKind.get(kind)?.map((note) => (
              <Card key={note.id} onPress={onEdit && (() => onEdit(note))} style={styles.note}>
                <Text style={styles.noteText}>{note.text}</Text>
                {onEdit && <Icon name="edit" size={20} color={theme.colors.secondaryText} />}
              </Card>
            ))}
          </Section>
        ))}
    </>
  );
}

export function NotesTab(): ReactElement {
  const hasNotes = useVisit((visit) => visit.notes.length > 0);
  const requirements = useVisit((visit) => visit.requirements);
  const { createId } = useServices();
  const isReadOnly = useIsReadOnly();
  const [editedNote, setEditedNote] = useState<Note | null>(null);

  const addButton = (
    <Button
      label="Add a note"
      icon="add"
      variant="action"
      isDisabled={isReadOnly}
      onPress={() => setEditedNote({ id: createId(), kind: 'install', text: '' })}
    />
  );
  return (
    <ScreenLayout footer={hasNotes && !isReadOnly && addButton}>
      {requirements ? (
        <Section title="Customer requirements">
          <Card>
            <Text>{requirements}</Text>
          </Card>
        </Section>
      ) : null}
      {hasNotes ? (
        <NoteList onEdit={isReadOnly ? undefined : setEditedNote} />
      ) : (
        <MessageView
          illustration="notes"
          title="No notes yet"
          message="Installation, engineering and access notes go into the visit report."
        >
          {addButton}
        </MessageView>
      )}
      {editedNote && <NoteSheet initialNote={editedNote} onClose={() => setEditedNote(null)} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ note: { flexDirection: 'row' }, noteText: { flex: 1 } });
