import type { Message } from '../../model';
import type { Focus, MessageMarks } from '../search-result';
import type { Hit } from './closeness';
import {
  dateHits,
  fileNameHits,
  focusHits,
  highlightsOf,
  inOrder,
  MAX_HITS_PER_TERM,
  termHits,
} from './hits';
import { snippetOf } from './snippet';

function reachesLimit(hits: readonly Hit[]): boolean {
  const counts: number[] = [];
  return hits.some(({ key }) => (counts[key] = (counts[key] ?? 0) + 1) >= MAX_HITS_PER_TERM);
}

/** Marks the terms, and the dates in the range; a question without a range marks every date. */
export function markMessage(message: Message, focus: Focus): MessageMarks {
  const terms = termHits(message.bodyText, focus);
  return {
    subject: highlightsOf(focusHits(message, 'subject', focus)),
    body: highlightsOf(inOrder([...terms, ...dateHits(message, 'body', focus.range)])),
    files: message.attachmentNames.map((name) => highlightsOf(fileNameHits(name, focus))),
    capped: reachesLimit(terms),
    opening: snippetOf(message, focus).lead,
  };
}
