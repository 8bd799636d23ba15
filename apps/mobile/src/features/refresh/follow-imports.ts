import type { Archive, ImportProgress, ImportReport, MailboxOverview } from '@mailsearch/core';
import * as Haptics from 'expo-haptics';
import { i18n } from '@/shared/i18n';
import { notify } from '@/shared/notify';
import { invalidateMail, queryClient, queryKeys, rereadLists } from '@/shared/query-client';
import { readAgain } from '@/shared/read-again';
import { useImportState } from '@/store/import-state';
import { importNotice } from './import-notice';
import { paced } from './paced';
import { standingQuery } from './use-standing';

const LIST_REST_MS = 1500;
const PROGRESS_REST_MS = 250;

const rereadMailboxes = (): Promise<void> => readAgain(queryClient, queryKeys.mailboxes);

/** Keeps the screens in step with every import, whoever started it. Returns how to stop that. */
export function followImports(archive: Archive): () => void {
  let latest: ImportProgress | null = null;
  let hasWritten = false;
  const lists = paced(rereadLists, LIST_REST_MS);
  const bar = paced(async () => useImportState.setState({ progress: latest }), PROGRESS_REST_MS);

  return archive.importer.subscribe((event) => {
    if (event.type === 'finished') {
      lists.cancel();
      void finish(archive, event.report, hasWritten);
      latest = null;
      hasWritten = false;
      return;
    }
    const { progress } = event;
    if (!latest) useImportState.setState({ progress, stoppedByOwner: false });
    if (progress.isAsked && !latest?.isAsked) {
      useImportState.setState({ report: null, dismissed: [] });
    }
    hasWritten ||= progress.total > 0;
    if (progress.saved > (latest?.saved ?? 0)) lists.request();
    // A mailbox that has begun or ended has a new status, also while another hangs.
    else if (stageOf(progress) !== (latest && stageOf(latest))) void rereadMailboxes();
    latest = progress;
    bar.request();
  });
}

function stageOf({ task, awaited, total }: ImportProgress): string {
  return [task, awaited.length, total > 0].join();
}

async function finish(archive: Archive, report: ImportReport, hasWritten: boolean): Promise<void> {
  const { stoppedByOwner, sampleOffer } = useImportState.getState();
  const mailboxes = queryClient.getQueryData<MailboxOverview[]>(queryKeys.mailboxes) ?? [];
  const hasSampleMail = mailboxes.some(({ isSample }) => isSample);
  const offerIsDue = sampleOffer === 'notDue' && hasSampleMail && report.saved > 0;
  useImportState.setState({
    progress: null,
    report,
    sampleOffer: offerIsDue ? 'due' : sampleOffer,
  });
  // A retry that got nowhere leaves the lists alone, however often it comes.
  const isIdleRetry = !report.isAsked && !hasWritten && report.reimported.length === 0;
  await (isIdleRetry ? rereadMailboxes() : invalidateMail());

  const standing = await queryClient.fetchQuery(standingQuery(archive)).catch(() => null);
  const hidesOlderMail = (standing?.olderMail ?? []).some(
    ({ email, isDeclined }) =>
      !isDeclined && (report.only.length === 0 || report.only.includes(email)),
  );
  const notice = importNotice(i18n.t, report, { hasSampleMail, stoppedByOwner, hidesOlderMail });
  if (!notice) return;
  notify(notice);
  // Some devices have nothing to tap with.
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(() => undefined);
}
