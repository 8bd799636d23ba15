import type { Invitation, MailContent } from '../../model';
import { sliceWhole } from '../../text/characters';
import { htmlToText } from '../html/html-to-text';
import { MAX_CALENDAR_EVENTS } from '../limits';
import { toBodyText, toLine } from '../stored-text';
import {
  childrenOf,
  DAY_MS,
  parseCalendar,
  textOf,
  readTimes,
  type Component,
  type Ical,
} from './components';
import { createRepeat } from './repetition';
import { expandSeries, isCancelled, placeTime, type EventTime } from './series';
import { describeTimes, wordingFor } from './wording';
import { readZones, type MomentOf } from './zones';

export type InvitedMail = Pick<MailContent, 'subject' | 'receivedAt' | 'bodyText'>;
export type InvitedText = Pick<MailContent, 'bodyText' | 'invitation'>;

/** What a guest sends back. It repeats the event, but makes no plan (RFC 5546, 1.4). */
const GUEST_METHODS = ['REPLY', 'COUNTER', 'DECLINECOUNTER', 'REFRESH'];
const ISO_LENGTHS = { moment: 24, local: 19, day: 10 };
const MAX_LINE_LENGTH = 1000;
const MAX_COMPARED_PARAGRAPHS = 50;
const COMPARED_LENGTH = 60;

/**
 * Joins a calendar part to its mail's text. The title, time and place go first, where nothing
 * takes them for a quotation or a footer.
 */
export async function readInvitation(
  calendarText: string,
  mail: InvitedMail,
): Promise<InvitedText> {
  // Few mails need these, and the app's start does not.
  const [{ default: ical }, { findIana }] = await Promise.all([
    import('ical.js'),
    import('windows-iana'),
  ]);
  const calendar = parseCalendar(ical, calendarText);
  if (!calendar) return { bodyText: mail.bodyText, invitation: null };
  const repeat = createRepeat(ical);
  const momentOf = readZones(calendar, createRepeat(ical), (name) => findIana(name, '001'));
  const method = textOf(calendar, 'method').toUpperCase();
  const isFromGuest = GUEST_METHODS.includes(method);

  const heads: string[] = [];
  const notes: string[] = [];
  let invitation: Invitation | null = null;
  for (const { event, edits } of groupEvents(calendar)) {
    const [title = '', place] = ['summary', 'location'].map((name) => toLine(textOf(event, name)));
    notes.push(plainNote(textOf(event, isFromGuest ? 'comment' : 'description')));
    if (isFromGuest) {
      if (!mail.bodyText) heads.push(title);
      continue;
    }
    const wording = wordingFor(mail.subject + title);
    const cancelled = method === 'CANCEL' || isCancelled(event);
    const series = expandSeries(event, cancelled ? [] : edits, Date.parse(mail.receivedAt), {
      repeat,
      momentOf,
    });
    const times = describeTimes(series, durationOf(ical, event, momentOf), wording);
    const titleLine = joined(
      [cancelled && wording.cancelled, sliceWhole(title, 0, MAX_LINE_LENGTH)],
      ': ',
    );
    const timeLine = times && `${wording.when}: ${times}`;
    const head = joined([titleLine, timeLine, place && `${wording.where}: ${place}`], '\n');
    if (heads.length === 0 && timeLine) {
      const start = titleLine ? titleLine.length + 1 : 0;
      const [occurrence] = readTimes(event, 'recurrence-id');
      invitation = {
        uid: toLine(textOf(event, 'uid')),
        sequence: Number(textOf(event, 'sequence')) || 0,
        cancelled,
        starts: series.starts.map(toIso),
        when: { start, end: start + timeLine.length },
        ...(occurrence && { occurrence: toIso(placeTime(occurrence, momentOf)) }),
      };
    }
    heads.push(head);
  }
  const note = unsaidPart(toBodyText(joined(notes, '\n\n')), mail.bodyText);
  return { bodyText: joined([...heads, mail.bodyText, note], '\n\n'), invitation };
}

/** Each event with the edits of its single occurrences. An edit that comes alone is an event. */
function groupEvents(calendar: Component): { event: Component; edits: Component[] }[] {
  const byUid = new Map<string, Component[]>();
  childrenOf(calendar, 'vevent').forEach((event, index) => {
    const uid = textOf(event, 'uid') || `${index}`;
    const group = byUid.get(uid);
    if (group) group.push(event);
    else byUid.set(uid, [event]);
  });
  return [...byUid.values()].slice(0, MAX_CALENDAR_EVENTS).map((group) => {
    const event = group.find((it) => !textOf(it, 'recurrence-id')) ?? group[0]!;
    return { event, edits: group.filter((it) => it !== event) };
  });
}

/** In milliseconds; 0 where the event gives none that can be true. */
function durationOf(ical: Ical, event: Component, momentOf: MomentOf): number {
  const [start, end] = ['dtstart', 'dtend'].map((name) => readTimes(event, name)[0]);
  const written = textOf(event, 'duration');
  let ms = 0;
  if (start && end) ms = placeTime(end, momentOf).ms - placeTime(start, momentOf).ms;
  else if (/^P(?:\d+[WD])*(?:T(?:\d+[HMS])+)?$/.test(written) && written !== 'P') {
    ms = ical.Duration.fromString(written).toSeconds() * 1000;
  }
  return ms > 0 && ms <= 366 * DAY_MS ? ms : 0;
}

/** Google Calendar keeps a formatted note as HTML. */
function plainNote(note: string): string {
  return /<\/(?:a|b|i|p|u|li|span|div)>|<br ?\/?>/i.test(note)
    ? htmlToText(note.replaceAll('\n', '<br>'))
    : note;
}

/** Calendar programs mostly repeat the note in the mail's text, with other line breaks. */
function unsaidPart(note: string, bodyText: string): string {
  const squeeze = (text: string): string => text.replace(/\s+/g, '');
  const said = squeeze(bodyText);
  return note
    .replace(/^[-:~_]{10,}$/gm, '')
    .split(/\n{2,}/)
    .filter(
      (paragraph, index) =>
        index >= MAX_COMPARED_PARAGRAPHS ||
        !said.includes(squeeze(paragraph).slice(-COMPARED_LENGTH)),
    )
    .join('\n\n')
    .trim();
}

function toIso({ kind, ms }: EventTime): string {
  return new Date(ms).toISOString().slice(0, ISO_LENGTHS[kind]);
}

function joined(texts: (string | false | undefined)[], separator: string): string {
  return texts.filter(Boolean).join(separator);
}
