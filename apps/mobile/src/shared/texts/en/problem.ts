import type { ImportFailure } from '@mailsearch/core';

export const problem = {
  hostNotFound: 'The mail server could not be found. Check your connection.',
  offline: 'There was no network connection.',
  refused: 'The mail server could not be reached.',
  timeout: 'The mail server took too long to answer.',
  dropped: 'The connection to the mail server was lost.',
  certificateUntrusted: 'The server’s certificate is not trusted, so your password was not sent.',
  certificateWrongName:
    'The server’s certificate is for another name, so your password was not sent.',
  notTls: 'The server does not use TLS on this port. Check the server settings.',
  notImap: 'No IMAP server answered. Check the host and port.',
  loginDisabled: 'The server takes no password on this connection. Check that TLS is on.',
  authFailed: 'The server refused the login. Enter the app password again.',
  appPasswordNeeded: 'This provider needs an app password in place of your normal one.',
  passwordMissing: 'The password is no longer in the keychain. Enter it again.',
  keychainUnavailable: 'The keychain could not be read. Unlock the phone and try again.',
  exportRefused: 'The server for older mail refused the login. Try again later.',
  serverBusy: 'The mail server is busy. Try again in a few minutes.',
  overQuota: 'The provider’s download limit was reached. Try again later.',
  folderMissing: 'The server has no such folder.',
  badResponse: 'The mail server sent something that could not be read.',
  cancelled: 'The import was interrupted.',
  storageFull: 'Free some space on this phone, then pull down to carry on. Search still works.',
  storageDamaged:
    'The mail on this phone is damaged. Delete all local data in Settings, then add your mailboxes again.',
  storageFailed: 'Mail could not be saved on this phone.',
  unexpected: 'Something unexpected went wrong. Please try again.',
} satisfies Record<ImportFailure, string>;
