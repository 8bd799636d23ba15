import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { examineCommand, fetchCommands, loginCommand } from './commands';
import { IMAP_LIMITS } from './limits';

describe('LOGIN', () => {
  it('escapes quotes and backslashes', () => {
    expect(loginCommand('me', 'a"b\\c {1}').lines).toEqual(['LOGIN "me" "a\\"b\\\\c {1}"']);
  });

  it('sends other characters as literals, counted in bytes', () => {
    expect(loginCommand('私', 'pä\t"').lines).toEqual(['LOGIN {3}', '私 {5}', 'pä\t"']);
  });

  it.each(['a\r\nA2 DELETE INBOX', 'a\n', 'a\r', 'a\0', 'a'.repeat(IMAP_LIMITS.fieldBytes + 1)])(
    'refuses a line break, a NUL or an overlong field (%#)',
    (field) => {
      expect(() => loginCommand('me', field)).toThrow('authFailed');
      expect(() => loginCommand(field, 'secret')).toThrow('authFailed');
    },
  );
});

describe('EXAMINE', () => {
  it.each([
    ['~peter/mail/台北/日本語', '~peter/mail/&U,BTFw-/&ZeVnLIqe-'],
    ['R&D "old"', 'R&-D \\"old\\"'],
    ['📬', '&2D3c7A-'],
    ['a\r\nb', 'a&AA0ACg-b'],
  ])('writes %j in modified UTF-7', (name, written) => {
    expect(examineCommand(name).lines).toEqual([`EXAMINE "${written}"`]);
  });

  it('refuses a name past the limit', () => {
    expect(() => examineCommand('a'.repeat(IMAP_LIMITS.fieldBytes + 1))).toThrow('folderMissing');
  });
});

describe('UID FETCH', () => {
  it('joins neighbours into ranges, and only ever peeks', () => {
    const [{ command }] = fetchCommands([9, 3, 1, 2, 3], [{ section: '2.1', maxBytes: 80 }]);
    expect(command.lines).toEqual(['UID FETCH 1:3,9 (UID BODY.PEEK[2.1]<0.80>)']);
  });

  it.each(['1] BODY[1', '1\r\n', 'HEADER.FIELDS (A\r\n)'])('refuses the section %j', (section) => {
    expect(() => fetchCommands([1], [{ section, maxBytes: 1 }])).toThrow(RangeError);
  });

  it('names exactly the UIDs given, in lines within the limit', () => {
    const uid = fc.oneof(fc.integer({ min: 1, max: 300 }), fc.integer({ min: 1, max: 2 ** 31 }));
    const property = fc.property(fc.array(uid, { maxLength: 600, size: 'max' }), (uids) => {
      const named = fetchCommands(uids, ['BODYSTRUCTURE']).flatMap(({ command, uids: own }) => {
        const [line] = command.lines;
        const inSet = line
          .split(' ')[2]
          .split(',')
          .flatMap((range) => {
            const [first, last = first] = range.split(':').map(Number);
            return Array.from({ length: last - first + 1 }, (_, index) => first + index);
          });
        expect(`A1234567 ${line}\r\n`.length).toBeLessThanOrEqual(IMAP_LIMITS.commandBytes);
        expect(inSet).toEqual(own);
        return inSet;
      });
      expect(named).toEqual([...new Set(uids)].sort((a, b) => a - b));
    });
    fc.assert(property, { seed: 1, numRuns: 50 });
  });
});
