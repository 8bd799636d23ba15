import type { QueryRun } from '../model';
import type { SearchResult } from '../search/search-result';
import type { Answer } from './answers';

/** `sourceIds` are the stars: the mails of a schedule's plans, or the answer's sources. */
export function toQueryRun(search: SearchResult, answer: Answer | null): QueryRun {
  const sources =
    search.kind === 'schedule'
      ? search.schedule.filter(({ state }) => state === 'plan')
      : (answer?.sources ?? []);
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
