export const startup = {
  newerSchema: {
    title: 'This mail needs a newer app',
    body: 'A newer version of Mail Search saved the mail on this phone. Nothing was changed. Update the app, then open it again.',
  },
  inUse: {
    title: 'Mail Search is open in another tab',
    body: 'Only one tab can hold your mail at a time. Close the other one, then try again.',
  },
  damaged: {
    title: 'The mail on this phone is damaged',
    body: 'Your mail servers are not affected. If trying again does not help, erase the local copy and add your mailboxes again.',
  },
  storageFull: {
    title: 'This phone is out of space',
    body: 'Mail Search needs a little room to open your mail. Nothing was deleted. Free some space, then try again.',
  },
  failed: {
    title: 'Your mail could not be opened',
    body: 'Nothing was deleted. Check that the phone has free space, then try again.',
  },
  crashed: {
    title: 'Something went wrong',
    body: 'Your mail is safe. Try again to go back to it.',
  },
  erase: {
    action: 'Erase the local copy',
    question: 'Erase the local copy?',
    consequence:
      'Every mailbox, imported message, password and setting will be removed from this phone. Mail that is no longer on your servers will be lost.',
    confirm: 'Erase',
    failed: 'It could not be erased. Unlock the phone and try again.',
  },
  upkeep: {
    rebuilding: 'Improving search. You can search meanwhile.',
    rebuildingShare: 'Improving search: {{percent}}%. You can search meanwhile.',
    erasing: 'Clearing the last traces of deleted mail',
    rebuildingPaused: 'Improving search has paused.',
    erasingPaused: 'Traces of deleted mail are still on this phone.',
    needsRoom: 'Free some space, then reopen the app.',
    needsRestart: 'Reopen the app to carry on.',
  },
};
