import { eraseArchive, isDamaged, openArchive, StorageError, type Archive } from '@mailsearch/core';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { loadFirstScreen } from '@/features/search/list-queries';
import { openPorts } from '@/services/open-ports';
import { afterDrawing } from '@/shared/after-drawing';
import { loadFonts } from '@/shared/fonts';
import { queryClient } from '@/shared/query-client';

export type OpeningFailure = 'newerSchema' | 'inUse' | 'damaged' | 'storageFull' | 'failed';

interface Opening {
  archive?: Archive;
  failure?: OpeningFailure;
  retrying?: boolean;
}

/** By then the first screen is at rest, and no thumb has reached the keyboard yet. */
const PREPARE_AFTER_MS = 150;

const FAILURES: Record<string, OpeningFailure> = {
  NewerSchemaError: 'newerSchema',
  DatabaseInUseError: 'inUse',
};

function failureOf(error: unknown): OpeningFailure {
  if (isDamaged(error)) return 'damaged';
  if (error instanceof StorageError && error.code === 'storageFull') return error.code;
  return (error instanceof Error && FAILURES[error.name]) || 'failed';
}

async function open(): Promise<Archive> {
  const ports = await openPorts();
  try {
    const archive = await openArchive(ports);
    await loadFirstScreen(archive);
    // Damage further into the file shows only once mail is read.
    const errors = queryClient
      .getQueryCache()
      .getAll()
      .map(({ state }) => state.error);
    const damage = errors.find(isDamaged);
    if (damage) throw damage;
    return archive;
  } catch (error) {
    queryClient.clear();
    await ports.database.close();
    throw error;
  }
}

async function tryOpening(): Promise<Opening> {
  const opening = open().then(
    (archive) => ({ archive }),
    (error: unknown) => ({ failure: failureOf(error) }),
  );
  await loadFonts();
  return opening;
}

let early: Promise<Opening> | null = null;

/** SQLite has a thread of its own, so it can start while the router sets itself up. */
export function openEarly(): void {
  early = tryOpening();
}

/** Opens the archive. A failure changes nothing on disk, so trying again is always safe. */
export function useOpening(): Opening & { retry(): void; erase(): Promise<void> } {
  const [opening, setOpening] = useState<Opening>({});
  useEffect(() => {
    void (early ?? tryOpening()).then(setOpening);
    early = null;
  }, []);
  const { archive } = opening;
  useEffect(() => afterDrawing(() => void archive?.search.prepare(), PREPARE_AFTER_MS), [archive]);
  useEffect(() => {
    const changes = AppState.addEventListener('change', (state) => {
      if (state === 'background') void archive?.upkeep.compact();
    });
    return () => changes.remove();
  }, [archive]);
  const retry = useCallback(() => {
    setOpening((failed) => ({ ...failed, retrying: true }));
    void tryOpening().then(setOpening);
  }, []);
  const erase = useCallback(async () => {
    const ports = await openPorts();
    await eraseArchive(ports).finally(() => ports.database.close());
    setOpening(await tryOpening());
  }, []);
  return { ...opening, retry, erase };
}
