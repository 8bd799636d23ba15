import { normalize } from '../text/normalize';
import { termHits } from './present/hits';
import type { Query } from './query';
import type { Ranked } from './rank';
import type { SearchResult } from './search-result';

/** The corrections that found something, spelt as the mail spells them rather than as stems. */
export function correctionsUsed(
  query: Query,
  ranked: readonly Ranked[],
): SearchResult['corrections'] {
  const firsts = query.words.filter(
    (word, index) => word.standIns[0] !== query.words[index - 1]?.standIns[0],
  );
  return firsts.flatMap(({ standIns, readings }) => {
    const typed = standIns[0]?.typed ?? '';
    const term = readings.find((reading) => reading.kind === 'correction')?.terms[0]?.term;
    if (!term) return [];
    for (const { candidate } of ranked) {
      const text = [candidate.subject, candidate.sender, candidate.bodyText, candidate.files].join(
        '\n',
      );
      const [hit] = termHits(text, { terms: [{ term, weight: 1 }], range: null, asksFor: null });
      if (hit) return [{ typed, used: normalize(text.slice(hit.start, hit.end)) }];
    }
    return [];
  });
}
