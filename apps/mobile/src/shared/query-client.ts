import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { NO_CHOICES } from '@/store/choices';
import { useImportState } from '@/store/import-state';
import { choose, rewriteQuestion } from '@/store/query-run';
import { readAgain } from './read-again';

// All data is local: it never waits for a network, and is only stale once something says so.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: Infinity, retry: false },
    mutations: { networkMode: 'always' },
  },
});

focusManager.setEventListener((setFocused) => {
  const changes = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => changes.remove();
});

const MAIL = ['mail'] as const;
const LISTS = [...MAIL, 'lists'] as const;

export const queryKeys = {
  mailboxes: ['mailboxes'],
  settings: ['settings'],
  answerRoute: ['settings', 'answerRoute'],
  overview: [...LISTS, 'overview'],
  search: [...LISTS, 'search'],
  senders: [...LISTS, 'senders'],
  preview: [...MAIL, 'preview'],
  message: [...MAIL, 'message'],
} as const;

// Every keystroke leaves a result and its previews behind.
const KEPT_MS = 30_000;
queryClient.setQueryDefaults(MAIL, { gcTime: KEPT_MS });

async function invalidate(...keys: (readonly string[])[]): Promise<void> {
  await Promise.all(keys.map((queryKey) => readAgain(queryClient, queryKey)));
}

/** While mail is being added: counts, the newest mail and the current question are read again. */
export function rereadLists(): Promise<void> {
  return invalidate(LISTS, queryKeys.mailboxes);
}

/** After an import or a change to a mailbox, which may also have replaced the open message. */
export function invalidateMail(): Promise<void> {
  return invalidate(LISTS, queryKeys.mailboxes, queryKeys.message);
}

/** After a setting changed, which may change who answers. */
export function invalidateSettings(): Promise<void> {
  return invalidate(queryKeys.settings);
}

/** After any deletion: nothing of the deleted mail stays on screen or in the cache. */
export async function forgetDeletedMail(): Promise<void> {
  await Promise.all([
    queryClient.resetQueries({ queryKey: MAIL }),
    invalidate(queryKeys.mailboxes),
  ]);
}

/** After "Delete all local data": the question, the last import and the settings go too. */
export async function forgetEverything(): Promise<void> {
  rewriteQuestion('');
  choose(NO_CHOICES);
  useImportState.setState(useImportState.getInitialState());
  await Promise.all([forgetDeletedMail(), invalidateSettings()]);
}
