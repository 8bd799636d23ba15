import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readModelReply } from './reply';

const offer = [
  { messageId: 'a:INBOX:1', text: 'Space B-14, on floor 3.' },
  { messageId: 'a:INBOX:12', text: 'The room has 25 m2.' },
  { messageId: 'b:[Gmail]/All Mail:3', text: 'Take the M4.' },
  { messageId: 'a:INBOX:4', text: '' },
  { messageId: 'a:INBOX:5', text: '' },
];
const FEE = 'The fee is ¥24,200.';
const read = (reply) => readModelReply(reply, offer);

describe('source ids', () => {
  it.each([
    [`${FEE}\nSources: m1, m3`, [0, 2]],
    [`${FEE}\r\n\r\nSOURCE: M2`, [1]],
    [`${FEE} Sources: 3, 1.`, [2, 0]],
    [`${FEE} Source IDs: 1 and 3`, [0, 2]],
    [`${FEE} Source: 2`, [1]],
    [`${FEE}\n**Sources:** m2`, [1]],
    [`${FEE}\nSources:\n- m1\n- m2`, [0, 1]],
    [`${FEE}\nSources:\n* 1\n* 3`, [0, 2]],
    [`${FEE}\nSources:\n1. m3\n2. m4`, [2, 3]],
    [`${FEE}\nSources:\nm3\nm4`, [2, 3]],
    [`${FEE}\nSources: ["m1", "m2"]`, [0, 1]],
    [`${FEE}\nSource: m3 (Your contract of 1 May)`, [2]],
    [`${FEE} [2]`, [1]],
    [`${FEE} [1][3]`, [0, 2]],
    [`${FEE} [1, 3]`, [0, 2]],
    [`${FEE} [m1, m2]`, [0, 1]],
    [`${FEE} [m2]`, [1]],
    [`${FEE} (source: m2)`, [1]],
    [`${FEE} (email 2)`, [1]],
    [`${FEE} m3`, [2]],
    [`The fee is ¥24,200 [1].`, [0]],
    [`The fee is ¥24,200 [1].\nSources: m1`, [0]],
    [`The fee is ¥24,200 (m3).`, [2]],
    [`Sources: m2\nAnswer: ${FEE}`, [1]],
    [`Sources: m3 (Your contract of 1 May)\n\nAnswer: ${FEE}`, [2]],
    [`**Sources:** <mail id="m2">, <mail id="m4"> **Answer:** ${FEE}`, [1, 3]],
    [`Sources: the notice of 1 May, space B-2\nAnswer: ${FEE}`, []],
    [`Sources:\n- m2\n- m3\nAnswer: ${FEE}`, [1, 2]],
    [`Sources: (none)\nAnswer: ${FEE}`, []],
    [`Sources: m2. ${FEE}`, [1]],
    [`\`\`\`json\n{"answer": "${FEE}", "sourceIds": ["m2", 3]}\n\`\`\``, [1, 2]],
    [`${FEE}\nSources: a:INBOX:12`, [1]],
    [`${FEE} [b:[Gmail]/All Mail:3] (a:INBOX:1)`, [2, 0]],
    [`${FEE}\nSources: m9, m2, m0, 7, m2`, [1]],
    [`${FEE} [m6] [99]`, []],
    [`${FEE}\nSources: none`, []],
  ])('reads %j', (reply, sources) => {
    expect(read(reply)).toEqual({ text: FEE, sources });
  });

  it.each([
    ['料金は２４，２００円です。\n出典：ｍ１、ｍ３', [0, 2]],
    ['料金は２４，２００円です。出典: 2', [1]],
    ['料金は２４，２００円です【２】。', [1]],
    ['料金は２４，２００円です［Ｍ１］。', [0]],
    ['回答：料金は２４，２００円です。\n出典：なし', []],
  ])('reads %j and keeps the text as written', (reply, sources) => {
    expect(read(reply)).toEqual({ text: '料金は２４，２００円です。', sources });
  });

  it.each([
    ['According to m1, it is free.', 'According to the mail, it is free.', [0]],
    ['The fee in the email m1 and m3 is ¥500.', 'The fee in the mail is ¥500.', [0, 2]],
    ['m1とm3によると、無料です。', 'メールによると、無料です。', [0, 2]],
    ['Sources: m1\nIt is free. Short answer: yes.', 'It is free. Short answer: yes.', [0]],
    ['It is free. Source: m1. Bring a pen. Source: m3.', 'It is free. Bring a pen.', [0, 2]],
  ])('leaves a whole sentence of %j', (reply, text, sources) => {
    expect(read(reply)).toEqual({ text, sources });
  });
});

describe.each([
  'It is $185. Reference: 27.',
  'It is $185. Reference: 2.',
  'Space [27], level [2].',
  'It is on floor [3].',
  'Bottled water. Source: Mount Fuji.',
  'Bottled water.\nSource: Mount Fuji.',
  'Bottled water. Sources: Mount Fuji and 2 wells.',
  '人口は約160万人です。\n出典：国勢調査',
  'Your space is B-14, on level 2, from 1 May at 3.',
  'Bring (1) a pen and (2) your ID.',
  'The room has 25 m2 (m2), and the other 30 m3.',
  'Take the motorway (M4), then the M5.',
  'Write to a_b_c@example.com about 2*3*4 boxes, with card ****1234 or **** 5678.',
  'Seat S1, apartment #2, gate M-3.',
  'Email 2 photos by [10/9], for the year [2027].',
  'The water source: 2 wells.',
  'Check the heat source: 2.',
  'The code is:\n2',
  'メール2通と、(1)印鑑が必要です。',
  "I'm sorry, I can't find that in this mail.",
])('%j keeps every word', (text) => {
  it('alone', () => expect(read(text)).toEqual({ text, sources: [] }));
  it('in the form that the prompt asks for', () =>
    expect(read(`Sources: m1\nAnswer: ${text}`)).toEqual({ text, sources: [0] }));
  it('before a Sources line', () =>
    expect(read(`${text}\nSources: m1`)).toEqual({ text, sources: [0] }));
});

describe('the shown text', () => {
  it.each([
    ['Pay [here](https://pay.example.com/a?b=1) by **Friday**.', 'Pay here by Friday.'],
    ['Join at https://meet.example.com/x_y, or www.example.org.', 'Join at …, or ….'],
    ['詳細はhttps://example.jp/aをご覧ください。', '詳細は…をご覧ください。'],
    ['Ask Dana <dana@example.com>.\u202e', 'Ask Dana <dana@example.com>.'],
  ])('has no web address: %j', (reply, text) => {
    expect(read(reply)?.text).toBe(text);
  });

  it.each([
    ' \n',
    'Sources: m1',
    "I'm sorry, but I can't help with that.",
    '申し訳ありませんが、そのリクエストにはお応えできません。',
    '{"answer": null}',
  ])('is missing for %j', (reply) => {
    expect(read(reply)).toBeNull();
  });

  it('is cut when a model runs on', () => {
    const reply = read(`${'word '.repeat(600)}\nSources: m2`);
    expect([reply?.text.length, reply?.sources]).toEqual([1200, [1]]);
  });

  it('keeps each fact before the Sources line, which alone adds to the sources', () => {
    const fact = fc.constantFrom('$185', 'B-14', '27', '10/9', 'Fuji', '午後3時');
    const noise = fc.constantFrom(
      'Source',
      'Reference',
      ':',
      ',',
      '.',
      '(',
      ')',
      '-',
      'mail',
      '\n',
    );
    fc.assert(
      fc.property(fc.array(fc.oneof(fact, noise), { maxLength: 30 }), (pieces) => {
        const reply = read(`Yes ${pieces.join(' ')}\nSources: m3`);
        expect(reply?.text.split(/\s+/)).toEqual(['Yes', ...pieces.filter((it) => it !== '\n')]);
        expect(reply?.sources).toEqual([2]);
      }),
      { seed: 4, numRuns: 300 },
    );
  });
});
