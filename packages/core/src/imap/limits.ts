import { ImapError } from './imap-source';

const KB = 1024;
const MB = 1024 * KB;

/** Every limit of the IMAP client. docs/imap.md lists them too. */
export const IMAP_LIMITS = {
  /** From the start of connecting to the server's greeting. */
  greetingSeconds: 15,
  /** Without an answer, and without `progressBytes` more of one: a stall or a drip. */
  stallSeconds: 20,
  progressBytes: 4 * KB,
  /** For one response, however steadily it comes. A full 256 KB cut needs only 18 kbit/s. */
  responseSeconds: 120,
  /** The mail is saved by then, so a polite goodbye is worth little waiting. */
  logoutSeconds: 2,

  /** One response with its literals. Holds a SEARCH result of 750,000 UIDs. */
  responseBytes: 8 * MB,
  /** Four times the most that is ever asked for, as some servers send more than was asked. */
  literalBytes: 1 * MB,
  /** Empty literals cost memory but hardly any bytes. */
  literalsPerResponse: 20_000,
  /** Lines that answer no command, since the last line that did. */
  unsolicitedLines: 50_000,
  unsolicitedBytes: 8 * MB,

  /** A longer FETCH response, literals aside, would hold the thread: about 2,500 MIME parts. */
  fetchLineBytes: 256 * KB,
  /** Levels of MIME parts. Mail that people write has a handful. */
  structureDepth: 50,

  /** RFC 2683, 3.2.1.5: older servers refuse longer command lines. */
  commandBytes: 1000,
  /** Of a user name, a password or an encoded folder name. */
  fieldBytes: 1000,
  /** Keeps a slow link busy without overflowing a server's input buffer. */
  commandsInFlight: 32,
  /** After a server hung up over a message that it cannot read. Each try at it costs two. */
  reconnections: 40,

  /** How many UIDs one SEARCH is meant to return. */
  uidsPerSearch: 10_000,
  /** Results that arrive together are read in one go, which must not hold the thread. */
  searchesInFlight: 3,
  /** Enough for a million messages on a server that caps its results at 1,000. */
  searchesPerFolder: 2000,
  /** They are held in memory until they are recorded. */
  uidsPerFolder: 1_000_000,

  /** Of the server's own words in an error. */
  serverTextLength: 300,
} as const;

/** Refuses a server that goes past a limit. */
export function expectWithin(limit: keyof typeof IMAP_LIMITS, amount: number): void {
  if (amount > IMAP_LIMITS[limit]) throw new ImapError('badResponse');
}
