import type { OpenSocket } from '../ports';
import { examineCommand, loginCommand, logoutCommand, type Command } from './commands';
import { openConnection, type ImapConnection } from './connection';
import { ImapError, type FolderState, type ImapAccount } from './imap-source';
import { IMAP_LIMITS } from './limits';
import type { Collector } from './pipeline';
import { createRefusals, isGoodbyeOverMessage, type Refusals } from './refusal';
import { numberInCode, type Status } from './response';

/** A logged-in connection and the folder that it has open. */
export class ImapSession {
  readonly refusals: Refusals;
  folder: { name: string; state: FolderState } | null = null;
  wasGreeted = false;
  private connection: ImapConnection | null = null;
  private ready: Promise<ImapConnection> | null = null;
  private isLoggedIn = false;
  private connections = 0;

  constructor(
    private readonly account: ImapAccount,
    private readonly openSocket: OpenSocket,
  ) {
    this.refusals = createRefusals(account.password);
  }

  /** Connects and logs in on first use, and again after a server hung up over one message. */
  connected(): Promise<ImapConnection> {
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

  private async connect(): Promise<ImapConnection> {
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
      await sendLogin(connection, login, this.refusals);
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

/** Waits for the greeting, and sends `login` only to a server that wants a password. */
async function sendLogin(
  connection: ImapConnection,
  login: Command,
  refusals: Refusals,
): Promise<void> {
  const greeting = await connection.greeting;
  if (greeting.result === 'PREAUTH') return;
  refusals.checkGreeting(greeting);

  // Some servers give the reason for a refusal on a line of its own, before it.
  let alert = '';
  const status = await connection.run(login, (response) => {
    if (response.kind === 'status' && response.code === 'ALERT') alert = response.text;
    return false;
  });
  refusals.check('login', { ...status, text: `${status.text} ${alert}` });
}

/** Opens a folder read-only. */
async function examineFolder(
  connection: ImapConnection,
  name: string,
  refusals: Refusals,
): Promise<FolderState> {
  let uidValidity: number | null = null;
  let uidNext: number | null = null;
  let messageCount: number | null = null;
  const status = await connection.run(examineCommand(name), (response) => {
    if (response.kind === 'exists') messageCount = response.count;
    uidValidity = numberInCode(response, 'UIDVALIDITY') ?? uidValidity;
    uidNext = numberInCode(response, 'UIDNEXT') || uidNext;
    // Only the end of the command counts as progress, or these lines could go on for ever.
    return false;
  });
  refusals.check('examine', status);
  if (uidValidity === null || messageCount === null) throw new ImapError('badResponse');
  return { uidValidity, uidNext, messageCount };
}
