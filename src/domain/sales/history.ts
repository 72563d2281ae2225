import type { Visit } from '../visit/types';
import type { VisitEvent } from './types';

export interface HistoryEntry {
  id: string;
  kind: VisitEvent['kind'] | 'created';
  occurredAt: number;
  title: string;
  detail: string;
}

const eventVerbs: Record<VisitEvent['kind'], string> = {
  sent: 'sent',
  accepted: 'accepted',
  signed: 'signed',
  declined: 'declined',
  reopened: 'started',
};

/** Newest first. */
export function listHistory(visit: Visit): HistoryEntry[] {
  const created: HistoryEntry = {
    id: visit.id,
    kind: 'created',
    occurredAt: visit.createdAt,
    title: 'Visit created',
    detail: '',
  };
  const events = visit.events.map(({ revisionNumber, ...event }) => ({
    ...event,
    title: `Revision ${revisionNumber} ${eventVerbs[event.kind]}`,
  }));
  return [created, ...events].reverse();
}
