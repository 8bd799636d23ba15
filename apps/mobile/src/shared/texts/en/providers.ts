const PASTE_HERE = 'Copy the password that it shows, and paste it here.';

export const providers = {
  unknown:
    'Some providers need an app password: one made just for this app, in your account’s security settings. If yours has none, use your usual password.',
  cannotOpen: 'The page did not open. You can find it at {{url}}',
  gmail: {
    name: 'Gmail',
    title: 'Get an app password from Google',
    first: 'Turn on 2-Step Verification for your Google Account.',
    second: 'Open App passwords and create one named “Mail Search”.',
    third: 'Copy the 16 letters and paste them here. Spaces are fine.',
    link: 'Open Google’s page',
  },
  icloud: {
    name: 'iCloud',
    title: 'Get an app password from Apple',
    first: 'Sign in to your Apple Account and open Sign-In and Security.',
    second: 'Choose App-Specific Passwords and create one.',
    third: 'Copy it with its hyphens, and paste it here.',
    link: 'Open Apple’s page',
  },
  yahoo: {
    name: 'Yahoo Mail',
    title: 'Get an app password from Yahoo',
    first: 'Sign in to Yahoo and open Account Security.',
    second: 'Create an app password named “Mail Search”.',
    third: PASTE_HERE,
    link: 'Open Yahoo’s page',
  },
  yahooJapan: {
    name: 'Yahoo! JAPAN Mail',
    title: 'Allow IMAP in Yahoo! JAPAN Mail',
    first: 'Open Yahoo! Mail in a browser and go to its settings.',
    second: 'Under IMAP/POP/SMTP access, turn IMAP on.',
    third: 'Enter the password of your Yahoo! JAPAN ID here.',
    link: 'Open Yahoo! Mail',
  },
  aol: {
    name: 'AOL Mail',
    title: 'Get an app password from AOL',
    first: 'Sign in to AOL and open Account Security.',
    second: 'Generate an app password named “Mail Search”.',
    third: PASTE_HERE,
    link: 'Open AOL’s page',
  },
  fastmail: {
    name: 'Fastmail',
    title: 'Get an app password from Fastmail',
    first: 'Open Privacy & Security in Settings. The Basic plan has no IMAP.',
    second: 'Create an app password with access to IMAP.',
    third: PASTE_HERE,
    link: 'Open Fastmail’s page',
  },
};
