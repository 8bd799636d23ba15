import { expect, test } from 'vitest';
import { senderName } from './sender-name';

test.each([
  ['田中 真希 <maki@example.com>', '田中 真希'],
  ['Shop <3 <shop@example.com>', 'Shop <3'],
  ['<bare@example.com>', 'bare@example.com'],
  ['bare@example.com', 'bare@example.com'],
  ['', ''],
])('%s is shown as %s', (from, name) => expect(senderName(from)).toBe(name));
