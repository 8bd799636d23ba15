import type { Span } from '../model';
import type { Availability } from '../ports';
import type { SearchResult } from '../search/search-result';

interface AnswerSource {
  messageId: string;
  /** The passage of the body that best supports the answer. */
  passage: Span | null;
}

export interface Answer {
  /** Plain text, without source markers or links. */
  text: string;
  madeBy: 'device' | 'server';
  scripted: boolean;
  sources: AnswerSource[];
  /** True when the reply named no source, so that the top result stands in. */
  closestMatchOnly: boolean;
  /** Dates, times and amounts in `text` that no source holds. */
  unverified: Span[];
}

/** Who would answer now; `disabled` is the app's own toggle. */
export type AnswerRoute =
  | { via: 'device' | 'server' }
  | { via: 'none'; reason: 'disabled' | Extract<Availability, { available: false }>['reason'] };

export interface Answers {
  route(): Promise<AnswerRoute>;
  /** Null when no answer is due, and on a timeout, error, refusal or abort. Never rejects. */
  answer(search: SearchResult, now: Date, signal: AbortSignal): Promise<Answer | null>;
}
