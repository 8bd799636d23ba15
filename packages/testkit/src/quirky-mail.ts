import { file, multipart, part, utf8 } from './raw-mail';

/** What makes it odd, the message for `rawMail`, its body, and its file names. */
type QuirkyMail = [kind: string, mail: string, bodyText: string, attachmentNames: string[]];

const QUOTED_PRINTABLE = 'Content-Transfer-Encoding: quoted-printable';
const plain = (text: string): string => part('text/plain', text);
const html = (text: string): string => part('text/html', `<p>${text}</p>`);
const withText = (...parts: string[]): string => multipart('mixed', plain('Hello'), ...parts);
const named = (kind: string, parameters: string, name: string): QuirkyMail => [
  kind,
  withText(file(parameters)),
  'Hello',
  [name],
];

const OLDER_MAIL = [
  'From: Desk <desk@example.com>',
  'Subject: =?utf-8?B?5Lya6K2w?=',
  multipart('mixed', plain('Room 4'), file('filename=map.pdf')),
].join('\n');
const OLDER_TEXT =
  '---------- Forwarded message ----------\nFrom: Desk <desk@example.com>\nSubject: 会議\n\nRoom 4';
const PICNIC = [
  'BEGIN:VCALENDAR',
  'BEGIN:VEVENT',
  'SUMMARY:Picnic',
  'DTSTART:20260509T120000',
  'END:VEVENT',
  'END:VCALENDAR',
].join('\n');
const PICNIC_TEXT = 'Picnic\nWhen: Sat 9 May 2026, 12:00';
const STUB = 'Please turn on HTML to see this message.';
const MANY_LINES = Array.from({ length: 30 }, (_, index) => `Item ${index}`);

/** Invented messages with one quirk each. A file and an import must both read them this way. */
export const QUIRKY_MAIL: QuirkyMail[] = [
  ['no MIME header', 'From: desk@example.com\n\n\n  Hello\n\n', '  Hello', []],
  ['no body', 'Subject: Hello\n', '', []],
  ['NUL and bare CR', part('text/plain', 'a=00b=0Dc', QUOTED_PRINTABLE), 'ab\nc', []],
  [
    'quoted-printable',
    part('text/plain', 'Th=C3=\n=A9 =3D 3 = x=ZZ  \nat=20\nfour= \n.', QUOTED_PRINTABLE),
    'Thé = 3 = x=ZZ\nat \nfour.',
    [],
  ],
  [
    'base64 padded on every line',
    part('text/plain', 'SGk=\nIHRoZQ==\ncmU', 'Content-Transfer-Encoding: base64'),
    'Hi there',
    [],
  ],
  [
    'flowed lines',
    part('text/plain; format=flowed', 'Due on May \n4.\n> Is it \n> paid?\n-- \nDesk'),
    'Due on May 4.\n> Is it paid?\n-- \nDesk',
    [],
  ],
  [
    'flowed lines without spaces',
    part('text/plain; Format=Flowed; DelSp=Yes', utf8('5月 \n4日')),
    '5月4日',
    [],
  ],
  ['HTML only', html('Tea &amp; cake'), 'Tea & cake', []],
  ['plain beside HTML', multipart('alternative', plain('Plain'), html('Rich')), 'Plain', []],
  ['HTML before plain', multipart('alternative', html('Rich'), plain('Plain')), 'Plain', []],
  ['blank plain', multipart('alternative', plain(' \n\n'), html('Rich')), 'Rich', []],
  ['empty plain', multipart('alternative', plain(''), html('Rich')), 'Rich', []],
  [
    'invisible plain',
    multipart('alternative', plain(utf8('\u200c\u00a0\u200b')), html('Rich')),
    'Rich',
    [],
  ],
  [
    'named HTML with its images',
    multipart('related', part('text/html; name=body.html', 'Rich'), file('filename=logo.png')),
    'Rich',
    ['logo.png'],
  ],
  [
    'a calendar without an event',
    multipart('alternative', html('Rich'), part('text/calendar', 'BEGIN:VCALENDAR')),
    'Rich',
    [],
  ],
  ['an invitation as the only part', part('text/calendar', PICNIC), PICNIC_TEXT, []],
  [
    'an invitation as an alternative and a file',
    multipart(
      'mixed',
      multipart('alternative', plain('Hello'), html('Rich'), part('text/calendar', PICNIC)),
      part('application/ics; name=invite.ics', PICNIC),
    ),
    `${PICNIC_TEXT}\n\nHello`,
    ['invite.ics'],
  ],
  ['an attached calendar', withText(part('text/calendar; name=a.ics', PICNIC)), 'Hello', ['a.ics']],
  ['a stub', multipart('alternative', plain(STUB), html('Rich')), 'Rich', []],
  ['a stub beside pictures', multipart('alternative', plain(STUB), html('<img>')), STUB, []],
  [
    'a stub above a footer',
    multipart('mixed', multipart('alternative', plain(STUB), html('Rich')), plain('Footer')),
    'Rich\n\nFooter',
    [],
  ],
  [
    'files inside the HTML alternative',
    multipart('alternative', plain('Plain'), multipart('mixed', html('A'), file('filename=a.pdf'))),
    'Plain',
    ['a.pdf'],
  ],
  [
    'text around a file',
    withText(file('filename=a.pdf'), html('Goodbye')),
    'Hello\n\nGoodbye',
    ['a.pdf'],
  ],
  [
    'text after a large file',
    multipart('mixed', file('filename=a.pdf', 400_000), plain('Hello'), file('filename=b.pdf')),
    'Hello',
    ['a.pdf', 'b.pdf'],
  ],
  [
    'an empty body before a large file',
    multipart(
      'mixed',
      multipart('alternative', plain(''), part('text/html', '')),
      file('filename=a.pdf', 400_000),
      file('filename=b.pdf'),
    ),
    '',
    ['a.pdf', 'b.pdf'],
  ],
  [
    'text after a large file of a malformed type',
    multipart('mixed', file('filename=a.pdf', 400_000).replace('application/', ''), plain('Hello')),
    'Hello',
    ['a.pdf'],
  ],
  ['many text parts', multipart('mixed', ...MANY_LINES.map(plain)), MANY_LINES.join('\n\n'), []],
  [
    'attached text',
    withText(
      part('text/plain', 'secret', 'Content-Disposition: attachment; filename=a.txt'),
      part('text/plain', 'secret', 'Content-Disposition: inline; filename=b.txt'),
      part('text/html; name=c.html', 'secret'),
      part('text/plain', 'secret', 'Content-Disposition: attachment'),
    ),
    'Hello',
    ['a.txt', 'b.txt', 'c.html'],
  ],
  ['a body with a name', part('text/plain; name=message.txt', 'Hello'), 'Hello', []],
  ['nothing but a file', file('filename=scan.pdf'), '', ['scan.pdf']],
  [
    'a forwarded message',
    withText(part('message/rfc822', OLDER_MAIL)),
    `Hello\n\n${OLDER_TEXT}`,
    ['map.pdf'],
  ],
  ['a digest', multipart('digest', `\n${OLDER_MAIL}`), OLDER_TEXT, ['map.pdf']],
  [
    'a message attached as a file',
    withText(part('message/rfc822', OLDER_MAIL, 'Content-Disposition: attachment; filename=a.eml')),
    'Hello',
    ['a.eml', 'map.pdf'],
  ],
  ['a boundary that never occurs', part('multipart/mixed; boundary=x', 'Hello'), 'Hello', []],
  [
    'a wrong boundary',
    withText(file('filename=a.pdf')).replace('boundary="', 'boundary="x'),
    'Hello',
    ['a.pdf'],
  ],
  ['a short closing line', withText().replace(/-\n$/, '\n'), 'Hello', []],
  ['a malformed type', part('TEXT/PLAIN charset=us-ascii', 'Hello'), 'Hello', []],
  named('an RFC 2231 name', "filename*=UTF-8''%E4%BC%9A%E8%AD%B0.pdf", '会議.pdf'),
  named(
    'a name continued inside a character',
    "filename*1*=%AD%B0;\n filename*0*=utf-8'ja'%E4%BC%9A%E8;\n filename*2=.pdf",
    '会議.pdf',
  ),
  named('an ISO-2022-JP name', "filename*=iso-2022-jp''%1B$B2q5D%1B%28B.pdf", '会議.pdf'),
  named(
    'an ISO-2022-JP name continued inside its kanji',
    "filename*0*=iso-2022-jp''%1B$B2q;\n filename*1*=5D%1B%28B.pdf",
    '会議.pdf',
  ),
  named('an ASCII stand-in', `filename="__.pdf"; filename*=utf-8''%E4%BC%9A.pdf`, '会.pdf'),
  named('a name in encoded words', 'filename="=?utf-8?B?5Lya?=\n =?utf-8?Q?=2Epdf?="', '会.pdf'),
  named('a raw UTF-8 name', utf8('filename="会議 ①.pdf"'), '会議 ①.pdf'),
  named('a name with quotes', 'filename="a \\"b\\"; 100%25.pdf"', 'a "b"; 100%25.pdf'),
  named('an unquoted name with spaces', 'filename=Floor plan 2.pdf', 'Floor plan 2.pdf'),
];
