import type { ImportProblem } from '../problem-codes';

export type { ImportFailure, ImportProblem } from '../problem-codes';

/** Counts over all mailboxes of the running import. `saved` only counts committed messages. */
export interface ImportProgress {
  saved: number;
  /** 0 until a server has said how much there is. */
  total: number;
}

export interface ImportReport {
  /** How many real mailboxes were tried. */
  mailboxes: number;
  saved: number;
  /** Messages that a server would not give; they are tried again next time. */
  skipped: number;
  stopped: boolean;
  problems: ImportProblem[];
}

export type ImportEvent =
  { type: 'progress'; progress: ImportProgress } | { type: 'finished'; report: ImportReport };

export interface Importer {
  /** Imports new mail of all real mailboxes, or of one. Joins a running import. Never rejects. */
  refresh(mailboxId?: string): Promise<ImportReport>;
  /** Resolves once the import, or that mailbox's part of it, has stopped writing. */
  stop(mailboxId?: string): Promise<void>;
  /** Whether an earlier import left messages that it never tried, and was not ended by `stop`. */
  hasUnfinishedWork(): Promise<boolean>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (event: ImportEvent) => void): () => void;
}
