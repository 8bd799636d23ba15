import type { MailContent } from '../model';
import { memoize } from '../text/memoize';

/** What an address is for, by the part before its @. */
export type AddressRole = 'marketing' | 'service' | 'office' | 'person';

const part = (words: string): RegExp => new RegExp(`(?:^|[^a-z])(?:${words})(?![a-z])`);
const ROLES: [AddressRole, RegExp][] = [
  [
    'marketing',
    part(
      'offers?|deals?|promo(?:tions?)?|marketing|campaigns?|sales?|specials|savings|rewards|e?news(?:letters?)?|(?:mail|mel|mer)?mag(?:a|azine)?|subscriptions?|digest|discover|recommendations?',
    ),
  ],
  [
    'service',
    part(
      'orders?|receipts?|billing|bills?|invoices?|payments?|statements?|bookings?|reservations?|reserve|yoyaku|appointments?|confirm(?:ation)?s?|shipping|shipment|tracking|delivery|security|verify|accounts?|claims|tickets?',
    ),
  ],
  [
    'office',
    part(
      'no.?reply|do.?not.?reply|info|hello|hi|mail(?:er)?|e?mails?|team|support|help|service|customer\\w*|contact|office|admin|reception|frontdesk|enquiries|notif\\w+|notices?|alerts?|updates?|reminders?|bulletin|secretary|members?(?:hip)?|shop|store|club|events?|system|auto\\w*|jimu\\w*|renraku|oshirase',
    ),
  ],
];

export const roleOf = memoize((address): AddressRole => {
  const name = address.slice(0, address.lastIndexOf('@'));
  return ROLES.find(([, pattern]) => pattern.test(name))?.[0] ?? 'person';
}, 10_000);

/** The registered part of an address's domain: `shop.co.uk` for `a@mail.shop.co.uk`. */
export function organisationOf(address: string): string {
  const labels = address.slice(address.lastIndexOf('@') + 1).split('.');
  const hasLongSuffix = /^(?:com?|org?|net?|ac|ed|edu|gov?|gr|lg|sch|nhs|asn)\.[a-z]{2}$/.test(
    labels.slice(-2).join('.'),
  );
  return labels.slice(hasLongSuffix ? -3 : -2).join('.');
}

/** Who is behind an address: a firm writes from many, and people share a mail provider. */
export const partyOf = memoize(
  (address) => (roleOf(address) === 'person' ? address : organisationOf(address)),
  10_000,
);

const SUBJECT_PREFIX =
  /^\s*(?:\[[^\]]{1,40}\]\s*)?(?:(re|aw|sv|返信)|fwd?|転送)(?:\[\d+\]|\d)?\s*[:：]/i;

export function isReply(mail: MailContent): boolean {
  return mail.inReplyTo !== null || SUBJECT_PREFIX.exec(mail.subject)?.[1] !== undefined;
}

export function isForward({ subject }: MailContent): boolean {
  const prefix = SUBJECT_PREFIX.exec(subject);
  return prefix !== null && prefix[1] === undefined;
}

export function isReplyOrForward(mail: MailContent): boolean {
  return mail.inReplyTo !== null || SUBJECT_PREFIX.test(mail.subject);
}

export function withoutPrefixes(subject: string): string {
  let rest = subject;
  for (let count = 0; count < 8 && SUBJECT_PREFIX.test(rest); count++)
    rest = rest.replace(SUBJECT_PREFIX, '');
  return rest;
}

const LIST_TAG = /^(?:re: )?\[(?!pr\]|ad\])[\w.-]+\]/i;
const LIST_MANAGER = /^owner-|-(?:owner|request)@/;

/** Mail from a list to which its members write. */
export function isDiscussion({ bulkHeaders, from, subject }: MailContent): boolean {
  const address = from.address.toLowerCase();
  return (
    /mailto/i.test(bulkHeaders['list-post'] ?? '') ||
    LIST_MANAGER.test(address) ||
    (roleOf(address) === 'person' && LIST_TAG.test(subject))
  );
}

const PERIODIC =
  /\b(?:bill|statement|invoice|payslip|direct debit|code|passcode)\b|請求|明細|料金|引き?落|コード/;

/** A bill or a code, of which another will come. */
export function isPeriodic({ subject }: { subject: { plain: string } }): boolean {
  return PERIODIC.test(subject.plain);
}
