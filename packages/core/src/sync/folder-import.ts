import { ImapError, type ImapFailure } from '../imap/imap-source';
import {
  listHeld,
  listHighestHeld,
  offerOlderMail,
  savePosition,
  type Folder,
} from '../store/folders';
import { readContents } from '../store/message-reads';
import {
  countBreak,
  countInLine,
  listSetAside,
  markRefused,
  markSuspect,
  markWaiting,
  nextInLine,
  removeCompleted,
  removePending,
  SUSPECT_BREAKS,
  type SetAside,
} from '../store/pending';
import { FIRST_BATCH, MAX_BATCH } from './batch-sizes';
import { startDownload, type FetchedMail, type HeldMail } from './download';
import { planFolder, type ImportContext } from './plan-folder';
import { saveBatch, type Tally } from './save-batch';

/** Failures that one message can cause, each time that it is asked for. */
const BREAKS: readonly ImapFailure[] = ['dropped', 'badResponse', 'timeout'];

/** A server that gives a new UIDVALIDITY at every EXAMINE would have a folder restart at each turn. */
const MAX_FRESH_STARTS = 2;

/** More in a row than odd messages explain: the server is refusing everything for now. */
const MAX_REFUSED_IN_A_ROW = 100;
/** The same, when the server has given nothing at all. */
const MAX_REFUSED_AT_START = 3;

/** Stored messages to test a connection on. Some may have left the server. */
const TEST_MESSAGES = 3;

export interface FolderListener {
  /** With what was just committed, or with nothing when only what remains has changed. */
  onProgress(tally?: Tally): void;
  /** Whether to end the turn early. */
  isInterrupted(): boolean;
}

/** One folder's import over one connection. It works in turns, each with the folder open. */
export class FolderImport {
  /** Pending UIDs that wait in the normal order. */
  inLine = { imports: 0, upgrades: 0 };
  /** Set aside by earlier imports, and not yet tried by this one. */
  retries: SetAside[] = [];
  /** When the mail saved last was received; null until some is saved after new mail was found. */
  reached: string | null = null;
  isReimported = false;

  /** Tried by this import, and still on the server. */
  private readonly refused = new Set<number>();
  private unlisted = 0;
  private isCapped = false;
  private refusedImports = 0;
  private freshStarts = 0;
  private hasGivenMail = false;

  constructor(
    public folder: Folder,
    private readonly context: ImportContext,
    private readonly listener: FolderListener,
  ) {}

  /** Messages that the phone lacks because the server would not list or give them. */
  get skipped(): number {
    const untried = this.retries.filter(({ isSkipped, isUpgrade }) => isSkipped && !isUpgrade);
    return this.unlisted + this.refusedImports + untried.length;
  }

  /** Messages that the phone lacks, and that this import has still to try. */
  get remaining(): number {
    return this.inLine.imports + this.retries.filter(({ isUpgrade }) => !isUpgrade).length;
  }

  /** Whether the phone has all of its mail that the server is willing to give. */
  get isCaughtUp(): boolean {
    const isSettled = ({ isSkipped, isUpgrade }: SetAside): boolean => isSkipped + isUpgrade > 0;
    return this.inLine.imports === 0 && this.retries.every(isSettled);
  }

  /** Whether nothing at all is left for a later import. */
  get isComplete(): boolean {
    return this.folder.serverCount !== null && this.remaining + this.skipped === 0;
  }

  /** Opens the folder, and returns how many new messages it has. */
  async open(): Promise<number> {
    const { folder, found, unlisted, isCapped } = await planFolder(this.context, this.folder);
    if (folder.uidValidity !== this.folder.uidValidity) {
      if (++this.freshStarts > MAX_FRESH_STARTS) throw new ImapError('badResponse');
      this.isReimported ||= this.folder.uidValidity !== null;
      this.refused.clear();
    }
    if (found > 0) this.reached = null;
    this.folder = folder;
    this.unlisted = unlisted;
    this.isCapped = isCapped;
    if (this.inLine.upgrades > 0) await removeCompleted(this.context.store, folder.id);
    await this.recount();
    return found;
  }

  /** Takes up to `limit` of the messages in line, newest first. Upgrades wait for the others. */
  async importNext(limit: number): Promise<void> {
    const isUpgrade = this.inLine.imports === 0;
    const uids = await nextInLine(this.context.store, this.folder.id, isUpgrade, limit);
    const first = this.reached === null ? FIRST_BATCH : MAX_BATCH;
    const refused = await this.importUids(uids, first, isUpgrade, (count) => {
      this.inLine[isUpgrade ? 'upgrades' : 'imports'] -= count;
    });
    const tooMany = this.reached === null ? MAX_REFUSED_AT_START : MAX_REFUSED_IN_A_ROW;
    if (refused.length < tooMany) return;
    await markWaiting(this.context.store, this.folder.id, refused);
    throw new ImapError('serverBusy');
  }

  /**
   * Tries again what was refused, or else one message that may break the connection. Returns false
   * if that message has now done so twice, the last time on a connection that carried other mail:
   * the fault is then its own, and not the line's.
   */
  async retry(): Promise<boolean> {
    const harmless = this.retries.filter(({ breaks }) => breaks < SUSPECT_BREAKS);
    const turn = harmless.length > 0 ? harmless : this.retries.slice(0, 1);
    const uids = turn.map(({ uid }) => uid);
    const isToBlame = turn[0]!.breaks > SUSPECT_BREAKS && (await this.carriesMail());
    try {
      await this.importUids(uids, MAX_BATCH, true, (count) => this.retries.splice(0, count));
      return true;
    } catch (error) {
      if (!isToBlame || !isBreak(error) || error.code === 'timeout') throw error;
      await markRefused(this.context.store, this.folder.id, uids);
      for (const uid of uids) this.refused.add(uid);
      await this.recount();
      return false;
    }
  }

  private async carriesMail(): Promise<boolean> {
    if (this.hasGivenMail) return true;
    const { store, source } = this.context;
    const uids = await listHighestHeld(store, this.folder, TEST_MESSAGES);
    const batch = await startDownload(source, uids, { first: MAX_BATCH, max: MAX_BATCH }).next();
    return (this.hasGivenMail = Boolean(batch?.mail.length));
  }

  private async recount(): Promise<void> {
    const { store } = this.context;
    this.inLine = await countInLine(store, this.folder.id);
    const setAside = await listSetAside(store, this.folder.id);
    const tried = setAside.filter(({ uid }) => this.refused.has(uid));
    this.refusedImports = tried.filter(({ isUpgrade }) => !isUpgrade).length;
    this.retries = setAside.filter(({ uid }) => !this.refused.has(uid));
    this.listener.onProgress();
  }

  private readonly readHeld = async (uids: readonly number[]): Promise<Map<number, HeldMail>> => {
    const { store } = this.context;
    const places = await listHeld(store, this.folder, uids);
    const contents = await readContents(
      store,
      places.map(({ serial }) => serial),
    );
    return new Map(
      places.map(({ uid, serial }) => [uid, { serial, content: contents.get(serial)! }]),
    );
  };

  /** Returns the messages that were refused after the last one that was saved. */
  private async importUids(
    uids: readonly number[],
    first: number,
    mayBeHeld: boolean,
    onHandled: (count: number) => void,
  ): Promise<number[]> {
    const { store, source } = this.context;
    const sizes = { first, max: MAX_BATCH };
    const download = startDownload(source, uids, sizes, mayBeHeld ? this.readHeld : undefined);
    const missing: number[] = [];
    // Of the batches being saved, only the UIDs: many may share a commit, and their bytes must go.
    let inHand = { given: [] as number[], missing: [] as number[] };
    let refusedInARow = 0;
    const take = async (): Promise<FetchedMail[] | null> => {
      const batch = await download.next();
      if (!batch) return null;
      inHand.given.push(...batch.mail.map(({ uid }) => uid));
      inHand.missing.push(...batch.missing);
      return batch.mail;
    };
    // The newest mail is committed by itself, to be searchable at once.
    const takeArrived = async (): Promise<FetchedMail[]> => {
      const mayJoin =
        this.reached !== null && download.hasArrived() && !this.listener.isInterrupted();
      return (mayJoin && (await take())) || [];
    };
    try {
      for (let mail; (mail = await take());) {
        const saved = await saveBatch(this.context, this.folder, mail, takeArrived, (tally) => {
          onHandled(tally.imported + tally.upgraded);
          this.listener.onProgress(tally);
        });
        const refused = [...inHand.missing, ...saved.missing];
        await markRefused(store, this.folder.id, refused);
        missing.push(...refused);
        onHandled(refused.length);
        this.reached = saved.newest || this.reached;
        this.hasGivenMail ||= inHand.given.length > 0;
        inHand = { given: [], missing: [] };
        refusedInARow = saved.newest ? 0 : refusedInARow + refused.length;
        if (this.listener.isInterrupted() || refusedInARow >= MAX_REFUSED_IN_A_ROW)
          download.windDown();
      }
    } catch (error) {
      const unsaved = [...inHand.given, ...download.awaited()];
      if (isBreak(error)) {
        // Unlike a lost connection, a response past a limit is no accident.
        const record = error.code === 'badResponse' ? markSuspect : countBreak;
        await record(store, this.folder.id, unsaved);
      }
      throw error;
    }
    if (missing.length > 0) await this.sortOut(missing);
    await this.recount();
    return missing.slice(missing.length - refusedInARow).filter((uid) => this.refused.has(uid));
  }

  /** Mail that has left the server stops being pending; the rest was refused. */
  private async sortOut(missing: readonly number[]): Promise<void> {
    const { store, source } = this.context;
    const lowest = missing.reduce((low, uid) => Math.min(low, uid));
    const present = new Set(await source.listUids(this.folder.nameOnServer, lowest - 1));
    for (const uid of missing) if (present.has(uid)) this.refused.add(uid);
    const gone = missing.filter((uid) => !present.has(uid));
    if (gone.length === 0) return;
    // No count vouches for that search, so the next look at the folder lists all of it.
    const folder = { ...this.folder, serverCount: null };
    await store.transaction(async (sql) => {
      await removePending(sql, folder.id, gone);
      await savePosition(sql, folder);
      // Newer mail may only have pushed it out of view.
      if (this.isCapped) await offerOlderMail(sql, folder.id, true);
    });
    this.folder = folder;
  }
}

function isBreak(error: unknown): error is ImapError {
  return error instanceof ImapError && BREAKS.includes(error.code);
}
