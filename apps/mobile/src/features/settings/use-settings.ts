import type { AiStatus, ServerSettings } from '@mailsearch/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useArchive } from '@/shared/archive-context';
import { queryKeys } from '@/shared/query-client';

/** The model is turned on and downloaded outside the app, which is not told. */
const AVAILABILITY_CHECK_MS = 5000;

export function useAiStatus(): UseQueryResult<AiStatus> {
  const { ai } = useArchive().settings;
  return useQuery({
    queryKey: [...queryKeys.settings, 'ai'],
    queryFn: () => ai.status(),
    refetchOnMount: 'always',
    refetchInterval: AVAILABILITY_CHECK_MS,
  });
}

export function useServerSettings(): UseQueryResult<ServerSettings> {
  const { server } = useArchive().settings;
  return useQuery({ queryKey: [...queryKeys.settings, 'server'], queryFn: () => server.read() });
}
