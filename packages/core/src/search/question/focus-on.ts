import { normalize } from '../../text/normalize';
import type { Focus } from '../search-result';
import { wordsOf } from './words';

/** The words of any text, all worth the same. */
export function focusOn(text: string): Focus {
  const words = wordsOf(normalize(text)).filter((word) => !word.hint);
  const terms = words.map(({ typed, terms }) => ({
    term: terms.length === 1 ? terms[0]! : typed,
    weight: 1,
  }));
  return { terms, range: null, asksFor: null };
}
