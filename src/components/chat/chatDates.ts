import {
  DAY_MS,
  formatDate,
  formatTime,
  type Timestamp,
} from '../../utils/dates';

const WEEK_DAY_COUNT = 7;

/** Calendar days in the phone's time zone. Rounding absorbs a daylight saving change. */
export function countDaysBetween(earlier: Timestamp, later: Timestamp): number {
  const getMidnight = (timestamp: Timestamp): number =>
    new Date(timestamp).setHours(0, 0, 0, 0);
  return Math.round((getMidnight(later) - getMidnight(earlier)) / DAY_MS);
}

/** "Today", "Yesterday", "Friday", then the date. */
export function formatDay(
  timestamp: Timestamp,
  weekday: 'long' | 'short' = 'long',
): string {
  const dayCount = countDaysBetween(timestamp, Date.now());
  if (dayCount <= 1) {
    return dayCount === 1 ? 'Yesterday' : 'Today';
  }
  return dayCount < WEEK_DAY_COUNT
    ? new Date(timestamp).toLocaleDateString(undefined, { weekday })
    : formatDate(timestamp);
}

/** Today's time, or else the day. Unlike an age, it stays true while the list is on screen. */
export function formatActivityTime(timestamp: Timestamp): string {
  return countDaysBetween(timestamp, Date.now()) <= 0
    ? formatTime(timestamp)
    : formatDay(timestamp, 'short');
}
