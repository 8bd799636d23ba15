export type SqlValue = string | number | null;

/** One SQLite connection with FTS5. A failure rejects with SQLite's own message. */
export interface Database {
  /** Runs one statement with `?` parameters and returns its rows, if it has any. */
  query<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  /** Runs statements that take no parameters. */
  exec(script: string): Promise<void>;
  /** Removes the database's files, even damaged ones, and goes on with an empty database. */
  erase(): Promise<void>;
  close(): Promise<void>;
}

export type Sql = Pick<Database, 'query' | 'exec'>;

export interface ServerAddress {
  host: string;
  port: number;
  tls: boolean;
}

export type SocketFailure =
  | 'hostNotFound'
  | 'offline'
  | 'refused'
  | 'timeout'
  | 'certificateUntrusted'
  | 'certificateWrongName'
  | 'notTls'
  | 'dropped';

export class SocketError extends Error {
  constructor(readonly code: SocketFailure) {
    super(code);
    this.name = 'SocketError';
  }
}

export interface SocketListener {
  onData(bytes: Uint8Array): void;
  /** Called once, when the connection fails to open or ends; never after `close`. */
  onEnd(error: SocketError): void;
}

export interface Socket {
  /** Only called once the server has sent something, so never before TLS is verified. */
  write(bytes: Uint8Array): void;
  close(): void;
}

/** Starts connecting and returns at once. The core keeps the time limits. */
export type OpenSocket = (address: ServerAddress, listener: SocketListener) => Socket;

/** The system keychain. Keys match `[\w.-]+`. Each call rejects when it is unavailable. */
export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  /** Removes all of the app's items, without knowing their keys. */
  clear(): Promise<void>;
}

/** `unreachable`: the system gave no status, so the phone may have a model that the app cannot use. */
export type UnavailableReason = 'notSupported' | 'unreachable' | 'turnedOff' | 'downloading';

export type Availability = { available: true } | { available: false; reason: UnavailableReason };

export class AnswererError extends Error {
  constructor(readonly code: 'overflow' | 'busy' | 'refused' | 'failed') {
    super(code);
    this.name = 'AnswererError';
  }
}

/** The device's language model. */
export interface Answerer {
  /** True where the model's component may report metrics: it stays untouched until AI is on. */
  readonly needsConsent: boolean;
  /** True for the scripted stand-in, so that its replies are labelled as such. */
  readonly scripted: boolean;
  isAvailable(): Promise<Availability>;
  /** Starts the model's download, where the app has to ask for it. */
  prepare(): Promise<void>;
  /** Loads the model into memory, ahead of a question. */
  warm(): Promise<void>;
  /** Rejects with an `AnswererError`. */
  answer(prompt: string, signal: AbortSignal): Promise<string>;
}

export interface Ports {
  database: Database;
  openSocket: OpenSocket;
  secrets: Secrets;
  answerer: Answerer;
  /** Must honour `redirect: 'error'`. */
  fetch: typeof fetch;
  now(): Date;
  /** The device's, such as `en-GB`: the last word on whether 9/10 is in September. */
  locale: string;
}

export interface SocketGuard {
  isOpen(): boolean;
  close(): void;
  end(failure: SocketFailure): void;
}

/** For socket adapters: tells the listener of an end once, and never after `close`. */
export function guardSocket(socket: { destroy(): unknown }, listener: SocketListener): SocketGuard {
  let open = true;

  function close(): void {
    open = false;
    socket.destroy();
  }

  function end(failure: SocketFailure): void {
    if (!open) return;
    close();
    listener.onEnd(new SocketError(failure));
  }

  return { isOpen: () => open, close, end };
}
