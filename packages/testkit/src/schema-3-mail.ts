// The invented mail that fixtures/schema-3.db.gz was made from. Neither ever changes.
import { composeMail } from './compose-mail';
import type { DatedMail } from './test-mailbox';

/** A word that only Ben's mailbox holds. */
export const BENS_WORD = 'zqxjkvbwmarkr';

function dated(day: number, make: (date: Date) => Uint8Array): DatedMail {
  const date = new Date(Date.UTC(2025, 8, 1) + day * 86_400_000);
  return { raw: make(date), internalDate: date };
}

function composed(day: number, draft: Parameters<typeof composeMail>[0]): DatedMail {
  return dated(day, (date) => composeMail({ to: 'ann@home.example', ...draft, date }));
}

function written(day: number, header: string[], body: string[]): DatedMail {
  return dated(day, (date) =>
    Buffer.from([...header, `Date: ${date.toUTCString()}`, '', ...body, ''].join('\r\n')),
  );
}

const code = (digits: number): DatedMail =>
  composed(6, { subject: 'Your code', messageId: '<always@gate.example>', text: `Code ${digits}` });

const receipt = composed(1, {
  from: 'Harbour Books <Orders@Harbour.example>',
  subject: 'Your receipt',
  text: 'Thank you. The atlas ships on October 9.',
  attachments: [{ name: 'receipt.pdf' }],
});

const picnic = written(
  2,
  [
    'From: "Lee, Mo <club>" <mo@club.example>',
    'To: ann@home.example, Ben <ben@work.example>',
    'Cc: Priya Nair <priya@club.example>',
    'Subject: Re: Picnic',
    'Message-ID: <picnic-2@club.example>',
    'In-Reply-To: <picnic-1@home.example>',
  ],
  ['See you on October 12 at 11:00.', '', '> Shall we bring a hamper?'],
);

const invitation = written(
  3,
  [
    'From: dentist@smile.example',
    'Subject: Check-up',
    'Message-ID: <invitation@smile.example>',
    'Content-Type: text/calendar; method=REQUEST; charset=utf-8',
  ],
  [
    ...['BEGIN:VCALENDAR', 'VERSION:2.0', 'METHOD:REQUEST', 'BEGIN:VEVENT', 'UID:visit-1'],
    ...['SUMMARY:Hygienist', 'DTSTART:20251020T010000Z', 'END:VEVENT', 'END:VCALENDAR'],
  ],
);

const stub = composed(4, {
  subject: 'Your statement',
  text: 'Please view this email in an HTML capable client.',
  html: '<p>Your <b>overdraft</b> ends on November 3.</p>',
});

const links = composed(5, {
  subject: 'Newsletter',
  html: '<a href="https://a.example">Tulips</a><a href="https://b.example">Daffodils</a>',
});

const unnamed = written(7, ['From: Caretaker', 'Subject: Boiler'], ['The boiler is mended.']);

export const SCHEMA_3_MAIL = { receipt, picnic, invitation, stub, links, unnamed, code };

/** By address and folder. Ben's import could not fetch his UIDs 1 and 2, which are pending. */
export const SCHEMA_3_SERVERS: Record<string, Record<string, DatedMail[]>> = {
  'ann@home.example': {
    INBOX: [
      ...[receipt, picnic, invitation, stub, links, code(1111), code(2222), unnamed],
      composed(8, {
        from: '田中 花 <hana@example.jp>',
        subject: '駐車場',
        text: '10月9日に契約です。',
      }),
      ...Array.from({ length: 30 }, (_, index) =>
        composed(10 + index, { subject: `Allotment ${index}`, text: `Water row ${index}.` }),
      ),
    ],
    Archive: [receipt, unnamed],
    Sent: [composed(0, { from: 'alias@home.example', subject: 'Picnic', text: 'A hamper?' })],
    Junk: [composed(9, { subject: 'Jackpot', text: 'You have won.' })],
  },
  'ben@work.example': {
    INBOX: [
      composed(0, { subject: 'Waiting 1', text: 'Not fetched yet.' }),
      composed(0, { subject: 'Waiting 2', text: 'Not fetched yet.' }),
      picnic,
      composed(9, {
        from: `${BENS_WORD} <${BENS_WORD}@example.com>`,
        subject: `Payroll ${BENS_WORD}`,
        text: `Bring ${BENS_WORD} on 10/9.`,
        attachments: [{ name: `${BENS_WORD}.pdf` }],
      }),
      composed(9, { from: 'Ben@work.example', subject: 'Note to self', text: 'Buy stamps.' }),
    ],
  },
};
