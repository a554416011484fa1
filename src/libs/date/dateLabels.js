import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameWeek } from 'date-fns/isSameWeek';
import { isSameYear } from 'date-fns/isSameYear';

/** Returns "today", "yesterday" or "earlier" for an ISO timestamp, in the local time zone. */
export function getRelativeDay(timestamp, now = new Date()) {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount <= 0) return 'today';
  return dayCount === 1 ? 'yesterday' : 'earlier';
}

export function formatShortDate(timestamp, now = new Date()) {
  return format(timestamp, isSameYear(timestamp, now) ? 'd MMM' : 'd MMM yyyy');
}

export function formatDateTime(timestamp) {
  return format(timestamp, 'd MMM yyyy, HH:mm');
}

/** Returns `{ period, month }`, where `period` is "today", "yesterday", "thisWeek" or "month". */
export function getDateGroup(timestamp, now = new Date()) {
  const relativeDay = getRelativeDay(timestamp, now);
  if (relativeDay !== 'earlier') return { period: relativeDay };
  if (isSameWeek(timestamp, now, { weekStartsOn: 1 })) return { period: 'thisWeek' };
  return { period: 'month', month: format(timestamp, 'MMMM yyyy') };
}

/** Splits `records`, sorted by `createdAt`, into `{ period, month, records }` groups. */
export function groupByDate(records, now = new Date()) {
  const groups = [];
  let previousDay = null;
  for (const record of records) {
    // Classification is the slow step, so it runs once for each calendar day.
    const day = new Date(record.createdAt).toDateString();
    if (day !== previousDay) {
      const { period, month } = getDateGroup(record.createdAt, now);
      const lastGroup = groups[groups.length - 1];
      if (period !== lastGroup?.period || month !== lastGroup.month) {
        groups.push({ period, month, records: [] });
      }
      previousDay = day;
    }
    groups[groups.length - 1].records.push(record);
  }
  return groups;
}
