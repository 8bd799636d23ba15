import type { Archive } from '@mailsearch/core';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { useArchive } from '@/shared/archive-context';
import { useImportState } from '@/store/import-state';
import { followImports } from './follow-imports';

/** Lives as long as the app, so that an import is followed on every screen. */
export function ImportWatcher(): ReactElement | null {
  const archive = useArchive();
  const importing = useImportState(({ progress }) => progress !== null);
  useEffect(() => followImports(archive), [archive]);
  useEffect(() => {
    void carryOn(archive);
    const changes = AppState.addEventListener('change', (state) => {
      if (state === 'active') void carryOn(archive);
    });
    return () => changes.remove();
  }, [archive]);
  return importing ? <Awake /> : null;
}

/** An import that the owner stopped does not count as unfinished. */
async function carryOn({ importer }: Archive): Promise<void> {
  const unfinished = await importer.hasUnfinishedWork().catch(() => false);
  if (unfinished) await importer.refresh();
}

/** A phone that locks itself suspends the import. */
function Awake(): null {
  useKeepAwake('import', { suppressDeactivateWarnings: true });
  return null;
}
