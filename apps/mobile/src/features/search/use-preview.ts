import type { Focus, MessageSummary, RowPreview } from '@mailsearch/core';
import { useQuery } from '@tanstack/react-query';
import { useArchive } from '@/features/startup/archive-context';
import { queryKeys } from '@/shared/query-client';

const KEPT_MS = 30_000;

/** Only rows that the list has mounted ask for their preview. */
export function usePreview({ id, serial }: MessageSummary, focus: Focus | null): RowPreview | null {
  const { search } = useArchive();
  // The weights drift with every imported message, and would have each row read again and again.
  const terms = focus?.terms.map(({ term }) => term).sort();
  const { data } = useQuery({
    queryKey: [...queryKeys.preview, serial, terms, focus?.range],
    queryFn: async () => (await search.previews([id], focus))[0] ?? null,
    // Rows are recycled, so the preview before may be another message's.
    placeholderData: (before) => (before?.id === id ? before : undefined),
    gcTime: KEPT_MS,
  });
  return data ?? null;
}
