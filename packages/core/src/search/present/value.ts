import type { FactKind, Span } from '../../model';
import type { Focus } from '../search-result';
import { CLOCK, LABELLED } from './pieces';
import type { Piece } from './telling';

const LONGEST_VALUE = 32;
const UNIT =
  '(?:[A-Za-z%％]+| (?:[mk][glm]|kWh|[GMT]B|[ap]m|[AP]M|lbs?|oz|(?:minute|hour|day|night|week|month|year|mile|point)s?)\\b|[年日時分秒回名人個枚泊階番度歳間半]+|[かヶ]月)?';
const QUANTITY = new RegExp(
  `(?<![\\w０-９-])(?:[A-Z]{2} ?)?[\\d０-９]+(?:[,.:：，時][\\d０-９]+)*${UNIT}(?![\\w０-９-])`,
  'g',
);

/**
 * What a piece with the question's words says of them, where that is no stored fact: what follows
 * its label, or its one number with the unit. Of several numbers, any could be the wrong one.
 */
export function valueIn(body: string, piece: Piece, asksFor: FactKind | null): Span | null {
  const text = body.slice(piece.start, piece.end);
  const numbers = [...text.matchAll(QUANTITY)];
  const spanOf = (number?: RegExpExecArray): Span | null =>
    number
      ? { start: piece.start + number.index, end: piece.start + number.index + number[0].length }
      : null;
  if (asksFor === 'day') return spanOf(numbers.find(([number]) => CLOCK.test(number)));
  const label = LABELLED.exec(text)?.[0];
  if (label && text.length - label.length <= LONGEST_VALUE)
    return { start: piece.start + label.length, end: piece.end };
  return numbers.length === 1 && asksFor !== 'place' ? spanOf(numbers[0]) : null;
}

/** Whether a piece has the question's words and something to say of them, and so needs no other. */
export function answersItself(body: string, piece: Piece, { asksFor }: Focus): boolean {
  if (!piece.answers) return false;
  const hasNumber = body.slice(piece.start, piece.end).search(QUANTITY) >= 0;
  return (hasNumber && !asksFor) || valueIn(body, piece, asksFor) !== null;
}
