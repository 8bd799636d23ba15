import type { Span, TextFact } from '../../model';
import { isWithin, type Passage } from '../passage';
import { findMoney } from './amounts';
import { bareCode, findCodes, type CodeUse } from './codes';
import { findLinks, findPhones, type FoundValue } from './contacts';
import { findPlaces } from './places';

/** Each fact is a stored row, and a catalogue or an address list can hold thousands. */
const MOST = { amount: 40, code: 20, phone: 12, link: 12, place: 10 };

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
  const add = (kind: TextFact['kind'], { start, end, value }: FoundValue): TextFact | null => {
    if (kind !== 'amount' || facts[0]?.kind === 'link') {
      for (const other of facts) if (other.start < end && start < other.end) return null;
    }
    const fact = { kind, field, start, end, value, quoted: isWithin(quoted, start) };
    facts.push(fact);
    return fact;
  };
  for (const link of findLinks(text, plain, MOST.link)) add('link', link);
  for (const { start, end, value, currency } of findMoney(plain, MOST.amount)) {
    add('amount', { start, end, value: `${value} ${currency}` });
  }
  const found = findCodes(passage, MOST.code);
  if (bringsCode && !found.some(({ use }) => use === 'oneTime')) found.unshift(...bareCode(plain));
  const addCodes = (areLabelledWell: boolean): void => {
    for (const code of found) {
      const fact = (code.use !== 'other') === areLabelledWell && add('code', code);
      if (fact) codes.push({ ...fact, use: code.use });
    }
  };
  addCodes(true);
  // "My number is …" names no code.
  for (const phone of findPhones(plain, MOST.phone)) add('phone', phone);
  addCodes(false);
  for (const place of findPlaces(passage, MOST.place)) add('place', place);
  return { facts, codes };
}
