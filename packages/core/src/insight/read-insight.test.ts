import { mailContent } from '@mailsearch/testkit/mail-index';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { FactKind, Span } from '../model';
import { readInsight, type Insight } from './read-insight';

const read = (bodyText: string): Insight => readInsight(mailContent({ bodyText }), 'en-US');
const textsOf = (body: string, spans: Span[]): string[] =>
  spans.map(({ start, end }) => body.slice(start, end));

/** In each invented text, what should be found stands between « and ». */
function expectMarked(marked: string, spansOf: (insight: Insight) => Span[]): void {
  const body = marked.replace(/[«»]/g, '');
  const expected = [...marked.matchAll(/«([^»]*)»/g)].map((match) => match[1]);
  expect(textsOf(body, spansOf(read(body)))).toEqual(expected);
}

// prettier-ignore
const FACTS: Record<Exclude<FactKind, 'day'>, string[]> = {
  amount: [
    'Total «$1,204.50», of which «£12» and «45,00 €» are fees',
    'Kettle 1 «$35.00»',
    'That is «USD 30», or «28 euros»',
    'ご請求金額は«６，２７９円»、敷金は«13万6000円»、会費は«三千円»、送料«¥550»です',
    'Room 1204, 3.50 metres, C:\\2027\\notes',
  ],
  code: [
    'Booking reference: «QX7PLM»', 'Your confirmation code is «HKWTRB».', 'Order #«114-9056871» has shipped',
    'Tracking number\n«1Z84F0390377»', 'Policy no. «AU-5529180»', 'Your verification code for Acme is «482913».',
    '«482913» is your Acme code', 'Enter this code to sign in:\n\n«482 913»\n', 'Use the code below. It lasts ten minutes.\n\n«771204»\n',
    'The gate code is now «7042».', 'Wifi password: «Otter-1984!»', 'The password is "«bluegate»"', 'Coach E, seat «42»', 'Seat: «21A»',
    'Use code «FALL30» at checkout', 'Your flight «BJ 1182» leaves soon', 'Member ID: «W2201-88»',
    '■予約番号　«ＹＭ７８１５３０»', '【お問い合わせ伝票番号】«4410-2291-8830»', '認証コードは以下の通りです。\n\n«118245»', '暗証番号は「«1357»」です', 'ご注文«KM-902817»の商品', 'のぞみ7号 «8号車12番E席»',
    'In order to pay 2027 fees, order 3 copies. In case 100 people come, book 2000 seats.',
    'Your password is incorrect. Reset your password: https://a.example/r', 'Zip code 97211. Dress code: SMART', '予約10月15日、郵便番号 810-0001', 'Order 12/03/2027',
  ],
  phone: [
    'Call «(555) 010-2231» or «1-800-555-0142».', 'Ring «07700 900412», or «+44 (0)20 7946 0018»', 'Ph «(02) 5550 1234» or «1300 975 707»', 'ＴＥＬ：«０３－５５５０－０１１２»（«0120-555-012»）',
    'My number is «555-010-7788»', 'Phone: «555-0142»', '(«03-5550-0177»)',
    'On 2027-03-12, 1,204,500 or 10.20.30.40. Order 114-9056871. Phone us on 12.03.2027',
  ],
  link: ['See «https://a.example/x?y=1&z=2».', '(«www.a.example/help»), or «shop.co.uk/sale»', '詳細は«https://a.example/info»をご覧ください', 'Write to ann@post.com or bo.com@post.org'],
  place: [
    'We are at «410 Maple Grove Rd, Suite 2, Portland, OR 97211».', 'Come to «9 Ashgrove Terrace, Leeds LS6 2AB» at six', '«12/40 Ocean Parade, Coffs Harbour NSW 2450»', 'Venue: «The Old Hall»\nTime: 7pm',
    '■会場：«市民センター 2階»\n', '«〒810-0001 福岡市中央区天神1丁目2番3号»です', '新居は«横浜市港北区日吉9-4-12»です',
    'Email address: ann@post.example', 'On 5 March Way Out opens', '場所は未定です',
  ],
};

describe.each(Object.entries(FACTS))('a fact of the kind %s', (kind, texts) => {
  it.each(texts)('%s', (text) =>
    expectMarked(text, ({ facts }) => facts.filter((fact) => fact.kind === kind)),
  );
});

it('finds a bare code under a subject that announces one', () => {
  const bodyText = 'Hello,\nuse 895474 within 10 minutes. Card ending 4417.';
  const { codes } = readInsight(mailContent({ subject: 'Your passcode', bodyText }), 'en-US');
  expect(codes).toMatchObject([{ value: '895474', use: 'oneTime' }]);
});

it('gives two spellings of one thing the same value', () => {
  const values = (body: string): unknown[] =>
    read(body).facts.map((fact) => fact.kind !== 'day' && fact.value);
  const expected = ['24200 yen', 'AB12345', '0355500112'];
  expect(values('2万4200円 予約番号:ＡＢ－１２３４５ ０３（５５５０）０１１２')).toEqual(expected);
  expect(values('¥24,200. Booking ab12345, 03-5550-0112')).toEqual(expected);
});

describe('footers', () => {
  const CONTENT = 'Your check-up is on Tuesday, and we look forward to seeing you then.';
  // prettier-ignore
  it.each([
    `${CONTENT}\n\nOak Clinic\n12 Mill Lane\n0113 496 0000\n\n«This is an automated message. For help, see our site. Do not reply to this email.»`,
    `${CONTENT}\n\n«You are receiving this because you have an account with us.\nUnsubscribe | Privacy policy\n© 2027 Oak Ltd»`,
    `${CONTENT}\n\n«This email is confidential and may be privileged. If you are not the intended\nrecipient, please delete it.»\nCall us on 0113 496 0000.`,
    '«Please do not reply to this email.» Your code is 482913.',
    '«※本メールは送信専用です。»\n\nご予約は3月16日です。\nTEL 03-5550-0112\n\n«配信停止はこちら\nhttps://a.example/stop»',
    'See you there\n\n«Sent from my iPhone»',
    'How do I unsubscribe from the gym? Contact us when you know, and read the small print.',
    'Is this real?\n\n> You are receiving this because you subscribed.',
  ])('%s', (text) => expectMarked(text, ({ footers }) => footers));
});

describe('any text', () => {
  const PIECES = [
    'order ',
    'code: ',
    'password is ',
    '#',
    '12',
    '4410-2291',
    'A7',
    '$',
    '円',
    '万',
    '\n',
    '\n\n',
    '\n> ',
    ' ',
    '. ',
    '。',
    'İ',
    '😀',
    'www.',
    'https://a.com',
    'to unsubscribe',
    'Unsubscribe',
    '©',
    '場所：',
    '港区芝1-2',
    ' 9 Mill Lane',
    '変更',
    'cancelled ',
    'now ',
  ];

  it('gives spans inside it, in order, that do not overlap', () => {
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(...PIECES), { maxLength: 40, size: 'max' }),
        (pieces) => {
          const body = pieces.join('');
          const { facts, footers, quoted } = read(body);
          const hidden = [...footers, ...quoted].sort((a, b) => a.start - b.start);
          for (const spans of [facts.filter(({ kind }) => kind !== 'day'), footers, hidden]) {
            spans.forEach(({ start, end }, index) => {
              expect(start).toBeGreaterThanOrEqual(spans[index - 1]?.end ?? 0);
              expect(end).toBeGreaterThan(start);
              expect(end).toBeLessThanOrEqual(body.length);
            });
          }
        },
      ),
      { seed: 14, numRuns: 1500 },
    );
  });

  it('gives a bounded number of facts', () => {
    const { facts } = read('$5 order A12345 www.a.example 03-5550-0112\n'.repeat(5000));
    expect(facts.length).toBeLessThan(100);
  });
});
