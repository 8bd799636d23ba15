import { expect, it } from 'vitest';
import { IMAP_LIMITS } from './limits';
import { presentServerText } from './server-text';

const present = (text, password) =>
  presentServerText(Buffer.from(text).toString('latin1'), password);

it.each([
  ['as it is', 'hunter2!', 'No hunter2! nor hunter2!.', 'No ••• nor •••.'],
  ['in capitals', 'hunter2!', 'Unknown HUNTER2! here', 'Unknown ••• here'],
  ['escaped', 'a"b\\c"d', 'LOGIN "me" "a\\"b\\\\c\\"d"', 'LOGIN "me" "•••"'],
  ['outside ASCII', '合言葉です', '合言葉です は違います', '••• は違います'],
  ['cut short', 'correct horse battery', 'Bad: correct hor...', 'Bad: •••'],
  ['garbled', 'secretwörd99', 'Bad: secretw??rd99 (code 7)', 'Bad: •••'],
])('hides a password that is echoed %s', (_, password, text, shown) => {
  expect(present(text, password)).toBe(shown);
});

it('hides a password that crosses the length limit', () => {
  const start = 'x'.repeat(IMAP_LIMITS.serverTextLength - 3);
  expect(present(`${start}hunter2! and more`, 'hunter2!')).toBe(`${start}•••`);
});

it('keeps other words, without control characters', () => {
  expect(present('[ALERT] App\x1b password needed ', 'apple')).toBe('[ALERT] App  password needed');
  expect(present('No such: Tax (0.001 + 0.000 secs).', 'apple')).toBe('No such: Tax.');
  expect(present('No', '')).toBe('No');
  expect(present('', 'secret')).toBeNull();
});
