import { QueryClient } from '@tanstack/react-query';
import { clearQueryRun } from '@/store/query-run';

// All data is local: it never waits for a network, and is only stale once something says so.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: Infinity, retry: false },
    mutations: { networkMode: 'always' },
  },
});

export const queryKeys = {
  mailboxes: ['mailboxes'],
  settings: ['settings'],
  answerRoute: ['settings', 'answerRoute'],
  overview: ['mail', 'overview'],
  search: ['mail', 'search'],
  preview: ['preview'],
  message: ['message'],
} as const;

/** After mail was added or a mailbox changed: lists and the current question are read again. */
export async function invalidateMail(): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: ['mail'] }),
    queryClient.invalidateQueries({ queryKey: queryKeys.mailboxes }),
  ]);
}

/** After a setting changed, which may change who answers. */
export function invalidateSettings(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: queryKeys.settings });
}

/** After any deletion: nothing of the deleted mail stays on screen or in the cache. */
export async function forgetDeletedMail(): Promise<void> {
  const holdingMail = [['mail'], queryKeys.preview, queryKeys.message];
  await Promise.all([
    ...holdingMail.map((queryKey) => queryClient.resetQueries({ queryKey })),
    queryClient.invalidateQueries({ queryKey: queryKeys.mailboxes }),
  ]);
}

/** After "Delete all local data": the question and the settings go too. */
export async function forgetEverything(): Promise<void> {
  clearQueryRun();
  await Promise.all([forgetDeletedMail(), invalidateSettings()]);
}
