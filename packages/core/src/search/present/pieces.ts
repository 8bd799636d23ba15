import { isWithin, lengthOfAll, sentenceEnd } from '../../insight/passage';
import type { Fact, Span } from '../../model';
import { within } from './hits';

// A piece is what can be read alone: a sentence, or a value with its label.

/** Past quote marks, bullets and rules. A minus sign stays with its number. */
const NEXT_WORD = /[^\s>＞*=_~#|·•・※─-◿★☆＝＊－―-]|[-#](?=[\w$£€¥])/g;
const ANNOUNCES = /[:：】］]$|^\d{1,2}[.)]$/;
const LABEL_MARK = /[■□◆◇▼]/;
const BARE_LABEL = /^[^\s\d０-９:：。]{1,8}$/;
const UNFINISHED = /[a-z,]$/;
const NO_LABEL = /[\d０-９,、.!?。！？]|様$/;
const BARE_NUMBER = /^[\d０-９][\d０-９,.]* ?\S{0,4}$/;
const LONGEST_LABEL = 36;

export const CLOCK = /[\d０-９](?:[:：][\d０-９]{2}|\s?[ap]\.?m\b|時(?!間))/i;
export const SENTENCE = /[.!?。！？]$/;
export const LABELLED = /^[^:：]{1,24}(?::\s+|：\s*)(?=\S)|^[^\s\d０-９]{1,8}\u3000+(?=\S)/;

/** Cuts a part of a body into pieces, none of which ends inside a fact. Facts are in order. */
export function piecesOf(body: string, part: Span, facts: readonly Fact[]): Span[] {
  const textOf = ({ start, end }: Span): string => body.slice(start, end);
  function isLabelOf(label: Span, value: Span): boolean {
    if (label.end - label.start > LONGEST_LABEL) return false;
    const isMarked = (span: Span): boolean => LABEL_MARK.test(body.charAt(span.start - 1));
    if (ANNOUNCES.test(textOf(label)) || (isMarked(label) && BARE_LABEL.test(textOf(label))))
      return !isMarked(value) && !LABELLED.test(textOf(value)) && !ANNOUNCES.test(textOf(value));
    const own = within(facts, value);
    // A day alone on its line heads the times below it.
    const day = within(facts, label).find(({ kind }) => kind === 'day');
    if (day?.start === label.start && day.end === label.end)
      return own.every(({ kind }) => kind !== 'day') && CLOCK.test(textOf(value));
    const isBare =
      (own[0]?.start === value.start && 2 * lengthOfAll(own) > value.end - value.start) ||
      BARE_NUMBER.test(textOf(value));
    return isBare && !NO_LABEL.test(textOf(label));
  }

  const goesOn = (before: Span, next: Span): boolean =>
    UNFINISHED.test(body.charAt(before.end - 1)) &&
    /^ *\n *[a-z]+[ ,]/.test(body.slice(before.end, next.start + LONGEST_LABEL));

  const text = textOf(part);
  const pieces: Span[] = [];
  NEXT_WORD.lastIndex = 0;
  for (let word = NEXT_WORD.exec(text); word; word = NEXT_WORD.exec(text)) {
    const { index } = word;
    const written = text.slice(index, Math.max(index + 1, sentenceEnd(text, index)));
    NEXT_WORD.lastIndex = index + written.length;
    const start = part.start + index;
    const piece = { start, end: start + written.trimEnd().length };
    const last = pieces[pieces.length - 1];
    if (last && (isWithin(facts, last.end) || goesOn(last, piece) || isLabelOf(last, piece)))
      last.end = piece.end;
    else pieces.push(piece);
  }
  return pieces;
}
