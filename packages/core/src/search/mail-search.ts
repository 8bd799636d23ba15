import type { DayRange, Message, MessageSummary, Person } from '../model';
import { readSenders, readStory, type Story } from '../store/browse';
import { readMessages, readNewest, readTotals } from '../store/message-reads';
import type { Sql, Store } from '../store/store';
import { createFinder } from './find';
import { previewOf } from './present/preview';
import {
  RESULT_LIMIT,
  type Focus,
  type RowPreview,
  type ScheduleLine,
  type SearchRequest,
  type SearchResult,
} from './search-result';

export interface Overview {
  messageCount: number;
  /** The highest `serial` so far. */
  lastSerial: number;
  /** The 50 newest messages. */
  newest: MessageSummary[];
}

export interface MailSearch {
  /** Reads what the first question would otherwise wait for. Never rejects. */
  prepare(): Promise<void>;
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

/** In both languages, so that the word lists and patterns of each get loaded. */
const FIRST_QUESTION = 'when is the ferry 渡し船はいつ';

type Scheduler = (
  sql: Sql,
  range: DayRange,
  onTopic: Set<number> | null,
) => Promise<ScheduleLine[]>;

export function createMailSearch(sql: Store, scheduleFor: Scheduler): MailSearch {
  const find = createFinder(sql);
  return {
    async prepare() {
      await find({ text: FIRST_QUESTION }, new Date()).catch(() => undefined);
    },
    async find(asked, now) {
      const { onTopic, ...found } = await sql.searching(() =>
        find(typeof asked === 'string' ? { text: asked } : asked, now),
      );
      const days = found.kind === 'schedule' && found.range;
      return { ...found, schedule: days ? await scheduleFor(sql, days, onTopic) : [] };
    },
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
