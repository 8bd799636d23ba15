import type { ServerAddress } from '../ports';
import type { StoredMailbox } from '../store/mailboxes';
import type { ImportFailure, ImportReport } from '../sync/importer';

/** Cleaned values, as `mailboxFormSchema` gives them. */
export interface MailboxSettings extends ServerAddress {
  email: string;
  /** Null to log in with the address, in the form that its provider expects. */
  userName: string | null;
  /** In an edit, empty keeps the stored one. */
  password: string;
  folders: string[];
}

export type { StoredMailbox };

export interface MailboxOverview extends StoredMailbox {
  messageCount: number;
}

export interface SavedMailbox {
  id: string;
  /** The end of the import that saving started. Never rejects. */
  imported: Promise<ImportReport>;
}

export interface SaveOptions {
  /** Saves without checking the folders; the import then reports those that are missing. */
  allowMissingFolders?: boolean;
  /** Until the server has answered, this ends the save as `cancelled`. It never stops the import. */
  signal?: AbortSignal;
}

export type MailboxFailure = ImportFailure | 'alreadyAdded' | 'passwordNeededAgain' | 'mailboxGone';

export class MailboxError extends Error {
  constructor(
    readonly code: MailboxFailure,
    readonly serverText: string | null = null,
    /** For `folderMissing`, every folder that the server does not have. */
    readonly folders: readonly string[] = [],
  ) {
    super(code);
    this.name = 'MailboxError';
  }
}

/** All but `list` reject with a `MailboxError`. A failed `add` or `edit` changes nothing. */
export interface Mailboxes {
  /** In the order added, the sample mailbox included. */
  list(): Promise<MailboxOverview[]>;
  /** Tests the login and folders, saves, and resolves once the import has started. */
  add(settings: MailboxSettings, options?: SaveOptions): Promise<SavedMailbox>;
  /** As `add`. See `editEffects` for the mail that an edit removes. */
  edit(id: string, settings: MailboxSettings, options?: SaveOptions): Promise<SavedMailbox>;
  /** Stops its import and removes its mail and password. Removing twice does no harm. */
  remove(id: string): Promise<void>;
  /** The name of Gmail's All Mail folder, or null. With `id`, a blank password is the stored one. */
  findAllMail(settings: MailboxSettings, id?: string, signal?: AbortSignal): Promise<string | null>;
}
