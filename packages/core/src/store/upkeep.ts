import { createPacer, SLICE_MS } from '../pacing';
import { waitAtMost } from '../time-limit';
import { eraseDeletedMail, retireOldTerms, rewriteFile } from './erase';
import { listStaleMail, rebuildSome, VERSIONS_MARK } from './rebuild';
import {
  isStorageFull,
  StorageError,
  type QueuedDatabase,
  type StepPacing,
  type Upkeep,
  type UpkeepProgress,
} from './store';
import { comparePostponed } from './stories';

/** A search is several queries, and the next keystroke follows soon. */
const QUIET_MS = 100;
/** How long after a search the next one is expected. */
const ATTENTION_MS = 15_000;
const ATTENDED_SLICE_MS = 1;
/** An import queries all the time, and must not hold upkeep back for good. */
const MAX_WAIT_MS = 2000;
/** How long a deletion keeps its caller waiting for the last trace to go. */
const PATIENCE_MS = 3000;
const COMPARED_A_STEP = 48;
const COMPARED_AN_ATTENDED_STEP = 2;

export interface UpkeepControl extends Upkeep, Pick<StepPacing, 'isAttended'> {
  noteSearch(): void;
  /** Someone is waiting for the database: the next step lets them finish. */
  giveWay(): void;
  /** Runs `work` once the step in hand has ended. Nothing starts until it is done. */
  halt(work: () => Promise<void>): Promise<void>;
}

interface Backlog {
  versions: string;
  tracesLeft: number;
  hasLeaving: number;
  hasStale: number;
  hasUncompared: number;
  hasOldTerms: number;
  oldTermsHoldTraces: number;
}

const BACKLOG = `SELECT versions, traces_left AS tracesLeft, has_old_terms AS hasOldTerms,
  old_terms_hold_traces AS oldTermsHoldTraces, EXISTS (SELECT 1 FROM leaving) AS hasLeaving,
  EXISTS (SELECT 1 FROM stale) AS hasStale, EXISTS (SELECT 1 FROM uncompared) AS hasUncompared
  FROM upkeep`;

class Halted extends Error {}

export function createUpkeep(database: QueuedDatabase, locale: string): UpkeepControl {
  const listeners = new Set<() => void>();
  const pace = createPacer();
  let progress: UpkeepProgress | null = null;
  let running: Promise<void> | null = null;
  let isWanted = false;
  let hasTriedCompacting = false;
  let halts = 0;
  let lastUse = performance.now();
  let lastSearch = -Infinity;
  const isAttended = (): boolean => performance.now() - lastSearch < ATTENTION_MS;

  function report(next: UpkeepProgress | null): void {
    if (JSON.stringify(next) === JSON.stringify(progress)) return;
    progress = next;
    for (const listener of listeners) listener();
  }

  let deadline: number | null = null;
  async function turn(): Promise<void> {
    // A search that is due then starts after the piece of work in hand, not after a whole slice.
    await pace(isAttended() ? SLICE_MS - ATTENDED_SLICE_MS : 0);
    const since = performance.now();
    // After the longest wait it works for a moment, and does not wait again at each mail.
    while (performance.now() - lastUse < QUIET_MS && !halts) {
      if (deadline !== null && performance.now() < deadline) break;
      if (performance.now() - since > MAX_WAIT_MS) deadline = performance.now() + QUIET_MS / 4;
      else await new Promise((resolve) => setTimeout(resolve, QUIET_MS / 4));
    }
    if (halts) throw new Halted();
  }

  const pacing: StepPacing = { turn, isAttended };
  const readBacklog = async (): Promise<Backlog> => (await database.query<Backlog>(BACKLOG))[0]!;

  async function hasWork(): Promise<boolean> {
    const { versions, ...waiting } = await readBacklog();
    return versions !== VERSIONS_MARK || Object.values(waiting).some(Boolean);
  }

  async function workOff(): Promise<void> {
    let rebuilt: { done: number; total: number } | null = null;
    for (;;) {
      await turn();
      const backlog = await readBacklog();
      if (backlog.hasLeaving || backlog.tracesLeft) {
        if (backlog.tracesLeft) report({ work: 'erasing', share: null, failure: null });
        await eraseDeletedMail(database, pacing);
      } else if (backlog.versions !== VERSIONS_MARK) {
        await withRoom(backlog, () => database.transaction(listStaleMail));
      } else if (backlog.hasStale) {
        rebuilt ??= await countRebuilt();
        const share = Math.min(0.99, Math.floor((100 * rebuilt.done) / rebuilt.total) / 100);
        report({ work: 'rebuilding', share, failure: null });
        rebuilt.done += (await withRoom(backlog, () => rebuildSome(database, locale, pacing))) ?? 0;
      } else if (backlog.hasOldTerms) {
        await database.transaction(retireOldTerms);
      } else if (backlog.hasUncompared) {
        // This can take long, and the work that the screen names is done.
        report(null);
        await database.transaction((sql) =>
          comparePostponed(sql, isAttended() ? COMPARED_AN_ATTENDED_STEP : COMPARED_A_STEP),
        );
      } else {
        return;
      }
    }
  }

  async function countRebuilt(): Promise<{ done: number; total: number }> {
    const [row] = await database.query<{ total: number; waiting: number }>(
      'SELECT mail_total AS total, (SELECT count(*) FROM stale) AS waiting FROM upkeep',
    );
    const total = Math.max(row!.total, row!.waiting);
    return { done: total - row!.waiting, total };
  }

  /** Deleted words go only with the whole old index, so a full disk must not keep that for good. */
  async function withRoom<Result>(
    backlog: Backlog,
    step: () => Promise<Result>,
  ): Promise<Result | undefined> {
    try {
      return await step();
    } catch (error) {
      if (!isStorageFull(error) || !backlog.oldTermsHoldTraces) throw error;
      await database.transaction(retireOldTerms);
      return undefined;
    }
  }

  async function run(): Promise<void> {
    try {
      while (isWanted) {
        isWanted = false;
        await workOff();
      }
      report(null);
    } catch (error) {
      const failure = error instanceof StorageError ? error.code : 'unexpected';
      report(
        error instanceof Halted ? null : { work: 'rebuilding', share: null, ...progress, failure },
      );
    }
    running = null;
  }

  async function finish(): Promise<void> {
    // Most calls find nothing to do, and those must not wait for a quiet moment.
    if (!running && !(await hasWork().catch(() => true))) return report(null);
    if (halts) return;
    isWanted = true;
    return (running ??= run());
  }

  return {
    finish,
    progress: () => progress,
    isAttended,
    noteSearch: () => void (lastUse = lastSearch = performance.now()),
    giveWay: () => void (lastUse = performance.now()),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    eraseTraces() {
      lastUse = lastSearch = -Infinity;
      return waitAtMost(finish(), PATIENCE_MS);
    },

    async compact() {
      if (running || hasTriedCompacting) return;
      const due = await database.query('SELECT 1 FROM upkeep WHERE needs_rewrite').catch(() => []);
      if (due.length === 0) return;
      // One try a launch: without room, each would fill the disk for a moment.
      hasTriedCompacting = true;
      hasTriedCompacting = !(await rewriteFile(database, false).catch(() => false));
    },

    async halt(work) {
      halts++;
      try {
        await running;
        await work();
        report(null);
      } finally {
        halts--;
      }
    },
  };
}
