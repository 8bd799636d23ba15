import type { AnswerRoute } from '@mailsearch/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useArchive } from '@/shared/archive-context';
import { queryKeys } from './query-client';

const DOWNLOAD_POLL_MS = 10_000;

/** Asked again when the app returns, as the system's AI may have been turned on meanwhile. */
export function useAnswerRoute(): UseQueryResult<AnswerRoute> {
  const { answers } = useArchive();
  return useQuery({
    queryKey: queryKeys.answerRoute,
    queryFn: () => answers.route(),
    refetchOnWindowFocus: 'always',
    refetchInterval: ({ state: { data } }) =>
      data?.via === 'none' && data.reason === 'downloading' && DOWNLOAD_POLL_MS,
  });
}
