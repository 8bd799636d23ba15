import type { MessageSummary, QueryRun, Span } from '../model';
import type { UnavailableReason } from '../ports';
import type { SearchResult } from '../search/search-result';

interface AnswerSource {
  /** A result, or the mail that changes one. */
  message: MessageSummary;
  /** The passage of the body that best supports the answer. */
  passage: Span | null;
}

export interface Answer {
  /** Plain text, without web addresses. */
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
  { via: 'device' | 'server' } | { via: 'none'; reason: 'disabled' | UnavailableReason };

export interface Answers {
  route(): Promise<AnswerRoute>;
  /** Loads the phone's model, if that would answer. Cheap to call at every key, and never rejects. */
  warm(): Promise<void>;
  /**
   * Null when no answer is due, on an abort, and when the phone's model fails, refuses or is too
   * slow. Rejects only with a `ServerError`, since the owner can mend a server.
   */
  answer(search: SearchResult, now: Date, signal: AbortSignal): Promise<Answer | null>;
}

/** `sourceIds` are the stars: the mails of a schedule's plans, or the answer's sources. */
export function toQueryRun(search: SearchResult, answer: Answer | null): QueryRun {
  const sourceIds =
    search.kind === 'schedule'
      ? search.schedule.filter(({ state }) => state === 'plan').map(({ messageId }) => messageId)
      : (answer?.sources ?? []).map(({ message }) => message.id);
  return {
    text: search.text,
    terms: search.terms,
    range: search.range,
    kind: search.kind,
    resultIds: search.results.map((result) => result.id),
    sourceIds: [...new Set(sourceIds)],
    answer: answer?.text ?? null,
    answerSource: answer?.madeBy ?? 'none',
  };
}
