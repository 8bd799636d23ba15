import type { ImportProblem, ImportProgress, ImportReport } from './importer';
import type { MailboxJob } from './mailbox-job';
import type { Cause } from './problems';

function sum(jobs: readonly MailboxJob[], count: 'saved' | 'remaining' | 'skipped'): number {
  return jobs.reduce((total, job) => total + job[count], 0);
}

/** The import as the owner sees it: one progress bar and one report, however many pulls join it. */
export class ImportRun {
  readonly report: Promise<ImportReport>;

  private readonly jobs: MailboxJob[] = [];
  /** A mailbox that is pulled again speaks through its latest job. */
  private readonly latest = new Map<string, MailboxJob>();
  private readonly ownProblems: ImportProblem[] = [];
  private unfinished = 0;
  private resolve: (report: ImportReport) => void = () => undefined;

  constructor(private readonly onFinished: (report: ImportReport) => void) {
    this.report = new Promise((resolve) => (this.resolve = resolve));
  }

  add(mailboxId: string, job: MailboxJob): void {
    this.jobs.push(job);
    this.latest.set(mailboxId, job);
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
    const saved = sum(this.jobs, 'saved');
    return { saved, total: saved + sum(this.jobs, 'remaining') };
  }

  private finish(): void {
    const latest = [...this.latest.values()];
    const report: ImportReport = {
      mailboxes: latest.length,
      saved: sum(this.jobs, 'saved'),
      skipped: sum(latest, 'skipped'),
      stopped: latest.some((job) => job.isStopped),
      problems: [...this.ownProblems, ...latest.flatMap((job) => job.problems)],
    };
    this.resolve(report);
    this.onFinished(report);
  }
}
