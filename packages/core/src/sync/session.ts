import { ImapError } from '../imap/imap-source';
import type { Folder } from '../store/folders';
import { FIRST_BATCH, LONG_TURN, SHARED_TURN } from './batch-sizes';
import { FolderImport } from './folder-import';
import type { Connection } from './plan-folder';

export interface SessionListener {
  onProgress(saved: number, remaining: number): void;
  /** The other folders go on. */
  onFolderFailed(folder: string, error: ImapError): void;
}

/** Takes a mailbox's folders in turns over one connection, so that newer mail comes first. */
export class Session {
  /** Whether the server has let us in. */
  hasLoggedIn = false;
  /** Whether a pull has come that this session has not begun to serve. */
  isPulled = false;

  private readonly all: FolderImport[];
  /** Those that have not failed. */
  private working: FolderImport[];
  /** Those still to be asked for new mail. */
  private unchecked: FolderImport[];
  private opened: FolderImport | null = null;

  constructor(
    private readonly connection: Connection,
    folders: readonly Folder[],
    private readonly listener: SessionListener,
  ) {
    const folderListener = {
      onProgress: (saved: number) => listener.onProgress(saved, this.remaining),
      isInterrupted: () => this.isPulled,
    };
    this.all = folders.map((folder) => new FolderImport(folder, connection, folderListener));
    this.working = [...this.all];
    this.unchecked = [...this.all];
  }

  get skipped(): number {
    return this.all.reduce((sum, it) => sum + it.skipped.size + it.retries.length, 0);
  }

  private get remaining(): number {
    return this.working.reduce((sum, folder) => sum + folder.remaining, 0);
  }

  /** Before the login no folder has been asked yet, so there is nothing to ask again. */
  pull(): void {
    this.isPulled = this.hasLoggedIn || this.connection.source.isOpen();
  }

  /** Rejects when the connection or the database fails. */
  async run(): Promise<void> {
    for (let folder = this.nextFolder(); folder; folder = this.nextFolder()) {
      try {
        if (!(await this.takeTurn(folder))) return;
      } catch (error) {
        if (!(error instanceof ImapError) || !this.isAboutFolder(error)) throw error;
        this.hasLoggedIn = true;
        this.opened = null;
        this.working = this.working.filter((it) => it !== folder);
        this.listener.onFolderFailed(folder.folder.name, error);
      }
    }
  }

  /** A quota is the whole account's, whichever command meets it. */
  private isAboutFolder(error: ImapError): boolean {
    return this.connection.source.isOpen() && error.code !== 'overQuota';
  }

  private nextFolder(): FolderImport | undefined {
    if (this.isPulled) this.unchecked = [...this.working];
    this.isPulled = false;
    return (
      this.unchecked[0] ??
      this.working.filter((it) => it.inLine > 0).sort(byNewestMail)[0] ??
      this.working.filter((it) => it.retries.length > 0).sort(bySafestRetry)[0]
    );
  }

  /** Returns whether the connection is still there. */
  private async takeTurn(folder: FolderImport): Promise<boolean> {
    const isCheck = this.unchecked.shift() !== undefined;
    const found = isCheck || this.opened !== folder ? await folder.open() : 0;
    this.opened = folder;
    this.hasLoggedIn = true;

    const othersWait =
      this.unchecked.length > 0 || this.working.some((it) => it !== folder && it.inLine > 0);
    if (isCheck && found === 0) return true;
    if (folder.inLine === 0) return othersWait || folder.retry();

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
