import { dayOf, type Archive, type Day, type SearchResult } from '@mailsearch/core';
import type { FetchQueryOptions } from '@tanstack/react-query';
import { queryKeys } from '@/shared/query-client';

const KEPT_MS = 30_000;

/**
 * Each question has a key of its own, so a slow earlier one can never replace a newer one. The day
 * is in the key because "tomorrow" changes at midnight. A blank question gives null.
 */
export function searchQuery(
  { search }: Archive,
  question: string,
  today: Day = dayOf(new Date()),
): FetchQueryOptions<SearchResult | null> {
  return {
    queryKey: [...queryKeys.search, question, today],
    queryFn: () => (question ? search.find(question, new Date()) : null),
    gcTime: KEPT_MS,
  };
}
