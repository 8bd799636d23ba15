import {
  markMessage,
  toQueryRun,
  type Archive,
  type Message,
  type MessageMarks,
  type Span,
  type Story,
} from '@mailsearch/core';
import { useQuery, type FetchQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useArchive } from '@/shared/archive-context';
import { queryClient, queryKeys } from '@/shared/query-client';
import { useQueryRun } from '@/store/query-run';
import { searchQuery } from './list-queries';

/** A message as the current question sees it. */
export interface OpenedMessage {
  message: Message;
  story: Story;
  marks: MessageMarks;
  starred: boolean;
  /** The passage that supports the answer. */
  passage: Span | null;
}

/** Just long enough for a screen to take up what was read for it. */
const UNSHOWN_MS = 250;

const NO_MARKS: MessageMarks = { subject: [], body: [], files: [], capped: false, opening: null };

async function open(archive: Archive, id: string): Promise<OpenedMessage | null> {
  const [[message], story] = await Promise.all([
    archive.search.messages([id]),
    archive.search.story(id),
  ]);
  if (!message) return null;
  // A question that failed has nothing to mark, and the message can still be read.
  const search = await queryClient.ensureQueryData(searchQuery(archive)).catch(() => null);
  const answer = useQueryRun.getState().answering?.answer ?? null;
  return {
    message,
    story,
    marks: search?.text ? markMessage(message, search.focus) : NO_MARKS,
    starred: search !== null && toQueryRun(search, answer).sourceIds.includes(id),
    passage: answer?.sources.find((source) => source.message.id === id)?.passage ?? null,
  };
}

function messageQuery(
  archive: Archive,
  id: string,
  question: string,
  answer?: string,
): FetchQueryOptions<OpenedMessage | null> {
  return {
    queryKey: [...queryKeys.message, id, question, answer],
    queryFn: () => open(archive, id),
    gcTime: UNSHOWN_MS,
  };
}

/** Reads it afresh, for the screen that is about to open. It never rejects. */
export function loadMessage(archive: Archive, id: string): Promise<void> {
  const { question, answering } = useQueryRun.getState();
  const query = messageQuery(archive, id, question, answering?.answer?.text);
  return queryClient.prefetchQuery({ ...query, staleTime: 0 });
}

/** Its data is null once the message has been removed. */
export function useOpenedMessage(id: string): UseQueryResult<OpenedMessage | null> {
  const archive = useArchive();
  const question = useQueryRun((state) => state.question);
  const answer = useQueryRun((state) => state.answering?.answer?.text);
  return useQuery({
    ...messageQuery(archive, id, question, answer),
    // An answer that arrives or is dropped meanwhile only changes the star.
    placeholderData: (before) => (before?.message.id === id ? before : undefined),
  });
}
