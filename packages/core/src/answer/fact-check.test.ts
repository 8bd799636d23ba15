import { describe, expect, it } from 'vitest';
import { readInsight } from '../insight/read-insight';
import { BLANK_MAIL } from '../mail/blank-mail';
import { checkFacts } from './fact-check';

const NOW = new Date('2025-10-08T09:00:00+09:00');

const ASKED = { question: 'When is the party?', now: NOW, locale: 'en-US' };

function notFound(answer, bodyText, headers = {}, asked = {}) {
  const mail = { ...BLANK_MAIL, bodyText, receivedAt: '2025-10-06T01:00:00Z', ...headers };
  const { facts: stored } = readInsight(mail, asked.locale ?? ASKED.locale);
  const facts = checkFacts(answer, [{ ...mail, facts: stored }], { ...ASKED, ...asked });
  expect(facts).not.toEqual([]);
  return facts
    .filter(({ evidence }) => evidence.flat().length === 0)
    .map(({ start, end }) => answer.slice(start, end));
}

describe('the same fact in another spelling', () => {
  it.each([
    ['It is on October 9.', 'See you on 10/9.'],
    ['It is on 10/9/2025.', '１０月９日（木）にお越しください。'],
    ['10月9日です。', 'Due: 2025-10-09'],
    ['It is on Oct 10th.', 'We are closed October 9-11.'],
    ['From October 9 to October 11.', 'Arrive on 10/9.\nLeave on 10/11.'],
    ['It ends on March 31.', 'The contract runs until March 31, 2028.'],
    ['It is on Friday.', 'The party is on November 7.'],
    ['It is on the 7th.', 'The party is on November 7.'],
    ['It is tomorrow.', 'See you on 10/9.'],
    ['It is on October 7.', 'See you tomorrow.'],
    ['They said "see you tomorrow".', 'See you tomorrow.'],
    ['Dana wrote on 1 Sep 2025.', 'Yes.\n\nOn Mon, 1 Sep 2025 at 21:14, Dana wrote:\n> Well?'],
    ['It is on Friday, November 7.', 'The party is on 11/7.'],
    ['11月7日(金)です。', 'The party is on November 7.'],
    ['It starts at 3:30 pm.', '午後3時半に始まります。'],
    ['15時からです。', 'Doors open at 3pm.'],
    ['It starts at 10:00.', 'Fireworks at 10 pm.'],
    ['Dinner is at 7 pm.', 'Dinner is at 7:00.'],
    ['It costs ¥24,200.', '月額24200円です。'],
    ['料金は２万４２００円です。', 'The fee is JPY 24,200.'],
    ['It costs 24,200 yen.', '金二万四千二百円'],
    ['It costs ¥24,200.', '合計 \\24,200-'],
    ['It costs ￥15,000.', '1万5千円、または1.5万円'],
    ['It costs ¥24,200.', 'Fee (yen) | 24,200'],
    ['It costs $149.', 'Total: USD 149.00'],
    ['It costs US$1,200,000.', 'The house is $1.2 million.'],
    ['It costs €1,200.50.', 'Summe: 1.200,50 €'],
  ])('%j is held by %j', (answer, body) => {
    expect(notFound(answer, body)).toEqual([]);
  });

  it('is also held by the subject', () => {
    expect(notFound('It is on October 9.', 'Hello.', { subject: 'Party on 10/9' })).toEqual([]);
  });
});

describe('a fact that the mail does not hold', () => {
  it.each([
    ['October 19 at 2 pm, for ¥24,200.', 'On 10/9 at 14:00, for 24200円.', ['October 19']],
    ['October 9 at 2 am, for ¥2,420.', 'On 10/9 at 14:00, for 24200円.', ['2 am', '¥2,420']],
    ['It is on October 9, 2026.', 'See you on 2025-10-09.', ['October 9, 2026']],
    ['Closed October 9-12.', 'We are closed October 9-11.', ['October 9-12']],
    ['It is on October 1.', 'See you on October 19.', ['October 1']],
    ['It is tomorrow.', 'See you on 10/20.', ['tomorrow']],
    ['It is on Tuesday, November 7.', 'The party is on November 7.', ['Tuesday, November 7']],
    ['It is on Tue 7 Nov.', 'The party is on Friday, November 7.', ['Tue 7 Nov']],
    ['11月7日(火)です。', '11月7日(金)に開きます。', ['11月7日(火)']],
    ['It is on 2025-11-07 (Tuesday).', 'The party is on 11/7.', ['2025-11-07 (Tuesday)']],
    [
      '１０月１日の午後４時、５００円です。',
      '10月11日 14時 5,000円',
      ['１０月１日', '午後４時', '５００円'],
    ],
    ['The bus leaves at 8:40 pm.', 'The bus leaves at 8:40.', ['8:40 pm']],
    ['It costs $24,200.', 'The fee is ¥24,200.', ['$24,200']],
    ['It costs $185.', 'The fee is $185.50, or $1850 a year.', ['$185']],
    ['It costs $14.', 'Your space is B-14.', ['$14']],
  ])('%j against %j', (answer, body, marked) => {
    expect(notFound(answer, body)).toEqual(marked);
  });
});

describe('the day that the mail arrived', () => {
  const marked = (question) =>
    notFound('On October 6.', 'The party is on November 7.', {}, { question });

  it.each(['When is the party?', 'party', 'When will the cake arrive?', 'ケーキはいつ届く？'])(
    'is no answer to %j',
    (question) => expect(marked(question)).toEqual(['October 6']),
  );

  it.each(['When did Dana send the invitation?', 'WHEN DID IT COME', '招待状はいつ届いた？'])(
    'answers %j',
    (question) => expect(marked(question)).toEqual([]),
  );
});

it("reads the answer's 7/11 as the device's locale does", () => {
  expect(notFound('On 7/11/2025.', 'The party is on 7 November.', {}, { locale: 'en-GB' })).toEqual(
    [],
  );
});

it('checks nothing that is no date, time or amount', () => {
  expect(checkFacts('Space B-14, order 58820417, 1/2 cup, open 24/7.', [], ASKED)).toEqual([]);
});
