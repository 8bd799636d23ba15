export const form = {
  paste: 'Paste',
  nothingToPaste: 'There is nothing to paste. Copy it first, or type it.',
  show: 'Show what is typed',
  hide: 'Hide what is typed',
  delete: 'Delete',
  passwordsRemain: 'The passwords could not be removed. Unlock the phone, then try again.',
  deleteFailed: 'Deleting did not finish. Check that the phone has free space, then try again.',
  discard: {
    title: 'Discard what you typed?',
    body: 'It has not been saved yet.',
    confirm: 'Discard',
    stay: 'Keep editing',
  },
};
