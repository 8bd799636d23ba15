import { INBOX, mainFolderRole, type FolderRole } from '../folder-roles';
import { cleanFolders } from './clean-input';

/** The folders that one tap adds. */
export const EXTRA_FOLDERS = ['sent', 'archive'] as const;
export type ExtraFolder = (typeof EXTRA_FOLDERS)[number];

/** What a tap adds. Saving turns it into the server's own name. */
export const EXTRA_NAMES: Record<ExtraFolder, string> = { sent: 'Sent', archive: 'Archive' };

const ROLES: Record<ExtraFolder, (FolderRole | null)[]> = {
  sent: ['sent'],
  archive: ['archive', 'allMail'],
};

export interface FolderChoice {
  folders: string[];
  /** Gmail archives to All Mail, which also holds the inbox's messages. */
  isGmail: boolean;
  /** Whether the inbox was imported before. */
  holdsInbox: boolean;
}

function isExtra(folder: string, extra: ExtraFolder, isGmail: boolean): boolean {
  const role = mainFolderRole(folder);
  // On Gmail, a folder named Archive is a label like any other.
  return ROLES[extra].includes(role) && !(isGmail && role === 'archive');
}

export function hasExtra(choice: Omit<FolderChoice, 'holdsInbox'>, extra: ExtraFolder): boolean {
  return choice.folders.some((folder) => isExtra(folder, extra, choice.isGmail));
}

/**
 * All Mail takes the place of an inbox that was never imported, which saves downloading it twice.
 * Imported mail is never given up for it.
 */
export function withExtra(choice: FolderChoice, extra: ExtraFolder): string[] {
  const { folders, isGmail, holdsInbox } = choice;
  if (hasExtra(choice, extra)) return folders;
  if (extra === 'sent' || !isGmail) return [...folders, EXTRA_NAMES[extra]];
  return [...folders.filter((folder) => holdsInbox || folder !== INBOX), 'All Mail'];
}

/** The inbox comes back in All Mail's place. */
export function withoutExtra({ folders, isGmail }: FolderChoice, extra: ExtraFolder): string[] {
  return cleanFolders(
    folders.flatMap((folder) => {
      if (!isExtra(folder, extra, isGmail)) return folder;
      return mainFolderRole(folder) === 'allMail' ? INBOX : [];
    }),
  );
}
