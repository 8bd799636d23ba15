import type { Span } from '../model';

const UPPER = 'A-ZＡ-ＺÀ-Þ';
const LOWER = 'a-zａ-ｚß-ÿ';
const DIGIT = '0-9０-９';
const WORD_STARTS = new RegExp(
  `(?<=[${LOWER}])(?=[${UPPER}${DIGIT}])|(?<=[${DIGIT}])(?=[${UPPER}${LOWER}])|` +
    `(?<=[${UPPER}])(?=[${DIGIT}]|[${UPPER}][${LOWER}]{2})`,
);

/** A name cut where only a capital or a digit begins a word: Grade|3_Supply|List.pdf. */
export function fileNamePieces(name: string): (Span & { text: string })[] {
  let end = 0;
  return name.split(WORD_STARTS).map((text) => ({ text, start: end, end: (end += text.length) }));
}
