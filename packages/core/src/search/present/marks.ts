import type { Message, Span } from '../../model';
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

/** A line with an old day and a new one opens on the one that its row has in bold. */
function openingOf(message: Message, focus: Focus, marked: readonly Span[]): Span | null {
  const { lead, factStart } = snippetOf(message, focus);
  if (!lead || factStart === null || factStart < lead.start || factStart >= lead.end) return lead;
  return marked.some(({ start }) => start === factStart) ? { ...lead, start: factStart } : lead;
}

/** Marks the terms, and the dates in the range; a question without a range marks every date. */
export function markMessage(message: Message, focus: Focus): MessageMarks {
  const terms = termHits(message.bodyText, focus);
  const body = highlightsOf(inOrder([...terms, ...dateHits(message, 'body', focus.range)]));
  return {
    subject: highlightsOf(focusHits(message, 'subject', focus)),
    body,
    files: message.attachmentNames.map((name) => highlightsOf(fileNameHits(name, focus))),
    capped: reachesLimit(terms),
    opening: openingOf(message, focus, body),
  };
}
