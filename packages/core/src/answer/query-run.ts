import type { QueryRun } from '../model';
import type { SearchResult } from '../search/search-result';
import type { Answer } from './answers';

/** `sourceIds` are the stars: the messages that a schedule quotes, or the answer's sources. */
export function toQueryRun(search: SearchResult, answer: Answer | null): QueryRun {
  const sources = search.kind === 'schedule' ? search.schedule : (answer?.sources ?? []);
  return {
    text: search.text,
    terms: search.terms,
    range: search.range,
    kind: search.kind,
    resultIds: search.results.map((result) => result.id),
    sourceIds: [...new Set(sources.map((source) => source.messageId))],
    answer: answer?.text ?? null,
    answerSource: answer?.madeBy ?? 'none',
  };
}
