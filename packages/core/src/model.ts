/** A calendar day in the device's time zone, as `YYYY-MM-DD`. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** UTF-16 offsets into a text; `end` is excluded. */
export interface Span {
  start: number;
  end: number;
}

export type Language = 'en' | 'ja';

export type MailboxStatus = 'idle' | 'syncing' | 'error' | 'authFailed';

export interface Mailbox {
  id: string;
  email: string;
  /** The login name, where it is not the address. */
  userName: string | null;
  host: string;
  port: number;
  tls: boolean;
  folders: string[];
  /** The keychain key of the password. */
  credentialRef: string;
  status: MailboxStatus;
  lastSyncAt: string | null;
  lastUidByFolder: Record<string, number>;
  uidValidityByFolder: Record<string, number>;
  isSample: boolean;
}

export interface DateMention {
  date: Day;
  /** The line of the body that names the day, as written. */
  lineText: string;
  /** Where the date's own words start in the body. */
  offset: number;
}

/** What is read from a mail, before it has a place in a mailbox. */
export interface MailContent {
  messageIdHeader: string | null;
  /** `Name <address>`, or whichever of the two the mail has. */
  from: string;
  to: string[];
  subject: string;
  /** UTC, as an ISO string. */
  receivedAt: string;
  bodyText: string;
  truncated: boolean;
  attachmentNames: string[];
}

export interface MessagePlace {
  mailboxId: string;
  folder: string;
  uid: number;
}

export interface Message extends MailContent, MessagePlace {
  id: string;
  extractedDates: DateMention[];
}

export interface Settings {
  aiEnabled: boolean;
  serverEnabled: boolean;
  serverUrl: string | null;
  serverSecretRef: string | null;
}

export interface QueryRun {
  text: string;
  terms: string[];
  range: DayRange | null;
  kind: 'lookup' | 'schedule';
  resultIds: string[];
  sourceIds: string[];
  answer: string | null;
  answerSource: 'device' | 'server' | 'none';
}
