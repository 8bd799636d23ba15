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

  it('is found far down a long mail, and in one endless line', () => {
    const body = `${PADDING.repeat(900)}The levy is $73.10 this term. ${PADDING.repeat(900)}`;
    expect(start(row(messageOf(body), '', 'amount'))).toContain('*$73.10*');
    const endless = messageOf(body.replace(/\.?\n|\. /g, ' '));
    expect(row(endless, 'levy', 'amount')).toContain('levy is *$73.10*');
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
