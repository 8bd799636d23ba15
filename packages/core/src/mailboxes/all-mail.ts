import { ALL_MAIL_NAMES } from '../imap/providers';
import { cleanFolders, INBOX } from './clean-input';

const isAllMail = (folder: string): boolean => ALL_MAIL_NAMES.includes(folder);

export function hasAllMail(folders: string[]): boolean {
  return folders.some(isAllMail);
}

/** All Mail holds the inbox's messages too, so it takes the inbox's place. */
export function withAllMail(folders: string[], allMail: string): string[] {
  return [allMail, ...folders.filter((folder) => folder !== INBOX)];
}

export function withoutAllMail(folders: string[]): string[] {
  return cleanFolders(folders.map((folder) => (isAllMail(folder) ? INBOX : folder)));
}
