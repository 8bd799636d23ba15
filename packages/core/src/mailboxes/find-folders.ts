import {
  FOLDER_NAMES,
  GMAIL_PREFIXES,
  INBOX,
  INBOX_PREFIXES,
  mainFolderRole,
  withPrefixes,
  type FolderRole,
} from '../folder-roles';
import { ImapError, type FolderState, type ImapSource } from '../imap/imap-source';
import { compatibilityForm } from '../text/normalize';
import { EXTRA_FOLDERS, EXTRA_NAMES } from './extra-folders';

/** Each name that is tried costs a round trip; this ends the guessing at a long list of wrong ones. */
export const MAX_GUESSES = 300;

/** A refusal that only asks for a prefix would mislead, once that prefix has been tried too. */
const ASKS_FOR_PREFIX = /namespace|prefix/i;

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

interface Sought {
  inUse?: string;
  empty?: string;
  refusals?: ImapError[];
}

/** As typed, then in the other usual letter cases and widths. */
function spellings(typed: string): string[] {
  const narrow = compatibilityForm(typed);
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

function gmailNames(role: FolderRole): string[] {
  return GMAIL_PREFIXES.flatMap((prefix) => withPrefixes(FOLDER_NAMES[role].gmail, [prefix]));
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
  const gmails = gmailNames(role === 'archive' ? 'allMail' : role);
  // Other mail programs leave labels such as Sent Messages behind on Gmail.
  if (isGmail) return [...gmails, ...common, ...own];
  return [...own.slice(0, 3), ...interleave([common, gmails]), ...own];
}

/**
 * Where the mail may be although the name that a tap adds does open: servers come with a Sent that
 * the owner's mail app passes over, and on Gmail it is only a label.
 */
function rivals(typed: string, state: FolderState, isGmail: boolean): readonly string[] {
  const role = EXTRA_FOLDERS.find((extra) => EXTRA_NAMES[extra] === typed);
  if (!role) return [];
  if (isGmail) return gmailNames(role);
  return state.messageCount === 0 ? FOLDER_NAMES[role].common : [];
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

  /** The first of the other names that holds mail, or else the first that opens. */
  async function seek(name: string, names: readonly string[]): Promise<Sought> {
    const others = [...new Set(names)].filter((other) => other !== name);
    // The same typed name must keep meaning the same folder.
    const known = others.find((other) => held.includes(other) || other === INBOX);
    if (known) return { inUse: known };
    let empty: string | undefined;
    const refusals: ImapError[] = [];
    for (const other of others) {
      if (guessesLeft-- <= 0) break;
      const state = await tryFolder(source, other);
      if (state instanceof ImapError) refusals.push(state);
      else if (state.messageCount > 0) return { inUse: other };
      else empty ??= other;
    }
    return { empty, refusals };
  }

  async function namesOf(name: string): Promise<string[]> {
    if (held.includes(name)) return [name];
    const answer = await tryFolder(source, name);
    if (!(answer instanceof ImapError)) {
      const { inUse } = await seek(name, rivals(name, answer, isGmail));
      return inUse ? [name, inUse] : [name];
    }
    // A folder that is only busy does exist, and no other may stand in for it.
    if (answer.code === 'folderMissing') {
      const { inUse, empty, refusals = [] } = await seek(name, guesses(name, isGmail));
      const onServer = inUse ?? empty;
      if (onServer) return [onServer];
      found.missing.push(name);
      found.refusal ??=
        [answer, ...refusals].find(
          ({ code, serverText }) => code === answer.code && !ASKS_FOR_PREFIX.test(serverText ?? ''),
        ) ?? null;
    }
    found.refusal ??= answer;
    return [name];
  }

  for (const name of typed) found.names.push(...(await namesOf(name)));
  return { ...found, names: [...new Set(found.names)] };
}
