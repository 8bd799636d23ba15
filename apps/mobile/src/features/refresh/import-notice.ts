import { isUnreachable, type ImportReport } from '@mailsearch/core';
import type { TFunction } from 'i18next';
import type { Notice } from '@/shared/notify';
import { lacksRoom } from './problems';

interface Circumstances {
  hasSampleMail: boolean;
  stoppedByOwner: boolean;
  /** A provider's cap hides mail, and the owner has not answered the offer to get it. */
  hidesOlderMail: boolean;
}

function gains(t: TFunction, { saved, arrived, reimported }: ImportReport): string[] {
  const lines: string[] = arrived > 0 ? [t('refresh.newMessages', { count: arrived })] : [];
  if (reimported.length > 0) {
    const folders = reimported.join(t('refresh.comma'));
    lines.push(t('refresh.reimported', { folders, count: reimported.length }));
  } else if (saved > arrived) {
    lines.push(
      t(arrived > 0 ? 'refresh.olderImported' : 'refresh.imported', { count: saved - arrived }),
    );
  }
  return lines;
}

function shortfalls(t: TFunction, report: ImportReport): string[] {
  const { mailboxes, only, waiting, skipped, problems } = report;
  const unreachable = problems.filter(isUnreachable).map(({ email }) => email);
  const lines: string[] = [];
  if (unreachable.length > 0) {
    const isOffline = unreachable.length === mailboxes && only.length === 0;
    const names = unreachable.join(t('refresh.comma'));
    lines.push(isOffline ? t('refresh.offline') : t('refresh.unreachable', { names }));
  }
  if (problems.length > unreachable.length) lines.push(t('refresh.incomplete'));
  if (waiting > 0) lines.push(t('refresh.waiting', { count: waiting }));
  if (skipped > 0) lines.push(t('refresh.skipped', { count: skipped }));
  return lines;
}

/** The toast at the end of an import. "Up to date" is only said when nothing was left behind. */
export function importNotice(
  t: TFunction,
  report: ImportReport,
  { hasSampleMail, stoppedByOwner, hidesOlderMail }: Circumstances,
): Notice | null {
  const { mailboxes, only, saved, stopped, isAsked, problems } = report;
  const savedSoFar = t('refresh.saved', { count: saved });
  if (stopped && stoppedByOwner)
    return { tone: 'info', title: t('refresh.stopped'), description: savedSoFar };
  if (problems.some(lacksRoom)) {
    return { tone: 'error', title: t('refresh.storageFull'), description: savedSoFar };
  }
  // Deleting or editing a mailbox stops its import too, and has a toast of its own.
  if (stopped) return null;
  if (mailboxes === 0 && problems.length === 0) {
    return { tone: 'info', title: t(hasSampleMail ? 'refresh.sampleOnly' : 'refresh.noMailbox') };
  }

  const good = gains(t, report);
  // The banners tell the rest of an import that nobody asked for.
  if (!isAsked && good.length === 0) return null;
  const bad = shortfalls(t, report);
  if (hidesOlderMail) bad.push(t('refresh.olderMail.left'));
  const names = only.join(t('refresh.comma'));
  const [title, ...more] = [...good, ...bad];
  if (!title) {
    const count = only.length;
    return {
      tone: 'success',
      title: names ? t('refresh.namedUpToDate', { names, count }) : t('refresh.upToDate'),
    };
  }
  if (names && !problems.some(isUnreachable)) more.unshift(names);
  return {
    tone: bad.length > 0 ? 'warning' : 'success',
    title,
    description: more.join('\n') || undefined,
  };
}
