import { normalize } from '../text/normalize';
import type { Query } from './query';
import type { Focus } from './search-result';
import { wordsOf } from './question/words';

/** A word in kana is marked whole, since its pairs turn up inside many other words. */
export function focusOf({ words, range, rangeMeans, asksFor }: Query): Focus {
  const terms = words
    .filter((word) => !word.hint)
    .flatMap(({ typed, readings }) =>
      readings.flatMap(({ terms }) => {
        const weight = terms.reduce((sum, { worth }) => sum + worth, 0);
        if (terms.length === 1) return [{ term: terms[0]!.term, weight }];
        const isMisspelt = terms.some((term) => term.messages === 0);
        return isMisspelt
          ? terms.map(({ term, worth }) => ({ term, weight: worth }))
          : [{ term: typed, weight }];
      }),
    );
  return {
    terms,
    range: rangeMeans === 'mention' ? range : null,
    asksFor,
  };
}

/** The words of any text, all worth the same. */
export function focusOn(text: string): Focus {
  const words = wordsOf(normalize(text)).filter((word) => !word.hint);
  const terms = words.map(({ typed, terms }) => ({
    term: terms.length === 1 ? terms[0]! : typed,
    weight: 1,
  }));
  return { terms, range: null, asksFor: null };
}
