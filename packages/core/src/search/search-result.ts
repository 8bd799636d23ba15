import type { Day, DayRange, Span } from '../model';

export interface Highlight extends Span {
  kind: 'term' | 'date';
}

export interface MarkedText {
  text: string;
  /** In order, and never overlapping. */
  highlights: Highlight[];
}

/** What a search looked for, as much as highlighting needs. Plain data. */
export interface Focus {
  /** Index terms, each with its worth. */
  terms: { term: string; weight: number }[];
  range: DayRange | null;
}

export interface MessageSummary {
  id: string;
  /** Grows with every stored message and is never reused: higher means imported later. */
  serial: number;
  messageIdHeader: string | null;
  from: string;
  subject: string;
  receivedAt: string;
  hasAttachments: boolean;
  isSample: boolean;
}

/** The highlighted parts of a result row, made only for rows on screen. */
export interface RowPreview {
  id: string;
  subject: MarkedText;
  snippet: MarkedText;
}

export interface ScheduleLine {
  /** The first day of the range that the line names. */
  date: Day;
  /** `HH:MM`, when the line gives a time. */
  time: string | null;
  lineText: string;
  /** Where the date's words start in the body. */
  offset: number;
  messageId: string;
  messageIdHeader: string | null;
  from: string;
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
  /** Best first, at most 50. */
  results: MessageSummary[];
  /** By date, then time. Empty for a lookup. */
  schedule: ScheduleLine[];
}

/** A message's matches, for the Message screen. */
export interface MessageMarks {
  subject: Highlight[];
  body: Highlight[];
  /** The index in `body` of the match to open at; null without matches. */
  best: number | null;
}

export const MAX_QUESTION_LENGTH = 500;

export class QuestionTooLongError extends Error {
  constructor() {
    super(`A question can have at most ${MAX_QUESTION_LENGTH} characters`);
    this.name = 'QuestionTooLongError';
  }
}
