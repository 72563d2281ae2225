import { Mutex } from 'async-mutex';

import type { Database } from '../database/database';
import { markDirectoryUnswept } from '../database/fileRepository';
import { deleteVisit, loadVisit, saveVisit } from '../database/visitRepository';
import { getVisitDirectory, listVisitFilePaths } from '../domain/visit/filePaths';
import type { Visit } from '../domain/visit/types';
import type { FileStorage } from '../services/files';

/** Keeps a visit's rows and files in step. A file that cannot be deleted is left to the next sweep. */
export interface VisitStorage {
  load(id: string): Promise<Visit | null>;
  /** Saves what `getLatest` returns once earlier saves have ended, so a burst of edits is one write. */
  save(getLatest: () => Visit | undefined): Promise<void>;
  /** Calls `onDeleted` as soon as the rows are gone, before any waiting save runs. */
  remove(id: string, onDeleted: () => void): Promise<void>;
}

export function createVisitStorage(database: Database, files: FileStorage): VisitStorage {
  const savedVisits = new Map<string, Visit>();
  const mutex = new Mutex();

  async function trackVisit(visit: Visit): Promise<void> {
    const isTracked = savedVisits.has(visit.id);
    savedVisits.set(visit.id, visit);
    if (isTracked) return;
    // A full disk must not stop a visit from opening.
    await Promise.allSettled([
      database.write((queries) => markDirectoryUnswept(queries, getVisitDirectory(visit.id))),
    ]);
  }

  async function removeDroppedFiles(visit: Visit, saved: Visit): Promise<void> {
    const keptPaths = new Set(listVisitFilePaths(visit));
    const droppedPaths = listVisitFilePaths(saved).filter((path) => !keptPaths.has(path));
    await Promise.allSettled(droppedPaths.map((path) => files.remove(path)));
  }

  return {
    load: (id) =>
      mutex.runExclusive(async () => {
        const visit = savedVisits.get(id) ?? (await loadVisit(database, id));
        if (visit) await trackVisit(visit);
        return visit;
      }),

    save: (getLatest) =>
      mutex.runExclusive(async () => {
        const visit = getLatest();
        const saved = visit && savedVisits.get(visit.id);
        if (!visit || visit === saved) return;
        await saveVisit(database, visit, saved);
        await trackVisit(visit);
        if (saved) await removeDroppedFiles(visit, saved);
      }),

    remove: (id, onDeleted) =>
      mutex.runExclusive(async () => {
        await deleteVisit(database, id);
        savedVisits.delete(id);
        onDeleted();
        await Promise.allSettled([files.remove(getVisitDirectory(id))]);
      }),
  };
}
