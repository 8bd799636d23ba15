import { addDays } from '../../dates/days';
import type { Fact, FactKind, Message } from '../../model';
import type { Focus } from '../search-result';
import { fallsIn } from './hits';

/** What a fact is worth to a row when nothing else is known. */
const BY_KIND = { amount: 0.9, code: 0.6, place: 0.6, phone: 0.2, link: 0.05 };
const BY_ROLE = { plan: 1, record: 0.4, dropped: 0.8 };
const GAIN = {
  time: 0.2,
  total: 0.9,
  newValue: 0.5,
  announced: 0.6,
  asked: 2.5,
  inRange: 1.5,
  inLongRange: 0.2,
};
/** What is left of a value that the mail itself replaces: less than any other fact is worth. */
export const OLD_VALUE_WORTH = 0.01;

/** How far before a fact its label is looked for. */
const LABEL_REACH = 28;
const TOTAL =
  /\btotal|\bdue\b|balance|to pay|refund(?!able)|\bnet\b|take.home|手取|差引|合計|請求|支払|返金|総額|振込/i;
const NEW_VALUE =
  /\b(?:new|now|instead|revised|corrected)\b|\b(?:moved|changed|pushed|rescheduled|postponed|ris\w+|increas\w+)\b.* to\b|(?:変更|改定|更新)後|振替|新しい|[正新][:：]|→/i;
const OLD_VALUE =
  /\b(?:was|previous|previously|old|originally|original|current (?:rent|price|rate|fee)|instead of|(?:up|down) from|rather than|not|last (?:month|year|bill))\b[^,;.]{0,16}$|(?:変更前|改定前|前回|前月|先月|前年|現行|現在の(?:賃料|家賃|料金)|[旧誤])[^、。]{0,8}$/i;
/** Before "to" and another value, as in "from $10 to $12". */
const GIVES_WAY = /^.{0,12}?(?: to |から|→).{0,12}$/;

/** A subject's words for the kind of fact that its mail is sent to give. */
const ANNOUNCED: Partial<Record<FactKind, RegExp>> = {
  amount:
    /\b(?:e?bill|statement|invoice|receipt|refund|payment|price|fee|rent|premium|quote|estimate)|請求|料金|領収|返金|明細|金額|会費|賃料|見積|支払|利用/i,
  code: /code|\bpin\b|password|コード|暗証|パスワード/i,
  place: /address|\bmov(?:ed|ing)\b|住所|引っ?越|移転|会場/i,
};

/** Returns what each of a mail's facts is worth to a row, given the piece that it starts in. */
export function factWeigher(
  { bodyText, subject, facts }: Message,
  { asksFor, range }: Focus,
): (fact: Fact, pieceStart: number, next: Fact | undefined) => number {
  const hasPlan = facts.some((fact) => fact.kind === 'day' && fact.role === 'plan' && !fact.quoted);
  // A month or a year mostly says which mail is meant, as in "August bill".
  const inRange = range && range.to < addDays(range.from, 14) ? GAIN.inRange : GAIN.inLongRange;
  return (fact, pieceStart, next) => {
    const label = bodyText.slice(Math.max(pieceStart, fact.start - LABEL_REACH), fact.start);
    let worth = fact.kind === 'day' ? BY_ROLE[fact.role] : BY_KIND[fact.kind];
    if (fact.kind === 'day' && fact.time) worth += GAIN.time;
    if (fact.kind === 'day' && range && fallsIn(fact, range)) worth += inRange;
    if (fact.kind === 'amount' && TOTAL.test(label)) worth += GAIN.total;
    if (ANNOUNCED[fact.kind]?.test(subject)) worth += GAIN.announced;
    if (fact.kind === asksFor) worth += GAIN.asked;
    // A day that is dropped for no other is a cancellation, and still the mail's news.
    const isOld =
      fact.kind === 'day'
        ? fact.role === 'dropped' && hasPlan
        : OLD_VALUE.test(label) ||
          (next?.kind === fact.kind && GIVES_WAY.test(bodyText.slice(fact.end, next.start)));
    if (isOld) return OLD_VALUE_WORTH;
    return NEW_VALUE.test(label) ? worth + GAIN.newValue : worth;
  };
}
