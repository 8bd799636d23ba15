import type { Day, DayRange, FactKind, MessageSummary, Person, Span } from '../model';

export interface Highlight extends Span {
  kind: 'term' | 'date';
}

export interface TextWithMarks {
  text: string;
  /** In order, and never overlapping. */
  highlights: Highlight[];
}

export interface Snippet extends TextWithMarks {
  /** The facts that it was chosen for, in order and apart. */
  facts: Span[];
}

/** What a search looked for, as much as highlighting needs. Plain data. */
export interface Focus {
  /** Index terms, each with its worth. Those that stand for one typed word share an `idea`. */
  terms: { term: string; weight: number; idea?: number }[];
  range: DayRange | null;
  /** The kind of fact that the question asks for. */
  asksFor: FactKind | null;
}

/** A condition that every listed mail meets. */
export type Filter = {
  /** Its words in the question, where it was typed as an operator. */
  source?: Span;
  /** Typed with a minus: only mail that does not meet it. */
  negated?: boolean;
} & (
  | { kind: 'from' | 'to' | 'subject' | 'filename' | 'word'; text: string }
  /** By the day of arrival: `before` leaves the day out, `after` includes it. */
  | { kind: 'before' | 'after'; day: Day }
  | { kind: 'hasFiles' | 'sent' }
);

export interface SearchRequest {
  text: string;
  /** Beside those that the text holds. */
  filters?: readonly Filter[];
  order?: 'best' | 'newest';
  /** How many to list; `RESULT_LIMIT` by default. */
  limit?: number;
  /** Corrects no spelling. */
  exact?: boolean;
  /** Leaves the question's range out. */
  ignoreRange?: boolean;
}

/** The highlighted parts of a result row, made only for rows on screen. */
export interface RowPreview {
  id: string;
  subject: TextWithMarks;
  snippet: Snippet;
}

/** A plan that stands, one that was moved or cancelled, or any other mention of the day. */
export type LineState = 'plan' | 'changed' | 'other';

export interface ScheduleLine {
  /** The day that the line is listed under: for a span, its first in the range. */
  date: Day;
  /** `HH:mm`, when the mail gives a time for the day. */
  time: string | null;
  lineText: string;
  /** What the list shows: the line, or of a paragraph the date's sentence, with … for the rest. */
  quote: string;
  /** Where the date's words start in the body; null when the line is the subject. */
  offset: number | null;
  state: LineState;
  /** The id of the later mail that changed it; null when the line itself tells of the change. */
  changedBy: string | null;
  messageId: string;
  messageIdHeader: string | null;
  subject: string;
  from: Person;
  isSample: boolean;
}

export interface SearchResult {
  text: string;
  kind: 'lookup' | 'schedule';
  terms: string[];
  range: DayRange | null;
  /** Whether the range is about the day that mail arrived or the days that it names. */
  rangeMeans: 'mention' | 'arrival';
  /** The sender that the question names, as typed. */
  sender: string | null;
  /** Words found nowhere in the mail, with the word searched for instead. */
  corrections: { typed: string; used: string }[];
  focus: Focus;
  /** The request's own, and those typed as operators. */
  filters: Filter[];
  /** How many mails match. */
  count: number;
  /** In the order asked, up to the request's limit. */
  results: MessageSummary[];
  /** How many of the last results only fit the range, and have none of the words. */
  rangeOnly: number;
  /** The question has words and a range, and no mail has both. */
  nothingInRange: boolean;
  /** By date, then time. Empty for a lookup. */
  schedule: ScheduleLine[];
}

/** A message's matches, for the Message screen. */
export interface MessageMarks {
  subject: Highlight[];
  body: Highlight[];
  /** For each of its attachment names. */
  files: Highlight[][];
  /** A word has more matches in the body than are marked. */
  capped: boolean;
  /** The words of the body that lead its row's snippet; null to open at the top. */
  opening: Span | null;
}

export const RESULT_LIMIT = 50;
export const MAX_QUESTION_LENGTH = 500;

export class QuestionTooLongError extends Error {
  constructor() {
    super(`A question can have at most ${MAX_QUESTION_LENGTH} characters`);
    this.name = 'QuestionTooLongError';
  }
}

export class UnreadableDateError extends Error {
  /** The operator with its value, as typed. */
  readonly typed: string;

  constructor(typed: string) {
    super(`"${typed}" does not name a date. Write it as in before:2027/01/31`);
    this.name = 'UnreadableDateError';
    this.typed = typed;
  }
}
