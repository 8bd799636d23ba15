import { z } from 'zod';
import { INBOX } from '../folder-roles';
import {
  PLAIN_PORT,
  providerOf,
  TLS_PORT,
  unusableReason,
  type UnusableReason,
} from '../imap/providers';
import {
  cleanAddress,
  cleanAppPassword,
  cleanFolders,
  cleanHost,
  cleanPassword,
  cleanPort,
  cleanUserName,
} from './clean-input';
import { editEffects } from './edit-effects';
import type { MailboxSettings, StoredMailbox } from './mailbox-types';

/** The form's fields, as typed. */
export interface MailboxFormValues {
  email: string;
  password: string;
  host: string;
  port: string;
  tls: boolean;
  userName: string;
  folders: string[];
}

/** Every message of the schema is one of these, for the screens to translate. */
export type MailboxFormError =
  | UnusableReason
  | 'emailRequired'
  | 'emailInvalid'
  | 'passwordRequired'
  | 'passwordNeededAgain'
  | 'hostRequired'
  | 'hostInvalid'
  | 'portInvalid'
  | 'folderRequired'
  | 'tooManyFolders'
  | 'controlCharacter'
  | 'tooLong';

const MAX_FIELD_LENGTH = 255;
const MAX_FOLDERS = 50;
const MAX_PORT = 65_535;

const ADDRESS = /^[^@<>(),;:"\\]+@[^@<>(),;:"\\/.]+(\.[^@<>(),;:"\\/.]+)+$/;
const HOST_NAME = /^[a-z\d_-]+(\.[a-z\d_-]+)*$/;
// eslint-disable-next-line no-control-regex -- these must never reach the wire
const CONTROL_CHARACTER = /[\u0000-\u0008\u000a-\u001f\u007f]/;

type Rule<Value> = (value: Value) => MailboxFormError | null;

const textRule: Rule<string> = (text) => {
  if (text.length > MAX_FIELD_LENGTH) return 'tooLong';
  return CONTROL_CHARACTER.test(text) ? 'controlCharacter' : null;
};

const emailRule: Rule<string> = (email) => {
  if (email === '') return 'emailRequired';
  return textRule(email) ?? (ADDRESS.test(email) ? unusableReason(email) : 'emailInvalid');
};

/** Blank is the usual port for the TLS setting. */
const portRule: Rule<string> = (port) =>
  port === '' || (/^\d+$/.test(port) && Number(port) >= 1 && Number(port) <= MAX_PORT)
    ? null
    : 'portInvalid';

const hostRule: Rule<ReturnType<typeof cleanHost>> = ({ host, port }) => {
  if (host === '') return 'hostRequired';
  const isValid = HOST_NAME.test(host) || z.regexes.ipv6.test(host);
  if (!isValid) return textRule(host) ?? 'hostInvalid';
  return textRule(host) ?? unusableReason('', host) ?? portRule(port ?? '');
};

const foldersRule: Rule<string[]> = (folders) => {
  if (folders.length === 0) return 'folderRequired';
  if (folders.length > MAX_FOLDERS) return 'tooManyFolders';
  return folders.map(textRule).find((error) => error !== null) ?? null;
};

function check<Value>(rule: Rule<Value>): (value: Value, context: z.RefinementCtx) => void {
  return (value, context) => {
    const message = rule(value);
    if (message) context.addIssue({ code: 'custom', message });
  };
}

/** Cleans and checks the form. When editing, pass the mailbox: its password may then stay blank. */
export function mailboxFormSchema(
  edited?: StoredMailbox,
): z.ZodType<MailboxSettings, MailboxFormValues> {
  const passwordRule: Rule<string> = (password) =>
    password === '' && !edited ? 'passwordRequired' : textRule(password);

  return z
    .object({
      email: z
        .string()
        .transform(cleanAddress)
        .superRefine(check((email) => (email === edited?.email ? null : emailRule(email)))),
      password: z.string().transform(cleanPassword).superRefine(check(passwordRule)),
      host: z.string().transform(cleanHost).superRefine(check(hostRule)),
      port: z.string().transform(cleanPort).superRefine(check(portRule)),
      tls: z.boolean(),
      userName: z
        .string()
        .transform(cleanUserName)
        .superRefine(check((name) => textRule(name ?? ''))),
      folders: z.array(z.string()).transform(cleanFolders).superRefine(check(foldersRule)),
    })
    .transform(({ host: { host, port: pastedPort }, port, password, ...fields }, context) => {
      const isGenerated = providerOf(fields.email, host)?.needs === 'appPassword';
      const settings: MailboxSettings = {
        ...fields,
        host,
        port: Number(pastedPort ?? port) || (fields.tls ? TLS_PORT : PLAIN_PORT),
        password: isGenerated ? cleanAppPassword(password) : password,
      };
      if (settings.password === '' && (!edited || editEffects(edited, settings).needsPassword)) {
        const message: MailboxFormError = edited ? 'passwordNeededAgain' : 'passwordRequired';
        context.addIssue({ code: 'custom', path: ['password'], message });
      }
      return settings;
    });
}

/** What the form starts with: blank for a new mailbox. */
export function mailboxFormValues(edited?: StoredMailbox): MailboxFormValues {
  return {
    email: edited?.email ?? '',
    password: '',
    host: edited?.host ?? '',
    port: String(edited?.port ?? TLS_PORT),
    tls: edited?.tls ?? true,
    userName: edited?.userName ?? '',
    folders: edited?.folders ?? [INBOX],
  };
}
