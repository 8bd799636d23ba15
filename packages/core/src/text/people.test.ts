import { expect, test } from 'vitest';
import { formatPerson, nameOf, personOf } from './people';

test.each([
  ['Ann Lee <ann@example.com>', 'Ann Lee'],
  ['ann@example.com', 'ann@example.com'],
  ['Front desk', 'Front desk'],
  ['Sales <3 <sales@example.com>', 'Sales <3'],
  ['', ''],
])('%s is read and written back, and named %s', (text, name) => {
  expect(formatPerson(personOf(text))).toBe(text);
  expect(nameOf(personOf(text))).toBe(name);
});
