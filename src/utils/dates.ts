const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const MAX_RELATIVE_AGE_MS = 30 * DAY_MS;

/** An ISO 8601 string or epoch milliseconds. */
export type Timestamp = string | number;

/** "Jan 17", with the year when it is not the current one. */
export function formatDate(timestamp: Timestamp, now = Date.now()): string {
  const date = new Date(timestamp);
  const year =
    date.getFullYear() === new Date(now).getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(undefined, {
    month: 'short',
    day: 'numeric',
    year,
  });
}

/** "9:12 AM" or "09:12", by the phone's locale. */
export function formatTime(timestamp: Timestamp): string {
  return new Date(timestamp).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
}

/** "Just now", "5 min ago", "3 h ago", "2 d ago", then the date. */
export function formatAge(timestamp: Timestamp, now = Date.now()): string {
  const ageMs = now - new Date(timestamp).getTime();
  if (ageMs < MINUTE_MS) {
    return 'Just now';
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  }
  if (ageMs < DAY_MS) {
    return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  }
  return ageMs < MAX_RELATIVE_AGE_MS
    ? `${Math.floor(ageMs / DAY_MS)} d ago`
    : formatDate(timestamp, now);
}
