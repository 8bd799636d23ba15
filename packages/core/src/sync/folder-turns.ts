import { ImapError } from '../imap/imap-source';
import type { Folder } from '../store/folders';
import { FIRST_BATCH, MAX_BATCH } from './batch-sizes';
import { FolderImport, type FolderListener } from './folder-import';
import type { ImportContext } from './plan-folder';

/** Messages taken from a folder before the others get a turn; a switch costs three round trips. */
const SHARED_TURN = 4 * MAX_BATCH;
/** With no other folder waiting, this only bounds the list of UIDs in memory. */
const LONG_TURN = 64 * MAX_BATCH;

export interface TurnsListener extends FolderListener {
  /** After an interruption: whether to ask every folder for new mail and go on, or else to end. */
  goesOn(): boolean;
  /** The other folders go on. */
  onFolderFailed(folder: string, error: ImapError): void;
  /** Every folder was read, and only upgrades and refused messages are left. */
  onCaughtUp?(): Promise<void>;
}

/** Takes a mailbox's folders in turns over one connection, so that newer mail comes first. */
export class FolderTurns {
  /** Whether the server has let us in. */
  hasLoggedIn = false;
  readonly all: FolderImport[];
  /** Those that have not failed. */
  working: FolderImport[];

  /** Those still to be asked for new mail. */
  private unchecked: FolderImport[];
  private opened: FolderImport | null = null;
  private isCaughtUp = false;

  constructor(
    private readonly context: ImportContext,
    folders: readonly Folder[],
    private readonly listener: TurnsListener,
  ) {
    this.all = folders.map((folder) => new FolderImport(folder, context, listener));
    this.working = [...this.all];
    this.unchecked = [...this.all];
  }

  /** Rejects when the connection or the database fails. */
  async run(): Promise<void> {
    for (let isConnected = true; ;) {
      await this.noteCaughtUp();
      if (!isConnected) return;
      if (this.listener.isInterrupted()) {
        if (!this.listener.goesOn()) return;
        this.unchecked = [...this.working];
        this.isCaughtUp = false;
      }
      const folder = this.nextFolder();
      if (!folder) return;
      try {
        isConnected = await this.takeTurn(folder);
      } catch (error) {
        if (!(error instanceof ImapError) || !this.isAboutFolder(error)) throw error;
        this.hasLoggedIn = true;
        this.opened = null;
        this.working = this.working.filter((it) => it !== folder);
        this.listener.onFolderFailed(folder.folder.name, error);
      }
    }
  }

  private async noteCaughtUp(): Promise<void> {
    if (this.isCaughtUp || this.unchecked.length > 0) return;
    this.isCaughtUp = this.all.every((it) => this.working.includes(it) && it.isCaughtUp);
    if (this.isCaughtUp) await this.listener.onCaughtUp?.();
  }

  /** A quota is the whole account's, whichever command meets it. */
  private isAboutFolder(error: ImapError): boolean {
    return this.context.source.isOpen() && error.code !== 'overQuota';
  }

  private nextFolder(): FolderImport | undefined {
    return (
      this.unchecked[0] ??
      this.working.filter((it) => it.inLine.imports > 0).sort(byNewestMail)[0] ??
      this.working.find((it) => it.inLine.upgrades > 0) ??
      this.working.filter((it) => it.retries.length > 0).sort(bySafestRetry)[0]
    );
  }

  /** Returns whether the connection is still there. */
  private async takeTurn(folder: FolderImport): Promise<boolean> {
    const isCheck = this.unchecked.shift() !== undefined;
    const found = isCheck || this.opened !== folder ? await folder.open() : 0;
    this.opened = folder;
    this.hasLoggedIn = true;
    if (isCheck && (found === 0 || folder.inLine.imports === 0)) return true;
    if (folder.inLine.imports + folder.inLine.upgrades === 0) {
      return folder.retries.length === 0 || folder.retry();
    }

    const othersWait =
      this.unchecked.length > 0 ||
      this.working.some((it) => it !== folder && it.inLine.imports > 0);
    // A first look at each folder's mail tells which of them holds the newest.
    const share = folder.reached === null ? Math.min(found || Infinity, FIRST_BATCH) : SHARED_TURN;
    await folder.importNext(othersWait ? share : LONG_TURN);
    return true;
  }
}

/** A folder whose mail has not been seen yet may hold the newest of all. */
function byNewestMail(a: FolderImport, b: FolderImport): number {
  const [first, second] = [a.reached ?? '~', b.reached ?? '~'];
  return Number(second > first) - Number(second < first);
}

function bySafestRetry(a: FolderImport, b: FolderImport): number {
  return (a.retries[0]?.breaks ?? 0) - (b.retries[0]?.breaks ?? 0);
}
