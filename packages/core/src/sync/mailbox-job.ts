import { createImapSource } from '../imap/client';
import { ImapError, type ImapSource } from '../imap/imap-source';
import { warmUpInsight } from '../insight/warm-up';
import { readPassword, type Keychain } from '../keychain';
import type { Pace } from '../pacing';
import type { OpenSocket, ServerAddress } from '../ports';
import { needsPassword, type ImportProblem } from '../problem-codes';
import { listFolders, listWantedTwins, settleOlderMail, type Folder } from '../store/folders';
import { saveOutcome, saveStopped, type StoredMailbox } from '../store/mailboxes';
import { countWaiting } from '../store/pending';
import type { Store } from '../store/store';
import { folderCapOf } from './folder-caps';
import type { FolderImport } from './folder-import';
import { FolderTurns, type TurnsListener } from './folder-turns';
import type { ImportContext } from './plan-folder';
import { causeOf, standingProblems, type Cause } from './problems';
import { addUp, type Tally } from './save-batch';

export interface ImportDeps {
  store: Store;
  keychain: Keychain;
  openSocket: OpenSocket;
  now(): Date;
}

interface JobDeps extends ImportDeps, Pick<ImportContext, 'pace' | 'newMarks'> {
  onProgress(): void;
}

/** One mailbox's part of an import, from its login to its recorded outcome. */
export class MailboxJob {
  tally: Tally = addUp([]);
  waiting = 0;
  readonly reimported = new Set<string>();
  /** What went wrong in this import. */
  problems: ImportProblem[] = [];
  /** What is wrong with the mailbox: those, or earlier ones that it did not get far enough to test. */
  standing: ImportProblem[];
  isStopped = false;
  isRunning = true;
  /** Never rejects. */
  readonly done: Promise<void>;

  /** This round's visit to the mailbox's own server, and then the one to its export host. */
  private visits: FolderTurns[] = [];
  /** Whether a pull has come that no visit has begun to serve. */
  private isPulled = false;
  private lastSyncAt: string | null;

  constructor(
    private readonly deps: JobDeps,
    readonly mailbox: StoredMailbox,
    /** Already logged in. */
    private source: ImapSource | null = null,
  ) {
    this.standing = mailbox.problems;
    this.lastSyncAt = mailbox.lastSyncAt;
    this.done = this.run();
  }

  /** The folders that are being worked on. */
  get folders(): FolderImport[] {
    return this.isRunning ? (this.visits.at(-1)?.working ?? []) : [];
  }

  /** A folder that failed has a problem to its name instead. */
  get skipped(): number {
    const folders = this.visits.flatMap((visit) => visit.working);
    return folders.reduce((sum, folder) => sum + folder.skipped, 0);
  }

  private get hasLoggedIn(): boolean {
    return this.visits[0]?.hasLoggedIn ?? false;
  }

  /** Looks for new mail before going on with the old. Before the login, that is still to come. */
  pull(): void {
    this.isPulled = this.hasLoggedIn || (this.visits.length > 0 && this.source?.isOpen() === true);
  }

  stop(): Promise<void> {
    this.isStopped = true;
    this.source?.abort();
    return this.done;
  }

  private async run(): Promise<void> {
    // While the connection opens.
    void warmUpInsight(this.deps.pace);
    for (let handledBefore = -1; ;) {
      await this.runRound();
      // One monstrous message must not hold up the rest, which a new connection takes first.
      const handled = this.tally.imported + this.tally.upgraded;
      const mayGetFurther = this.wasCutByBadResponse() && handled > handledBefore;
      handledBefore = handled;
      // A pull that was never served gets a new connection: the app may be back from the background
      // with a dead one.
      if (this.isStopped || !(mayGetFurther || this.isPulled)) break;
    }
    this.isRunning = false;
    this.deps.onProgress();
  }

  private wasCutByBadResponse(): boolean {
    const [first] = this.problems;
    return first?.code === 'badResponse' && first.folder === null && this.hasLoggedIn;
  }

  private async runRound(): Promise<void> {
    const { store } = this.deps;
    const { id } = this.mailbox;
    this.visits = [];
    this.problems = [];
    this.isPulled = false;
    try {
      await saveStopped(store, id, false);
      await this.visitOwnServer();
      await this.visitExportHost();
    } catch (error) {
      this.source?.abort();
      this.source = null;
      if (!this.isStopped) this.problems.unshift(this.problem(null, causeOf(error)));
    }
    if (this.hasLoggedIn) this.standing = this.problems;
    else this.standing = standingProblems(this.standing, this.problems);
    // A full disk can refuse this too; the importer then keeps the outcome in memory.
    await saveOutcome(store, id, this.standing, null).catch(() => undefined);
    this.waiting = await countWaiting(store, id).catch(() => 0);
  }

  private async visitOwnServer(): Promise<void> {
    const { store, now } = this.deps;
    const { id, host, port, tls } = this.mailbox;
    await this.visit({ host, port, tls }, await listFolders(store, id), {
      goesOn: () => {
        this.isPulled = false;
        return true;
      },
      onCaughtUp: async () => {
        this.lastSyncAt = now().toISOString();
        await saveOutcome(store, id, [], this.lastSyncAt);
      },
    });
  }

  /** Gets the older mail that the owner has asked for. A pull ends it, and the next round goes on. */
  private async visitExportHost(): Promise<void> {
    const { store } = this.deps;
    const server = folderCapOf(this.mailbox.host)?.exportServer;
    const twins = server && !this.isPulled ? await listWantedTwins(store, this.mailbox.id) : [];
    if (!server || twins.length === 0) return;
    const earlier = this.problems.length;
    try {
      await this.visit(server, twins, { goesOn: () => false });
    } catch (error) {
      if (!(error instanceof ImapError) || this.isStopped) throw error;
      // The mailbox's own server has just taken this password, so typing it again would not help.
      const cause = causeOf(error);
      const code = needsPassword(cause) ? 'exportRefused' : cause.code;
      this.problems.push(this.problem(server.host, { ...cause, code }));
    }
    const failures = this.problems.slice(earlier);
    for (const { folder, isComplete } of this.visits[1]?.all ?? []) {
      const isFutile =
        failures.some(({ code }) => code === 'exportRefused') ||
        (failures.length > 0 && folder.uidValidity === null);
      const isFetched = isComplete && failures.length === 0 && !this.isPulled;
      if (isFutile || isFetched)
        await settleOlderMail(store, folder, isFutile ? 'offered' : 'fetched');
    }
  }

  private async visit(
    server: ServerAddress,
    folders: readonly Folder[],
    listener: Pick<TurnsListener, 'goesOn' | 'onCaughtUp'>,
  ): Promise<void> {
    const { keychain, openSocket } = this.deps;
    const { loginName: userName, credentialRef } = this.mailbox;
    const source = (this.source ??= createImapSource(
      { ...server, userName, password: await readPassword(keychain, credentialRef) },
      openSocket,
    ));
    await this.pace();
    const context: ImportContext = {
      ...this.deps,
      source,
      pace: this.pace,
      lastSyncAt: this.lastSyncAt,
      folderLimit: folderCapOf(server.host)?.limit ?? Infinity,
    };
    const turns = new FolderTurns(context, folders, {
      ...listener,
      isInterrupted: () => this.isPulled,
      onProgress: (tally) => {
        if (tally) this.tally = addUp([this.tally, tally]);
        this.standing = [];
        this.deps.onProgress();
      },
      onFolderFailed: (folder, error) => this.problems.push(this.problem(folder, causeOf(error))),
    });
    this.visits.push(turns);
    try {
      await turns.run();
      await source.logout();
    } finally {
      // After a failure a batch may still be on its way, and LOGOUT would have to wait for it.
      source.abort();
      this.source = null;
      for (const it of turns.all) if (it.isReimported) this.reimported.add(it.folder.nameOnServer);
    }
  }

  private readonly pace: Pace = async (neededMs) => {
    await this.deps.pace(neededMs);
    if (this.isStopped) throw new ImapError('cancelled');
  };

  private problem(folder: string | null, cause: Cause): ImportProblem {
    return { mailboxId: this.mailbox.id, email: this.mailbox.email, folder, ...cause };
  }
}
