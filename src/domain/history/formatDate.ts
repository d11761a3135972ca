import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Unix milliseconds, or an ISO 8601 string. Every function here uses the device's time zone. */
type Timestamp = number | string;

const RELATIVE_DAYS = ['Today', 'Yesterday'];

function formatRelativeDay(timestamp: Timestamp, nowMs: number, pattern: string): string {
  return (
    RELATIVE_DAYS[differenceInCalendarDays(nowMs, timestamp)] ??
    format(timestamp, isSameYear(timestamp, nowMs) ? pattern : `${pattern} yyyy`)
  );
}

/** `8:12` */
export function formatTime(timestamp: Timestamp): string {
  return format(timestamp, 'H:mm');
}

/** `Today`, `Yesterday`, `6 January` or `30 December 2026` */
export function formatDay(timestamp: Timestamp, nowMs: number): string {
  return formatRelativeDay(timestamp, nowMs, 'd MMMM');
}

/** `Today, 8:12` or `6 Jan, 18:22` */
export function formatDayAndTime(timestamp: Timestamp, nowMs: number): string {
  return `${formatRelativeDay(timestamp, nowMs, 'd MMM')}, ${formatTime(timestamp)}`;
}

/** `6 Jan 2027, 18:22` */
export function formatDateAndTime(timestamp: Timestamp): string {
  return `${format(timestamp, 'd MMM yyyy')}, ${formatTime(timestamp)}`;
}
