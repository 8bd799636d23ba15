import { describe, expect, it } from 'vitest';
import { IMAP_LIMITS } from './limits';
import { numberInCode, parseResponse } from './response';

const parse = (text, literals = []) => parseResponse({ text, literals });

describe('status lines', () => {
  it.each([
    [
      'A7 no [Alert] Come back',
      { tag: 'A7', result: 'NO', code: 'ALERT', text: '[Alert] Come back' },
    ],
    ['* OK', { tag: '*', result: 'OK', code: '', text: '' }],
    ['* BYE unbalanced ( " [', { result: 'BYE', code: '', text: 'unbalanced ( " [' }],
  ])('reads %j', (line, status) => expect(parse(line)).toMatchObject(status));

  it('reads the number of a response code', () => {
    expect(numberInCode(parse('* OK [uidvalidity 4294967295] x'), 'UIDVALIDITY')).toBe(4294967295);
    expect(numberInCode(parse('* OK [UIDNEXT 5] x'), 'UIDVALIDITY')).toBeNull();
    expect(numberInCode(parse('* OK [UIDNEXT soon] x'), 'UIDNEXT')).toBeNull();
  });
});

describe('FETCH', () => {
  it('names items alike however the server echoes them', () => {
    const header = new Uint8Array([1]);
    const { uid, items } = parse(
      '* 3 fetch (body[header.fields ("To" \n0 )]<0> \n1  Body[1.2] "a \\"b\\" \\\\" X nil uid 9)',
      [new Uint8Array(), header],
    );
    expect(uid).toBe(9);
    expect(Object.fromEntries(items)).toEqual({
      'BODY[HEADER.FIELDS': header,
      'BODY[1.2': 'a "b" \\',
      X: null,
      UID: '9',
    });
  });

  it('tells a quoted NIL, and brackets in flags and strings, from syntax', () => {
    const { items } = parse('* 1 FETCH (UID 1 FLAGS (odd[flag) A "NIL" B "BODY[ ( {3}")');
    expect([...items.values()]).toEqual(['1', ['odd[flag'], 'NIL', 'BODY[ ( {3}']);
  });

  it.each([
    '* 1 FETCH (FLAGS (\\Seen))',
    '* 1 FETCH (UID 1 BODYSTRUCTURE (("a")',
    '* 1 FETCH (UID 1))',
    '* 1 FETCH (UID 1 BODY[1])',
    '* 1 FETCH (UID 1 X "open)',
    '* 1 FETCH (UID -1)',
    '* 1 FETCH NIL',
  ])('learns nothing from %j', (line) => expect(parse(line).kind).toBe('other'));

  it('reads up to the length limit, whatever fills it', () => {
    const room = IMAP_LIMITS.fetchLineBytes - ' (UID 1 X "")'.length;
    const line = (value) => `* 1 FETCH (UID 1 X ${value})`;
    expect(parse(line(`"${'a'.repeat(room)}"`)).kind).toBe('fetch');
    expect(parse(line(`"${'a'.repeat(room + 1)}"`)).kind).toBe('other');
    expect(parse(line(`"${'\\"'.repeat(room / 2)}"`)).kind).toBe('fetch');
    expect(parse(line('('.repeat(room / 2) + ')'.repeat(room / 2))).kind).toBe('fetch');
  });
});

describe('other lines', () => {
  it('reads SEARCH and EXISTS', () => {
    expect(parse('* SEARCH 2 10 (MODSEQ 7)')).toEqual({ kind: 'search', uids: [2, 10] });
    expect(parse('* SEARCH ')).toEqual({ kind: 'search', uids: [] });
    expect(parse('* 12 EXISTS')).toEqual({ kind: 'exists', count: 12 });
  });

  it.each(['', '* 4 EXPUNGE', '* FLAGS (\\Seen)', '* CAPABILITY IMAP4rev1'])(
    'passes over %j',
    (line) => expect(parse(line).kind).toBe('other'),
  );

  it.each(['Subject: stray text', 'A1 OKAY', '* ESEARCH (TAG "A1") UID ALL 1:5'])(
    'refuses %j',
    (line) => expect(() => parse(line)).toThrow('badResponse'),
  );
});
