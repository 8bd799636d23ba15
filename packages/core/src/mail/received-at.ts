import { parseDateHeader } from './date-header';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
/** A clock that was never set says 1970 or 1980. */
const FIRST_YEAR = 1981;

/**
 * INTERNALDATE, unless the Date header is more than a week earlier: moving mail between servers
 * can reset INTERNALDATE to the day of the move.
 */
export function chooseReceivedAt(
  internalDate: string | null,
  dateHeader: string,
  now: Date,
): string {
  const sent = parseDateHeader(dateHeader);
  if (internalDate === null) return (sent ?? now).toISOString();
  if (!sent || sent.getUTCFullYear() < FIRST_YEAR) return internalDate;
  const wasReset = new Date(internalDate).getTime() - sent.getTime() > WEEK_MS;
  return wasReset ? sent.toISOString() : internalDate;
}
