import type { Span } from '../model';
import type { Serial } from './days';

/** The text being read, and what its dates are read against. */
export interface DateContext {
  readonly original: string;
  /** In plain form, with the same offsets. */
  readonly text: string;
  /** Where `DATE_WORDS` may stand, in order. */
  readonly dateWords: readonly number[];
  readonly hasJapanese: boolean;
  readonly isQuestion: boolean;
  /** The writer's own day, which relative words count from. */
  readonly today: Serial;
  readonly year: number;
  readonly month: number;
  /** The writer's time of day, in minutes. */
  readonly minute: number;
  /** Where the subject ends, if the text starts with one; else 0. */
  readonly subjectEnd: number;
  /** The writer's address, or empty. */
  readonly sender: string;
  readonly locale: string;
}

export interface WrittenDate {
  readonly year?: number;
  readonly month?: number;
  readonly day: number;
}

export type DateKind =
  /** October 9, 10月9日 */
  | 'named'
  /** 10/9, 2026-10-09 */
  | 'numeric'
  /** the 9th, 9日 */
  | 'dayOfMonth'
  /** Friday, with no week given */
  | 'weekday'
  /** tomorrow, next Friday */
  | 'relative'
  /** next week, in March */
  | 'period'
  /** the August statement, rent 2025 */
  | 'periodAsName';

export type DayOrder = 'dayFirst' | 'monthFirst';

export interface DateMeaning {
  readonly kind: DateKind;
  readonly from: Serial;
  readonly to: Serial;
  /** What the words give of the date, so that a neighbour can supply the rest. */
  readonly written?: WrittenDate;
  /** The weekday written beside the date, even if it is not that day's. Monday is 0. */
  readonly weekday?: number;
  /** Often something else ("sat", "1/2"): a date only if its surroundings say so. */
  readonly doubtful?: boolean;
  /** For a day and a month in numbers: the only order that gives a date, or `open` for both. */
  readonly order?: DayOrder | 'open';
}

export type DateMatch = DateMeaning & Readonly<Span>;

/** Takes matches in order and gives matches in order, changing none of those that it was given. */
export type Pass = (matches: readonly DateMatch[], context: DateContext) => readonly DateMatch[];

export function oneDay(kind: DateKind, day: Serial): DateMeaning {
  return { kind, from: day, to: day };
}

export function namesItsMonth({ kind }: DateMatch): boolean {
  return kind === 'named' || kind === 'numeric';
}

/** The same words, starting on another day. */
export function movedTo(match: DateMatch, day: Serial | undefined): DateMatch {
  if (day === undefined || day === match.from) return match;
  return { ...match, from: day, to: match.to + day - match.from };
}

export function withDoubt<Meaning extends DateMeaning>(
  meaning: Meaning,
  doubtful: boolean,
): Meaning {
  return doubtful === !!meaning.doubtful ? meaning : { ...meaning, doubtful };
}

/** Replaces two matches at most `maxGap` apart with what `join` makes of them, if anything. */
export function joinNeighbours(
  matches: readonly DateMatch[],
  maxGap: number,
  join: (first: DateMatch, second: DateMatch) => DateMatch[] | null,
): readonly DateMatch[] {
  if (matches.length < 2) return matches;
  const joined: DateMatch[] = [];
  for (const match of matches) {
    const last = joined[joined.length - 1];
    const both = last && match.start - last.end <= maxGap ? join(last, match) : null;
    if (both) joined.splice(-1, 1, ...both);
    else joined.push(match);
  }
  return joined;
}
