import type { MailboxOverview } from '@mailsearch/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useArchive } from '@/features/startup/archive-context';
import { queryKeys } from './query-client';

export function useMailboxes(): UseQueryResult<MailboxOverview[]> {
  const { mailboxes } = useArchive();
  return useQuery({ queryKey: queryKeys.mailboxes, queryFn: () => mailboxes.list() });
}
