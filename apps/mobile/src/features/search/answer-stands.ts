import { leadingResults, type SearchResult } from '@mailsearch/core';
import type { Answering } from '@/store/query-run';

/**
 * Whether an answer still fits the results after the question ran again. It does not once a source
 * is gone from them, or once mail that it never saw, or a change to mail, is among what a model would
 * be given. Serials are compared, since a re-imported folder gives an old id to another message.
 */
export function answerStands({ search: asked, answer }: Answering, current: SearchResult): boolean {
  if (asked.text !== current.text || asked.range?.from !== current.range?.from) return false;
  const [seen, listed] = [asked, current].map(
    ({ results }) => new Map(results.map(({ serial, changedBy }) => [serial, changedBy?.id ?? ''])),
  );
  const sources = (answer?.sources ?? []).map(({ message }) => message);
  return [...leadingResults(current.results), ...sources].every(
    ({ serial }) => seen?.get(serial) === listed?.get(serial),
  );
}
