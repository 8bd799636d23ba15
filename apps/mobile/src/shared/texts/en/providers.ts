const PASTE_ABOVE = 'Copy the password that it shows, and paste it above.';

export const providers = {
  unknown:
    'Some providers need an app password: one made just for this app, in your account’s security settings. If yours has none, use your usual password.',
  imapSwitch:
    'First turn on IMAP access in your {{provider}} settings on the web. Some plans have none.',
  issuedLogin:
    'First get an IMAP user name and password from your {{provider}} mail settings. Enter the password above, and the user name below.',
  cannotOpen: 'The page did not open. You can find it at {{url}}',
  gmail: {
    title: 'Get an app password from Google',
    first: 'Turn on 2-Step Verification for your Google Account.',
    second: 'Open App passwords and create one named “Mail Search”.',
    third: 'Copy the 16 letters and paste them above. Spaces are fine.',
    link: 'Open Google’s page',
  },
  icloud: {
    title: 'Get an app password from Apple',
    first: 'Sign in to your Apple Account and open Sign-In and Security.',
    second: 'Choose App-Specific Passwords and create one.',
    third: 'Copy it with its hyphens, and paste it above.',
    link: 'Open Apple’s page',
  },
  yahoo: {
    title: 'Get an app password from Yahoo',
    first: 'Sign in to Yahoo and open Account Security.',
    second: 'Create an app password named “Mail Search”.',
    third: PASTE_ABOVE,
    link: 'Open Yahoo’s page',
  },
  yahooJapan: {
    title: 'Allow IMAP in Yahoo! JAPAN Mail',
    first: 'Open Yahoo! Mail in a browser and go to its settings.',
    second: 'Under IMAP/POP/SMTP access, turn IMAP on.',
    third: 'Enter the password of your Yahoo! JAPAN ID above.',
    link: 'Open Yahoo! Mail',
  },
  aol: {
    title: 'Get an app password from AOL',
    first: 'Sign in to AOL and open Account Security.',
    second: 'Generate an app password named “Mail Search”.',
    third: PASTE_ABOVE,
    link: 'Open AOL’s page',
  },
  fastmail: {
    title: 'Get an app password from Fastmail',
    first: 'Open Privacy & Security in Settings. The Basic plan has no IMAP.',
    second: 'Create an app password with access to IMAP.',
    third: PASTE_ABOVE,
    link: 'Open Fastmail’s page',
  },
};
