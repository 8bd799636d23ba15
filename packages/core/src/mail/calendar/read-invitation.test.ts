import { propertyRuns } from '@mailsearch/testkit/property-runs';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { MAX_STARTS } from '../limits';
import { readInvitation } from './read-invitation';

beforeAll(() => void vi.stubEnv('TZ', 'Asia/Tokyo'));
afterAll(() => void vi.unstubAllEnvs());

const block = (name: string, ...lines: string[]) =>
  [`BEGIN:${name}`, ...lines, `END:${name}`].join('\n');
const event = (...lines: string[]) => block('VEVENT', 'UID:1@example.com', ...lines);
const read = (lines: string[], bodyText = '', subject = '') =>
  readInvitation(block('VCALENDAR', ...lines), {
    subject,
    bodyText,
    receivedAt: '2026-03-01T00:00:00.000Z',
  });
const startsOf = async (...lines: string[]) =>
  (await read(lines)).invitation?.starts.map((start) => start.replace(':00.000Z', 'Z'));

/** As Outlook writes a zone. */
const EASTERN = block(
  'VTIMEZONE',
  'TZID:Our zone',
  block(
    'STANDARD',
    'DTSTART:16010101T020000',
    'TZOFFSETTO:-0500',
    'RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11',
  ),
  block(
    'DAYLIGHT',
    'DTSTART:16010101T020000',
    'TZOFFSETTO:-0400',
    'RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3',
  ),
);
const MONDAY = 'DTSTART:20260302T100000Z';

describe('the text', () => {
  it('gives the title, time and place first, and the note last', async () => {
    const { bodyText, invitation } = await read(
      [
        event(
          MONDAY,
          'DURATION:PT90M',
          'SEQUENCE:2',
          'SUMMARY:Choir',
          'LOCATION;LANGUAGE=en:Hall\\, up',
          ' stairs',
          'DESCRIPTION:Bring\\nmusic',
          block('VALARM', 'DESCRIPTION:Reminder'),
        ),
      ],
      'Hello',
    );
    const when = 'When: Mon 2 Mar 2026, 19:00–20:30 (UTC+9)';
    expect(bodyText).toBe(`Choir\n${when}\nWhere: Hall, upstairs\n\nHello\n\nBring\nmusic`);
    expect(invitation).toEqual({
      uid: '1@example.com',
      sequence: 2,
      cancelled: false,
      starts: ['2026-03-02T10:00:00.000Z'],
      when: { start: 6, end: 6 + when.length },
    });
  });

  it('is Japanese in Japanese mail', async () => {
    const { bodyText } = await read([
      event(MONDAY, 'SUMMARY:合唱', 'LOCATION:公民館', 'RRULE:FREQ=WEEKLY;COUNT=3'),
    ]);
    expect(bodyText).toBe(
      '合唱\n日時: 2026年3月2日(月) 19:00 (UTC+9)、2026年3月16日(月)まで毎週\n場所: 公民館',
    );
  });

  it.each([
    [['DTSTART;VALUE=DATE:20260302', 'DTEND;VALUE=DATE:20260303'], 'Mon 2 Mar 2026'],
    [['DTSTART:20260302', 'DTEND:20260305'], 'Mon 2 Mar 2026 – Wed 4 Mar 2026'],
    [
      ['DTSTART:20260302T090000', 'DTEND:20260303T100000'],
      'Mon 2 Mar 2026, 09:00 – Tue 3 Mar 2026, 10:00',
    ],
    [
      ['DTSTART:20260302T090000', 'RRULE:FREQ=WEEKLY;INTERVAL=2'],
      'Mon 2 Mar 2026, 09:00, every 2 weeks',
    ],
  ])('words %j', async (lines, when) => {
    expect((await read([event(...lines)])).bodyText).toBe(`When: ${when}`);
  });

  it('does not repeat a note that the mail has', async () => {
    const { bodyText } = await read(
      [event('DESCRIPTION:Bring your music.\\n\\nDoor code 12')],
      'Bring your\nmusic.',
    );
    expect(bodyText).toBe('Bring your\nmusic.\n\nDoor code 12');
  });

  it('reads a note that is HTML', async () => {
    const { bodyText } = await read([event('DESCRIPTION:<b>Tea</b> &amp\\; cake<br>at four')]);
    expect(bodyText).toBe('Tea & cake\nat four');
  });

  it('writes out further events', async () => {
    const back = block('VEVENT', 'UID:2', 'SUMMARY:Back', 'DTSTART;VALUE=DATE:20260309');
    const { bodyText, invitation } = await read([event(MONDAY, 'SUMMARY:Out'), back]);
    expect(bodyText).toContain('\n\nBack\nWhen: Mon 9 Mar 2026');
    expect(invitation.starts).toHaveLength(1);
  });
});

describe('methods', () => {
  it.each([
    [['METHOD:CANCEL', event(MONDAY, 'SUMMARY:Choir')]],
    [[event(MONDAY, 'SUMMARY:Choir', 'STATUS:CANCELLED')]],
  ])('marks a cancellation (%#)', async (lines) => {
    const { bodyText, invitation } = await read(lines);
    expect(invitation).toMatchObject({ cancelled: true, starts: ['2026-03-02T10:00:00.000Z'] });
    expect(bodyText).toMatch(/^Cancelled: Choir\n/);
    expect(bodyText.slice(invitation.when.start, invitation.when.end)).toMatch(/^When: .*\)$/);
  });

  it('says which occurrence a lone edit is about', async () => {
    const { invitation } = await read([event(MONDAY, 'RECURRENCE-ID:20260303T100000Z')]);
    expect(invitation.occurrence).toBe('2026-03-03T10:00:00.000Z');
  });

  it('makes no plan of a reply', async () => {
    expect(await read(['METHOD:REPLY', event(MONDAY, 'SUMMARY:Choir', 'COMMENT:Sorry')])).toEqual({
      bodyText: 'Choir\n\nSorry',
      invitation: null,
    });
  });
});

describe('zones', () => {
  it.each(['Our zone', 'America/New_York', '"Eastern Standard Time"'])(
    'follows daylight saving in %s',
    async (zone) => {
      const weekly = event(`DTSTART;TZID=${zone}:20260302T000000`, 'RRULE:FREQ=WEEKLY;COUNT=2');
      expect(await startsOf(EASTERN, weekly)).toEqual(['2026-03-02T05:00Z', '2026-03-09T04:00Z']);
    },
  );

  it('keeps its zone when a rule never comes true', async () => {
    const never = 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30';
    expect(await startsOf(EASTERN, event('DTSTART;TZID=Our zone:20261201T090000', never))).toEqual([
      '2026-12-01T14:00Z',
    ]);
  });

  it('takes a quoted name with a colon', async () => {
    const zone = EASTERN.replace('Our zone', '(UTC-05:00) Eastern');
    expect(
      await startsOf(zone, event('DTSTART;TZID="(UTC-05:00) Eastern":20261201T090000')),
    ).toEqual(['2026-12-01T14:00Z']);
  });

  it('knows a zone that gave up daylight saving', async () => {
    const zone = EASTERN.replace('16010101', '20001105')
      .replace('16010101', '20000312')
      .replace('BYMONTH=11', '$&;UNTIL=20191103T060000Z')
      .replace('BYMONTH=3', '$&;UNTIL=20190310T070000Z');
    expect(await startsOf(zone, event('DTSTART;TZID=Our zone:20260701T090000'))).toEqual([
      '2026-07-01T14:00Z',
    ]);
  });

  it.each([
    ['DTSTART:20260302T090000', '2026-03-02T09:00:00'],
    ['DTSTART;TZID=Nowhere:20260302T090000', '2026-03-02T09:00:00'],
    ['DTSTART;VALUE=DATE:20260302', '2026-03-02'],
  ])('leaves %s as it is', async (line, start) => {
    expect(await startsOf(event(line))).toEqual([start]);
  });
});

describe('repetition', () => {
  const days = (starts: string[]) => starts.map((start) => start.slice(5, 10)).join(' ');

  it.each([
    [['RRULE:FREQ=DAILY;UNTIL=20260304T100000Z'], '03-02 03-03 03-04'],
    [['RRULE:FREQ=DAILY;UNTIL=20260304T095959Z'], '03-02 03-03'],
    [['RRULE:FREQ=DAILY;UNTIL=20260303'], '03-02 03-03'],
    [['RRULE:FREQ=WEEKLY;BYDAY=MO,TH;WKST=SU;COUNT=3'], '03-02 03-05 03-09'],
    [['RRULE:FREQ=MONTHLY;BYDAY=1MO;COUNT=3'], '03-02 04-06 05-04'],
    [['RRULE:FREQ=DAILY;COUNT=4', 'EXDATE:20260302T100000Z,20260304T100000Z'], '03-03 03-05'],
    [['RRULE:FREQ=DAILY;COUNT=3', 'EXDATE;VALUE=DATE:20260303'], '03-02 03-04'],
    [['RDATE:20260310T100000Z'], '03-02 03-10'],
    [['RRULE:FREQ=SECONDLY'], '03-02'],
    [['RRULE:FREQ=WEEKLY;BYDAY=someday'], '03-02'],
    [['RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'], '03-02'],
    [['RRULE:FREQ=DAILY;INTERVAL=99999999999'], '03-02'],
  ])('expands %j', async (lines, expected) => {
    expect(days(await startsOf(event(MONDAY, ...lines)))).toBe(expected);
  });

  it('moves and cancels single occurrences', async () => {
    const starts = await startsOf(
      event('RECURRENCE-ID:20260303T100000Z', 'DTSTART:20260307T100000Z'),
      event(MONDAY, 'RRULE:FREQ=DAILY;COUNT=4'),
      event('RECURRENCE-ID:20260304T100000Z', 'DTSTART:20260304T100000Z', 'STATUS:CANCELLED'),
    );
    expect(days(starts)).toBe('03-02 03-05 03-07');
  });

  it('keeps the times around the mail of an old and endless series', async () => {
    const starts = await startsOf(event('DTSTART:20160302T100000Z', 'RRULE:FREQ=DAILY'));
    expect([starts[0], starts.length]).toEqual(['2026-01-29T10:00Z', MAX_STARTS]);
  });
});

describe('damage', () => {
  it('reads past a stray line, up to a cut', async () => {
    const text = `Hello\nBEGIN:VCALENDAR\nBEGIN:VEVENT\nstray\n${MONDAY}\nDESCRIPTION:Bri`;
    const mail = { subject: '', bodyText: '', receivedAt: '2026-03-01T00:00:00.000Z' };
    expect((await readInvitation(text, mail)).bodyText).toMatch(/^When: Mon 2 Mar.*\n\nBri$/);
  });

  it('reads any jumble of lines, and its time line is where it says', async () => {
    const rulePart = fc.constantFrom(
      ...'INTERVAL=7 COUNT=5 BYDAY=5MO BYDAY=-1FR,TU BYMONTH=2 BYMONTHDAY=31 BYYEARDAY=366 BYWEEKNO=53 BYSETPOS=9 BYHOUR=1,2 UNTIL=x'.split(
        ' ',
      ),
    );
    const rule = fc
      .tuple(
        fc.constantFrom('DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'),
        fc.array(rulePart, { maxLength: 3 }),
      )
      .map(([frequency, parts]) => [`RRULE:FREQ=${frequency}`, ...parts].join(';'));
    const odd = fc.constantFrom(
      ...EASTERN.split('\n'),
      'BEGIN:VEVENT',
      'END:VEVENT',
      'BEGIN;X=":',
      'DTSTART;TZID=Our zone:20260131T000000',
      'DTSTART:99999999T999999',
      'DTSTART:90001231T999999',
      'DTEND:1',
      'DURATION:P',
      'DURATION:PT',
      'SUMMARY:a\\nb',
      'RDATE;VALUE=PERIOD:20260401T100000Z/PT1H',
      'EXDATE:',
      'RRULE:',
      'RRULE;VALUE=TEXT:x',
      'RECURRENCE-ID:20260302T100000Z',
      'SEQUENCE:x',
      'SUMMARY;VALUE=RECUR:FREQ=DAILY',
    );
    const property = fc.asyncProperty(
      fc.array(fc.oneof(rule, odd), { maxLength: 8 }),
      async (lines) => {
        const { bodyText, invitation } = await read([EASTERN, event(...lines, MONDAY)]);
        if (!invitation) return;
        expect(invitation.starts.length).toBeLessThanOrEqual(MAX_STARTS);
        expect(bodyText.slice(invitation.when.start, invitation.when.end)).toMatch(/^When: .*$/);
      },
    );
    await fc.assert(property, propertyRuns(150));
  });
});
