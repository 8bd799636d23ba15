import { ImapError, type ImapFailure } from './imap-source';
import type { Status } from './response';
import { presentServerText } from './server-text';

interface Rule {
  failure: ImapFailure;
  /** Response codes, mostly of RFC 5530. */
  codes: string[];
  /** For servers that give no code, or `[ALERT]` for everything, as Gmail does. */
  words?: RegExp;
}

const OVER_QUOTA: Rule = {
  failure: 'overQuota',
  codes: ['OVERQUOTA', 'THROTTLED'],
  words: /throttled|bandwidth/i,
};
const RATE_LIMITED: Rule = { failure: 'serverBusy', codes: ['LIMIT'] };
const BUSY: Rule = {
  failure: 'serverBusy',
  codes: ['UNAVAILABLE', 'INUSE', 'LIMIT', 'SERVERBUG'],
  words:
    /too many|maximum number|(?:too|server(?: is)?) busy|try (?:again )?later|temporar|unavailable|(?:system|internal) error/i,
};
const APP_PASSWORD: Rule = {
  failure: 'appPasswordNeeded',
  codes: [],
  words: /\bapp(?:lication)?(?:[- ]specific)?[- ]password/i,
};
const LOGIN_DISABLED: Rule = {
  failure: 'loginDisabled',
  codes: ['PRIVACYREQUIRED'],
  words: /unsafe login|basic ?auth/i,
};
const NO_PASSWORDS: Rule = { failure: 'loginDisabled', codes: [], words: /\bLOGINDISABLED\b/i };
const WRONG_LOGIN: Rule = {
  failure: 'authFailed',
  codes: ['AUTHENTICATIONFAILED', 'AUTHORIZATIONFAILED', 'EXPIRED'],
};
const NO_SUCH_FOLDER: Rule = {
  failure: 'folderMissing',
  codes: ['NONEXISTENT', 'NOPERM', 'CANNOT'],
  words: /(?:not|n't) exist|no such|unknown (?:mailbox|folder)|not found/i,
};

/** For each step: the rules in order, and what a refusal means when none fits. */
const STEPS = {
  login: [[APP_PASSWORD, WRONG_LOGIN, OVER_QUOTA, LOGIN_DISABLED, BUSY], 'authFailed'],
  // The reply may repeat the folder's name, which can hold any of the later rules' words.
  examine: [[NO_SUCH_FOLDER, OVER_QUOTA, LOGIN_DISABLED, BUSY], 'folderMissing'],
  search: [[OVER_QUOTA], 'serverBusy'],
  goodbye: [[WRONG_LOGIN, OVER_QUOTA, BUSY], 'dropped'],
} satisfies Record<string, [Rule[], ImapFailure]>;

type Step = keyof typeof STEPS;

/** Each throws the `ImapError` that a status stands for, unless the session's work can go on. */
export interface Refusals {
  check(step: Step, status: Status): void;
  checkGreeting(greeting: Status): void;
  /** Lets a refusal pass that may concern only some of the messages, as at Yahoo. */
  checkFetch(status: Status): void;
}

function firstMatch(rules: Rule[], { code, text }: Status): ImapFailure | undefined {
  return rules.find(({ codes, words }) => codes.includes(code) || words?.test(text))?.failure;
}

/** Takes the password only to keep it out of the errors. */
export function createRefusals(password: string): Refusals {
  function refuse(status: Status, rules: Rule[], otherwise?: ImapFailure): void {
    const failure = firstMatch(rules, status) ?? otherwise;
    if (failure) throw new ImapError(failure, presentServerText(status.text, password));
  }

  function check(step: Step, status: Status): void {
    const [rules, otherwise] = STEPS[status.result === 'BYE' ? 'goodbye' : step];
    if (status.result !== 'OK') refuse(status, rules, otherwise);
  }

  return {
    check,
    checkGreeting(greeting) {
      if (greeting.result === 'OK') refuse(greeting, [NO_PASSWORDS]);
      else refuse(greeting, [OVER_QUOTA], 'serverBusy');
    },
    checkFetch(status) {
      if (status.result === 'BYE' && !isGoodbyeOverMessage(status)) check('goodbye', status);
      else refuse(status, [OVER_QUOTA, RATE_LIMITED]);
    },
  };
}

/** Dovecot hangs up like this on reaching a message that it cannot read. */
export function isGoodbyeOverMessage({ text }: Status): boolean {
  return /FETCH failed|Internal error occurred/i.test(text);
}
