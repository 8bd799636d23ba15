import type { OpenSocket } from '../ports';
import { examineCommand, loginCommand, logoutCommand, type Command } from './commands';
import { openConnection, type Connection } from './connection';
import { ImapError, type FolderState, type ImapAccount, type ImapFailure } from './imap-source';
import { IMAP_LIMITS } from './limits';
import type { Collector } from './pipeline';
import { classifyRefusal, isGoodbyeOverMessage, type Step } from './refusal';
import { numberInCode, type Response, type Status } from './response';
import { presentServerText } from './server-text';

export interface OpenFolder {
  name: string;
  state: FolderState;
}

/** Some servers give the reason for a refusal on a line of its own, before it. */
async function runWithAlert(connection: Connection, command: Command): Promise<Status> {
  let alert = '';
  const status = await connection.run(command, (response) => {
    if (response.kind === 'status' && response.code === 'ALERT') alert = response.text;
    return false;
  });
  return { ...status, text: `${status.text} ${alert}` };
}

/** A logged-in connection and the folder that it has open. */
export class Session {
  folder: OpenFolder | null = null;
  wasGreeted = false;
  private connection: Connection | null = null;
  private ready: Promise<Connection> | null = null;
  private isLoggedIn = false;
  private connections = 0;

  constructor(
    private readonly account: ImapAccount,
    private readonly openSocket: OpenSocket,
  ) {}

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
    const state = await this.readState(await this.connected(), name);
    this.folder = { name, state };
    return state;
  }

  /** Throws unless `status` is an OK. */
  expectOk(step: Step, status: Status): void {
    if (status.result === 'OK') return;
    throw this.refusal(classifyRefusal(status.result === 'BYE' ? 'goodbye' : step, status), status);
  }

  refusal(failure: ImapFailure, { text }: Status): ImapError {
    return new ImapError(failure, presentServerText(text, this.account.password));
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
      const greeting = await connection.greeting;
      this.wasGreeted = true;
      if (greeting.result !== 'PREAUTH') {
        if (greeting.result !== 'OK' || /\bLOGINDISABLED\b/i.test(greeting.text)) {
          throw this.refusal(classifyRefusal('greeting', greeting), greeting);
        }
        this.expectOk('login', await runWithAlert(connection, login));
      }
      if (this.folder) {
        this.expectSameUids((await this.readState(connection, this.folder.name)).uidValidity);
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

  private async readState(connection: Connection, name: string): Promise<FolderState> {
    const seen: Record<keyof FolderState, number | null> = {
      uidValidity: null,
      uidNext: null,
      messageCount: null,
    };
    const status = await connection.run(examineCommand(name), (response: Response) => {
      if (response.kind === 'exists') seen.messageCount = response.count;
      seen.uidValidity = numberInCode(response, 'UIDVALIDITY') ?? seen.uidValidity;
      seen.uidNext = numberInCode(response, 'UIDNEXT') || seen.uidNext;
      // Only the end of the command counts as progress, or these lines could go on for ever.
      return false;
    });
    this.expectOk('examine', status);
    const { uidValidity, uidNext, messageCount } = seen;
    if (uidValidity === null || messageCount === null) throw new ImapError('badResponse');
    return { uidValidity, uidNext, messageCount };
  }
}
