import {
  foldResults,
  type Day,
  type Fold,
  type MessageSummary,
  type SearchRequest,
} from '@mailsearch/core';
import type { ShownSearch } from './list-queries';
import { scheduleItems, type ScheduleItem } from './schedule-items';
import type { Listing, Placeholder } from './use-listing';

/** A row's part of its card, which it shares with the mail that is folded under it. */
export interface RowPlace {
  first: boolean;
  last: boolean;
  /** The best result, which has room for a longer snippet. */
  best: boolean;
}

export type ListItem = { key: string } & (
  | { type: 'status' | 'examples' }
  | { type: 'placeholder'; kind: Placeholder }
  | { type: 'unreadableDate'; typed: string }
  | { type: 'title'; text: 'search.newest' | 'search.matchingMail' }
  | { type: 'answer' | 'noMatch' | 'outOfRange' | 'rangeOnly' | 'more'; search: ShownSearch }
  | ScheduleItem
  | ({ type: 'row'; message: MessageSummary } & RowPlace)
  | { type: 'fold'; fold: Fold; open: boolean }
);

interface Shown {
  /** The ids of a card's sources, which are never folded away. */
  starred: ReadonlySet<string>;
  /** The serials of the rows, and the schedule's days, whose folds are open. */
  unfolded: readonly (number | Day)[];
}

/** Tells one list from another. A list that only grew, or was read again, is the same. */
export function listKey(listing: Listing): string {
  return listing.kind === 'found' ? JSON.stringify({ ...listing.search.request, limit: 0 }) : '';
}

function unfoldable(messages: readonly MessageSummary[]): Fold[] {
  return messages.map((lead) => ({ lead, folded: [], kind: 'related' }));
}

/** A list in order of arrival is left flat, as a fold would take mail out of that order. */
export function foldsOf(
  messages: readonly MessageSummary[],
  { order }: SearchRequest,
  starred?: ReadonlySet<string>,
): Fold[] {
  return order === 'newest' ? unfoldable(messages) : foldResults(messages, starred);
}

/**
 * The whole screen under the chips is one list, so that it scrolls and pulls as one. The list keeps
 * its first visible item in place. So the status comes first, for new rows to show when the list is
 * at its top, and keys hold the request, for a new one to start from the top.
 */
export function listItems(listing: Listing, shown: Shown): ListItem[] {
  return [{ key: 'status', type: 'status' }, ...contentOf(listing, shown)];
}

function contentOf(listing: Listing, shown: Shown): ListItem[] {
  if (listing.kind === 'found') return foundItems(listing.search, listKey(listing), shown);
  if (listing.kind === 'unreadableDate')
    return [{ key: listing.kind, type: listing.kind, typed: listing.typed }];
  if (listing.kind !== 'idle')
    return [{ key: listing.kind, type: 'placeholder', kind: listing.kind }];
  return [
    { key: 'examples', type: 'examples' },
    { key: 'newest', type: 'title', text: 'search.newest' },
    ...unfoldable(listing.overview.newest).flatMap((fold) => cardItems(fold, '', false, false)),
  ];
}

function foundItems(search: ShownSearch, list: string, { starred, unfolded }: Shown): ListItem[] {
  const { kind, results, schedule, text, request } = search;
  if (results.length + schedule.length === 0) return [{ key: 'noMatch', type: 'noMatch', search }];
  const only = (
    type: 'answer' | 'outOfRange' | 'rangeOnly' | 'more',
    holds: boolean,
  ): ListItem[] => (holds ? [{ key: `${type}/${list}`, type, search }] : []);
  const matching = results.slice(0, results.length - search.rangeOnly);
  const best = kind === 'lookup' && request.order !== 'newest' ? matching[0] : undefined;
  const cards = (messages: readonly MessageSummary[]): ListItem[] =>
    foldsOf(messages, request, starred).flatMap((fold) =>
      cardItems(fold, list, unfolded.includes(fold.lead.serial), fold.lead === best),
    );
  const rows = [
    ...cards(matching),
    ...only('rangeOnly', search.rangeOnly > 0),
    ...cards(results.slice(matching.length)),
    ...only('more', search.count > results.length),
  ];
  if (kind === 'lookup') {
    return [...only('outOfRange', search.nothingInRange), ...only('answer', text !== ''), ...rows];
  }
  const title: ListItem = { key: 'matching', type: 'title', text: 'search.matchingMail' };
  return [
    ...scheduleItems(schedule, list, unfolded),
    ...(matching.length > 0 ? [title] : []),
    ...rows,
  ];
}

function cardItems(fold: Fold, list: string, open: boolean, best: boolean): ListItem[] {
  const { lead, folded } = fold;
  const row = (message: MessageSummary, last: boolean): ListItem => ({
    key: `row/${message.serial}/${list}`,
    type: 'row',
    message,
    first: message === lead,
    last,
    best: best && message === lead,
  });
  if (folded.length === 0) return [row(lead, true)];
  return [
    row(lead, false),
    { key: `fold/${lead.serial}/${list}`, type: 'fold', fold, open },
    ...(open ? folded.map((message, index) => row(message, index === folded.length - 1)) : []),
  ];
}
