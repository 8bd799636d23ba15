import { nameOf, type MessageSummary } from '@mailsearch/core';
import type { TFunction } from 'i18next';

/** Who a row is with: the sender, or "To Greg" on mail that the owner wrote. */
export function correspondentOf(
  t: TFunction,
  { from, sentTo }: Pick<MessageSummary, 'from' | 'sentTo'>,
): string {
  if (sentTo?.length) return t('search.sentTo', { names: sentTo.map(nameOf).join(', ') });
  return nameOf(from) || t('search.noSender');
}
