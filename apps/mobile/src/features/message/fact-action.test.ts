import { expect, test } from 'vitest';
import { actionFor } from './fact-action';

test.each([
  ['(555) 010-0142', 'tel:5550100142'],
  ['+44 (0)20 7946 0018', 'tel:+442079460018'],
  ['０３－５５５０－０１００', 'tel:0355500100'],
  ['555-0142 x12', 'tel:5550142'],
  ['*21*5550142#', 'tel:215550142'],
])('%s is dialled as %s', (written, url) => expect(actionFor('phone', written).url).toBe(url));

test.each([
  ['www.example.com/a?b=1', 'https://www.example.com/a?b=1', 'www.example.com'],
  ['example.com:8443/a', 'https://example.com:8443/a', 'example.com'],
  ['http://bank.example@other.example/', 'http://bank.example@other.example/', 'other.example'],
])('%s names the site that would open', (written, url, host) =>
  expect(actionFor('link', written)).toEqual({ kind: 'open', url, host }),
);

test.each(['javascript:alert(1)', 'mailsearch://settings', 'file:///etc/hosts', 'https://'])(
  '%s is never opened',
  (written) => expect(actionFor('link', written)).toBeNull(),
);

test('a code or an amount leads nowhere', () => {
  expect([actionFor('code', '5550142'), actionFor('amount', '$5')]).toEqual([null, null]);
});
