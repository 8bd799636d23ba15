import type { ServerAddress } from '../ports';
import type { StoredMailbox } from '../store/mailboxes';
import type { ImportFailure, ImportReport } from '../sync/importer';
import type { ExtraFolder } from './extra-folders';

/** Cleaned values, as `mailboxFormSchema` gives them. */
export interface MailboxSettings extends ServerAddress {
  email: string;
  /** Null to log in with the address, in the form that its provider expects. */
  userName: string | null;
  /** In an edit, empty keeps the stored one. */
  password: string;
  /** As typed. Saving finds the server's names for them. */
  folders: string[];
}

export type { StoredMailbox };

export interface MailboxOverview extends StoredMailbox {
  messageCount: number;
  /** What is still on offer since its INBOX-only import. */
  offeredFolders: ExtraFolder[];
}

export interface SavedMailbox {
  id: string;
  /** The end of the import that saving started. Never rejects. */
  imported: Promise<ImportReport>;
}

/** The imported mail that an edit would remove. */
export interface Removal {
  /** Another account: all of the mailbox's mail goes, and the import starts afresh. */
  replacesAccount: boolean;
  removedFolders: string[];
  keptFolders: string[];
}

export interface SaveOptions {
  /** Saves folders that cannot be opened as they were typed; the import then reports them. */
  allowMissingFolders?: boolean;
  /** Until the server has answered, this ends the save as `cancelled`. It never stops the import. */
  signal?: AbortSignal;
  /** Asked before an edit removes mail. False ends the save as `cancelled`. */
  confirmRemoval?(removal: Removal): Promise<boolean>;
}

export type MailboxFailure =
  ImportFailure | 'alreadyAdded' | 'loginAlreadyAdded' | 'passwordNeededAgain' | 'mailboxGone';

export class MailboxError extends Error {
  constructor(
    readonly code: MailboxFailure,
    readonly serverText: string | null = null,
    /** Every folder that is missing, or the address under which the login is already added. */
    readonly names: readonly string[] = [],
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
  /** As `add`. It removes the mail of removed folders, and all mail if the account is another. */
  edit(id: string, settings: MailboxSettings, options?: SaveOptions): Promise<SavedMailbox>;
  /** Stops its import and removes its mail and password. Removing twice does no harm. */
  remove(id: string): Promise<void>;
  /** Adds an offered folder, as `edit` would. One that the server lacks is not offered again. */
  takeFolderOffer(id: string, extra: ExtraFolder): Promise<SavedMailbox>;
  declineFolderOffer(id: string): Promise<void>;
}
