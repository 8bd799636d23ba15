import type { ImapSource } from '../imap/imap-source';
import type { StoredMailbox } from '../mailboxes/mailbox-types';
import { createQueue } from '../queue';
import { listRealMailboxes, saveStopped } from '../store/mailboxes';
import { hasUntriedMail } from '../store/pending';
import { ImportRun } from './import-run';
import type { Importer, ImportEvent, ImportReport } from './importer';
import { MailboxJob, type ImportDeps } from './mailbox-job';
import { createPacer } from '../pacing';
import { statusAfter } from '../problem-codes';
import { causeOf } from './problems';

/** The importer, as the rest of the core sees it. */
export interface ImportControl extends Importer {
  /** Refreshes one mailbox over a session that is already logged in, and takes that session over. */
  start(mailboxId: string, source: ImapSource | null): Promise<ImportReport>;
  /** Stops the import of all mailboxes, or of one, and starts none until `work` is done. */
  pause<Result>(work: () => Promise<Result>, mailboxId?: string): Promise<Result>;
  /** Adds what is known only in memory: a running import, or an outcome that a full disk refused. */
  withStatus(mailbox: StoredMailbox): StoredMailbox;
}

export function createImporter(deps: ImportDeps): ImportControl {
  const pace = createPacer();
  const listeners = new Set<(event: ImportEvent) => void>();
  /** Each mailbox's latest job. */
  const jobs = new Map<string, MailboxJob>();
  let run: ImportRun | null = null;
  /** Starting, stopping and pausing take effect in the order asked. */
  const inOrder = createQueue();

  function emit(event: ImportEvent): void {
    for (const listener of [...listeners]) listener(event);
  }

  function onProgress(): void {
    if (run) emit({ type: 'progress', progress: run.progress() });
  }

  function currentRun(): ImportRun {
    return (run ??= new ImportRun((report) => {
      run = null;
      emit({ type: 'finished', report });
    }));
  }

  function start(mailboxId: string | undefined, source: ImapSource | null): Promise<ImportReport> {
    const joined = currentRun();
    let spare = source;

    async function enlist(): Promise<void> {
      for (const mailbox of await listRealMailboxes(deps.store)) {
        if (mailboxId !== undefined && mailbox.id !== mailboxId) continue;
        const running = jobs.get(mailbox.id);
        if (running?.isRunning) {
          running.pull();
          continue;
        }
        const job = new MailboxJob({ ...deps, pace, onProgress }, mailbox, spare);
        spare = null;
        jobs.set(mailbox.id, job);
        joined.add(mailbox.id, job);
      }
    }

    joined.waitFor(
      inOrder(enlist)
        .catch((error) => joined.fail(causeOf(error)))
        .then(() => spare?.logout()),
    );
    onProgress();
    return joined.report;
  }

  /** Returns the ids of the mailboxes whose import it stopped. */
  function stopJobs(mailboxId?: string): Promise<string[]> {
    const chosen = [...jobs].filter(([id, job]) => job.isRunning && (mailboxId ?? id) === id);
    return Promise.all(chosen.map(([id, job]) => job.stop().then(() => id)));
  }

  return {
    start,
    refresh: (mailboxId) => start(mailboxId, null),
    stop: (mailboxId) =>
      inOrder(async () => {
        const ids = await stopJobs(mailboxId);
        // If a full disk refuses this, the import merely resumes at the next launch.
        await Promise.allSettled(ids.map((id) => saveStopped(deps.store, id, true)));
      }),
    pause: (work, mailboxId) =>
      inOrder(async () => {
        await stopJobs(mailboxId);
        const result = await work();
        if (mailboxId === undefined) jobs.clear();
        else jobs.delete(mailboxId);
        return result;
      }),
    hasUnfinishedWork: () => hasUntriedMail(deps.store),
    withStatus(mailbox) {
      const job = jobs.get(mailbox.id);
      if (job?.isRunning) return { ...mailbox, status: 'syncing', problems: [] };
      if (!job?.hasOutcome) return mailbox;
      return { ...mailbox, status: statusAfter(job.problems), problems: job.problems };
    },
    subscribe(listener) {
      listeners.add(listener);
      if (run) listener({ type: 'progress', progress: run.progress() });
      return () => void listeners.delete(listener);
    },
  };
}
