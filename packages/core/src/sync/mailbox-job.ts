import { createImapSource } from '../imap/client';
import { ImapError, type ImapSource } from '../imap/imap-source';
import { readPassword, type Keychain } from '../keychain';
import type { StoredMailbox } from '../mailboxes/mailbox-types';
import type { OpenSocket } from '../ports';
import { listFolders } from '../store/folders';
import { saveOutcome, saveStopped } from '../store/mailboxes';
import type { Store } from '../store/store';
import type { ImportProblem } from './importer';
import type { Pace } from '../pacing';
import { causeOf, type Cause } from './problems';
import { Session } from './session';

export interface ImportDeps {
  store: Store;
  keychain: Keychain;
  openSocket: OpenSocket;
  now(): Date;
}

/** One mailbox's part of an import, from its login to its recorded outcome. */
export class MailboxJob {
  saved = 0;
  remaining = 0;
  skipped = 0;
  problems: ImportProblem[] = [];
  isStopped = false;
  isRunning = true;
  /** Whether `problems` replaces what was known of the mailbox; a stop can come before that. */
  hasOutcome = false;
  /** Never rejects. */
  readonly done: Promise<void>;

  private session: Session | null = null;

  constructor(
    private readonly deps: ImportDeps & { pace: Pace; onProgress(): void },
    private readonly mailbox: StoredMailbox,
    /** A session that is already logged in. */
    private source: ImapSource | null = null,
  ) {
    this.done = this.run();
  }

  /** Looks for new mail before going on with the old. */
  pull(): void {
    this.session?.pull();
  }

  stop(): Promise<void> {
    this.isStopped = true;
    this.source?.abort();
    return this.done;
  }

  private async run(): Promise<void> {
    let savedBefore = -1;
    for (;;) {
      await this.runSession();
      // One monstrous message must not hold up the rest, which a new session takes first.
      const mayGetFurther = this.wasCutByBadResponse() && this.saved > savedBefore;
      savedBefore = this.saved;
      // A pull that a session never served gets a new one: the app may be back from the background
      // with a dead connection.
      if (this.isStopped || !(mayGetFurther || this.session?.isPulled)) break;
    }
    this.isRunning = false;
  }

  private wasCutByBadResponse(): boolean {
    const [first] = this.problems;
    return (
      first?.code === 'badResponse' && first.folder === null && this.session?.hasLoggedIn === true
    );
  }

  private async runSession(): Promise<void> {
    this.session = null;
    this.problems = [];
    let syncedAt: string | null = null;
    try {
      await this.importFolders();
      syncedAt = this.deps.now().toISOString();
    } catch (error) {
      if (!this.isStopped) this.problems.unshift(this.problem(null, causeOf(error)));
    }
    await this.endSession(syncedAt);
  }

  private async importFolders(): Promise<void> {
    const { store, keychain, openSocket, now } = this.deps;
    const { id, host, port, tls, loginName, credentialRef } = this.mailbox;
    await saveStopped(store, id, false);
    const folders = await listFolders(store, id);
    if (!this.source) {
      const password = await readPassword(keychain, credentialRef);
      this.source = createImapSource(
        { host, port, tls, userName: loginName, password },
        openSocket,
      );
    }
    await this.pace();
    const connection = { store, now, source: this.source, pace: this.pace };
    this.session = new Session(connection, folders, {
      onProgress: (saved, remaining) => {
        this.saved += saved;
        this.remaining = remaining;
        this.deps.onProgress();
      },
      onFolderFailed: (folder, error) => this.problems.push(this.problem(folder, causeOf(error))),
    });
    await this.session.run();
  }

  private async endSession(syncedAt: string | null): Promise<void> {
    this.remaining = 0;
    this.skipped = this.session?.skipped ?? 0;
    this.hasOutcome = !this.isStopped || this.session?.hasLoggedIn === true;
    // After a failure a batch may still be on its way, and LOGOUT would have to wait for it.
    if (syncedAt === null) this.source?.abort();
    else await this.source?.logout();
    this.source = null;
    if (!this.hasOutcome) return;
    // A full disk can refuse this too; the importer then keeps the outcome in memory.
    await saveOutcome(this.deps.store, this.mailbox.id, this.problems, syncedAt).catch(
      () => undefined,
    );
  }

  private readonly pace: Pace = async (neededMs) => {
    await this.deps.pace(neededMs);
    if (this.isStopped) throw new ImapError('cancelled');
  };

  private problem(folder: string | null, cause: Cause): ImportProblem {
    return { mailboxId: this.mailbox.id, email: this.mailbox.email, folder, ...cause };
  }
}
