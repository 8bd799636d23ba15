export const settings = {
  title: 'Settings',
  mailboxes: 'Mailboxes',
  addDescription: 'Gmail, iCloud, Yahoo or other IMAP',
  status: {
    idle: 'Ready',
    syncing: 'Importing…',
    error: 'Import failed',
    authFailed: 'Password needed',
  },
  synced: 'Last synced {{ago}}',
  neverSynced: 'First import not finished',
  answers: 'Answers',
  ai: {
    title: 'AI answers',
    available: 'Available on this phone',
    unchecked: 'Turn on to see whether this phone can',
    notSupported: 'Unavailable: this device has no on-device AI',
    unreachable:
      'Unavailable: the app cannot reach an AI on this phone. It cannot use Gemini Nano v4 yet',
    byServer: 'Your server answers while Server integration is on',
    turnedOff: "Unavailable: turn on AI in the phone's settings",
    downloading: 'Unavailable until the model has downloaded',
    consent:
      "With AI answers on, Google's on-device component may report usage metrics to Google, such as device details, identifiers and timings.",
  },
  serverOn: 'On',
  serverOff: 'Off · for advanced users',
  sample: {
    title: 'Sample data',
    mailbox: 'Sample mailbox',
    load: 'Load sample mail',
    loadDescription: '12 invented messages to try things on',
    remove: 'Remove sample mail',
    removeDescription: 'Your own mail stays',
  },
  deleteAll: {
    title: 'Delete all local data',
    description: 'Mail, passwords and settings',
    question: 'Delete all local data?',
    consequence:
      'Every mailbox, imported message, password and setting will be removed from this phone. Nothing changes on your mail servers.',
    done: 'All local data was deleted',
  },
  version: 'Mail Search {{version}}',
  readFailed: 'This could not be read from the phone. Restart the app if it keeps happening.',
  saveFailed: 'That was not saved. Check that the phone has free space, then try again.',
};
