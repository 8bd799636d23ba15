import { expect, test } from 'vitest';
import { actionFor } from './fact-action';

test('a number is dialled', () => {
  expect(actionFor({ kind: 'phone', value: '+442079460018' }).url).toBe('tel:+442079460018');
});

test('a web address names the site that would really open', () => {
  const url = 'http://bank.example@other.example/';
  expect(actionFor({ kind: 'link', value: url })).toEqual({
    kind: 'open',
    url,
    host: 'other.example',
  });
});

test.each([
  ['link', 'javascript:alert(1)'],
  ['link', 'mailsearch://settings'],
  ['link', 'https://'],
  ['phone', '*21*5550142#'],
  ['code', '5550142'],
])('the %s %s leads nowhere', (kind, value) => expect(actionFor({ kind, value })).toBeNull());
