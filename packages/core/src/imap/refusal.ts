import type { ImapFailure } from './imap-source';
import type { Status } from './response';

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
  words: /LOGINDISABLED|unsafe login|basic ?auth/i,
};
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
  greeting: [[OVER_QUOTA, LOGIN_DISABLED], 'serverBusy'],
  login: [[APP_PASSWORD, WRONG_LOGIN, OVER_QUOTA, LOGIN_DISABLED, BUSY], 'authFailed'],
  // The reply may repeat the folder's name, which can hold any of the later rules' words.
  examine: [[NO_SUCH_FOLDER, OVER_QUOTA, LOGIN_DISABLED, BUSY], 'folderMissing'],
  search: [[OVER_QUOTA], 'serverBusy'],
  goodbye: [[WRONG_LOGIN, OVER_QUOTA, BUSY], 'dropped'],
} satisfies Record<string, [Rule[], ImapFailure]>;

export type Step = keyof typeof STEPS;

function firstMatch(rules: Rule[], { code, text }: Status): ImapFailure | undefined {
  return rules.find(({ codes, words }) => codes.includes(code) || words?.test(text))?.failure;
}

export function classifyRefusal(step: Step, status: Status): ImapFailure {
  const [rules, otherwise] = STEPS[step];
  return firstMatch(rules, status) ?? otherwise;
}

/** Undefined when a refused FETCH may concern only some of its messages, as at Yahoo. */
export function classifyFetchRefusal(status: Status): ImapFailure | undefined {
  return status.result === 'BYE' && !isGoodbyeOverMessage(status)
    ? classifyRefusal('goodbye', status)
    : firstMatch([OVER_QUOTA, RATE_LIMITED], status);
}

/** Dovecot hangs up like this on reaching a message that it cannot read. */
export function isGoodbyeOverMessage({ text }: Status): boolean {
  return /FETCH failed|Internal error occurred/i.test(text);
}
