import type { LoginHint, MailboxFailure, MailboxFormError } from '@mailsearch/core';

const invalid: Record<MailboxFormError, string> = {
  emailRequired: 'Enter your email address.',
  emailInvalid: 'That does not look like an email address. It goes like name@example.com.',
  oauthOnly:
    'Outlook, Hotmail and Microsoft 365 cannot be added: Microsoft accepts only its own sign-in page (OAuth), never a password. You can forward that mail to another address and add that one.',
  idCommandNeeded:
    '163.com and 126.com cannot be added: they open mail only for apps that identify themselves, which this one never does. You can forward that mail to another address and add that one.',
  passwordRequired: 'Enter your app password.',
  passwordNeededAgain: 'The server or login changed, so enter the password again.',
  hostRequired: "Enter the incoming (IMAP) server. Your provider's help pages name it.",
  hostInvalid: 'That does not look like a server name. It goes like imap.example.com.',
  portInvalid: 'A port is a number from 1 to 65535. It is usually 993.',
  folderRequired: 'Add at least one folder. Your inbox is called INBOX.',
  tooManyFolders: 'That is too many folders. Keep 50 or fewer.',
  controlCharacter: 'This has a line break or a hidden character in it. Please type it again.',
  tooLong: 'This is too long. Keep it to 255 characters.',
};

const failure: Record<MailboxFailure, string> = {
  authFailed: 'The server did not accept this password.',
  appPasswordNeeded:
    'This account needs an app password, not your usual one. Make one with your provider and enter it here.',
  passwordMissing: 'The saved password is no longer on this phone. Please enter it again.',
  passwordNeededAgain: invalid.passwordNeededAgain,
  loginDisabled:
    'This server takes no password on this connection. Turn TLS on; if it is on, the provider cannot be used.',
  exportRefused: 'The server for older mail refused the login. Try again later.',
  serverBusy: 'The server is busy. Wait a few minutes, then try again.',
  overQuota: 'Your provider has paused downloads for this account. Try again tomorrow.',
  hostNotFound: 'This server was not found. Check its spelling, and that you are online.',
  offline: 'You seem to be offline. Connect to the internet, then try again.',
  timeout: 'The server took too long to answer. Check your connection, the host and the port.',
  refused: 'The server does not answer on this port. Check the host and port; it is usually 993.',
  dropped: 'The connection was cut. Check your connection, then try again.',
  certificateUntrusted:
    "The server's certificate is not trusted, so your password was not sent. Check the phone's date, try another network, or ask your provider.",
  certificateWrongName:
    "The server's certificate is for another name, so your password was not sent. Use the exact host that your provider gives.",
  notTls: 'This port does not speak TLS. Use the IMAP port with TLS, usually 993.',
  notImap:
    'No IMAP server answers on this port. Check the port and TLS; it is usually 993 with TLS.',
  badResponse: "The server's reply could not be read. Check the host and port, then try again.",
  folderMissing:
    'The server has no folder named {{names}}, under any name that we know. Type the name that your provider’s webmail shows, or leave it out.',
  keychainUnavailable:
    'The keychain is unavailable, so nothing was saved. Unlock or restart your phone, then try again.',
  storageFull: 'This phone is out of space. Free some, then try again.',
  storageDamaged:
    'The mail on this phone is damaged. Delete all local data in Settings, then add your mailboxes again.',
  storageFailed: 'Saving on this phone failed. Please try again.',
  unexpected: 'Something unexpected went wrong. Please try again.',
  alreadyAdded: 'This address is already added. You can edit it in Settings.',
  loginAlreadyAdded:
    'This login is already added, under the address {{names}}. Its mail is imported there.',
  mailboxGone: 'This mailbox was deleted. You can add it again in Settings.',
  cancelled: 'That was stopped before it finished. Please try again.',
};

const loginHint: Record<LoginHint, string> = {
  spaceInPassword:
    'The password begins or ends with a space. If that came with pasting, remove it.',
  userNameTooShort:
    'The user name “{{userName}}” may be too short: many servers want the whole address. Clear it to sign in with your address.',
  userNameWrong: 'Check the user name “{{userName}}”, or clear it to sign in with your address.',
  userNameNeeded:
    'Check the password; some providers need an app password. Some servers also want a short user name, such as “{{localPart}}”: enter it under Server and folders.',
  appPassword: '{{provider}} needs an app password, not your usual one. Check the address too.',
  imapSwitch:
    '{{provider}} also refuses the right password while IMAP access is off. Turn it on in your mail settings on the web.',
  issuedLogin:
    '{{provider}} takes only the IMAP user name and password from its mail settings. The user name goes under Server and folders.',
  providerRules:
    'Check the password and the address. {{provider}} may need a password made for mail apps, or access for them turned on.',
};

export const mailbox = {
  add: 'Add mailbox',
  edit: 'Edit mailbox',
  next: 'Next',
  import: 'Import mail',
  signingIn: 'Signing in…',
  promise:
    'Your mail is only read: nothing is deleted or marked as read. What is imported stays on this phone.',
  gone: 'No such mailbox',
  lastProblem: 'The last import had a problem',
  quoted: '“{{name}}”',
  serverSaid: 'The server said: “{{words}}”',
  address: {
    title: 'Which mail shall we search?',
    body: 'Start with the address. For well-known providers, we fill in the server for you.',
    label: 'Email address',
    known: 'We know the server settings for {{provider}}.',
  },
  password: {
    title: 'Now your app password',
    label: 'App password',
    hint: "It is kept in this phone's keychain.",
    keepHint: 'Leave it blank to keep the saved one.',
    goesTo: 'Your password goes to {{host}}',
    goesOpenlyTo: 'Your password goes unencrypted to {{host}}',
  },
  server: {
    title: 'Server and folders',
    blank: 'Tell us where your mail is kept',
    cleared: 'This address has another domain, so the server, folders and password were cleared.',
    keep: 'Keep using {{host}}',
    host: 'IMAP host',
    hostHint: "Your provider's help pages call it the incoming server.",
    port: 'Port',
    userName: 'User name (optional)',
    userNameHint: 'Only if you sign in with something other than your address.',
  },
  tls: {
    title: 'Use TLS',
    on: 'Encrypts the connection',
    off: 'Off: others on the network can read your password and mail',
    question: 'Turn off TLS?',
    risk: 'Your password and all of your mail would travel unencrypted, and anyone on the same network could read them. Only do this for a server on a network that you trust.',
    turnOff: 'Turn off TLS',
    keep: 'Keep TLS on',
  },
  folders: {
    title: 'Folders to import',
    another: 'Another folder',
    hint: 'Type its name as your mail app shows it. We find the server’s own name for it.',
    add: 'Add folder',
    remove: 'Remove {{name}}',
    sent: 'Include sent mail',
    archive: 'Include archived mail',
    allMail: 'Imports Gmail’s All Mail',
    allMailHidden: 'In Gmail’s label settings, turn on “Show in IMAP” for All Mail.',
  },
  offer: {
    title: 'Search more than your inbox?',
    body: 'One tap imports more of {{email}}.',
    sent: 'Add Sent',
    archive: 'Add Archive',
    seeking: 'Looking…',
    missing: 'The server has none under the usual names. You can type its name in Settings.',
    failed: 'The folder was not added',
  },
  removal: {
    account: {
      title: 'Switch to another account?',
      body: 'This login does not show the same mail. The mail imported for {{email}} will be removed from this phone, and the import starts afresh. Nothing changes on the server.',
    },
    folders: {
      title: 'Remove imported mail?',
      body: 'The mail from {{removed}} will be removed from this phone, and only {{kept}} will be imported. Nothing changes on the server.',
    },
    confirm: 'Remove and import',
  },
  delete: {
    damaged:
      'The mail on this phone is damaged, so this mailbox can only be deleted with all the rest.',
    title: 'Delete mailbox',
    description: 'From this phone only',
    question: 'Delete this mailbox?',
    consequence:
      '{{email}}, its {{messages}} and its password will be removed from this phone. Nothing changes on the server.',
    done: 'Mailbox deleted',
  },
  invalid,
  failure,
  loginHint,
};
