import { removeById, restoreById, upsertById } from '../collections';
import type { Visit } from '../visit/types';
import type { Note } from './types';

export function removeNote(visit: Visit, noteId: string): Visit {
  return { ...visit, notes: removeById(visit.notes, noteId) };
}

/** A note without text is not stored. */
export function saveNote(visit: Visit, note: Note): Visit {
  return note.text === '' ? removeNote(visit, note.id) : { ...visit, notes: upsertById(visit.notes, note) };
}

/** Reverses `removeNote(previous, noteId)` and keeps every edit made since. */
export function restoreNote(visit: Visit, previous: Visit, noteId: string): Visit {
  return { ...visit, notes: restoreById(visit.notes, previous.notes, noteId) };
}
