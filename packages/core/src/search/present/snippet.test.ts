import { mailContent } from '@mailsearch/testkit/mail-index';
import { propertyRuns } from '@mailsearch/testkit/property-runs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readInsight } from '../../insight/read-insight';
import { tokenize } from '../../text/tokenize';
import { markMessage } from './marks';
import { previewOf } from './preview';

// All of this mail is invented.

function messageOf(bodyText, fields = {}) {
  const content = mailContent({ bodyText, ...fields });
  const { facts, quoted, footers } = readInsight(content, 'en-US');
  return { ...content, facts, quoted, footers };
}

const focusOf = (words = '', asksFor = null) => ({
  terms: tokenize(words).map((term) => ({ term, weight: 1 })),
  range: null,
  asksFor,
});

/** The snippet, with its facts between stars. */
function row(message, words?, asksFor?) {
  const { text, facts } = previewOf(message, focusOf(words, asksFor)).snippet;
  return facts.reduceRight(
    (all, { start, end }) => `${all.slice(0, start)}*${all.slice(start, end)}*${all.slice(end)}`,
    text,
  );
}

/** What a row of two lines shows. */
const start = (snippet) => snippet.slice(0, /[ぁ-ん]/.test(snippet) ? 42 : 82);
const PADDING =
  'We like to keep all of our members up to date with what goes on behind the scenes.\n';

describe('the fact asked for', () => {
  const booking = messageOf(
    `Dear Noor,\n\nThank you for choosing us.\n${PADDING.repeat(3)}Booking reference: QX48213\n` +
      `${PADDING}Arrival: October 17 at 3:00 PM\n${PADDING}Total: $412.50\n${PADDING}` +
      'Questions? Call (312) 555-0142.',
  );
  it.each([
    ['code', 'Booking reference: *QX48213*'],
    ['day', 'Arrival: *October 17* at *3:00 PM*'],
    ['amount', 'Total: *$412.50*'],
    ['phone', 'Call *(312) 555-0142*'],
  ])('is shown with its label: %s', (kind, line) => {
    expect(start(row(booking, '', kind))).toContain(line);
  });

  it('is where the message opens', () => {
    const { opening } = markMessage(booking, focusOf('', 'amount'));
    expect(booking.bodyText.slice(opening.start, opening.end)).toBe('Total: $412.50');
  });

  it('is the match that the message opens on, and not the day that it replaces', () => {
    const moved = messageOf('Your visit on October 14 has been moved to October 21.');
    const { opening } = markMessage(moved, focusOf('visit'));
    expect(moved.bodyText.slice(opening.start, opening.end)).toBe('October 21.');
  });

  it.each([
    [`${PADDING}Amount due\n$58.20\n`, 'Amount due *$58.20*'],
    [`${PADDING}【ご請求金額】\n\n5,820円\n`, '【ご請求金額】 *5,820円*'],
  ])('takes its label from the line above', (body, line) => {
    expect(row(messageOf(body), '', 'amount')).toContain(line);
  });

  it("is told from its kind by the question's words", () => {
    const body = `The monthly fee is $185.\n${PADDING}There is a deposit of $100 for the remote.`;
    expect(row(messageOf(body), 'deposit', 'amount')).toContain('deposit of *$100*');
  });

  it('is told from another in its sentence by the words before it', () => {
    const letter = messageOf('The fee is $185, and there is a refundable deposit of $100.');
    expect(row(letter, 'fee', 'amount')).toContain('*$185*');
    expect(row(letter, 'deposit', 'amount')).toContain('*$100*');
  });

  it('is found far down a long mail, and in one endless line', () => {
    const body = `${PADDING.repeat(900)}The levy is $73.10 this term. ${PADDING.repeat(900)}`;
    expect(start(row(messageOf(body), '', 'amount'))).toContain('*$73.10*');
    const endless = messageOf(body.replace(/\.?\n|\. /g, ' '));
    expect(row(endless, 'levy', 'amount')).toContain('levy is *$73.10*');
  });
});

describe("the line with the question's words", () => {
  const ticket = messageOf(
    'Outward\nFri 14 Nov 2025\nCoach to Avonlea\nDeparts 07:15\n\n' +
      'Return\nSun 16 Nov 2025\nCoach to Brill\nDeparts 18:30\n\nLuggage: 1 x 20kg\nTotal $59.20',
  );

  it.each([
    [ticket, 'luggage', null, /^Luggage: \*1 x 20kg\*/],
    [ticket, 'avonlea', 'day', /^Outward \*Fri 14 Nov 2025\* · Coach to Avonlea · Departs \*07:15/],
    [ticket, 'return', 'day', /^Return \*Sun 16 Nov 2025\*.* Departs \*18:30/],
    [
      messageOf('Pay: $900\nLeave left is 86.5 hours.'),
      'leave',
      'amount',
      /^Leave left is \*86.5 h/,
    ],
    [
      messageOf('Come on October 9 at 2 PM.\nTea is from 4:30.'),
      'tea',
      'day',
      /^Tea is from \*4:30/,
    ],
    [messageOf('10月15日 15:30\n内容：検診\n担当：井上'), '担当', null, /^担当：\*井上\*/],
  ])('leads, with its value in bold: %#', (message, words, kind, expected) => {
    expect(row(message, words, kind)).toMatch(expected);
  });

  it('leaves other lines plain when it has numbers of its own, and else brings the main fact', () => {
    const note = messageOf('We play on October 11.\nBring 2 shirts and 3 socks.');
    expect(row(note, 'shirts')).toBe('Bring 2 shirts and 3 socks. … We play on October 11.');
    const bill = messageOf('Your bill is attached.\nAccount 20-1187-03\nTotal: $118.40');
    expect(start(row(bill, 'bill'))).toContain('Your bill is attached. … Total: *$118.40*');
  });

  it('lends them to the paragraph that it heads', () => {
    const body =
      `PHOTOS\n${PADDING}They are taken on 4 November.\n\n` + 'Term ends on 19 December at 1:30pm.';
    expect(row(messageOf(body), 'photos', 'day')).toMatch(/^PHOTOS … They are taken on \*4 Nov/);
  });
});

describe('with no question word', () => {
  it.each([
    ['a bill gives its total', 'Water: $20.00\nSewer: $31.50\nTotal: $51.50', '*$51.50*'],
    ['a rise gives the new price', 'Your plan goes from $15.00 to $17.50 a month.', '*$17.50*'],
    ['and not the one in brackets', 'The rent will be $990 (up from $950).', '*$990*'],
    [
      'a move gives the new day',
      'Your visit on October 14 has been moved to October 21.',
      '*October 21*',
    ],
    ['in Japanese too', 'ご予約を変更しました。\n変更前：10月14日\n変更後：10月21日', '*10月21日*'],
    ['a cancellation gives its day', 'Your visit on October 14 is cancelled.', '*October 14*'],
  ])('%s', (_, body, fact) => expect(start(row(messageOf(body)))).toContain(fact));
});

describe("the sender's own text", () => {
  it('is shown without greetings, thanks or footers', () => {
    const body =
      'Hi Noor,\n\nThanks for your patience.\nThe kiln is ready.\n\nKind regards,\n\n' +
      'You are receiving this because you like the kiln. Unsubscribe and earn $5.';
    expect(row(messageOf(body), 'kiln')).toBe('The kiln is ready.');
    const polite =
      '森 様\n\nいつもありがとうございます。\n窯の準備ができました。\nよろしくお願いいたします。';
    expect(row(messageOf(polite))).toBe('窯の準備ができました。');
  });

  it("is shown without the recipient's bare name", () => {
    const letter = messageOf('Noor: the kiln is ready.', {
      to: ['Noor Haddad <noor@example.com>'],
    });
    expect(row(letter)).toBe('the kiln is ready.');
  });

  it('is shown without a signature, unless that is asked for', () => {
    const body = 'We fire on October 9.\n\nBest,\nInes\n12 Mill Street\nPhone: (312) 555-0142';
    const letter = messageOf(body, { from: 'Ines Duarte <ines@example.com>' });
    expect(row(letter)).not.toContain('Phone');
    expect(row(letter, '', 'phone')).toContain('*(312) 555-0142*');
  });

  it('is shown when it is only thanks', () => {
    expect(row(messageOf('Thanks!\n\n> The fee is $40.'))).toBe('Thanks!');
  });

  it('wins over what it quotes', () => {
    const reply = messageOf('Make it $45.\n\n> The kiln fee is $40.', { subject: 'Re: Pots' });
    expect(row(reply, 'kiln fee', 'amount')).toBe('Make it *$45*.');
  });

  it('is followed by what it forwards, marked as quoted', () => {
    const body =
      'For you.\n\n---------- Forwarded message ---------\nFrom: Studio <a@example.com>\n' +
      'Date: Mon, 29 Sep 2025 10:00:00 +0900\nSubject: Pots\n\nThe fee is $40.';
    expect(row(messageOf(body, { subject: 'Fwd: Pots' }))).toBe('For you. … > The fee is *$40*.');
  });
});

it('stays short and whole, and marks only what it shows, whatever the text', () => {
  const bits = [
    'kiln',
    ' ',
    '\n',
    '\n> ',
    '. ',
    '$1,200.50',
    'October 9',
    ' 14:00',
    '窯',
    '。',
    '🙂',
    'ｶﾞ',
    ': ',
    '- ',
    'x'.repeat(70),
  ];
  const bodies = fc.array(fc.constantFrom(...bits), { size: 'large' }).map((all) => all.join(''));
  fc.assert(
    fc.property(bodies, fc.constantFrom(null, 'day', 'amount'), (body, asksFor) => {
      const { text, highlights, facts } = previewOf(
        messageOf(body),
        focusOf('kiln 窯', asksFor),
      ).snippet;
      expect(text.length).toBeLessThan(200);
      expect(text.isWellFormed() && !text.includes('\n')).toBe(true);
      for (const { start, end } of highlights)
        expect(text.slice(start, end)).toMatch(/^(kiln|窯|\d|\s)+$/);
      for (const spans of [highlights, facts]) {
        const edges = [0, ...spans.flatMap(({ start, end }) => [start, end]), text.length];
        expect(edges).toEqual([...edges].sort((a, b) => a - b));
      }
    }),
    propertyRuns(300),
  );
});

it('keeps a signature off the row, though it has a word of the question', () => {
  const notice = messageOf(
    'Your book is waiting at the Elm branch.\n\n-- \nRenew your card online.',
  );
  expect(row(notice, 'card')).toMatch(/^Your book is waiting/);
  expect(row(messageOf('Your code\n----------\nCode: 482913'), '', 'code')).toContain('*482913*');
});
