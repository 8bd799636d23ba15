import type { MailContent } from '../model';
import { quotingOf } from '../text/quoting';
import { findDays } from './day-facts';
import { promotionPoints } from './promotion';
import { readingOf, type Reading } from './reading';

/** What one mail says by itself, before it is linked to others. */
export interface Insight extends Reading {
  promotionPoints: number;
}

export function readInsight(mail: MailContent, locale: string): Insight {
  const quoting = quotingOf(mail.bodyText);
  const reading = readingOf(mail, quoting.quoted, findDays(mail, quoting, locale));
  return { ...reading, promotionPoints: promotionPoints(reading) };
}
