import dayjs from 'dayjs';
import { dayOf } from '../dates/days';
import { findDates } from '../dates/find-dates';
import { MAX_DATES_PER_MAIL } from '../dates/limits';
import type { DayFact, Invitation, MailContent, Span } from '../model';
import type { Quoting } from '../text/quoting';
import { passageOf, type Passage } from './passage';

/** Ends the subject's sentence, so that no wording runs on into the body. */
const SUBJECT_END = '\n.\n';
const REPLY_OR_FORWARD = /^\s*(?:re|fwd?|返信|転送)\s?[:：]/i;
const LIVES_IN_UTC = /\.(?:uk|ie|pt|is)$/i;

/** What is known of a mail's text, and costly to work out twice. */
export type Passages = Record<DayFact['field'], Passage>;

function shifted({ start, end }: Span, by: number): Span {
  return { start: start + by, end: end + by };
}

/** Servers everywhere stamp their mail in UTC, so that zone says little about the writer's day. */
function writersOffset({ sentOffset, from }: MailContent): number | null {
  return sentOffset === 0 && !LIVES_IN_UTC.test(from.address) ? null : sentOffset;
}

/** Subject and body are read as one text: each helps to read the other's dates. */
function writtenDays(
  mail: MailContent,
  quoting: Quoting,
  locale: string,
  passages: Passages,
): DayFact[] {
  const { subject } = mail;
  const bodyStart = subject.length + SUBJECT_END.length;
  const quoted = quoting.quoted.map((span) => shifted(span, bodyStart));
  // A reply's subject was written for an earlier mail.
  if (REPLY_OR_FORWARD.test(subject)) quoted.unshift({ start: 0, end: subject.length });
  const headers = quoting.headers.map((span) => shifted(span, bodyStart));
  const dateWords = passages.body.dateWords?.map((offset) => offset + bodyStart);
  const dates = findDates(
    subject + SUBJECT_END + mail.bodyText,
    new Date(mail.receivedAt),
    { quoted, headers },
    {
      subjectEnd: subject.length,
      offset: writersOffset(mail),
      sender: mail.from.address,
      locale,
      plain: passages.subject.plain + SUBJECT_END + passages.body.plain,
      dateWords: dateWords && passages.subject.dateWords?.concat(dateWords),
    },
  );
  return dates.map((date) => {
    const isInBody = date.start >= bodyStart;
    const by = isInBody ? -bodyStart : 0;
    const { timeSpan } = date;
    return {
      kind: 'day',
      field: isInBody ? 'body' : 'subject',
      start: date.start + by,
      end: date.end + by,
      from: date.from,
      to: date.to,
      time: date.time,
      timeSpan: timeSpan && timeSpan.start >= bodyStart === isInBody ? shifted(timeSpan, by) : null,
      line: shifted(date.line, by),
      quoted: date.quoted,
      role: date.role,
    };
  });
}

/** Each start, in the device's zone, on the line that says when. `written` is that line's own date. */
function invitedDays({ starts, when, cancelled }: Invitation, written?: DayFact): DayFact[] {
  return starts.slice(0, MAX_DATES_PER_MAIL).map((start) => {
    const moment = dayjs(start);
    const day = dayOf(moment.toDate());
    return {
      kind: 'day',
      field: 'body',
      start: written?.start ?? when.start,
      end: written?.end ?? when.end,
      from: day,
      to: day,
      time: start.includes('T') ? moment.format('HH:mm') : null,
      timeSpan: written?.timeSpan ?? null,
      line: when,
      quoted: false,
      role: cancelled ? 'dropped' : 'plan',
    };
  });
}

/** The days that a mail names, the subject's first, each with what the mail says of it. */
export function findDays(
  mail: MailContent,
  quoting: Quoting,
  locale: string,
  passages: Passages = { subject: passageOf(mail.subject), body: passageOf(mail.bodyText) },
): DayFact[] {
  const written = writtenDays(mail, quoting, locale, passages);
  const { invitation } = mail;
  if (!invitation) return written;
  const { when, cancelled } = invitation;
  const isOnItsLine = ({ field, start }: DayFact): boolean =>
    field === 'body' && start >= when.start && start < when.end;
  const invited = invitedDays(invitation, written.find(isOnItsLine));
  // The subject and the note repeat the first start in the organiser's zone, which may be a day off.
  const first = dayjs(invited[0]?.from);
  const others = written
    .filter((day) => !isOnItsLine(day))
    .map((day): DayFact => {
      const isRepeat =
        day.role === 'plan' && Math.abs(first.diff(day.from, 'day')) <= (day.time ? 1 : 0);
      return isRepeat ? { ...day, role: cancelled ? 'dropped' : 'record' } : day;
    });
  const isBefore = ({ field, start }: DayFact): boolean =>
    field === 'subject' || start < when.start;
  return [...others.filter(isBefore), ...invited, ...others.filter((day) => !isBefore(day))];
}
