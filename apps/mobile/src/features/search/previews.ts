import type { Archive, Focus, MessageSummary, RowPreview } from '@mailsearch/core';
import { useQuery, type QueryKey } from '@tanstack/react-query';
import { Dimensions } from 'react-native';
import { useArchive } from '@/shared/archive-context';
import { queryClient, queryKeys } from '@/shared/query-client';

/** About that of the lowest row. */
const ROW_HEIGHT = 135;

function previewKey({ serial }: MessageSummary, focus: Focus | null): QueryKey {
  // The weights drift with every imported message, and would have each row read again and again.
  const terms = focus?.terms.map(({ term }) => term).sort();
  return [...queryKeys.preview, serial, terms, focus?.range, focus?.asksFor];
}

/** Reads a screenful of previews in one go, so that those rows are drawn once, and whole. */
export async function loadFirstPreviews(
  { search }: Archive,
  messages: readonly MessageSummary[],
  focus: Focus | null,
): Promise<void> {
  const missing = messages
    .slice(0, Dimensions.get('window').height / ROW_HEIGHT)
    .filter((message) => !queryClient.getQueryData(previewKey(message, focus)));
  if (missing.length === 0) return;
  const ids = missing.map(({ id }) => id);
  const previews = await search.previews(ids, focus);
  for (const message of missing) {
    const preview = previews.find(({ id }) => id === message.id);
    queryClient.setQueryData(previewKey(message, focus), preview);
  }
}

/** A row further down asks for its preview once the list has mounted it. */
export function usePreview(message: MessageSummary, focus: Focus | null): RowPreview | null {
  const { search } = useArchive();
  const { data } = useQuery({
    queryKey: previewKey(message, focus),
    queryFn: async () => (await search.previews([message.id], focus))[0] ?? null,
    // Rows are recycled, so the preview before may be another message's.
    placeholderData: (before) => (before?.id === message.id ? before : undefined),
  });
  return data ?? null;
}
