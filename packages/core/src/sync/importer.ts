import type { ImportProblem } from '../problem-codes';

export type { ImportFailure, ImportProblem } from '../problem-codes';

/** Over all mailboxes of the running import. Only what is committed counts. */
export interface ImportProgress {
  /** `upgrading` fetches what the first release left out of mail that is stored. */
  task: 'importing' | 'upgrading';
  /** The task's messages, copies of stored mail included. */
  done: number;
  /** 0 until a server has said how much there is. */
  total: number;
  /** Distinct mails that the phone did not hold. */
  saved: number;
  /** The addresses of the mailboxes that are still at work. */
  awaited: string[];
  /** False while the app only carries on by itself. */
  isAsked: boolean;
}

export interface ImportReport {
  /** How many real mailboxes were tried. */
  mailboxes: number;
  /** Their addresses, if there are others that were not tried; else empty. */
  only: string[];
  /** Distinct mails that the phone did not hold. */
  saved: number;
  /** Those of them that arrived since the last refresh. */
  arrived: number;
  /** Messages that the import did not get to. */
  waiting: number;
  /** Messages that a working server would not give; they are tried again next time. */
  skipped: number;
  /** The folders that their server renumbered, so that they were imported afresh. */
  reimported: string[];
  stopped: boolean;
  isAsked: boolean;
  problems: ImportProblem[];
}

/** A provider shows only the newest `limit` messages of these folders. */
export interface OlderMailOffer {
  mailboxId: string;
  email: string;
  folders: string[];
  limit: number;
  /** Where the rest is, and where the password would go. */
  exportHost: string;
  isDeclined: boolean;
}

/** How complete and how fresh the phone's mail is. It is read from the database alone. */
export interface ImportStanding {
  /** Messages that are known of and still to be imported. */
  waiting: number;
  /** When the stalest mailbox was last read whole; null if there is none, or one never was. */
  updatedAt: string | null;
  /** The serials of the mails that are marked as new. */
  newMarks: number[];
  olderMail: OlderMailOffer[];
}

export type ImportEvent =
  { type: 'progress'; progress: ImportProgress } | { type: 'finished'; report: ImportReport };

export interface Importer {
  /** Imports new mail of all real mailboxes, or of one. Joins a running import. Never rejects. */
  refresh(mailboxId?: string): Promise<ImportReport>;
  /**
   * Carries on, unasked, with the mailboxes that were unreachable, and with `unfinished` also with
   * those that have mail waiting. A stop and a refused password wait for the owner. Gives null if
   * there was nothing to do. Never rejects.
   */
  resume(which: 'unfinished' | 'unreachable'): Promise<ImportReport | null>;
  /** Resolves once the import, or that mailbox's part of it, has stopped writing. */
  stop(mailboxId?: string): Promise<void>;
  standing(): Promise<ImportStanding>;
  /** For a message that was opened. */
  clearNewMark(messageId: string): Promise<void>;
  /** Taking a mailbox's offer starts an import, and resolves once that is under way. */
  answerOlderMail(mailboxId: string, isWanted: boolean): Promise<void>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (event: ImportEvent) => void): () => void;
}
