import { expect, it } from 'vitest';
import { readInternalDate } from './internal-date';

it.each([
  ['06-Jan-2027 09:00:00 +0900', '2027-01-06T00:00:00.000Z'],
  [' 6-JAN-2027 23:30:00 -0330', '2027-01-07T03:00:00.000Z'],
  ['6-dec-1999 00:00:00 +0000', '1999-12-06T00:00:00.000Z'],
  ['06-Foo-2027 09:00:00 +0900', null],
  ['06-Jan-2027 25:00:00 +0900', null],
  ['', null],
])('reads the INTERNALDATE %j as %j', (text, iso) => expect(readInternalDate(text)).toBe(iso));
