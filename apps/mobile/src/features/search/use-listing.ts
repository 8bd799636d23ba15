import { QuestionTooLongError, UnreadableDateError, type Overview } from '@mailsearch/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useArchive } from '@/shared/archive-context';
import { useMailboxes } from '@/shared/use-mailboxes';
import { useNoticeable } from '@/shared/use-noticeable';
import { useToday } from '@/shared/use-now';
import { useImportState } from '@/store/import-state';
import { useQueryRun } from '@/store/query-run';
import { holdingsQuery, searchQuery, type ShownSearch } from './list-queries';

/** Swapping rows for shimmer and back costs more than most searches, so it waits longer than a blank list does. */
const OLD_ROWS_MS = 1000;

export type Placeholder = 'blank' | 'loading' | 'welcome' | 'emptyMailbox' | 'tooLong' | 'failed';

/** What the Search screen lists. */
export type Listing =
  | { kind: Placeholder }
  | { kind: 'unreadableDate'; typed: string }
  | { kind: 'idle'; overview: Overview }
  | { kind: 'found'; search: ShownSearch };

export function useListing(): Listing {
  const archive = useArchive();
  const asked = useQueryRun(
    useShallow(({ question, choices, overrides }) => ({ question, choices, overrides })),
  );
  const importing = useImportState(({ progress }) => progress !== null);
  const mailboxes = useMailboxes();
  const overview = useQuery(holdingsQuery(archive));
  // The earlier rows stay for the moment that the next ones take, so that typing does not flicker.
  const search = useQuery({
    ...searchQuery(archive, asked, useToday()),
    placeholderData: keepPreviousData,
  });
  const pending = search.isPending || overview.isPending || mailboxes.isPending;
  const slow = useNoticeable(
    pending || search.isPlaceholderData,
    pending ? undefined : OLD_ROWS_MS,
  );

  const placeholder = ((): Placeholder | null => {
    if (search.error instanceof QuestionTooLongError) return 'tooLong';
    if (search.error || overview.error || mailboxes.error) return 'failed';
    if (slow) return 'loading';
    if (pending) return 'blank';
    if (overview.data?.messageCount !== 0) return null;
    if (!mailboxes.data?.some(({ isSample }) => !isSample)) return 'welcome';
    return importing ? 'loading' : 'emptyMailbox';
  })();

  // An import keeps changing the overview, which is no reason to draw results again.
  const shown = search.data ?? overview.data;
  const typed = search.error instanceof UnreadableDateError ? search.error.typed : null;
  return useMemo(() => {
    if (typed) return { kind: 'unreadableDate', typed };
    if (placeholder || !shown) return { kind: placeholder ?? 'blank' };
    return 'results' in shown
      ? { kind: 'found', search: shown }
      : { kind: 'idle', overview: shown };
  }, [placeholder, shown, typed]);
}
