import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { useArchive } from '@/shared/archive-context';
import { useMailboxes } from '@/shared/use-mailboxes';
import { useImportState } from '@/store/import-state';
import { followImports } from './follow-imports';
import { outageOf, retryDelayMs, type Outage } from './problems';

/** Lives as long as the app, so that an import is followed on every screen. */
export function ImportWatcher(): ReactElement {
  const archive = useArchive();
  // A retry that finds no network must not keep the screen on.
  const isBusy = useImportState(({ progress }) => Boolean(progress?.isAsked || progress?.total));
  const outage = outageOf(useMailboxes().data ?? []);
  useEffect(() => followImports(archive), [archive]);
  useEffect(() => {
    void archive.importer.resume('unfinished');
    const changes = AppState.addEventListener('change', (state) => {
      if (state === 'active') void archive.importer.resume('unfinished');
    });
    return () => changes.remove();
  }, [archive]);
  return (
    <>
      {isBusy && <Awake />}
      {outage && <Retries outage={outage} />}
    </>
  );
}

/** A phone that locks itself suspends the import. */
function Awake(): null {
  useKeepAwake('import', { suppressDeactivateWarnings: true });
  return null;
}

/** Only a connection proves that a server is back, so the app keeps trying while it is in view. */
function Retries({ outage }: { outage: Outage }): null {
  const { importer } = useArchive();
  const delayMs = useEffectEvent((tries: number) => retryDelayMs(outage, tries));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const wait = (tries: number): void => {
      timer = setTimeout(() => {
        if (AppState.currentState !== 'background') void importer.resume('unreachable');
        wait(tries + 1);
      }, delayMs(tries));
    };
    wait(0);
    return () => clearTimeout(timer);
  }, [importer]);
  return null;
}
