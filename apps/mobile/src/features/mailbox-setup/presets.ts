import { cleanAddress, PLAIN_PORT, splitAddress, TLS_PORT, type Language } from '@mailsearch/core';

const COMMON_DOMAINS: Record<Language, string[]> = {
  en: ['gmail.com', 'icloud.com', 'yahoo.com', 'me.com', 'aol.com', 'fastmail.com'],
  ja: ['gmail.com', 'icloud.com', 'yahoo.co.jp', 'me.com'],
};

/** The well-known domains that could finish what has been typed. */
export function suggestDomains(typed: string, language: Language): string[] {
  const { localPart, domain } = splitAddress(cleanAddress(typed));
  // Chosen first, a domain would leave the cursor behind it, where the name does not go.
  if (localPart === '') return [];
  return COMMON_DOMAINS[language].filter((known) => known.startsWith(domain) && known !== domain);
}

export function withDomain(typed: string, domain: string): string {
  return `${splitAddress(cleanAddress(typed)).localPart}@${domain}`;
}

/** The port follows the TLS setting, until the owner types one of their own. */
export function portAfterTls(port: string, tls: boolean): string {
  const [usualBefore, usualNow] = tls ? [PLAIN_PORT, TLS_PORT] : [TLS_PORT, PLAIN_PORT];
  return port === String(usualBefore) ? String(usualNow) : port;
}
