import { useEffect } from 'react';
import { useArchive } from '@/shared/archive-context';
import { queryClient } from '@/shared/query-client';
import { standingQuery, useStanding } from './use-standing';

export function useIsNew(serial: number): boolean {
  return useStanding(({ newMarks }) => newMarks.includes(serial)) ?? false;
}

/** For the screen that shows a message. */
export function useClearNewMark(messageId: string): void {
  const archive = useArchive();
  useEffect(() => {
    archive.importer
      .clearNewMark(messageId)
      .then(() => queryClient.invalidateQueries({ queryKey: standingQuery(archive).queryKey }))
      // On a full disk the mark stays, which harms nothing.
      .catch(() => undefined);
  }, [archive, messageId]);
}
