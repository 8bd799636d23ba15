import type { Archive, MailboxOverview } from '@mailsearch/core';
import { useQuery, type FetchQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useArchive } from '@/shared/archive-context';
import { queryKeys } from './query-client';

export function mailboxesQuery({ mailboxes }: Archive): FetchQueryOptions<MailboxOverview[]> {
  return { queryKey: queryKeys.mailboxes, queryFn: () => mailboxes.list() };
}

export function useMailboxes(): UseQueryResult<MailboxOverview[]> {
  return useQuery(mailboxesQuery(useArchive()));
}
