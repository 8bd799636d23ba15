import type { Span, TextFact } from '../../model';
import type { Cue } from '../cues/find-cues';
import { isWithin, type Passage } from '../passage';
import { findMoney } from './amounts';
import { bareCode, findCodes, type CodeUse } from './codes';
import { findLinks, findPhones, type FoundValue } from './contacts';
import { findPlaces } from './places';

/** Each fact is a stored row, and a catalogue or an address list can hold thousands. */
const MOST = { amount: 40, code: 20, phone: 12, link: 12, place: 10 };

/** A fact with no label has one of these. Most subjects have none. */
const MAY_BE_FACT = /[\d円丁]|\.\w/;
const isLabel = ({ kind }: Cue): boolean => kind === 'codeLabel' || kind === 'placeLabel';

export interface CodeFact extends TextFact {
  use: CodeUse;
}

/** All facts but days. Where two overlap, a web address wins, then a sum, a code and a phone number. */
export function findTextFacts(
  passage: Passage,
  field: TextFact['field'],
  quoted: Span[],
  bringsCode: boolean,
): { facts: TextFact[]; codes: CodeFact[] } {
  const { text, plain } = passage;
  const facts: TextFact[] = [];
  const codes: CodeFact[] = [];
  if (!MAY_BE_FACT.test(plain) && !passage.cues.some(isLabel)) return { facts, codes };
  const add = (kind: TextFact['kind'], { start, end, value }: FoundValue, use?: CodeUse): void => {
    if (facts.some((other) => other.start < end && start < other.end)) return;
    const isQuoted = isWithin(quoted, start);
    facts.push({ kind, field, start, end, value, quoted: isQuoted });
    if (use) codes.push({ kind, field, start, end, value, quoted: isQuoted, use });
  };
  findLinks(text, plain, MOST.link).forEach((link) => add('link', link));
  findMoney(plain, MOST.amount).forEach(({ start, end, value, currency }) =>
    add('amount', { start, end, value: `${value} ${currency}` }),
  );
  const found = findCodes(passage, MOST.code);
  if (bringsCode && !found.some(({ use }) => use === 'oneTime')) found.unshift(...bareCode(plain));
  found.forEach((code) => code.use !== 'other' && add('code', code, code.use));
  // "My number is …" names no code.
  findPhones(plain, MOST.phone).forEach((phone) => add('phone', phone));
  found.forEach((code) => code.use === 'other' && add('code', code, code.use));
  findPlaces(passage, MOST.place).forEach((place) => add('place', place));
  return { facts, codes };
}
