import type { OpenSocket } from '../ports';
import { loginCommand, logoutCommand, type Command } from './commands';
import { openConnection, type Connection } from './connection';
import { examineFolder } from './folder-state';
import { ImapError, type FolderState, type ImapAccount } from './imap-source';
import { IMAP_LIMITS } from './limits';
import { logIn } from './login';
import type { Collector } from './pipeline';
import { createRefusals, isGoodbyeOverMessage, type Refusals } from './refusal';
import { numberInCode, type Status } from './response';

/** A logged-in connection and the folder that it has open. */
export class Session {
  readonly refusals: Refusals;
  folder: { name: string; state: FolderState } | null = null;
  wasGreeted = false;
  private connection: Connection | null = null;
  private ready: Promise<Connection> | null = null;
  private isLoggedIn = false;
  private connections = 0;

  constructor(
    private readonly account: ImapAccount,
    private readonly openSocket: OpenSocket,
  ) {
    this.refusals = createRefusals(account.password);
  }

  /** Connects and logs in on first use, and again after a server hung up over one message. */
  connected(): Promise<Connection> {
    if (!this.ready || this.mayReconnect()) this.ready = this.connect();
    return this.ready;
  }

  isOpen(): boolean {
    return this.isLoggedIn && (this.connection?.outcome() === null || this.mayReconnect());
  }

  /** Runs the command again if the server hung up over a message of an earlier one. */
  async run(command: Command, collect?: Collector): Promise<Status> {
    const status = await (await this.connected()).run(command, collect);
    return status.tag === '*' && isGoodbyeOverMessage(status) ? this.run(command, collect) : status;
  }

  async examine(name: string): Promise<FolderState> {
    // A failed EXAMINE closes the folder that was open (RFC 3501, 6.3.1).
    this.folder = null;
    const state = await examineFolder(await this.connected(), name, this.refusals);
    this.folder = { name, state };
    return state;
  }

  async logout(): Promise<void> {
    const timer = setTimeout(() => this.abort(), IMAP_LIMITS.logoutSeconds * 1000);
    // Nothing is lost if the goodbye fails: the connection is closed either way.
    await this.connection?.run(logoutCommand()).catch(() => {});
    clearTimeout(timer);
    this.abort();
  }

  abort(): void {
    const cancelled = new ImapError('cancelled');
    this.connection?.close(cancelled);
    this.connection = null;
    this.ready = Promise.reject(cancelled);
    this.ready.catch(() => {});
  }

  private mayReconnect(): boolean {
    const outcome = this.connection?.outcome();
    if (!this.isLoggedIn || !outcome || outcome instanceof ImapError) return false;
    return isGoodbyeOverMessage(outcome);
  }

  private async connect(): Promise<Connection> {
    this.isLoggedIn = false;
    if (this.connections++ > IMAP_LIMITS.reconnections) throw new ImapError('dropped');
    const login = loginCommand(this.account.userName, this.account.password);
    const connection = openConnection(this.account, this.openSocket, (response) =>
      this.expectSameUids(numberInCode(response, 'UIDVALIDITY')),
    );
    this.connection = connection;
    try {
      await connection.greeting;
      this.wasGreeted = true;
      await logIn(connection, login, this.refusals);
      if (this.folder) {
        const { uidValidity } = await examineFolder(connection, this.folder.name, this.refusals);
        this.expectSameUids(uidValidity);
      }
    } catch (error) {
      connection.close(error as ImapError);
      throw error;
    }
    this.isLoggedIn = true;
    return connection;
  }

  /** Under another UIDVALIDITY, the UIDs being fetched would name other messages. */
  private expectSameUids(uidValidity: number | null): void {
    if (uidValidity !== null && this.folder && uidValidity !== this.folder.state.uidValidity) {
      throw new ImapError('dropped');
    }
  }
}
