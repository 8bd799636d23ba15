import type { Answers } from './answer/answers';
import type { Mailboxes } from './mailboxes/mailboxes';
import type { Message } from './model';
import type { Ports } from './ports';
import type { SampleMail } from './sample/sample-mail';
import type { MailSearch } from './search/mail-search';
import type { AiSetting } from './settings/ai-setting';
import type { ServerIntegration } from './settings/server-integration';
import type { Importer } from './sync/importer';

/** The one way into the core, for the app, the driver and the benchmarks. */
export interface Archive {
  search: MailSearch;
  mailboxes: Mailboxes;
  importer: Importer;
  answers: Answers;
  settings: { ai: AiSetting; server: ServerIntegration };
  sample: SampleMail;
  /** Stores a whole `.eml` file as a new message, in a mailbox that is never synced. */
  addMail(bytes: Uint8Array): Promise<Message>;
  /** Stops imports, then removes all mail, mailboxes, settings and keychain items. */
  deleteAllData(): Promise<void>;
  close(): Promise<void>;
}

export declare function openArchive(ports: Ports): Promise<Archive>;
