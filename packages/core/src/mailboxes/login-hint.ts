import { providerOf } from '../imap/providers';
import type { MailboxSettings } from './mailbox-types';

/** What most likely went wrong with a refused login, besides a mistyped password. */
export type LoginHint =
  | 'spaceInPassword'
  | 'userNameTooShort'
  | 'userNameWrong'
  | 'userNameNeeded'
  | 'appPassword'
  | 'imapSwitch'
  | 'issuedLogin'
  | 'providerRules';

export type TriedLogin = Pick<MailboxSettings, 'email' | 'host'> & {
  userName?: string | null;
  password?: string;
};

/** Servers answer all of these alike, so the hint is drawn from what was tried. */
export function loginHint({ email, host, userName, password = '' }: TriedLogin): LoginHint {
  const provider = providerOf(email, host);
  if (password !== password.trim()) return 'spaceInPassword';
  if (provider?.needs === 'issuedLogin') return 'issuedLogin';
  const isUsualName =
    provider?.userNames?.includes('localPart') && email.startsWith(`${userName}@`);
  if (userName && userName !== email && !isUsualName) {
    return userName.includes('@') || provider?.userNames ? 'userNameWrong' : 'userNameTooShort';
  }
  if (provider) return provider.needs ?? 'providerRules';
  return 'userNameNeeded';
}
