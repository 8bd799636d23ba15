import type { Day, Filter, Person, SearchRequest } from '@mailsearch/core';
import dayjs, { type Dayjs } from 'dayjs';

type Bounds = Partial<Record<'after' | 'before', Dayjs>>;

const ARRIVALS = {
  week: (today) => ({ after: today.subtract(1, 'week') }),
  month: (today) => ({ after: today.subtract(1, 'month') }),
  halfYear: (today) => ({ after: today.subtract(6, 'month') }),
  thisYear: (today) => ({ after: today.startOf('year') }),
  lastYear: (today) => ({
    after: today.subtract(1, 'year').startOf('year'),
    before: today.startOf('year'),
  }),
  older: (today) => ({ before: today.subtract(1, 'year') }),
} satisfies Record<string, (today: Dayjs) => Bounds>;

export type ArrivalPeriod = keyof typeof ARRIVALS;
export const ARRIVAL_NAMES = Object.keys(ARRIVALS) as ArrivalPeriod[];

/** What the line of chips is set to. It stays while the question changes. */
export interface Choices {
  newestFirst: boolean;
  /** A name that was typed has no address. */
  from: Person | null;
  arrival: ArrivalPeriod | null;
  hasFiles: boolean;
  sent: boolean;
}

export const NO_CHOICES: Choices = {
  newestFirst: false,
  from: null,
  arrival: null,
  hasFiles: false,
  sent: false,
};

/** What was asked of one question's list. It goes with that question. */
export type Overrides = Pick<SearchRequest, 'exact' | 'ignoreRange' | 'limit'>;

export interface Asked {
  /** The field's text, trimmed, once typing has paused. */
  question: string;
  choices: Choices;
  overrides: Overrides;
}

function filtersOf({ from, arrival, hasFiles, sent }: Choices, today: Day): Filter[] {
  const filters: Filter[] = [];
  if (from) filters.push({ kind: 'from', text: from.address || from.name });
  const bounds: Bounds = arrival ? ARRIVALS[arrival](dayjs(today)) : {};
  for (const kind of ['after', 'before'] as const) {
    const day = bounds[kind]?.format('YYYY-MM-DD');
    if (day) filters.push({ kind, day });
  }
  if (hasFiles) filters.push({ kind: 'hasFiles' });
  if (sent) filters.push({ kind: 'sent' });
  return filters;
}

/** Null when there is nothing to search for, and the newest mail is listed instead. */
export function requestOf(
  { question, choices, overrides }: Asked,
  today: Day,
): SearchRequest | null {
  const filters = filtersOf(choices, today);
  if (!question && filters.length === 0) return null;
  const order = choices.newestFirst || !question ? 'newest' : 'best';
  return { text: question, filters, order, ...overrides };
}
