import type { MailContent, Message } from '../model';
import { quotingOf } from '../text/quoting';
import { announcementsOf, type Announcement } from './changes/announcement';
import { findDays } from './day-facts';
import { PROMOTION_POINTS, promotionPoints } from './promotion';
import { readingOf, type Reading } from './reading';

/** What one mail says by itself, before it is linked to others. */
export interface Insight extends Reading {
  promotionPoints: number;
  announcements: Announcement[];
}

function insightOf(reading: Reading): Insight {
  const points = promotionPoints(reading);
  const announcements = points < PROMOTION_POINTS ? announcementsOf(reading) : [];
  return { ...reading, promotionPoints: points, announcements };
}

export function readInsight(mail: MailContent, locale: string): Insight {
  const quoting = quotingOf(mail.bodyText);
  return insightOf(
    readingOf(mail, quoting.quoted, (plain) => findDays(mail, quoting, locale, plain)),
  );
}

/** The same for a stored mail, whose days are known. */
export function rereadInsight(message: Message): Insight {
  const days = message.facts.filter((fact) => fact.kind === 'day');
  return insightOf(readingOf(message, message.quoted, () => days));
}
