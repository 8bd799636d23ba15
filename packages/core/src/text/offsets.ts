import type { Span } from '../model';
import { memoize } from './memoize';
import { fold, foldedPieces, isAscii, NOT_EMOJI_JOINER } from './normalize';

/** The common characters that fold to one character, whatever stands before them. */
const KEEPS_LENGTH =
  '\\0-\\xa7\\xbf-\\xc5\\xc7-\\xde\\xe0-\\xe5\\xe7-\\u012f\\u0386-\\u0482\\u05d0-\\u05ea\\u0621-\\u063f' +
  '\\u0641-\\u064a\\u0e01-\\u0e32\\u0e34-\\u0e5b\\u2010-\\u2015\\u2018-\\u2022\\u2500-\\u27bf\\u3000-\\u3011' +
  'ぁ-ゖァ-ー\\u4e00-\\u9fff\\uac00-\\ud7a3\\ud83d\\udc00-\\udfff\\ufe0f\\uff01-\\uff5e';
/** Of the surrogate pairs, emoji keep their length. */
const NO_EMOJI = '(?!(?<=\\ud83c)[\\udf00-\\udfff]|(?<=\\ud83e)[\\udc00-\\udeff])';
const MAY_CHANGE = new RegExp(
  `[^${KEEPS_LENGTH}]${NOT_EMOJI_JOINER}${NO_EMOJI}[\\udc00-\\udfff]?[^${KEEPS_LENGTH}\\ud800-\\udbff\\u200d]{0,63}`,
  'g',
);

/** A stretch of a text, with where its folded form stands. */
interface Stretch extends Span {
  foldedStart: number;
  foldedEnd: number;
}

/** Characters that fold to something else together than apart, such as ｶ and ﾞ, are one cluster. */
const changedClusters = memoize((text) => {
  const clusters: (Span & { foldedLength: number })[] = [];
  let start = 0;
  for (const character of text) {
    const end = start + character.length;
    const foldedLength = fold(character).length;
    const last = clusters[clusters.length - 1];
    const together = last ? fold(text.slice(last.start, end)).length : 0;
    if (last && (foldedLength === 0 || together !== last.foldedLength + foldedLength))
      Object.assign(last, { end, foldedLength: together });
    else clusters.push({ start, end, foldedLength });
    start = end;
  }
  return clusters.filter((cluster) => cluster.foldedLength !== cluster.end - cluster.start);
}, 10_000);

/** Where folding changes the length of a short text. */
function changesIn(text: string): Stretch[] {
  const changes: Stretch[] = [];
  let shift = 0;
  for (let readTo = 0, match; (match = MAY_CHANGE.exec(text));) {
    // A mark may join the letter before it.
    const from = Math.max(readTo, match.index - 1);
    readTo = MAY_CHANGE.lastIndex;
    for (const { start, end, foldedLength } of changedClusters(text.slice(from, readTo))) {
      const foldedStart = from + start + shift;
      const foldedEnd = foldedStart + foldedLength;
      changes.push({ start: from + start, end: from + end, foldedStart, foldedEnd });
      shift += foldedLength - (end - start);
    }
  }
  return changes;
}

function lastStartingBy(stretches: readonly Stretch[], offset: number): Stretch | undefined {
  let low = 0;
  let high = stretches.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (stretches[middle]!.foldedStart <= offset) low = middle + 1;
    else high = middle;
  }
  return stretches[low - 1];
}

export interface FoldedText {
  /** The same as `fold(text)`. */
  folded: string;
  /** Carries a span of `folded` back to the text. */
  unfold: (span: Span) => Span;
}

/** Only the pieces that a span falls in are read a second time. */
export function foldWithOffsets(text: string): FoldedText {
  if (isAscii(text)) return { folded: text.toLowerCase(), unfold: (span) => span };
  const parts = foldedPieces(text);
  let end = 0;
  let foldedEnd = 0;
  const pieces = parts.map(({ piece, folded }) => ({
    start: end,
    end: (end += piece.length),
    foldedStart: foldedEnd,
    foldedEnd: (foldedEnd += folded.length),
  }));
  const changesByPiece = new Map<Stretch, Stretch[]>();

  function characterAt(offset: number): Span {
    const piece = lastStartingBy(pieces, offset) ?? pieces[0]!;
    const changes = changesByPiece.get(piece) ?? changesIn(text.slice(piece.start, piece.end));
    changesByPiece.set(piece, changes);
    const inPiece = offset - piece.foldedStart;
    const change = lastStartingBy(changes, inPiece);
    if (change && inPiece < change.foldedEnd)
      return { start: piece.start + change.start, end: piece.start + change.end };
    const start = piece.start + inPiece + (change ? change.end - change.foldedEnd : 0);
    return { start, end: start + 1 };
  }

  return {
    folded: parts.map(({ folded }) => folded).join(''),
    unfold: ({ start, end }) => ({
      start: characterAt(start).start,
      end: characterAt(end - 1).end,
    }),
  };
}
