import type { Fact } from '../model';
import { memoize } from '../text/memoize';
import { ahead, behind, holdsAt } from '../text/sticky';
import type { CueKind } from './cues/cue-kinds';
import type { Cue } from './cues/find-cues';
import type { CodeUse } from './facts/codes';
import { isWithin } from './passage';
import { isBrief, type Reading } from './reading';
import { isDiscussion, isPeriodic, isReplyOrForward, roleOf, type AddressRole } from './envelope';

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
  /** A price that is held out, not charged. */
  lure: 2,
  /** "Your seat", "Your price": a subject about something that the reader has. */
  yours: -1,
  /** An hour to keep, before any word of an offer. */
  appointment: -3,
  /** An hour, and nothing on sale: a fixture or a rehearsal. */
  hour: -1,
  /** An advert is sent for its link to be followed. */
  link: 0.5,
};
/** One passing mention of a bill is not enough. */
const SURE_NOTICE = -4;
/** How many times less a notice's word counts if nothing bears it out. */
const BORROWED = 3;
const INSTITUTION =
  /\.(?:edu|gov|mil|(?:edu|gov|sch|nhs|ac|ed|go|lg)\.[a-z]{2})$|\.k12\.|\b(?:school|elementary|primary|council|library|church|parish|scouts|pta)\b|[小中]学校|高校|保育園|幼稚園|自治会|役所|図書館/;
const isInstitution = memoize((sender) => INSTITUTION.test(sender.toLowerCase()), 10_000);

/** By how many it has of: a subject that asks or exclaims, a call to action, a price or an offer. */
const MANNER = { selling: [0, 2, 3, 4], other: [0, 0, 2, 2] };
const PRICE_CHANGE = ahead(' to [$£€\\d]|から.{1,12}に');
const LURE_BEFORE = behind(
  '\\b(?:(?<!down |up )from|just|only|save|get|worth|starts? at) (?:an extra )?',
  '(?:最大|実質|なんと|わずか|通常|たった)(?:で|価格)?',
);
const LURE_AFTER = ahead(
  ' (?:off|down|credit|back(?! (?:on|to) you)|bonus)\\b',
  '(?:~|から|引|分|相当|以上で|お値引|おトク)',
);
/** A sentence that opens with an order, and no "please". */
const CALL_TO_ACTION =
  /(?:^|\n|[.!?] )(?:get|grab|book|shop|buy|order|try|join|switch|compare|claim|come|discover|explore|enjoy|save|start|stock up|treat|apply|earn|enter|meet) [a-z$£€\d]|ご予約は|お申し?込みは|お試しください|お求め/;
const OPENING_LENGTH = 400;

const ABOUT_YOURS = /^your (?!next|first)(?!.*(?:waiting|\?))/;

/** What adverts have in common, whatever they sell. Each sign alone is common in other mail. */
function mannerPoints({ subject, body, facts, codes, ownCues }: Reading): number {
  const isTitled = subject.cues.some(sells);
  const offerAt = ownCues.find(({ kind }) => kind === 'offer')?.start;
  let hasLure = false;
  let isPriced = false;
  let hasHour = false;
  let isNotice = codes.length > 0 || subject.cues.some(informs) || ownCues.some(informs);
  for (const fact of facts) {
    if (fact.start > OPENING_LENGTH) break;
    if (fact.kind === 'day' && fact.time !== null) {
      if (!isTitled && fact.start < (offerAt ?? 0)) return SIGNS.appointment;
      hasHour = true;
    }
    if (fact.kind !== 'amount') continue;
    const { plain } = fact.field === 'body' ? body : subject;
    isPriced = true;
    if (holdsAt(PRICE_CHANGE, plain, fact.end)) isNotice = true;
    else
      hasLure ||= holdsAt(LURE_AFTER, plain, fact.end) || holdsAt(LURE_BEFORE, plain, fact.start);
  }
  if (!isTitled && ABOUT_YOURS.test(subject.plain)) return hasLure ? 0 : SIGNS.yours;
  const isSelling = hasLure || isTitled || ownCues.some(sells);
  if (hasHour && !isSelling) return SIGNS.hour;
  if (isNotice || hasHour) return hasLure ? SIGNS.lure : 0;
  const signs =
    Number(/[?!]|か$/.test(subject.plain)) +
    Number(CALL_TO_ACTION.test(body.plain.slice(0, OPENING_LENGTH))) +
    Number(isPriced || offerAt !== undefined);
  return (hasLure ? SIGNS.lure : 0) + MANNER[isSelling ? 'selling' : 'other'][signs]!;
}

const sells = ({ kind }: Cue): boolean => kind === 'offer' || kind === 'pitch';
const informs = ({ kind }: Cue): boolean => kind === 'notice' || kind === 'community';

/** `pizza@pizzahouse.example` is a firm's address, though it names no office. */
function isBrand(address: string): boolean {
  const at = address.lastIndexOf('@');
  return at > 3 && address.includes(address.slice(0, at), at);
}

function wordingPoints({ subject, ownCues, codes }: Reading, mayBorrow: boolean): number {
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
  // Adverts borrow a notice's word, such as "overdue", but have nothing of the reader's to tell.
  const isNotice = ({ kind }: Cue): boolean => kind === 'notice';
  if (mayBorrow && sums.notice && codes.length === 0 && ownCues.some(sells)) {
    if (subject.cues.filter(isNotice).length + ownCues.filter(isNotice).length === 1)
      sums.notice /= BORROWED;
  }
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
  const address = from.address.toLowerCase();
  const role = roleOf(address);
  const isBulk =
    'list-unsubscribe' in bulkHeaders ||
    /bulk/i.test(bulkHeaders['precedence'] ?? '') ||
    (footers.length > 0 &&
      body.cues.some((cue) => cue.kind === 'optOut' || cue.phrase === 'unsubscribe'));
  const isPersonal = !isBulk && role === 'person' && !isBrand(address);
  const isOwnLink = ({ kind, start }: Fact): boolean =>
    kind === 'link' && !isWithin(footers, start);
  const isBill = isPeriodic(reading) && facts.some(({ kind }) => kind === 'amount');
  const points = Math.floor(
    wordingPoints(reading, isBulk && mail.attachmentNames.length === 0 && role !== 'service') +
      (isPersonal ? SIGNS.personal : 0) +
      (isPersonal || role === 'service' ? 0 : mannerPoints(reading)) +
      SENDER[role] +
      Math.min(0, ...codes.map((code) => CODE[code.use])) +
      (isBulk ? SIGNS.bulk : 0) +
      (isBulk && isBrief(reading) && facts.some(isOwnLink) ? SIGNS.link : 0) +
      (isDiscussion(mail) || mail.invitation || isReplyOrForward(mail) ? SIGNS.conversation : 0) +
      (isBill ? SIGNS.bill : 0) +
      (mail.attachmentNames.length > 0 ? SIGNS.attachment : 0) +
      (isInstitution(`${from.name} ${from.address}`) ? SIGNS.institution : 0),
  );
  // A long bulletin that sells nothing is no circular, however many there are.
  return points === SIGNS.bulk && !isBrief(reading) ? points - 1 : points;
}

/** Counts of mail, which do not depend on the order in which it came. */
export interface SenderHistory {
  /** Counted in circulars. */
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

/** A bulk mail with nothing of the reader's own is a circular. This many weigh as much as an advert. */
const CIRCULARS = 3;

/** What one mail adds to its sender's history. */
export function historyEntry(points: number): Omit<SenderHistory, 'letters'> {
  const circulars = points > PROMOTION_POINTS ? CIRCULARS : Number(points >= SIGNS.bulk);
  return { adverts: circulars, notices: Number(points < 0) };
}

export function historyPoints({ adverts: circulars, notices, letters }: SenderHistory): number {
  if (letters > 0) return HISTORY.corresponds;
  const adverts = Math.floor(circulars / CIRCULARS);
  if (adverts > 2 * notices) return HISTORY.advertises;
  return notices > 2 * adverts ? HISTORY.notifies : 0;
}
