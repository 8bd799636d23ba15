import { fold } from '../../text/normalize';
import { hasUnspaced, LINE_WRAP, SPACED, UNSPACED, UNSPACED_RUN } from '../../text/scripts';

const PIECES = new RegExp(`${UNSPACED_RUN}|[${SPACED}]+`, 'g');

/** Finds a phrase in folded text: the same words in the same order, whatever stands between. */
export function phrasePattern(phrase: string): RegExp {
  const pieces = fold(phrase).match(PIECES) ?? [];
  const before = hasUnspaced(pieces[0] ?? '') ? '' : `(?:^|[^${SPACED}])`;
  const after = hasUnspaced(pieces[pieces.length - 1] ?? '') ? '' : `(?![${SPACED}])`;
  const wrapped = pieces.map((piece) =>
    hasUnspaced(piece) ? Array.from(piece).join(`(?:${LINE_WRAP})?`) : piece,
  );
  return new RegExp(before + wrapped.join(`[^${SPACED}${UNSPACED}]{0,12}`) + after);
}
