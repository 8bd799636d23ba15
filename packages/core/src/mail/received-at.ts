const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const FIRST_MOMENT = Date.UTC(1981, 0);

/** A clock that was never set says 1970 or 1980. */
export function isUnset(date: Date): boolean {
  return date.getTime() < FIRST_MOMENT;
}

/** What the importer knows of a message's arrival. */
export interface Receipt {
  now: Date;
  /** A time at which the message was not yet in its folder, if it is known to be newly delivered. */
  deliveredAfter?: string | null;
}

/**
 * INTERNALDATE, unless the Date header is more than a week earlier: moving mail between servers
 * can reset INTERNALDATE to the day of the move. Of mail that was just delivered, it is the
 * sender's clock that is wrong.
 */
export function chooseReceivedAt(
  internalDate: string | null,
  sent: Date | undefined,
  { now, deliveredAfter }: Receipt,
): string {
  if (internalDate === null) return (sent ?? now).toISOString();
  if (!sent || isUnset(sent)) return internalDate;
  const arrived = new Date(internalDate);
  if (isUnset(arrived)) return sent.toISOString();
  if (deliveredAfter && internalDate >= deliveredAfter) return internalDate;
  return arrived.getTime() - sent.getTime() > WEEK_MS ? sent.toISOString() : internalDate;
}
