import type { ServerFailure, ServerFormError } from '@mailsearch/core';

const invalid: Record<ServerFormError, string> = {
  urlRequired: "Enter your server's URL.",
  urlInvalid: 'That does not look like a URL. It goes like https://example.com/answer.',
  urlNotHttps: 'The URL must start with https://, so that your mail is encrypted on the way.',
  urlHasLogin: 'Leave the login out of the URL, and use the bearer secret instead.',
  secretInvalid: 'A secret has only ASCII letters, digits and signs, 2,000 at most.',
  secretNeeded: 'The host changed, so enter the secret again, or remove it.',
};

const failure: Record<ServerFailure, string> = {
  unreachable:
    'The server could not be reached. Check the URL and its certificate. Redirects are not followed.',
  timeout: 'The server did not answer within 20 seconds. Check that it is running.',
  unauthorized: 'The server refused the request. Check the bearer secret.',
  badStatus: "The server answered with an error. Check the URL's path and the server's log.",
  badReply: "The server's reply could not be read. Check what it sends back.",
  keychainUnavailable: 'The keychain is unavailable. Unlock or restart your phone, then try again.',
  secretMissing: 'The saved secret is no longer on this phone. Please enter it again.',
};

export const server = {
  title: 'Server integration',
  warning: {
    title: 'Mail leaves this phone',
    body: 'While this is on, each question and excerpts from matching mail leave the phone for this server. Only use one that you run.',
  },
  enabled: 'Answer with my server',
  enabledDescription: 'Replaces on-device answers',
  url: 'Endpoint URL',
  urlHint: 'Only https addresses are accepted.',
  secret: 'Bearer secret (optional)',
  secretHint: "It is kept in this phone's keychain.",
  secretKept: 'A secret is saved. Leave this blank to keep it.',
  removeSecret: 'Remove the saved secret',
  test: 'Test',
  reached: 'Your server answered. The test sent no mail.',
  save: 'Save',
  savedOn: 'Saved. Your server now writes the answers.',
  savedOff: 'Saved. Server integration is off.',
  invalid,
  failure,
};
