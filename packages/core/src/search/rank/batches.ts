import { both, either, without, type MailSet } from '../../store/mail-set';

/** The most that some mail can have of a text score. */
export interface Bound {
  sum: number;
  coverage: number;
}

/** A common wording: the mail that has it, and the most that it gives. */
export interface Source extends Bound {
  holders: MailSet;
}

/** Each batch costs a look at every later wording, so those after this many make one batch. */
const MAX_BATCHES = 6;

function boundOf(sources: readonly Source[]): Bound {
  return {
    sum: sources.reduce((all, { sum }) => all + sum, 0),
    coverage: sources.reduce((all, { coverage }) => all + coverage, 0),
  };
}

const holdersOf = (sources: readonly Source[]): MailSet =>
  sources.map(({ holders }) => holders).reduce(either);

/**
 * Goes through mail that has only common wordings: first what has the first of them, then what has
 * the second and not the first, and so on. Mail is left out where it would not matter even with the
 * most that its wordings can give. So the commonest words' mail is mostly never looked at.
 */
export function inBatches(
  mail: MailSet,
  sources: readonly Source[],
  matters: (bound: Bound) => boolean,
  visit: (batch: MailSet) => void,
): void {
  let left = mail;
  for (const [index, first] of sources.entries()) {
    const later = sources.slice(index + 1);
    if (!matters(boundOf([first, ...later]))) return;
    if (later.length === 0 || index === MAX_BATCHES) return visit(left);
    const needed = later.filter(
      (source) => !matters(boundOf([first, ...later.filter((other) => other !== source)])),
    );
    const narrowers = needed.map(({ holders }) => holders);
    if (needed.length === 0 && !matters(first)) narrowers.push(holdersOf(later));
    visit(narrowers.reduce(both, both(first.holders, left)));
    left = without(left, first.holders);
  }
}
