import { parseDateHeader } from './date-header';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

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
  const wasReset = sent && new Date(internalDate).getTime() - sent.getTime() > WEEK_MS;
  return wasReset ? sent.toISOString() : internalDate;
}
