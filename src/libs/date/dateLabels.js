import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

/** Returns "today", "yesterday" or "earlier" for an ISO timestamp, in the local time zone. */
export function getRelativeDay(timestamp, now) {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount <= 0) return 'today';
  return dayCount === 1 ? 'yesterday' : 'earlier';
}

export function formatShortDate(timestamp, now) {
  return format(timestamp, isSameYear(timestamp, now) ? 'd MMM' : 'd MMM yyyy');
}

export function formatDateTime(timestamp) {
  return format(timestamp, 'd MMM yyyy, HH:mm');
}

/** Returns the group of `timestamp`, with the time from which that group runs as `start`. */
function getDateGroup(timestamp, now) {
  const relativeDay = getRelativeDay(timestamp, now);
  if (relativeDay === 'today') return { period: relativeDay, start: startOfDay(now) };
  if (relativeDay === 'yesterday') return { period: relativeDay, start: startOfDay(timestamp) };
  const weekStart = startOfWeek(now, { weekStartsOn: 1 });
  if (new Date(timestamp) >= weekStart) return { period: 'thisWeek', start: weekStart };
  return { period: 'month', month: format(timestamp, 'MMMM yyyy'), start: startOfMonth(timestamp) };
}

/**
 * Splits `records`, sorted by `createdAt` descending, into `{ period, month, records }` groups.
 * `period` is "today", "yesterday", "thisWeek" or "month".
 */
export function groupByDate(records, now) {
  const groups = [];
  let groupStart = null;
  for (const record of records) {
    // Comparing ISO strings keeps date arithmetic to once a group.
    if (groupStart === null || record.createdAt < groupStart) {
      const { period, month, start } = getDateGroup(record.createdAt, now);
      groups.push({ period, month, records: [] });
      groupStart = start.toISOString();
    }
    groups[groups.length - 1].records.push(record);
  }
  return groups;
}
