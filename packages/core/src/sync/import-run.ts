import type { ImportProblem, ImportProgress, ImportReport } from './importer';
import type { MailboxJob } from './mailbox-job';
import type { Cause } from './problems';
import { addUp } from './save-batch';

function sum<Item>(items: readonly Item[], count: (item: Item) => number): number {
  return items.reduce((total, item) => total + count(item), 0);
}

/** The import as the owner sees it: one progress bar and one report, however many pulls join it. */
export class ImportRun {
  readonly report: Promise<ImportReport>;
  readonly newMarks: { firstSerial: number | null } = { firstSerial: null };
  isAsked = false;
  /** How many real mailboxes there are, tried or not. */
  mailboxCount = 0;

  private readonly jobs: MailboxJob[] = [];
  /** A mailbox that is pulled again speaks through its latest job. */
  private readonly latest = new Map<string, MailboxJob>();
  private readonly ownProblems: ImportProblem[] = [];
  private unfinished = 0;
  private resolve: (report: ImportReport) => void = () => undefined;

  constructor(private readonly onFinished: (report: ImportReport) => void) {
    this.report = new Promise((resolve) => (this.resolve = resolve));
  }

  add(job: MailboxJob): void {
    this.jobs.push(job);
    this.latest.set(job.mailbox.id, job);
    this.waitFor(job.done);
  }

  /** The run ends once all that it waits for has resolved. */
  waitFor(work: Promise<void>): void {
    this.unfinished++;
    void work.then(() => {
      if (--this.unfinished === 0) this.finish();
    });
  }

  /** For a failure that belongs to no one mailbox. */
  fail(cause: Cause): void {
    this.ownProblems.push({ mailboxId: '', email: '', folder: null, ...cause });
  }

  progress(): ImportProgress {
    const { imported, upgraded, saved } = addUp(this.jobs.map((job) => job.tally));
    const folders = this.jobs.flatMap((job) => job.folders);
    const imports = sum(folders, (folder) => folder.remaining);
    const upgrades = sum(folders, (folder) => folder.inLine.upgrades);
    const isUpgrading = imports === 0 && upgrades > 0;
    const [done, left] = isUpgrading ? [upgraded, upgrades] : [imported, imports];
    return {
      task: isUpgrading ? 'upgrading' : 'importing',
      done,
      total: done + left,
      saved,
      awaited: this.jobs.filter((job) => job.isRunning).map((job) => job.mailbox.email),
      isAsked: this.isAsked,
    };
  }

  private finish(): void {
    const latest = [...this.latest.values()];
    const { saved, arrived } = addUp(this.jobs.map((job) => job.tally));
    const report: ImportReport = {
      mailboxes: latest.length,
      only: latest.length < this.mailboxCount ? latest.map((job) => job.mailbox.email) : [],
      saved,
      arrived,
      waiting: sum(latest, (job) => job.waiting),
      skipped: sum(latest, (job) => job.skipped),
      reimported: [...new Set(this.jobs.flatMap((job) => [...job.reimported]))],
      stopped: latest.some((job) => job.isStopped),
      isAsked: this.isAsked,
      problems: [...this.ownProblems, ...latest.flatMap((job) => job.problems)],
    };
    this.resolve(report);
    this.onFinished(report);
  }
}
