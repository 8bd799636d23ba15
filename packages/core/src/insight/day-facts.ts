import { findDates } from '../dates/find-dates';
import type { DayFact, MailContent } from '../model';
import type { Quoting } from '../text/quoting';

/** The days that a mail names, the subject's first, each with what the mail says of it. */
export function findDays(mail: MailContent, quoting: Quoting, _locale: string): DayFact[] {
  const receivedAt = new Date(mail.receivedAt);
  return (['subject', 'body'] as const).flatMap((field) =>
    (field === 'body'
      ? findDates(mail.bodyText, receivedAt, quoting)
      : findDates(mail.subject, receivedAt)
    ).map((date): DayFact => ({ ...date, kind: 'day', field, timeSpan: null, role: 'plan' })),
  );
}
