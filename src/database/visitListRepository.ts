import { and, count, desc, eq, getTableColumns, gte, inArray, lte, type SQL, sql } from 'drizzle-orm';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';

import { toIsoDate } from '../domain/dates';
import { normalizeSearchText } from '../domain/text';
import type { VisitSummary } from '../domain/visit/types';
import type { CurrencyTotal, SalesTotals, VisitFilter } from '../domain/visit/visitList';
import type { Database, Queries } from './database';
import { visitSummaries } from './schema/visits';

const { searchText, createdAt, ...summaryColumns } = getTableColumns(visitSummaries);

/** Every word must occur. `instr`, unlike `LIKE`, has no wildcards. */
function buildFilterCondition(filter: VisitFilter): SQL | undefined {
  const words = normalizeSearchText(filter.searchText).split(' ').filter(Boolean);
  return and(
    filter.status === null ? undefined : eq(visitSummaries.status, filter.status),
    ...words.map((word) => sql`instr(${searchText}, ${word}) > 0`),
  );
}

/** Newest first. */
export function listVisitSummaries(
  database: Database,
  filter: VisitFilter,
  page: { offset: number; limit: number },
): Promise<VisitSummary[]> {
  return database.read((queries) =>
    queries
      .select(summaryColumns)
      .from(visitSummaries)
      .where(buildFilterCondition(filter))
      .orderBy(desc(visitSummaries.visitDate), desc(createdAt), desc(sql`rowid`))
      .limit(page.limit)
      .offset(page.offset),
  );
}

function sumByCurrency(queries: Queries, condition: SQL | undefined): Promise<CurrencyTotal[]> {
  return queries
    .select({
      currency: sql<string>`${visitSummaries.currency}`,
      totalMinor: sql<number>`total(${visitSummaries.minTotalMinor})`,
    })
    .from(visitSummaries)
    .where(condition)
    .groupBy(visitSummaries.currency);
}

/** `time` decides which quotes have expired and which calendar month is counted. */
export function loadSalesTotals(database: Database, time: number): Promise<SalesTotals> {
  const { status, validUntil, acceptedAt } = visitSummaries;
  return database.read(async (queries) => ({
    toQuoteCount: await queries
      .select({ rowCount: count() })
      .from(visitSummaries)
      .where(inArray(status, ['draft', 'surveyed']))
      .then(([row]) => row?.rowCount ?? 0),
    awaitingReply: await sumByCurrency(queries, and(eq(status, 'sent'), gte(validUntil, toIsoDate(time)))),
    wonThisMonth: await sumByCurrency(
      queries,
      and(gte(acceptedAt, startOfMonth(time).getTime()), lte(acceptedAt, endOfMonth(time).getTime())),
    ),
  }));
}
