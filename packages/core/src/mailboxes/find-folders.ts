import {
  FOLDER_NAMES,
  GMAIL_PREFIXES,
  INBOX,
  INBOX_PREFIXES,
  mainFolderRole,
  withPrefixes,
} from '../folder-roles';
import { ImapError, type FolderState, type ImapSource } from '../imap/imap-source';

/** Each name that is tried costs a round trip; this ends the guessing at a long list of wrong ones. */
export const MAX_GUESSES = 300;

export interface FolderSearch {
  typed: readonly string[];
  /** The server's names that the mailbox has opened before. They are not asked for again. */
  held: readonly string[];
  isGmail: boolean;
}

export interface FoundFolders {
  /** The server's names, each once. A folder that was not found stays as typed. */
  names: string[];
  missing: string[];
  /** How the server refused the first name that could not be opened. */
  refusal: ImapError | null;
}

/** As typed, then in the other usual letter cases and widths. */
function spellings(typed: string): string[] {
  const narrow = typed.normalize('NFKC');
  const lower = narrow.toLowerCase();
  const upper = (text: string): string => text.toUpperCase();
  const cased = [lower.replace(/(?:^|[ ./])./g, upper), lower.replace(/(?:^|[./])./g, upper)];
  return [typed, narrow, ...cased, lower, upper(narrow)];
}

/** Takes the first of each list, then the second of each, and so on. */
function interleave(lists: readonly string[][]): string[] {
  const length = Math.max(...lists.map((list) => list.length));
  return Array.from({ length }, (_, rank) => lists.flatMap((list) => list[rank] ?? [])).flat();
}

/** What the server may call the folder that a mail app shows as `typed`, the likeliest first. */
function guesses(typed: string, isGmail: boolean): string[] {
  const role = mainFolderRole(typed);
  const bare = typed.replace(/^inbox[./]/i, '');
  const own = spellings(bare).flatMap((name) => {
    // Mail apps show a slash between levels, where such a server has a dot.
    const dotted = name.replace(/\//g, '.');
    return [name, `INBOX.${dotted}`, `INBOX/${name}`, dotted];
  });
  if (role === 'inbox') return [INBOX];
  if (role === null) return own;

  const common = withPrefixes(FOLDER_NAMES[role].common, ['', ...INBOX_PREFIXES]);
  // Gmail archives to All Mail.
  const { gmail } = FOLDER_NAMES[role === 'archive' ? 'allMail' : role];
  const gmails = GMAIL_PREFIXES.flatMap((prefix) => withPrefixes(gmail, [prefix]));
  // Other mail programs leave labels such as Sent Messages behind on Gmail.
  if (isGmail) return [...gmails, ...common, ...own];
  return [...own.slice(0, 3), ...interleave([common, gmails]), ...own];
}

/** Opens a folder, or gives the server's refusal to. Only the end of the session is thrown. */
export async function tryFolder(
  source: ImapSource,
  name: string,
): Promise<FolderState | ImapError> {
  try {
    return await source.examine(name);
  } catch (error) {
    if (error instanceof ImapError && source.isOpen()) return error;
    throw error;
  }
}

/** Finds the server's names for folders as people type them, with EXAMINE alone. */
export async function findFolders(
  source: ImapSource,
  { typed, held, isGmail }: FolderSearch,
): Promise<FoundFolders> {
  const found: FoundFolders = { names: [], missing: [], refusal: null };
  let guessesLeft = MAX_GUESSES;

  /** A server often has an empty Sent beside the one in use, so one with mail is preferred. */
  async function guess(name: string): Promise<string | undefined> {
    const others = [...new Set(guesses(name, isGmail))].filter((other) => other !== name);
    // The same typed name must keep meaning the same folder.
    const known = others.find((other) => held.includes(other) || other === INBOX);
    if (known) return known;
    let empty: string | undefined;
    for (const other of others) {
      if (guessesLeft-- <= 0) break;
      const state = await tryFolder(source, other);
      if (state instanceof ImapError) continue;
      if (state.messageCount > 0) return other;
      empty ??= other;
    }
    return empty;
  }

  for (const name of typed) {
    const answer = held.includes(name) ? null : await tryFolder(source, name);
    const refusal = answer instanceof ImapError ? answer : null;
    // A folder that is only busy does exist, and no other may stand in for it.
    const isMissing = refusal?.code === 'folderMissing';
    const onServer = isMissing ? await guess(name) : undefined;
    if (onServer === undefined) {
      if (isMissing) found.missing.push(name);
      found.refusal ??= refusal;
    }
    if (!found.names.includes(onServer ?? name)) found.names.push(onServer ?? name);
  }
  return found;
}
