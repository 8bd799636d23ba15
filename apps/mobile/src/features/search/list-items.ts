import type { Day, MessageSummary, ScheduleLine, SearchResult } from '@mailsearch/core';
import type { Listing, Placeholder } from './use-listing';

export type ListItem = { key: string } & (
  | { type: 'status' | 'examples' }
  | { type: 'placeholder'; kind: Placeholder }
  | { type: 'title'; text: 'search.newest' | 'search.matchingMail' }
  | { type: 'answer' | 'noMatch'; search: SearchResult }
  | { type: 'scheduleTitle'; empty: boolean }
  | { type: 'day'; day: Day }
  | { type: 'line'; line: ScheduleLine; last: boolean }
  | { type: 'row'; message: MessageSummary }
);

/**
 * The whole screen under the field is one list, so that it scrolls and pulls as one. The list keeps
 * its first visible item in place. So the status comes first, for new rows to show when the list is
 * at its top, and keys hold the question, for a new question to start from the top.
 */
export function listItems(listing: Listing): ListItem[] {
  return [{ key: 'status', type: 'status' }, ...contentOf(listing)];
}

function contentOf(listing: Listing): ListItem[] {
  if (listing.kind === 'found') return foundItems(listing.search);
  if (listing.kind !== 'idle')
    return [{ key: listing.kind, type: 'placeholder', kind: listing.kind }];
  return [
    { key: 'examples', type: 'examples' },
    { key: 'newest', type: 'title', text: 'search.newest' },
    ...rows(listing.overview.newest, ''),
  ];
}

function foundItems(search: SearchResult): ListItem[] {
  const { kind, results, schedule, text } = search;
  if (results.length + schedule.length === 0) return [{ key: 'noMatch', type: 'noMatch', search }];
  if (kind === 'lookup') return [{ key: 'answer', type: 'answer', search }, ...rows(results, text)];
  const title: ListItem = { key: 'matching', type: 'title', text: 'search.matchingMail' };
  return [
    { key: 'schedule', type: 'scheduleTitle', empty: schedule.length === 0 },
    ...scheduleItems(schedule, text),
    ...(results.length > 0 ? [title] : []),
    ...rows(results, text),
  ];
}

function scheduleItems(schedule: readonly ScheduleLine[], question: string): ListItem[] {
  return schedule.flatMap((line, index): ListItem[] => {
    const { date, messageId, offset } = line;
    const key = `line/${date}/${messageId}/${offset}/${question}`;
    const item: ListItem = { key, type: 'line', line, last: index === schedule.length - 1 };
    if (date === schedule[index - 1]?.date) return [item];
    return [{ key: `day/${date}/${question}`, type: 'day', day: date }, item];
  });
}

function rows(messages: readonly MessageSummary[], question: string): ListItem[] {
  return messages.map((message) => ({
    key: `row/${message.serial}/${question}`,
    type: 'row',
    message,
  }));
}
