import { expect, test } from 'vitest';
import { hasAllMail, withAllMail, withoutAllMail } from './all-mail';

test("All Mail takes the inbox's place, and gives it back", () => {
  const folders = withAllMail(['INBOX', 'Receipts'], '[Gmail]/すべてのメール');
  expect(folders).toEqual(['[Gmail]/すべてのメール', 'Receipts']);
  expect(hasAllMail(folders)).toBe(true);
  expect(withoutAllMail(folders)).toEqual(['INBOX', 'Receipts']);
});

test('the inbox is never listed twice', () => {
  expect(withoutAllMail(['[Gmail]/All Mail', 'INBOX'])).toEqual(['INBOX']);
});
