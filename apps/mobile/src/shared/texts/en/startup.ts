export const startup = {
  newerSchema: {
    title: 'This mail needs a newer app',
    body: 'A newer version of Mail Search saved the mail on this phone. Nothing was changed. Update the app, then open it again.',
  },
  inUse: {
    title: 'Mail Search is open in another tab',
    body: 'Only one tab can hold your mail at a time. Close the other one, then try again.',
  },
  failed: {
    title: 'Your mail could not be opened',
    body: 'Nothing was deleted. Check that the phone has free space, then try again.',
  },
  crashed: {
    title: 'Something went wrong',
    body: 'Your mail is safe. Try again to go back to it.',
  },
};
