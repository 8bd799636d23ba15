import type { MailContent, Message } from '../model';
import type { Pace } from '../pacing';
import { quotingOf } from '../text/quoting';
import { announcementsOf, type Announcement } from './changes/announcement';
import { mayUndo } from './changes/unrest';
import { findDays } from './day-facts';
import { PROMOTION_POINTS, promotionPoints } from './promotion';
import { isBrief, readingOf, type Reading } from './reading';
import { finish, finishAbreast, type Steps } from './steps';

/** What one mail says by itself, before it is linked to others. */
export interface Insight extends Reading {
  promotionPoints: number;
  announcements: Announcement[];
  /** It may change earlier mail, even if it announces nothing. */
  mayUndo: boolean;
}

function insightOf(reading: Reading): Insight {
  const points = promotionPoints(reading);
  const announcements = points < PROMOTION_POINTS ? announcementsOf(reading) : [];
  // Whatever else its sender sends, news of a change is no advert.
  const isNews = announcements.some(({ kind }) => kind !== 'hint') && isBrief(reading);
  // Without a JIT, a spread that is then added to is slow.
  return Object.assign(reading, {
    promotionPoints: isNews ? Math.min(0, points) : points,
    announcements,
    mayUndo: points < PROMOTION_POINTS && mayUndo(reading),
  });
}

function* stepsOf(mail: MailContent, locale: string): Steps<Insight> {
  const quoting = quotingOf(mail.bodyText);
  yield;
  return insightOf(
    yield* readingOf(mail, quoting.quoted, (passages) => findDays(mail, quoting, locale, passages)),
  );
}

export function readInsight(mail: MailContent, locale: string): Insight {
  return finish(stepsOf(mail, locale));
}

/** Quicker than one mail after another, and `pace` may pause it inside a long mail. */
export function readInsights(
  mails: readonly MailContent[],
  locale: string,
  pace?: Pace,
): Promise<Insight[]> {
  return finishAbreast(
    mails.map((mail) => ({ steps: stepsOf(mail, locale), characters: mail.bodyText.length })),
    pace,
  );
}

/** The same for a stored mail, whose days are known. */
export function rereadInsight(message: Message): Insight {
  const days = message.facts.filter((fact) => fact.kind === 'day');
  return insightOf(finish(readingOf(message, message.quoted, () => days)));
}
