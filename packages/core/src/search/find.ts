import { readCandidates } from '../store/candidates';
import { toSummary } from '../store/message-reads';
import type { Sql } from '../store/store';
import type { TermCounter } from '../store/vocabulary';
import { hasUnspaced } from '../text/scripts';
import { correctionsUsed } from './corrections';
import { focusOf } from './focus';
import { poolsFor } from './pools';
import { buildQuery } from './query';
import { rank } from './rank';
import { scheduleFor } from '../schedule/schedule';
import type { SearchResult } from './search-result';

/** The index chooses some dozens of candidates, and their text is then scored here. */
export async function find(
  sql: Sql,
  countTerms: TermCounter,
  text: string,
  now: Date,
): Promise<SearchResult> {
  const query = await buildQuery(sql, countTerms, text, now);
  const { kind, range, rangeMeans } = query;
  const focus = focusOf(query);
  const ranked = rank(await readCandidates(sql, poolsFor(query), focus.range), query);
  return {
    text,
    kind,
    terms: [
      ...new Set(
        query.words
          .filter((word) => !word.hint)
          .flatMap((word) => (hasUnspaced(word.typed) ? word.terms : [word.typed])),
      ),
    ],
    range,
    rangeMeans,
    sender: query.sender?.name ?? null,
    corrections: correctionsUsed(query, ranked),
    focus,
    filters: [],
    count: ranked.length,
    rangeOnly: 0,
    nothingInRange: false,
    results: ranked.map(({ candidate }) => toSummary(candidate)),
    schedule: kind === 'schedule' && range ? await scheduleFor(sql, range) : [],
  };
}
