import { dequal } from 'dequal';
import { eq, like } from 'drizzle-orm';

import { getVisitDirectory, listVisitFilePaths } from '../domain/visit/filePaths';
import { buildSearchText, summarizeVisit } from '../domain/visit/summarizeVisit';
import type { Visit } from '../domain/visit/types';
import { readCollection, writeCollection } from './collectionRepository';
import type { Database, Queries } from './database';
import { markDirectoryUnswept } from './fileRepository';
import { drafts } from './schema/settings';
import * as tables from './schema/visits';

export function loadVisit(database: Database, id: string): Promise<Visit | null> {
  return database.read(async (queries) => {
    const row = await queries.select().from(tables.visits).where(eq(tables.visits.id, id)).get();
    if (!row) return null;
    return {
      ...row,
      rooms: await readCollection(queries, tables.rooms, id),
      systems: await readCollection(queries, tables.systems, id),
      notes: await readCollection(queries, tables.notes, id),
      photos: await readCollection(queries, tables.photos, id),
      drawings: await readCollection(queries, tables.drawings, id),
      variants: await readCollection(queries, tables.variants, id),
      revisions: await readCollection(queries, tables.revisions, id),
      documents: await readCollection(queries, tables.documents, id),
      events: await readCollection(queries, tables.events, id),
    };
  });
}

/** Writes what differs from `saved`, which is the stored state of the visit, or absent for a new one. */
export function saveVisit(database: Database, visit: Visit, saved?: Visit): Promise<void> {
  const { rooms, systems, notes, photos, drawings, variants, revisions, documents, events, ...row } = visit;
  const { id } = visit;
  return database.write(async (queries) => {
    await queries
      .insert(tables.visits)
      .values(row)
      .onConflictDoUpdate({ target: tables.visits.id, set: row });
    await writeCollection(queries, tables.rooms, id, rooms, saved?.rooms);
    await writeCollection(queries, tables.systems, id, systems, saved?.systems);
    await writeCollection(queries, tables.notes, id, notes, saved?.notes);
    await writeCollection(queries, tables.photos, id, photos, saved?.photos);
    await writeCollection(queries, tables.drawings, id, drawings, saved?.drawings);
    await writeCollection(queries, tables.variants, id, variants, saved?.variants);
    await writeCollection(queries, tables.revisions, id, revisions, saved?.revisions);
    await writeCollection(queries, tables.documents, id, documents, saved?.documents);
    await writeCollection(queries, tables.events, id, events, saved?.events);
    await writeSummary(queries, visit);
    await writeFileReferences(queries, visit, saved);
    await writePriceBookReferences(queries, visit, saved);
  });
}

export function deleteVisit(database: Database, id: string): Promise<void> {
  return database.write(async (queries) => {
    await queries.delete(tables.visits).where(eq(tables.visits.id, id));
    await queries.delete(drafts).where(like(drafts.key, `${id}/%`));
    await markDirectoryUnswept(queries, getVisitDirectory(id));
  });
}

async function writeSummary(queries: Queries, visit: Visit): Promise<void> {
  const row = { ...summarizeVisit(visit), createdAt: visit.createdAt, searchText: buildSearchText(visit) };
  await queries
    .insert(tables.visitSummaries)
    .values(row)
    .onConflictDoUpdate({ target: tables.visitSummaries.id, set: row });
}

async function writeFileReferences(queries: Queries, visit: Visit, saved?: Visit): Promise<void> {
  const paths = listVisitFilePaths(visit);
  if (dequal(paths, saved ? listVisitFilePaths(saved) : [])) return;
  await queries.delete(tables.visitFiles).where(eq(tables.visitFiles.visitId, visit.id));
  if (paths.length === 0) return;
  await queries.insert(tables.visitFiles).values(paths.map((path) => ({ visitId: visit.id, path })));
}

async function writePriceBookReferences(queries: Queries, visit: Visit, saved?: Visit): Promise<void> {
  const bookIds = visit.variants.map((variant) => variant.priceBookId);
  if (dequal(bookIds, saved?.variants.map((variant) => variant.priceBookId) ?? [])) return;
  await queries.delete(tables.visitPriceBooks).where(eq(tables.visitPriceBooks.visitId, visit.id));
  if (bookIds.length === 0) return;
  await queries
    .insert(tables.visitPriceBooks)
    .values(bookIds.map((priceBookId) => ({ visitId: visit.id, priceBookId })))
    .onConflictDoNothing();
}
