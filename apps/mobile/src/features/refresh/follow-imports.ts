import type { Archive, ImportProgress, ImportReport, MailboxOverview } from '@mailsearch/core';
import * as Haptics from 'expo-haptics';
import { i18n } from '@/shared/i18n';
import { notify } from '@/shared/notify';
import { rereadLists, invalidateMail, queryClient, queryKeys } from '@/shared/query-client';
import { useImportState } from '@/store/import-state';
import { importNotice } from './import-notice';
import { paced } from './paced';

const LIST_REST_MS = 1500;
const PROGRESS_REST_MS = 250;

/** Keeps the screens in step with every import, whoever started it. Returns how to stop that. */
export function followImports(archive: Archive): () => void {
  let latest: ImportProgress | null = null;
  const lists = paced(rereadLists, LIST_REST_MS);
  const bar = paced(async () => useImportState.setState({ progress: latest }), PROGRESS_REST_MS);

  return archive.importer.subscribe((event) => {
    if (event.type === 'finished') {
      latest = null;
      lists.cancel();
      void finish(event.report);
      return;
    }
    if (!latest) void begin(archive, event.progress);
    if (event.progress.saved > (latest?.saved ?? 0)) lists.request();
    latest = event.progress;
    bar.request();
  });
}

const knownMailboxes = (): MailboxOverview[] => queryClient.getQueryData(queryKeys.mailboxes) ?? [];

async function begin({ search, mailboxes }: Archive, progress: ImportProgress): Promise<void> {
  useImportState.setState({
    progress,
    report: null,
    newAfterSerial: Infinity,
    stoppedByOwner: false,
    dismissed: [],
  });
  void queryClient.invalidateQueries({ queryKey: queryKeys.mailboxes });
  // Marks are a nicety: if the database cannot be read, the list says so itself.
  const before = await Promise.all([search.overview(), mailboxes.list()]).catch(() => null);
  if (!before) return;
  // A first import would mark every row, which says nothing.
  const [{ lastSerial }, known] = before;
  if (known.every(({ isSample, lastSyncAt }) => isSample || lastSyncAt)) {
    useImportState.setState({ newAfterSerial: lastSerial });
  }
}

async function finish(report: ImportReport): Promise<void> {
  const { stoppedByOwner, sampleOffer } = useImportState.getState();
  const hasSampleMail = knownMailboxes().some(({ isSample }) => isSample);
  const offerIsDue = sampleOffer === 'notDue' && hasSampleMail && report.saved > 0;
  useImportState.setState({
    progress: null,
    report,
    sampleOffer: offerIsDue ? 'due' : sampleOffer,
  });
  await invalidateMail();

  const notice = importNotice(i18n.t, report, { hasSampleMail, stoppedByOwner });
  if (!notice) return;
  notify(notice);
  // Some devices have nothing to tap with.
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(() => undefined);
}
