import type { ImapSource } from '../imap/imap-source';
import { createPacer } from '../pacing';
import { isUnreachable, needsPassword, statusAfter } from '../problem-codes';
import { createQueue } from '../queue';
import { answerOlderMail, listOlderMailOffers } from '../store/folders';
import { listRealMailboxes, saveStopped, type StoredMailbox } from '../store/mailboxes';
import { placeOf } from '../store/message-id';
import { clearNewMark, listNewMarks } from '../store/new-marks';
import { countWaiting, listUnstopped } from '../store/pending';
import type { Sql } from '../store/store';
import { folderCapOf } from './folder-caps';
import { ImportRun } from './import-run';
import type { Importer, ImportEvent, ImportReport, ImportStanding } from './importer';
import { MailboxJob, type ImportDeps } from './mailbox-job';
import { causeOf } from './problems';

/** The importer, as the rest of the core sees it. */
export interface ImportControl extends Importer {
  /** Refreshes one mailbox over a source that is already logged in, and takes that source over. */
  start(mailboxId: string, source: ImapSource | null): Promise<ImportReport>;
  /** Stops the import of all mailboxes, or of one, and starts none until `work` is done. */
  pause<Result>(work: () => Promise<Result>, mailboxId?: string): Promise<Result>;
  /** Adds what is known only in memory: a running import, or an outcome that a full disk refused. */
  withStatus(mailbox: StoredMailbox): StoredMailbox;
}

async function readStanding(sql: Sql): Promise<ImportStanding> {
  const mailboxes = await listRealMailboxes(sql);
  const offers = await listOlderMailOffers(sql);
  return {
    waiting: await countWaiting(sql),
    updatedAt: mailboxes.map(({ lastSyncAt }) => lastSyncAt ?? '').sort()[0] || null,
    newMarks: await listNewMarks(sql),
    olderMail: mailboxes.flatMap(({ id, email, host }) => {
      const cap = folderCapOf(host);
      const folders = offers.filter(({ mailboxId }) => mailboxId === id);
      if (!cap || folders.length === 0) return [];
      return {
        mailboxId: id,
        email,
        folders: folders.map(({ name }) => name),
        limit: cap.limit,
        exportHost: cap.exportServer.host,
        isDeclined: folders.every(({ olderMail }) => olderMail === 'declined'),
      };
    }),
  };
}

export function createImporter(deps: ImportDeps): ImportControl {
  const { store } = deps;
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

  function withStatus(mailbox: StoredMailbox): StoredMailbox {
    const job = jobs.get(mailbox.id);
    if (!job) return mailbox;
    const problems = job.standing;
    return { ...mailbox, problems, status: job.isRunning ? 'syncing' : statusAfter(problems) };
  }

  /** Returns whether a new job took `source` over. */
  function enlist(joined: ImportRun, mailbox: StoredMailbox, source: ImapSource | null): boolean {
    const running = jobs.get(mailbox.id);
    if (running?.isRunning) {
      running.pull();
      return false;
    }
    const jobDeps = { ...deps, pace, onProgress, newMarks: joined.newMarks };
    const job = new MailboxJob(jobDeps, withStatus(mailbox), source);
    jobs.set(mailbox.id, job);
    joined.add(job);
    return true;
  }

  function start(mailboxId: string | undefined, source: ImapSource | null): Promise<ImportReport> {
    const joined = currentRun();
    joined.isAsked = true;
    let spare = source;
    const enlisted = inOrder(async () => {
      const mailboxes = await listRealMailboxes(store);
      joined.mailboxCount = mailboxes.length;
      for (const mailbox of mailboxes) {
        if ((mailboxId ?? mailbox.id) === mailbox.id && enlist(joined, mailbox, spare))
          spare = null;
      }
      onProgress();
    });
    joined.waitFor(
      enlisted.catch((error) => joined.fail(causeOf(error))).then(() => spare?.logout()),
    );
    onProgress();
    return joined.report;
  }

  async function resume(which: 'unfinished' | 'unreachable'): Promise<ImportRun | null> {
    const mailboxes = await listRealMailboxes(store);
    const unstopped = await listUnstopped(store);
    const due = mailboxes.map(withStatus).filter(({ id, status, problems }) => {
      const state = unstopped.find((it) => it.id === id);
      if (!state || problems.some(needsPassword)) return false;
      if (which === 'unfinished' && state.isUnfinished) return true;
      return status !== 'syncing' && problems.some(isUnreachable);
    });
    if (due.length === 0) return null;
    const joined = currentRun();
    joined.mailboxCount = mailboxes.length;
    for (const mailbox of due) enlist(joined, mailbox, null);
    onProgress();
    return joined;
  }

  /** Returns the ids of the mailboxes whose import it stopped. */
  function stopJobs(mailboxId?: string): Promise<string[]> {
    const chosen = [...jobs].filter(([id, job]) => job.isRunning && (mailboxId ?? id) === id);
    return Promise.all(chosen.map(([id, job]) => job.stop().then(() => id)));
  }

  return {
    start,
    withStatus,
    refresh: (mailboxId) => start(mailboxId, null),
    resume: (which) =>
      inOrder(() => resume(which)).then(
        (joined) => joined?.report ?? null,
        // If the database cannot be read, the list says so itself.
        () => null,
      ),
    stop: (mailboxId) =>
      inOrder(async () => {
        const ids = await stopJobs(mailboxId);
        // If a full disk refuses this, the import merely resumes at the next launch.
        await Promise.allSettled(ids.map((id) => saveStopped(store, id, true)));
      }),
    pause: (work, mailboxId) =>
      inOrder(async () => {
        await stopJobs(mailboxId);
        const result = await work();
        if (mailboxId === undefined) jobs.clear();
        else jobs.delete(mailboxId);
        return result;
      }),
    standing: () => readStanding(store),
    async clearNewMark(messageId) {
      const place = placeOf(messageId);
      if (place) await clearNewMark(store, place);
    },
    async answerOlderMail(mailboxId, isWanted) {
      await store.transaction(async (sql) => {
        const offer = (await readStanding(sql)).olderMail.find((it) => it.mailboxId === mailboxId);
        if (offer) await answerOlderMail(sql, mailboxId, isWanted ? offer.exportHost : null);
      });
      if (isWanted) void start(mailboxId, null);
    },
    subscribe(listener) {
      listeners.add(listener);
      if (run) listener({ type: 'progress', progress: run.progress() });
      return () => void listeners.delete(listener);
    },
  };
}
