import { locate } from '../text/locate';
import type { Query } from './query';
import type { Ranked } from './rank';
import type { SearchResult } from './search-result';

/** The corrections that found something, spelt as the mail spells them rather than as stems. */
export function correctionsUsed(
  query: Query,
  ranked: readonly Ranked[],
): SearchResult['corrections'] {
  return query.words.flatMap(({ typed, readings }) => {
    const term = readings.find((reading) => reading.kind === 'correction')?.terms[0]?.term;
    if (!term) return [];
    for (const { mail } of ranked) {
      const [span] = locate(mail.text, term, 1);
      if (span) return [{ typed, used: mail.text.slice(span.start, span.end) }];
    }
    return [];
  });
}
