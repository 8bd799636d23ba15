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

/** Either may be empty. */
export interface Person {
  name: string;
  address: string;
}

/** A calendar part that is a mail's body, or an alternative of it. */
export interface Invitation {
  uid: string;
  sequence: number;
  cancelled: boolean;
  /** In order, less what was cancelled: an ISO moment in UTC, a local time with no zone, or a day. */
  starts: string[];
  /** The line of the stored text that says when it is. */
  when: Span;
  /** Where it moves or cancels one occurrence of a series only: that one's original start. */
  occurrence?: string;
}

/** What keeps a mail's text from being read. */
export type TextLock = 'winmail' | 'smime' | 'encrypted';

/** What is read from a mail, before it has a place in a mailbox. */
export interface MailContent {
  messageIdHeader: string | null;
  from: Person;
  to: Person[];
  cc: Person[];
  inReplyTo: string | null;
  references: string[];
  /** The headers that tell bulk mail, by lower-case name, each with the start of its value. */
  bulkHeaders: Record<string, string>;
  subject: string;
  /** UTC, as an ISO string. */
  receivedAt: string;
  /** The Date header's own offset, in minutes east of UTC. */
  sentOffset: number | null;
  bodyText: string;
  /** The message is over the limit, if only by its attachments. */
  truncated: boolean;
  /** Some of its text was lost to the limit. */
  textCut: boolean;
  locked: TextLock | null;
  invitation: Invitation | null;
  attachmentNames: string[];
}

export const FACT_KINDS = ['day', 'amount', 'code', 'phone', 'link', 'place'] as const;
export type FactKind = (typeof FACT_KINDS)[number];

interface FactSpan extends Span {
  field: 'subject' | 'body';
  /** In quoted or forwarded text. */
  quoted: boolean;
}

/** What a mail says of a day: something is on, something was done, or it no longer holds. */
export type DayRole = 'plan' | 'record' | 'dropped';

export interface DayFact extends FactSpan, DayRange {
  kind: 'day';
  /** `HH:mm`, when the mail gives a time for the day. */
  time: string | null;
  /** Where that time is written, in the same field. */
  timeSpan: Span | null;
  /** The line that holds the day, without its line end; two lines if the day was wrapped. */
  line: Span;
  role: DayRole;
}

export interface TextFact extends FactSpan {
  kind: Exclude<FactKind, 'day'>;
  /** Equal for two spellings of one thing. */
  value: string;
}

/** A typed span of a mail's text, found once and stored. */
export type Fact = DayFact | TextFact;

export interface MessagePlace {
  mailboxId: string;
  folder: string;
  uid: number;
}

export interface DateMention {
  date: Day;
  /** The line that names the day, as written. */
  lineText: string;
  /** Where the date's own words start in the body. */
  offset: number;
}

/** A stored mail, at the place whose id opened it. */
export interface Message extends MailContent, MessagePlace {
  id: string;
  /** The owner wrote it. */
  isOwn: boolean;
  /** The subject's first, each in order. */
  facts: Fact[];
  /** Quoted and forwarded text of the body, in order. */
  quoted: Span[];
  /** Footers and boilerplate of the body, in order. */
  footers: Span[];
  extractedDates: DateMention[];
}

export interface MessageSummary {
  id: string;
  /** Grows with every stored mail and is never reused: higher means imported later. */
  serial: number;
  messageIdHeader: string | null;
  from: Person;
  /** The recipients, on mail that the owner wrote; otherwise null. */
  sentTo: Person[] | null;
  subject: string;
  receivedAt: string;
  hasAttachments: boolean;
  isSample: boolean;
  promotion: boolean;
  /** Equal for the mails of one story. */
  story: number;
  /** The later mail that moves, corrects or cancels what this one says. */
  changedBy: Pick<MessageSummary, 'id' | 'messageIdHeader'> | null;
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
