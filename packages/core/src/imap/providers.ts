export const TLS_PORT = 993;
export const PLAIN_PORT = 143;

/** The providers that the form has steps for. */
export type GuideId = 'gmail' | 'icloud' | 'yahoo' | 'yahooJapan' | 'aol' | 'fastmail';

/** All presets use `TLS_PORT` with TLS. */
export interface Provider {
  name: string;
  domains: readonly (string | RegExp)[];
  host: string;
  /** The forms of the address that it takes as a user name, in the order to try. */
  userNames?: readonly ('address' | 'localPart')[];
  /**
   * A password that it generates, which holds no space; IMAP turned on in its settings; or a user
   * name and password that it issues for mail apps.
   */
  needs?: 'appPassword' | 'imapSwitch' | 'issuedLogin';
  /** With its own page for doing that. */
  guide?: { id: GuideId; url: string };
}

/** `name.com`, `name.fr`, `name.co.uk` and `name.com.au`. */
function inAnyCountry(name: string): RegExp {
  return new RegExp(`^${name}\\.(?:com|(?:com?\\.)?[a-z]{2})$`);
}

/** The domain, and those that members get under it, such as `blue.ocn.ne.jp`. */
function withSubdomains(domain: string): RegExp {
  return new RegExp(`(?:^|\\.)${domain.replace(/\./g, '\\.')}$`);
}

/** The first that has the domain counts. */
const PROVIDERS: readonly Provider[] = [
  {
    name: 'Gmail',
    domains: ['gmail.com', 'googlemail.com'],
    host: 'imap.gmail.com',
    needs: 'appPassword',
    guide: { id: 'gmail', url: 'https://myaccount.google.com/apppasswords' },
  },
  {
    name: 'iCloud',
    domains: ['icloud.com', 'me.com', 'mac.com'],
    host: 'imap.mail.me.com',
    userNames: ['localPart', 'address'],
    needs: 'appPassword',
    guide: { id: 'icloud', url: 'https://account.apple.com/account/manage' },
  },
  {
    name: 'Yahoo! JAPAN',
    domains: ['yahoo.co.jp'],
    host: 'imap.mail.yahoo.co.jp',
    userNames: ['localPart'],
    needs: 'imapSwitch',
    guide: { id: 'yahooJapan', url: 'https://mail.yahoo.co.jp/' },
  },
  {
    name: 'Yahoo Mail',
    // yahoo.jp is a slip for yahoo.co.jp, which another company runs.
    domains: [
      inAnyCountry('yahoo(?!\\.jp$)'),
      'ymail.com',
      'rocketmail.com',
      'myyahoo.com',
      'cox.net',
    ],
    host: 'imap.mail.yahoo.com',
    needs: 'appPassword',
    guide: { id: 'yahoo', url: 'https://login.yahoo.com/account/security' },
  },
  {
    name: 'AOL Mail',
    domains: [inAnyCountry('aol'), 'aim.com', 'verizon.net', 'netscape.net', 'compuserve.com'],
    host: 'imap.aol.com',
    needs: 'appPassword',
    guide: { id: 'aol', url: 'https://login.aol.com/account/security' },
  },
  {
    name: 'Fastmail',
    domains: [inAnyCountry('fastmail'), 'fastmail.net', 'fastmail.org'],
    host: 'imap.fastmail.com',
    needs: 'appPassword',
    guide: { id: 'fastmail', url: 'https://app.fastmail.com/settings/security' },
  },
  {
    name: 'AT&T',
    domains: [
      ...['att.net', 'sbcglobal.net', 'bellsouth.net', 'ameritech.net', 'pacbell.net'],
      ...['swbell.net', 'prodigy.net', 'snet.net', 'flash.net', 'currently.com'],
    ],
    host: 'imap.mail.att.net',
  },
  { name: 'Xfinity', domains: ['comcast.net'], host: 'imap.comcast.net' },
  { name: 'Spectrum', domains: ['charter.net', 'spectrum.net'], host: 'mobile.charter.net' },
  {
    name: 'CenturyLink',
    domains: ['centurylink.net', 'embarqmail.com'],
    host: 'mail.centurylink.net',
  },
  { name: 'Bell', domains: ['bell.net', 'sympatico.ca'], host: 'imap.bell.net' },
  {
    name: 'BT',
    domains: ['btinternet.com', 'btopenworld.com', 'talk21.com'],
    host: 'mail.btinternet.com',
  },
  { name: 'Sky', domains: ['sky.com'], host: 'imap.tools.sky.com' },
  { name: 'Virgin Media', domains: ['virginmedia.com'], host: 'imap.virginmedia.com' },
  { name: 'Virgin Media', domains: ['ntlworld.com'], host: 'imap.ntlworld.com' },
  { name: 'Virgin Media', domains: ['blueyonder.co.uk'], host: 'imap4.blueyonder.co.uk' },
  {
    name: 'Telstra',
    domains: ['bigpond.com', 'bigpond.net.au', 'telstra.com'],
    host: 'imap.telstra.com',
  },
  { name: 'Xtra', domains: ['xtra.co.nz'], host: 'imap.xtra.co.nz' },
  {
    name: 'GMX',
    domains: ['gmx.com', 'gmx.us', 'gmx.co.uk', 'gmx.ca'],
    host: 'imap.gmx.com',
    needs: 'imapSwitch',
  },
  { name: 'GMX', domains: ['gmx.net', 'gmx.de'], host: 'imap.gmx.net', needs: 'imapSwitch' },
  {
    name: 'mail.com',
    domains: ['mail.com', 'email.com', 'usa.com', 'post.com'],
    host: 'imap.mail.com',
    needs: 'imapSwitch',
  },
  {
    name: 'Zoho Mail',
    domains: ['zoho.com', 'zohomail.com'],
    host: 'imap.zoho.com',
    needs: 'imapSwitch',
  },
  { name: 'Zoho Mail', domains: ['zohomail.eu'], host: 'imap.zoho.eu', needs: 'imapSwitch' },
  { name: 'Zoho Mail', domains: ['zohomail.jp'], host: 'imap.zoho.jp', needs: 'imapSwitch' },
  {
    name: 'SoftBank',
    domains: ['i.softbank.jp'],
    host: 'imap.softbank.jp',
    userNames: ['localPart', 'address'],
  },
  { name: 'SoftBank', domains: ['softbank.ne.jp'], host: 'imap.softbank.ne.jp' },
  { name: 'docomo', domains: ['docomo.ne.jp'], host: 'imap.spmode.ne.jp', needs: 'issuedLogin' },
  { name: 'OCN', domains: [withSubdomains('ocn.ne.jp')], host: 'imap.ocn.ne.jp' },
  { name: 'BIGLOBE', domains: [withSubdomains('biglobe.ne.jp')], host: 'mail.biglobe.ne.jp' },
  { name: '@nifty', domains: ['nifty.com'], host: 'imap.nifty.com', needs: 'imapSwitch' },
  {
    name: 'So-net',
    domains: [withSubdomains('so-net.ne.jp')],
    host: 'imap.so-net.ne.jp',
    needs: 'imapSwitch',
  },
  {
    name: 'mopera U',
    domains: ['mopera.net'],
    host: 'mail.mopera.net',
    userNames: ['localPart', 'address'],
  },
];

/** Microsoft accepts OAuth only. NetEase refuses EXAMINE until it gets ID, which is never sent. */
export type UnusableReason = 'oauthOnly' | 'idCommandNeeded';

const UNUSABLE: readonly {
  reason: UnusableReason;
  domains: Provider['domains'];
  hosts: string[];
}[] = [
  {
    reason: 'oauthOnly',
    domains: [inAnyCountry('(?:outlook|hotmail|live)'), 'msn.com', 'windowslive.com'],
    hosts: ['outlook.office365.com', 'imap-mail.outlook.com'],
  },
  {
    reason: 'idCommandNeeded',
    domains: ['163.com', '126.com'],
    hosts: ['imap.163.com', 'imap.126.com'],
  },
];

export function splitAddress(address: string): { localPart: string; domain: string } {
  const at = address.lastIndexOf('@');
  if (at < 0) return { localPart: address, domain: '' };
  return { localPart: address.slice(0, at), domain: address.slice(at + 1) };
}

function isAmong(domains: Provider['domains'], address: string): boolean {
  const { domain } = splitAddress(address);
  return domains.some((known) =>
    typeof known === 'string' ? known === domain : known.test(domain),
  );
}

/** By a cleaned address; or else by host, as for a company's own domain on Gmail. */
export function providerOf(address: string, host?: string): Provider | null {
  return (
    PROVIDERS.find(({ domains }) => isAmong(domains, address)) ??
    PROVIDERS.find((provider) => provider.host === host) ??
    null
  );
}

export function isGmail({ email, host }: { email: string; host: string }): boolean {
  return providerOf(email, host)?.guide?.id === 'gmail';
}

/** Why no password can open this cleaned address or host, or null. */
export function unusableReason(address: string, host = ''): UnusableReason | null {
  const isIt = (it: (typeof UNUSABLE)[number]): boolean =>
    isAmong(it.domains, address) || it.hosts.includes(host);
  return UNUSABLE.find(isIt)?.reason ?? null;
}

/** The names to log in with, in the order to try. */
export function loginNames(account: { email: string; userName: string | null }): string[] {
  const { email, userName } = account;
  if (userName !== null) return [userName];
  const forms = providerOf(email)?.userNames ?? ['address'];
  return forms.map((form) => (form === 'address' ? email : splitAddress(email).localPart));
}
