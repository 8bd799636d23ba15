import type { TFunction } from 'i18next';

/** A sentence about a failure, and under it the server's own words, if it gave any. */
export function withServerWords(t: TFunction, text: string, words: string | null): string {
  return words ? `${text}\n${t('mailbox.serverSaid', { words })}` : text;
}
