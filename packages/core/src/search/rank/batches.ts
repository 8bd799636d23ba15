import { divided, type Blocks, type MailSet } from '../../store/mail-set';
import { WEIGHTS } from '../weights';

/** The most that some mail can have of a text score. */
export interface Bound {
  sum: number;
  coverage: number;
}

/** A common wording of a word: the mail that has it, and the most that it gives. */
export interface Source extends Bound {
  word: number;
  holders: MailSet;
}

/** Beyond this many wordings, or below this many blocks, dividing costs more than it saves. */
const MAX_DIVISIONS = 10;
const FEW_BLOCKS = 100;

/** The sources are the weightiest first. */
function boundOf(sources: readonly Source[]): Bound {
  const covered: number[] = [];
  let sum = 0;
  let coverage = 0;
  for (const source of sources) {
    const before = covered[source.word];
    sum += before === undefined ? source.sum : source.sum * WEIGHTS.furtherWording;
    covered[source.word] = Math.max(before ?? 0, source.coverage);
    coverage += covered[source.word]! - (before ?? 0);
  }
  return { sum, coverage };
}

/**
 * Divides mail that has only common wordings by which of them it has, and visits first what has the
 * weightiest. A part is left out once it would not matter even with all that it may still have. So
 * most mail with the commonest words is never looked at.
 */
export function inBatches(
  mail: Blocks,
  sources: readonly Source[],
  matters: (bound: Bound) => boolean,
  visit: (batch: Blocks) => void,
): void {
  const inOrder = [...sources].sort((a, b) => b.sum - a.sum);
  const dividers = [...new Set(inOrder.map(({ holders }) => holders))];

  function divide(part: Blocks, depth: number, possible: readonly Source[]): void {
    if (part.numbers.length === 0 || !matters(boundOf(possible))) return;
    const next = dividers[depth];
    if (!next || depth === MAX_DIVISIONS || part.numbers.length < FEW_BLOCKS) return visit(part);
    const [holding, lacking] = divided(part, next);
    divide(holding, depth + 1, possible);
    divide(
      lacking,
      depth + 1,
      possible.filter(({ holders }) => holders !== next),
    );
  }
  divide(mail, 0, inOrder);
}
