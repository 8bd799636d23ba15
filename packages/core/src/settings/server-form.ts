import { z } from 'zod';

/** What the screen may know of the saved integration: never the secret itself. */
export interface ServerSettings {
  enabled: boolean;
  url: string | null;
  hasSecret: boolean;
}

export interface ServerForm {
  enabled: boolean;
  url: string;
  /** Blank keeps the saved secret, as long as the host stays the same. */
  secret: string;
  /** Drops the saved secret when no new one is typed. */
  removeSecret: boolean;
}

/** The messages of the schema's issues. */
export type ServerFormError =
  'urlRequired' | 'urlInvalid' | 'urlNotHttps' | 'urlHasLogin' | 'secretInvalid' | 'secretNeeded';

const MAX_URL_LENGTH = 2000;
/** Printable ASCII is what a header can carry, and 2,000 bytes what every keychain takes. */
const SECRET = /^[ -~]{0,2000}$/;
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d)/i;

function parseUrl(typed: string): URL | null {
  if (typed.length > MAX_URL_LENGTH || /\s/.test(typed)) return null;
  try {
    return new URL(SCHEME.test(typed) ? typed : `https://${typed}`);
  } catch {
    return null;
  }
}

function urlError(typed: string, enabled: boolean): ServerFormError | null {
  if (typed === '') return enabled ? 'urlRequired' : null;
  const url = parseUrl(typed);
  if (!url) return 'urlInvalid';
  if (url.protocol !== 'https:') return 'urlNotHttps';
  // The URL is stored in the database, where no password belongs.
  return url.username || url.password ? 'urlHasLogin' : null;
}

function secretError(form: ServerForm, saved: ServerSettings): ServerFormError | null {
  if (!SECRET.test(form.secret)) return 'secretInvalid';
  const keepsSecret = saved.hasSecret && form.secret === '' && !form.removeSecret;
  const host = parseUrl(form.url)?.host;
  return keepsSecret && host && host !== parseUrl(saved.url ?? '')?.host ? 'secretNeeded' : null;
}

/** Cleans and checks the Server integration form. An address without a scheme gets `https://`. */
export function serverFormSchema(saved: ServerSettings): z.ZodType<ServerForm, ServerForm> {
  return z
    .object({
      enabled: z.boolean(),
      url: z.string().normalize('NFKC').trim(),
      secret: z
        .string()
        .normalize('NFKC')
        .trim()
        .overwrite((secret) => secret.replace(/^bearer\s+/i, '')),
      removeSecret: z.boolean(),
    })
    .superRefine((form, context) => {
      const errors = { url: urlError(form.url, form.enabled), secret: secretError(form, saved) };
      for (const [field, message] of Object.entries(errors)) {
        if (message) context.addIssue({ code: 'custom', path: [field], message });
      }
    })
    .transform((form) => ({ ...form, url: parseUrl(form.url)?.href ?? '' }));
}
