import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readReply } from './reply';

const offer = {
  messageIds: [
    'a:INBOX:1',
    'a:INBOX:12',
    'b:[Gmail]/All Mail:3',
    'a:INBOX:4',
    'a:INBOX:5',
    'a:INBOX:6',
  ],
  excerpts: ['Space B-14', 'The room has 25 m2.', 'Take the M4.', '', ''],
};
const FEE = 'The fee is ¥24,200.';

describe('source ids', () => {
  it.each([
    [`${FEE}\nSources: m1, m3`, [0, 2]],
    [`${FEE}\r\n\r\nSOURCE: M2`, [1]],
    [`${FEE} Sources: 3, 1.`, [2, 0]],
    [`${FEE} Source IDs: 1 and 2`, [0, 1]],
    [`${FEE}\nsource_ids=["m1","m2"]`, [0, 1]],
    [`${FEE}\nSource(s): #2`, [1]],
    [`${FEE}\n**Sources:** \`m2\``, [1]],
    [`${FEE}\nSources:\n- m1\n- m2`, [0, 1]],
    [`${FEE}\nSources:\n* 1\n* 3`, [0, 2]],
    [`${FEE}\nSources:\n- m1 (Parking)\n- 2: Renewal`, [0, 1]],
    [`${FEE}\nSources:\n1. m3\n2. m4`, [2, 3]],
    [`${FEE}\nSources: m2/m3 | m4 + m5`, [1, 2, 3, 4]],
    [`${FEE}\nSources - m3`, [2]],
    [`${FEE}\n*Source: m3*`, [2]],
    [`${FEE}\n__Sources__: m3`, [2]],
    [`${FEE} The source is m3.`, [2]],
    [`${FEE}\nMails used: m1, m3`, [0, 2]],
    [`<answer>${FEE}</answer><sources>m3, m2</sources>`, [2, 1]],
    [`{"answer": "${FEE}", "source_ids": ["m3"]}`, [2]],
    [`${FEE}\nSource: message 2`, [1]],
    [`${FEE}\nSource 2`, [1]],
    [`${FEE}\nSource: m3 (Your contract of 1 May)`, [2]],
    [`${FEE}\nSources: m1-m3`, [0, 1, 2]],
    [`${FEE}\nReferences: 2`, [1]],
    [`${FEE}\nIDs: m1; m2`, [0, 1]],
    [`${FEE} [2]`, [1]],
    [`${FEE} [1][3]`, [0, 2]],
    [`${FEE} [m1, m2]`, [0, 1]],
    [`${FEE} [[1], [2]]`, [0, 1]],
    [`${FEE} [S2]`, [1]],
    [`${FEE} [id: 2]`, [1]],
    [`${FEE} [^1]`, [0]],
    [`${FEE} [2](https://example.com/)`, [1]],
    [`${FEE} (source: m2)`, [1]],
    [`${FEE} (Source: [m2])`, [1]],
    [`${FEE} (see m3)`, [2]],
    [`${FEE} (email 2)`, [1]],
    [`${FEE} (2)`, [1]],
    [`${FEE} <mail id="m2">`, [1]],
    [`${FEE}\nM1, M3`, [0, 2]],
    [`${FEE} m3`, [2]],
    [`The fee is ¥24,200 [m2].`, [1]],
    [`The fee [1] is ¥24,200 (m3).`, [0, 2]],
    [`Sources: m2\nAnswer: ${FEE}`, [1]],
    [`Sources: m2. ${FEE}`, [1]],
    [`Sources: m2 ${FEE}`, [1]],
    [`[m2] ${FEE}`, [1]],
    [`Source: Harborside Parking. ${FEE}`, []],
    [`{"answer": "${FEE}", "sources": ["m2", 3]}`, [1, 2]],
    [`\`\`\`json\n{"answer": "${FEE}", "sourceIds": ["m2"]}\n\`\`\``, [1]],
    [`${FEE} Sources: m1, m1, [1]`, [0]],
    [`${FEE}\nSources: a:INBOX:12`, [1]],
    [`${FEE} [b:[Gmail]/All Mail:3] (a:INBOX:1)`, [2, 0]],
    [`${FEE}\nSources: m9, m2, m0, 77`, [1]],
    [`${FEE}\nSources: no-such-id, 2`, [1]],
    [`${FEE} [m6] [a:INBOX:6] [99] [m999]`, []],
    [`${FEE}\nSources: none`, []],
    [`${FEE}\nSources: []`, []],
    [`${FEE}\nSources:`, []],
    [`${FEE}\nSource: the notice of 1 May, space B-2`, []],
    [`${FEE} (Source: Harborside Parking)`, []],
  ])('reads %j', (reply, sources) => {
    expect(readReply(reply, offer)).toEqual({ text: FEE, sources });
  });

  it.each([
    ['料金は２４，２００円です。\n出典：ｍ１、ｍ３', [0, 2]],
    ['料金は２４，２００円です。出典: 2', [1]],
    ['料金は２４，２００円です。（根拠：メール２）', [1]],
    ['料金は２４，２００円です【２】。', [1]],
    ['料金は２４，２００円です［Ｍ１］。', [0]],
    ['料金は２４，２００円です。参照：m1とm3', [0, 2]],
    ['料金は２４，２００円です。情報源はm3です。', [2]],
    ['回答：料金は２４，２００円です。\n出典：なし', []],
  ])('reads %j and keeps the text as written', (reply, sources) => {
    expect(readReply(reply, offer)).toEqual({ text: '料金は２４，２００円です。', sources });
  });

  it.each([
    ['According to m1, it is free.', 'According to the mail, it is free.', [0]],
    ['According to email 2, it is free.', 'According to the mail, it is free.', [1]],
    ['The fee in m1 and m3 is ¥500.', 'The fee in the mail is ¥500.', [0, 2]],
    ['You must sign in [m1].', 'You must sign in.', [0]],
    ['Message 3 says it is free.', 'The mail says it is free.', [2]],
    ['m1とm3によると、無料です。', 'メールによると、無料です。', [0, 2]],
    ['It is free. Source: m1. Bring a pen. Source: m3.', 'It is free. Bring a pen.', [0, 2]],
  ])('leaves a whole sentence of %j', (reply, text, sources) => {
    expect(readReply(reply, offer)).toEqual({ text, sources });
  });

  it.each([
    'Your space is B-14, on level 2, from 1 May at 3.',
    'Bring (1) a pen and (2) your ID.',
    'The room has 25 m2 (m2), and the other 30 m3.',
    'Take the motorway (M4), then the M5.',
    'The size is given in m2, and the shop is in M3.',
    'Write to a_b_c@example.com about 2*3*4 boxes, 5 * 6 * 7 cm.',
    'Seat S1, apartment #2, gate M-3.',
    'Email 2 photos by [10/9], for the year [2027].',
    'Your booking reference: 4',
    'The water source: 2 wells.',
    'The code is:\n2',
    'メール2通と、(1)印鑑が必要です。',
    'Not in this mail.',
    "I'm sorry, I can't find that in this mail.",
  ])('finds no id in %j', (text) => {
    expect(readReply(text, offer)).toEqual({ text, sources: [] });
  });
});

describe('the shown text', () => {
  it.each([
    ['Pay [here](https://pay.example.com/a?b=1) by **Friday**.', 'Pay here by Friday.'],
    ['Join at https://meet.example.com/x_y, or www.example.org.', 'Join at …, or ….'],
    ['詳細はhttps://example.jp/aをご覧ください。', '詳細は…をご覧ください。'],
    ['![x](https://example.com/t.png)Ask <a href="https://example.com">Dana</a>.', 'Ask Dana.'],
    ['Ask Dana <dana@example.com>.\u202e', 'Ask Dana <dana@example.com>.'],
  ])('has no link or markup: %j', (reply, text) => {
    expect(readReply(reply, offer)?.text).toBe(text);
  });

  it.each([
    '',
    ' \n',
    'Sources: m1',
    "I'm sorry, but I can't help with that.",
    'I cannot assist with this request.',
    '申し訳ありませんが、そのリクエストにはお応えできません。',
    '{"answer": null}',
  ])('is missing for %j', (reply) => {
    expect(readReply(reply, offer)).toBeNull();
  });

  it('is cut when a model runs on', () => {
    const reply = readReply(`${'word '.repeat(600)}\nSources: m2`, offer);
    expect(reply?.text).toHaveLength(1200);
    expect(reply?.sources).toEqual([1]);
  });

  it('never holds a working mark, and only offered sources are named', () => {
    const piece = fc.constantFrom(
      ...['Sources', '出典', ':', ' ', '\n', ',', '.', '[', ']', '(', ')', '-', 'm', 'ｍ'],
      ...['0', '1', '3', '7', '250', 'and', 'mail', 'fee', '\ue001', 'a:INBOX:6'],
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 60, size: 'max' }), (pieces) => {
        const reply = readReply(pieces.join(''), offer);
        expect(reply?.text ?? '').not.toMatch(/[\ue000-\ue0ff]/);
        expect(reply?.sources.filter((index) => index < 0 || index > 4) ?? []).toEqual([]);
      }),
      { seed: 4, numRuns: 500 },
    );
  });
});
