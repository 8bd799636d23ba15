export const TLS_PORT = 993;
export const PLAIN_PORT = 143;

type ProviderId = 'gmail' | 'icloud' | 'yahoo' | 'yahooJapan' | 'aol' | 'fastmail';

/** All presets use `TLS_PORT` with TLS. */
export interface Provider {
  id: ProviderId;
  domains: readonly string[];
  host: string;
  /** The forms of the address that it takes as a user name, in the order to try. */
  userNames: readonly ('address' | 'localPart')[];
  /** Its own page for making an app password or turning IMAP on. */
  helpUrl: string;
}

const PROVIDERS: readonly Provider[] = [
  {
    id: 'gmail',
    domains: ['gmail.com', 'googlemail.com'],
    host: 'imap.gmail.com',
    userNames: ['address'],
    helpUrl: 'https://myaccount.google.com/apppasswords',
  },
  {
    id: 'icloud',
    domains: ['icloud.com', 'me.com', 'mac.com'],
    host: 'imap.mail.me.com',
    userNames: ['localPart', 'address'],
    helpUrl: 'https://account.apple.com/account/manage',
  },
  {
    id: 'yahoo',
    domains: ['yahoo.com'],
    host: 'imap.mail.yahoo.com',
    userNames: ['address'],
    helpUrl: 'https://login.yahoo.com/account/security',
  },
  {
    id: 'yahooJapan',
    domains: ['yahoo.co.jp'],
    host: 'imap.mail.yahoo.co.jp',
    userNames: ['localPart'],
    helpUrl: 'https://mail.yahoo.co.jp/',
  },
  {
    id: 'aol',
    domains: ['aol.com'],
    host: 'imap.aol.com',
    userNames: ['address'],
    helpUrl: 'https://login.aol.com/account/security',
  },
  {
    id: 'fastmail',
    domains: ['fastmail.com'],
    host: 'imap.fastmail.com',
    userNames: ['address'],
    helpUrl: 'https://app.fastmail.com/settings/security',
  },
];

/** Microsoft accepts OAuth only. NetEase refuses EXAMINE until it gets ID, which is never sent. */
export type UnusableReason = 'oauthOnly' | 'idCommandNeeded';

const UNUSABLE = new Map<string, UnusableReason>([
  ['outlook.com', 'oauthOnly'],
  ['outlook.jp', 'oauthOnly'],
  ['hotmail.com', 'oauthOnly'],
  ['hotmail.co.jp', 'oauthOnly'],
  ['hotmail.co.uk', 'oauthOnly'],
  ['live.com', 'oauthOnly'],
  ['live.jp', 'oauthOnly'],
  ['msn.com', 'oauthOnly'],
  ['163.com', 'idCommandNeeded'],
  ['126.com', 'idCommandNeeded'],
]);

/** Gmail names All Mail in the account's language, and only LIST could ask for the name. */
export const ALL_MAIL_NAMES: readonly string[] = [
  'All Mail',
  'すべてのメール',
  'Alle Nachrichten',
  'Tous les messages',
  'Todos',
  'Tutti i messaggi',
  '所有邮件',
  '全部郵件',
  '전체보관함',
].flatMap((name) => [`[Gmail]/${name}`, `[Google Mail]/${name}`]);

function domainOf(address: string): string {
  return /@([^@]*)$/.exec(address)?.[1] ?? '';
}

/** By a cleaned address; or else by host, as for a company's own domain on Gmail. */
export function providerOf(address: string, host?: string): Provider | null {
  const domain = domainOf(address);
  return (
    PROVIDERS.find((provider) => provider.domains.includes(domain)) ??
    PROVIDERS.find((provider) => provider.host === host) ??
    null
  );
}

/** Why no password can open this cleaned address, or null. */
export function unusableReason(address: string): UnusableReason | null {
  return UNUSABLE.get(domainOf(address)) ?? null;
}

/** The names to log in with, in the order to try. */
export function loginNames(account: { email: string; userName: string | null }): string[] {
  const { email, userName } = account;
  if (userName !== null) return [userName];
  const forms = providerOf(email)?.userNames ?? ['address'];
  return forms.map((form) => (form === 'address' ? email : email.replace(/@[^@]*$/, '')));
}
