import { memoize } from '../text/memoize';
import type { CueKind } from './cues/cue-kinds';
import type { Cue } from './cues/find-cues';
import type { CodeUse } from './facts/codes';
import type { Reading } from './reading';
import { isPeriodic, isReplyOrForward, roleOf, type AddressRole } from './envelope';

/** From this many points a mail is a promotion. Its own signs give some, and its sender's history the rest. */
export const PROMOTION_POINTS = 3;

/** What a phrase is worth, once each, and the most that its kind can add up to. */
const WORDING: Partial<Record<CueKind, { subject: number; body: number; most: number }>> = {
  offer: { subject: 4, body: 2, most: 7 },
  pitch: { subject: 1, body: 0.5, most: 2 },
  notice: { subject: -6, body: -2, most: 10 },
  community: { subject: -3, body: -2, most: 6 },
};
const SENDER: Record<AddressRole, number> = { marketing: 2, office: 0, person: 0, service: -2 };
const CODE: Record<CodeUse, number> = {
  booking: -6,
  invoice: -6,
  oneTime: -6,
  access: -3,
  account: -1,
  other: 0,
  offer: 0,
};
const SIGNS = {
  bulk: 2,
  /** Friends talk of sales and bargains too. */
  personal: -4,
  conversation: -10,
  attachment: -3,
  bill: -2,
  institution: -3,
};
/** One passing mention of a bill is not enough. */
const SURE_NOTICE = -4;
const LIST_TAG = /^\[(?!pr\]|ad\])[\w.-]+\]/i;
const INSTITUTION =
  /\.(?:edu|gov|mil|(?:edu|gov|sch|nhs|ac|ed|go|lg)\.[a-z]{2})$|\.k12\.|\b(?:school|elementary|primary|council|library|church|parish|scouts|pta)\b|[小中]学校|高校|保育園|幼稚園|自治会|役所|図書館/;
const isInstitution = memoize((sender) => INSTITUTION.test(sender.toLowerCase()), 10_000);

function wordingPoints({ subject, ownCues }: Reading): number {
  const sums: Partial<Record<CueKind, number>> = {};
  const seen = new Set<string>();
  const count = (field: 'subject' | 'body', { kind, phrase }: Cue): void => {
    if (!WORDING[kind] || seen.has(phrase)) return;
    seen.add(phrase);
    // A mail says first what it is: a receipt that goes on to advertise is still a receipt.
    const as =
      kind === 'offer' && field === 'body' && (sums.notice ?? 0) <= SURE_NOTICE && !sums.offer
        ? 'pitch'
        : kind;
    sums[as] = (sums[as] ?? 0) + WORDING[as]![field];
  };
  subject.cues.forEach((cue) => count('subject', cue));
  ownCues.forEach((cue) => count('body', cue));
  let points = 0;
  for (const kind of Object.keys(sums) as CueKind[]) {
    const { most } = WORDING[kind]!;
    points += Math.max(-most, Math.min(most, sums[kind]!));
  }
  return points;
}

/** How much a mail looks like a promotion by itself. */
export function promotionPoints(reading: Reading): number {
  const { mail, body, facts, codes, footers } = reading;
  const { bulkHeaders, from } = mail;
  const role = roleOf(from.address.toLowerCase());
  const isBulk =
    'list-unsubscribe' in bulkHeaders ||
    /bulk/i.test(bulkHeaders['precedence'] ?? '') ||
    (footers.length > 0 &&
      body.cues.some((cue) => cue.kind === 'optOut' || cue.phrase === 'unsubscribe'));
  const isDiscussion =
    /mailto/i.test(bulkHeaders['list-post'] ?? '') ||
    (role === 'person' && LIST_TAG.test(mail.subject));
  const isBill = isPeriodic(reading) && facts.some(({ kind }) => kind === 'amount');
  return Math.floor(
    wordingPoints(reading) +
      SENDER[role] +
      Math.min(0, ...codes.map((code) => CODE[code.use])) +
      (isBulk ? SIGNS.bulk : role === 'person' ? SIGNS.personal : 0) +
      (isDiscussion || mail.invitation || isReplyOrForward(mail) ? SIGNS.conversation : 0) +
      (isBill ? SIGNS.bill : 0) +
      (mail.attachmentNames.length > 0 ? SIGNS.attachment : 0) +
      (isInstitution(`${from.name} ${from.address}`) ? SIGNS.institution : 0),
  );
}

/** Counts of mail, which do not depend on the order in which it came. */
export interface SenderHistory {
  adverts: number;
  notices: number;
  /** Mails that the owner wrote to the address. */
  letters: number;
}

const HISTORY = { advertises: 2, notifies: -2, corresponds: -4 };
/** No history changes the verdict on a mail with fewer points than the first, or more than the last. */
export const DOUBTFUL_POINTS = {
  from: PROMOTION_POINTS - HISTORY.advertises,
  to: PROMOTION_POINTS - HISTORY.corresponds - 1,
};

/** What one mail adds to its sender's history. */
export function historyEntry(points: number): 'adverts' | 'notices' | null {
  if (points > PROMOTION_POINTS) return 'adverts';
  return points < 0 ? 'notices' : null;
}

export function historyPoints({ adverts, notices, letters }: SenderHistory): number {
  if (letters > 0) return HISTORY.corresponds;
  if (adverts > 2 * notices) return HISTORY.advertises;
  return notices > 2 * adverts ? HISTORY.notifies : 0;
}
