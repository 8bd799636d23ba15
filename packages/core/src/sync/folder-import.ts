import { ImapError, type ImapFailure } from '../imap/imap-source';
import type { Folder } from '../store/folders';
import {
  countBreak,
  countInLine,
  listSetAside,
  markRefused,
  markSuspect,
  nextInLine,
  removePending,
  SUSPECT_BREAKS,
  type SetAside,
} from '../store/pending';
import { FIRST_BATCH, MAX_BATCH } from './batch-sizes';
import { startDownload, type Batch } from './download';
import { planFolder, type Connection } from './plan-folder';
import { saveBatch } from './save-batch';

/** Failures that one message can cause, each time that it is asked for. */
const BREAKS: readonly ImapFailure[] = ['dropped', 'badResponse', 'timeout'];

/** A server that gives a new UIDVALIDITY at every EXAMINE would have a folder restart at each turn. */
const MAX_FRESH_STARTS = 2;

/** More in a row than odd messages explain: the server is refusing everything for now. */
const MAX_REFUSED_IN_A_ROW = 100;
/** The same, when the server has given nothing at all. */
const MAX_REFUSED_AT_START = 3;

export interface FolderListener {
  /** `saved` messages were just committed; 0 when only what remains has changed. */
  onProgress(saved: number): void;
  /** Whether to end the turn early. */
  isInterrupted(): boolean;
}

/** One folder's import over one connection. It works in turns, each with the folder open. */
export class FolderImport {
  /** Pending UIDs that wait in the normal order. */
  inLine = 0;
  /** Set aside by earlier imports, and not yet tried by this one. */
  retries: SetAside[] = [];
  /** Tried by this import, and still on the server. */
  readonly skipped = new Set<number>();
  /** When the mail saved last was received; null until some is saved after new mail was found. */
  reached: string | null = null;

  private freshStarts = 0;

  constructor(
    public folder: Folder,
    private readonly connection: Connection,
    private readonly listener: FolderListener,
  ) {}

  get remaining(): number {
    return this.inLine + this.retries.length;
  }

  /** Opens the folder, and returns how many new messages it has. */
  async open(): Promise<number> {
    const { store } = this.connection;
    const { folder, found } = await planFolder(this.connection, this.folder);
    if (folder.uidValidity !== this.folder.uidValidity) {
      if (++this.freshStarts > MAX_FRESH_STARTS) throw new ImapError('badResponse');
      this.skipped.clear();
    }
    if (found > 0) this.reached = null;
    this.folder = folder;
    this.inLine = await countInLine(store, folder.id);
    this.retries = (await listSetAside(store, folder.id)).filter(
      ({ uid }) => !this.skipped.has(uid),
    );
    this.listener.onProgress(0);
    return found;
  }

  /** Imports up to `limit` of the messages in line, newest first. */
  async importNext(limit: number): Promise<void> {
    const uids = await nextInLine(this.connection.store, this.folder.id, limit);
    if (uids.length === 0) this.inLine = 0;
    const sizes = { first: this.reached === null ? FIRST_BATCH : MAX_BATCH, max: MAX_BATCH };
    const refused = await this.importUids(uids, sizes, (count) => (this.inLine -= count));
    const tooMany = this.reached === null ? MAX_REFUSED_AT_START : MAX_REFUSED_IN_A_ROW;
    if (refused >= tooMany) throw new ImapError('serverBusy');
  }

  /**
   * Tries again what was refused, or else one message that may break the connection. Returns false
   * if that message has now done so twice: the fault is then its own, and not the line's.
   */
  async retry(): Promise<boolean> {
    const harmless = this.retries.filter(({ breaks }) => breaks < SUSPECT_BREAKS);
    const turn = harmless.length > 0 ? harmless : this.retries.slice(0, 1);
    const uids = turn.map(({ uid }) => uid);
    try {
      await this.importUids(uids, { first: MAX_BATCH, max: MAX_BATCH }, (count) =>
        this.retries.splice(0, count),
      );
      return true;
    } catch (error) {
      const hasBrokenAlone = turn.every(({ breaks }) => breaks > SUSPECT_BREAKS);
      if (hasBrokenAlone && isBreak(error) && error.code !== 'timeout') return false;
      throw error;
    }
  }

  /** Returns how many messages were skipped after the last one that was saved. */
  private async importUids(
    uids: readonly number[],
    sizes: { first: number; max: number },
    onHandled: (count: number) => void,
  ): Promise<number> {
    const { store, source } = this.connection;
    const download = startDownload(source, uids, sizes);
    const missing: number[] = [];
    let batch: Batch | null = null;
    let refusedInARow = 0;
    try {
      while ((batch = await download.next())) {
        const saved = await saveBatch(this.connection, this.folder, batch.mail, (count) => {
          onHandled(count);
          this.listener.onProgress(count);
        });
        const refused = [...batch.missing, ...saved.missing];
        await markRefused(store, this.folder.id, refused);
        missing.push(...refused);
        onHandled(refused.length);
        this.reached = saved.newest || this.reached;
        refusedInARow = saved.newest ? 0 : refusedInARow + refused.length;
        if (this.listener.isInterrupted() || refusedInARow >= MAX_REFUSED_IN_A_ROW)
          download.windDown();
      }
    } catch (error) {
      const unsaved = [...(batch?.mail.map(({ uid }) => uid) ?? []), ...download.awaited()];
      if (isBreak(error)) {
        // Unlike a lost connection, a response past a limit is no accident.
        const record = error.code === 'badResponse' ? markSuspect : countBreak;
        await record(store, this.folder.id, unsaved);
      }
      throw error;
    }
    if (missing.length > 0) await this.sortOut(missing);
    return missing.slice(missing.length - refusedInARow).filter((uid) => this.skipped.has(uid))
      .length;
  }

  /** Mail that has left the server stops being pending; the rest counts as skipped. */
  private async sortOut(missing: readonly number[]): Promise<void> {
    const { store, source } = this.connection;
    const lowest = missing.reduce((low, uid) => Math.min(low, uid));
    const present = new Set(await source.listUids(this.folder.name, lowest - 1));
    await removePending(
      store,
      this.folder.id,
      missing.filter((uid) => !present.has(uid)),
    );
    for (const uid of missing) if (present.has(uid)) this.skipped.add(uid);
    this.listener.onProgress(0);
  }
}

function isBreak(error: unknown): error is ImapError {
  return error instanceof ImapError && BREAKS.includes(error.code);
}
