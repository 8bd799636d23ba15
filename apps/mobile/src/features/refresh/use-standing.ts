import type { Archive, ImportStanding } from '@mailsearch/core';
import { useQuery, type FetchQueryOptions } from '@tanstack/react-query';
import { useArchive } from '@/shared/archive-context';
import { queryKeys } from '@/shared/query-client';

/** Under the mailboxes' key, so that it is read again whenever they are. */
export function standingQuery({ importer }: Archive): FetchQueryOptions<ImportStanding> {
  return { queryKey: [...queryKeys.mailboxes, 'standing'], queryFn: () => importer.standing() };
}

/** Draws again only when the selected part changes. */
export function useStanding<Part>(select: (standing: ImportStanding) => Part): Part | undefined {
  return useQuery({ ...standingQuery(useArchive()), select }).data;
}
