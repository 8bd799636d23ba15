import type { ImportReport } from '@mailsearch/core';
import type { TFunction } from 'i18next';
import type { Notice } from '@/shared/notify';
import { isStorageFull, isUnreachable } from './problems';

interface Circumstances {
  hasSampleMail: boolean;
  stoppedByOwner: boolean;
}

/** The toast at the end of an import. "Up to date" is only said when nothing was left behind. */
export function importNotice(
  t: TFunction,
  { mailboxes, saved, skipped, stopped, problems }: ImportReport,
  { hasSampleMail, stoppedByOwner }: Circumstances,
): Notice | null {
  const savedSoFar = t('refresh.saved', { count: saved });
  if (stopped && stoppedByOwner)
    return { tone: 'info', title: t('refresh.stopped'), description: savedSoFar };
  if (problems.some(isStorageFull)) {
    return { tone: 'error', title: t('refresh.storageFull'), description: savedSoFar };
  }
  // Deleting or editing a mailbox stops its import too, and has a toast of its own.
  if (stopped) return null;
  if (mailboxes === 0 && problems.length === 0) {
    return { tone: 'info', title: t(hasSampleMail ? 'refresh.sampleOnly' : 'refresh.noMailbox') };
  }

  const [title = t('refresh.upToDate'), ...more] = [
    ...(saved > 0 ? [t('refresh.newMessages', { count: saved })] : []),
    ...(problems.length > 0
      ? [t(problems.some(isUnreachable) ? 'refresh.offline' : 'refresh.incomplete')]
      : []),
    ...(skipped > 0 ? [t('refresh.skipped', { count: skipped })] : []),
  ];
  const tone = problems.length > 0 || skipped > 0 ? 'warning' : 'success';
  return { tone, title, description: more.join('\n') || undefined };
}
