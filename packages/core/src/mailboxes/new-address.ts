import { loginNames, providerOf, splitAddress } from '../imap/providers';
import { cleanAddress } from './clean-input';
import { mailboxFormValues, type MailboxFormValues } from './form-schema';
import type { StoredMailbox } from './mailbox-types';

const MAX_TYPO_LENGTH = 2;

export function domainOf(typed: string): string {
  return splitAddress(cleanAddress(typed)).domain;
}

/** Whether the two differ only in one short stretch. */
function isTypoOf(a: string, b: string): boolean {
  const shorter = Math.min(a.length, b.length);
  let start = 0;
  let end = 0;
  while (start < shorter && a[start] === b[start]) start++;
  while (start + end < shorter && a[a.length - 1 - end] === b[b.length - 1 - end]) end++;
  return Math.max(a.length, b.length) - start - end <= MAX_TYPO_LENGTH;
}

/** Whether an address under another domain still belongs to the mailbox's server. */
function staysWith(edited: StoredMailbox, email: string): boolean {
  const preset = providerOf(email);
  if (preset) return preset.host === edited.host;
  const isSameLogin = loginNames({ email, userName: edited.userName ?? null }).includes(
    edited.loginName,
  );
  return isSameLogin && isTypoOf(domainOf(email), domainOf(edited.email));
}

/**
 * The form for an address under a new domain. Nothing that was typed for another domain is carried
 * over, or its server would get this one's password.
 */
export function formValuesFor(typed: string, edited?: StoredMailbox): MailboxFormValues {
  const email = cleanAddress(typed);
  if (edited && staysWith(edited, email)) return { ...mailboxFormValues(edited), email: typed };
  return { ...mailboxFormValues(), email: typed, host: providerOf(email)?.host ?? '' };
}
