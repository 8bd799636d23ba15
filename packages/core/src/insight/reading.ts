import type { DayFact, Fact, MailContent, Span } from '../model';
import type { Cue } from './cues/find-cues';
import type { Passages } from './day-facts';
import { isPeriodic, isReplyOrForward } from './envelope';
import { namesOneTimeCode } from './facts/codes';
import { findTextFacts, type CodeFact } from './facts/text-facts';
import { footersOf } from './footers';
import { isWithin, lengthOfAll, passageOf, type Passage } from './passage';
import type { Steps } from './steps';

/** A mail with all that was found in its text. */
export interface Reading {
  mail: MailContent;
  subject: Passage;
  body: Passage;
  quoted: Span[];
  footers: Span[];
  /** The subject's first, each in order. */
  facts: Fact[];
  /** Those outside footers. */
  codes: CodeFact[];
  /** The body's, outside quoted text and footers. */
  ownCues: Cue[];
}

/** Days are asked for, because a stored mail has them already and they cost the most to find. */
export function* readingOf(
  mail: MailContent,
  quoted: Span[],
  daysOf: (passages: Passages) => DayFact[],
): Steps<Reading> {
  const subject = passageOf(mail.subject);
  const body = passageOf(mail.bodyText);
  yield;
  const days = daysOf({ subject, body });
  yield;
  const footers = footersOf(body, quoted);
  yield;
  const inSubject = findTextFacts(subject, 'subject', [], false);
  const inBody = findTextFacts(
    body,
    'body',
    quoted,
    inSubject.codes.length === 0 && namesOneTimeCode(subject),
  );
  yield;
  return {
    mail,
    subject,
    body,
    quoted,
    footers,
    facts: (days as Fact[])
      .concat(inSubject.facts, inBody.facts)
      .sort((a, b) => (a.field === b.field ? a.start - b.start : a.field === 'subject' ? -1 : 1)),
    codes: inSubject.codes.concat(inBody.codes.filter(({ start }) => !isWithin(footers, start))),
    ownCues: body.cues.filter(({ start }) => !isWithin(quoted, start) && !isWithin(footers, start)),
  };
}

/** A longer text is a report or a bulletin, whose words prove less. */
const LONGEST_BRIEF = 1000;

/** How much of the body is the writer's own. */
export function ownLength({ mail, quoted, footers }: Reading): number {
  return mail.bodyText.length - lengthOfAll(quoted) - lengthOfAll(footers);
}

export function isBrief(reading: Reading): boolean {
  return ownLength(reading) <= LONGEST_BRIEF;
}

/** A bill, a receipt or a booking, which says so in its subject. */
export function isRoutine(reading: Reading): boolean {
  return (
    !isReplyOrForward(reading.mail) &&
    (isPeriodic(reading) || reading.subject.cues.some(({ kind }) => kind === 'notice'))
  );
}
