import type { Person, Message, MessageSummary } from '../model';
import { readSenders, readStory, type Story } from '../store/browse';
import { readMessages, readNewest, readTotals } from '../store/message-reads';
import type { Sql } from '../store/store';
import { createTermCounter } from '../store/vocabulary';
import { find } from './find';
import { RESULT_LIMIT } from './pools';
import { previewOf } from './present/preview';
import type { Focus, RowPreview, SearchRequest, SearchResult } from './search-result';

export interface Overview {
  messageCount: number;
  /** The highest `serial` so far. */
  lastSerial: number;
  /** The 50 newest messages. */
  newest: MessageSummary[];
}

export interface MailSearch {
  /** Rejects with `QuestionTooLongError`. */
  find(request: SearchRequest | string, now: Date): Promise<SearchResult>;
  /** Without a focus, a snippet is the start of the body. Removed messages are left out. */
  previews(ids: readonly string[], focus: Focus | null): Promise<RowPreview[]>;
  /** In the order asked. Removed messages are left out. */
  messages(ids: readonly string[]): Promise<Message[]>;
  overview(): Promise<Overview>;
  story(id: string): Promise<Story>;
  /** Senders whose name or address holds the text, those who write most first. */
  senders(text: string, limit: number): Promise<Person[]>;
}

export function createMailSearch(sql: Sql): MailSearch {
  const countTerms = createTermCounter(sql);
  return {
    find: (request, now) =>
      find(sql, countTerms, typeof request === 'string' ? request : request.text, now),
    previews: async (ids, focus) =>
      (await readMessages(sql, ids)).map((message) => previewOf(message, focus)),
    messages: (ids) => readMessages(sql, ids),
    story: (id) => readStory(sql, id),
    senders: (text, limit) => readSenders(sql, text, limit),
    overview: async () => ({
      ...(await readTotals(sql)),
      newest: await readNewest(sql, RESULT_LIMIT),
    }),
  };
}
