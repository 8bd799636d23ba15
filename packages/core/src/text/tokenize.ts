import { fold, isAscii } from './normalize';
import { hasUnspaced, UNSPACED_RUN, WORD } from './scripts';
import { termsOfWord } from './stem';

const WORDS = new RegExp(WORD, 'g');
const RUNS = new RegExp(`(${UNSPACED_RUN})`);

/** The overlapping pairs of a run of unspaced script; a lone character stands for itself. */
export function bigramsOf(run: string): string[] {
  const characters = Array.from(run);
  if (characters.length === 1) return characters;
  const pairs: string[] = [];
  for (let index = 1; index < characters.length; index++) {
    pairs.push(characters[index - 1]! + characters[index]!);
  }
  return pairs;
}

function spacedTerms(folded: string): string {
  return folded.match(WORDS)?.map(termsOfWord).join(' ') ?? '';
}

/** The last character is a term too, so that every character begins one. */
function unspacedTerms(run: string): string {
  // "abc" becomes "a ab bc c" in one native pass.
  const doubled = run.replace(/[^]/gu, '$& $&');
  return doubled.slice(doubled.indexOf(' ') + 1);
}

/** A text's terms in order, with one or more spaces between: what the index is fed. */
export function termText(text: string): string {
  const folded = fold(text);
  if (isAscii(folded) || !hasUnspaced(folded)) return spacedTerms(folded);
  return folded
    .split(RUNS)
    .map((piece, index) => (index % 2 === 1 ? unspacedTerms(piece) : spacedTerms(piece)))
    .join(' ');
}

export function tokenize(text: string): string[] {
  return termText(text).split(' ').filter(Boolean);
}
