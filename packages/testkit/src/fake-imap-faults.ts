/** What the fake server does wrong. Change it at any time; `{}` is a healthy server. */
export interface FakeFaults {
  /** The first line, such as `* BYE [UNAVAILABLE] Try later`. */
  greeting?: string;
  /** The reply to every LOGIN, such as `NO [AUTHENTICATIONFAILED] Invalid credentials`. */
  loginReply?: string;
  /**
   * Sees each command, without its tag, before it runs, so a test can change the mail at that
   * moment. It may drop the connection, stall it for good, or finish the command with `reply`
   * (such as `NO [OVERQUOTA] Later`) after sending `untagged` as it is.
   */
  onCommand?(command: string): 'drop' | 'stall' | { untagged?: string; reply: string } | void;
  /** Each connection is dropped after sending this many bytes. */
  cutAfterBytes?: number;
  /** Each connection falls silent after sending this many bytes. */
  stallAfterBytes?: number;
  /** The size of the next piece to send. */
  chunkSize?(): number;
  /** The round trip. */
  latencyMs?: number;
  /** Mixes EXISTS, EXPUNGE, FETCH and OK lines into every answer. */
  unsolicited?: boolean;
  /** Sends every string as a literal, and FETCH items in reverse order, so that UID is last. */
  literals?: boolean;
  /** A FETCH ends with `NO [UNAVAILABLE]` on reaching one of these UIDs, as at Yahoo. */
  failingUids?: readonly number[];
  /** Still found by SEARCH, but their FETCH items are NIL. */
  vanishedUids?: readonly number[];
  /** SEARCH gives only this many UIDs, the highest. */
  searchCap?: number;
  /** So many of the next searches answer OK with nothing. It counts down. */
  blankSearches?: number;
  omitUidNext?: boolean;
  /** The UIDNEXT to announce, whatever the folder holds. */
  uidNext?: number;
  /** The EXISTS to announce, whatever the folder holds. */
  shownCount?: number;
  /** A folder shows only this many messages, the newest, as at Yahoo. */
  folderLimit?: number;
}
