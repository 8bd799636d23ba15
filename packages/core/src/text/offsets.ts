import type { Span } from '../model';
import { fold, isAscii } from './normalize';

const JOINING =
  '\\u0300-\\u036f\\u0591-\\u05c7\\u064b-\\u065f\\u3099-\\u309a\\u1160-\\u11ff\\uff9e\\uff9f';
const KEEPS_LENGTH =
  '\\u0000-\\u007f\\u3000-\\u3002ぁ-ゖァ-ー\\u4e00-\\u9fff\\uac00-\\ud7a3\\uff01-\\uff5e';
/** A character with the marks that join it, or one that folding may lengthen or drop. */
const CLUSTER = new RegExp(
  `[\\ud800-\\udbff][\\udc00-\\udfff]|[^][${JOINING}]+|[^${KEEPS_LENGTH}]`,
  'g',
);

interface Change {
  folded: Span;
  original: Span;
}

function lengthChanges(text: string): Change[] {
  const changes: Change[] = [];
  let shift = 0;
  for (const match of text.matchAll(CLUSTER)) {
    const length = fold(match[0]).length;
    if (length === match[0].length) continue;
    changes.push({
      folded: { start: match.index + shift, end: match.index + shift + length },
      original: { start: match.index, end: match.index + match[0].length },
    });
    shift += length - match[0].length;
  }
  return changes;
}

/** Carries spans of `fold(text)` back to `text`. */
export function unfolder(text: string): (span: Span) => Span {
  const changes = isAscii(text) ? [] : lengthChanges(text);

  function characterAt(offset: number): Span {
    let low = 0;
    let high = changes.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((changes[middle]?.folded.start ?? 0) <= offset) low = middle + 1;
      else high = middle;
    }
    const change = changes[low - 1];
    if (change && offset < change.folded.end) return change.original;
    const start = change ? offset - change.folded.end + change.original.end : offset;
    return { start, end: start + 1 };
  }

  return ({ start, end }) => ({ start: characterAt(start).start, end: characterAt(end - 1).end });
}
