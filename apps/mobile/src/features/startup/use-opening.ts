import { openArchive, type Archive } from '@mailsearch/core';
import { useCallback, useEffect, useState } from 'react';
import { loadFirstScreen } from '@/features/search/list-queries';
import { openPorts } from '@/services/open-ports';

export type OpeningFailure = 'newerSchema' | 'inUse' | 'failed';

interface Opening {
  archive?: Archive;
  failure?: OpeningFailure;
  retrying?: boolean;
}

const FAILURES: Record<string, OpeningFailure> = {
  NewerSchemaError: 'newerSchema',
  DatabaseInUseError: 'inUse',
};

async function open(): Promise<Archive> {
  const ports = await openPorts();
  try {
    const archive = await openArchive(ports);
    await loadFirstScreen(archive);
    return archive;
  } catch (error) {
    await ports.database.close();
    throw error;
  }
}

function tryOpening(): Promise<Opening> {
  return open().then(
    (archive) => ({ archive }),
    (error: unknown) => ({ failure: (error instanceof Error && FAILURES[error.name]) || 'failed' }),
  );
}

/** Opens the archive. A failure changes nothing on disk, so trying again is always safe. */
export function useOpening(): Opening & { retry(): void } {
  const [opening, setOpening] = useState<Opening>({});
  useEffect(() => void tryOpening().then(setOpening), []);
  const retry = useCallback(() => {
    setOpening((failed) => ({ ...failed, retrying: true }));
    void tryOpening().then(setOpening);
  }, []);
  return { ...opening, retry };
}
