import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

/** The local calendar date of an instant, as `yyyy-MM-dd`. */
export function toIsoDate(time: number | Date): string {
  return format(time, 'yyyy-MM-dd');
}

export function addDaysToIsoDate(isoDate: string, dayCount: number): string {
  return toIsoDate(addDays(parseISO(isoDate), dayCount));
}

/** "10 January 2027". */
export function formatLongDate(isoDate: string): string {
  return format(parseISO(isoDate), 'd MMMM yyyy');
}

/** "Today", "8 Jan", or "8 Jan 2026" in another year. */
export function formatShortDate(isoDate: string, today: string): string {
  if (isoDate === today) return 'Today';
  return format(parseISO(isoDate), isSameYear(parseISO(isoDate), parseISO(today)) ? 'd MMM' : 'd MMM yyyy');
}

/** "10 Jan 2027, 14:05". */
export function formatDateTime(time: number): string {
  return format(time, 'd MMM yyyy, HH:mm');
}
