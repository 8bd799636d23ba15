import { OFFERED_MESSAGES, type SearchResult } from '@mailsearch/core';
import type { Answering } from '@/store/query-run';

/**
 * Whether an answer still fits the results after the question ran again. It does not once a source
 * is gone from them, or once mail that it never saw is among those that a model would be given.
 * Serials are compared, since a re-imported folder gives an old id to another message.
 */
export function answerStands({ search: asked, answer }: Answering, current: SearchResult): boolean {
  if (asked.text !== current.text || asked.range?.from !== current.range?.from) return false;
  const seen = new Set(asked.results.map(({ serial }) => serial));
  const listed = current.results.filter(({ serial }) => seen.has(serial)).map(({ id }) => id);
  return (
    current.results.slice(0, OFFERED_MESSAGES).every(({ serial }) => seen.has(serial)) &&
    (answer?.sources ?? []).every(({ messageId }) => listed.includes(messageId))
  );
}
