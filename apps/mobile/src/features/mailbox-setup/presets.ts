import { cleanAddress, PLAIN_PORT, providerOf, TLS_PORT, type Language } from '@mailsearch/core';

const COMMON_DOMAINS: Record<Language, string[]> = {
  en: ['gmail.com', 'icloud.com', 'yahoo.com', 'me.com', 'aol.com', 'fastmail.com'],
  ja: ['gmail.com', 'icloud.com', 'yahoo.co.jp', 'me.com'],
};

function splitAddress(typed: string): { name: string; domain: string } {
  const [name = '', domain = ''] = cleanAddress(typed).split('@');
  return { name, domain };
}

/** The well-known domains that could finish what has been typed. */
export function suggestDomains(typed: string, language: Language): string[] {
  const { name, domain } = splitAddress(typed);
  // Chosen first, a domain would leave the cursor behind it, where the name does not go.
  if (name === '') return [];
  return COMMON_DOMAINS[language].filter((known) => known.startsWith(domain) && known !== domain);
}

export function withDomain(typed: string, domain: string): string {
  return `${splitAddress(typed).name}@${domain}`;
}

export function presetHost(address: string): string {
  return providerOf(cleanAddress(address))?.host ?? '';
}

/** The host follows the address, until the owner types one of their own. */
export function hostAfterAddress(host: string, oldAddress: string, newAddress: string): string {
  return host === '' || host === presetHost(oldAddress) ? presetHost(newAddress) : host;
}

/** The port follows the TLS setting, until the owner types one of their own. */
export function portAfterTls(port: string, tls: boolean): string {
  const [usualBefore, usualNow] = tls ? [PLAIN_PORT, TLS_PORT] : [TLS_PORT, PLAIN_PORT];
  return port === String(usualBefore) ? String(usualNow) : port;
}
