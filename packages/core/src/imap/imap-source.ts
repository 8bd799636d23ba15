import type { MailOutline, SectionRequest } from '../mail/mime-part';
import type { ServerAddress } from '../ports';
import type { ImapFailure } from '../problem-codes';

export interface ImapAccount extends ServerAddress {
  userName: string;
  password: string;
}

export type { ImapFailure };

export class ImapError extends Error {
  constructor(
    readonly code: ImapFailure,
    /** The server's own words, shortened, and never holding the password. */
    readonly serverText: string | null = null,
  ) {
    super(code);
    this.name = 'ImapError';
  }
}

export interface FolderState {
  uidValidity: number;
  /** Null when the server does not say. */
  uidNext: number | null;
  messageCount: number;
}

export interface FetchRequest {
  uid: number;
  sections: SectionRequest[];
}

/**
 * One read-only IMAP session, opened by the first call. Calls may overlap: their commands are
 * pipelined. Each rejects with an `ImapError`. A message that the server will not give is left
 * out of a result.
 */
export interface ImapSource {
  testLogin(): Promise<void>;
  /** Opens the folder that `outline` and `fetch` then read. */
  examine(folder: string): Promise<FolderState>;
  /** UIDs above `sinceUid`, ascending. Sends nothing if the open folder's state shows none. */
  listUids(folder: string, sinceUid: number): Promise<number[]>;
  outline(uids: readonly number[]): Promise<Map<number, MailOutline>>;
  /** For each UID, the bytes of its sections in the order asked. */
  fetch(requests: readonly FetchRequest[]): Promise<Map<number, Uint8Array[]>>;
  /** Whether it is logged in and can go on, also after a call that the server refused. */
  isOpen(): boolean;
  /** Logs out and closes. Never rejects. */
  logout(): Promise<void>;
  /** Closes at once; waiting calls reject as `cancelled`. */
  abort(): void;
}
