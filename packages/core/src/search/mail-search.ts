import type { Message } from '../model';
import type { Focus, MessageSummary, RowPreview, SearchResult } from './search-result';

export interface Overview {
  messageCount: number;
  /** The highest `serial` so far. */
  lastSerial: number;
  /** The 50 newest messages. */
  newest: MessageSummary[];
}

export interface MailSearch {
  /** Rejects with `QuestionTooLongError`. */
  find(text: string, now: Date): Promise<SearchResult>;
  /** Without a focus, a snippet is the start of the body. Removed messages are left out. */
  previews(ids: readonly string[], focus: Focus | null): Promise<RowPreview[]>;
  /** In the order asked. Removed messages are left out. */
  messages(ids: readonly string[]): Promise<Message[]>;
  overview(): Promise<Overview>;
}
