import { describe, expect, it } from 'vitest';
import { parseDateHeader } from './date-header';
import { chooseReceivedAt } from './received-at';

describe('parseDateHeader', () => {
  it.each([
    ['Fri, 6 Mar 2026 09:05:30 +0900', '2026-03-06T00:05:30'],
    ['Thu, 05 Mar 2026 19:05:30 -0500 (EST)', '2026-03-06T00:05:30'],
    ['6 MAR 2026 5:35 +0530', '2026-03-06T00:05:00'],
    ['Fri, 6 Mar 2026 09:05:30 +09:00', '2026-03-06T00:05:30'],
    ['Fri, 6 Mar 2026 09:05:30 GMT+0900', '2026-03-06T00:05:30'],
    ['Fri, 6 Mar 2026 09:05:30 JST', '2026-03-06T00:05:30'],
    ['Thu, 5 Mar 26 16:05:30 PST', '2026-03-06T00:05:30'],
    ['Fri, 6 Mar 126 00:05:30 UT', '2026-03-06T00:05:30'],
    ['06-Mar-2026 00:05:30', '2026-03-06T00:05:30'],
    [' 5-MAR-2026 20:35:30 -0330', '2026-03-06T00:05:30'],
    ['Friday, March 6, 2026 12:05 AM', '2026-03-06T00:05:00'],
    ['Fri Mar  6 00:05:30 2026', '2026-03-06T00:05:30'],
    ['2026-03-06T09:05:30.250+09:00', '2026-03-06T00:05:30'],
    ['2026/3/6 09:05:30 +0900', '2026-03-06T00:05:30'],
    ['6 March 2026', '2026-03-06T00:00:00'],
  ])('reads %s', (header, utc) => {
    expect(parseDateHeader(header)?.moment.toISOString()).toBe(`${utc}.000Z`);
  });

  it.each([
    ['+0530', 330],
    ['-0800 (PST)', -480],
    ['JST', 540],
    ['GMT', 0],
    ['+0000', 0],
    ['-0000', null],
    ['XYZ', null],
    ['', null],
  ])('gives the offset of %j', (zone, offset) => {
    expect(parseDateHeader(`6 Mar 2026 09:00:00 ${zone}`)?.offset).toBe(offset);
  });

  it.each([
    '',
    'Soon',
    '30 Feb 2026 09:00 +0900',
    '6 Foo 2026 09:00 +0900',
    '6 Mar 2026 25:00 +0900',
    '31 Dec 9999 23:00 -0900',
  ])('refuses %j', (header) => {
    expect(parseDateHeader(header)).toBeNull();
  });
});

describe('chooseReceivedAt', () => {
  const internalDate = '2026-03-13T00:00:00.000Z';
  const now = new Date('2026-04-01T00:00:00.000Z');
  const choose = (onServer: string | null, header: string, deliveredAfter?: string) =>
    chooseReceivedAt(onServer, parseDateHeader(header)?.moment, { now, deliveredAfter });

  it.each([
    ['a week earlier', '6 Mar 2026 00:00:00 +0000', internalDate],
    ['over a week earlier', '5 Mar 2026 23:59:59 +0000', '2026-03-05T23:59:59.000Z'],
    ['later', '6 Mar 2030 00:00:00 +0000', internalDate],
    ['from a clock that was never set', '1 Jan 1970 00:00:07 +0000', internalDate],
    ['unreadable', 'Soon', internalDate],
  ])('with a Date header that is %s', (_kind, header, receivedAt) => {
    expect(choose(internalDate, header)).toBe(receivedAt);
  });

  it('prefers a good Date header to an INTERNALDATE of 1970', () => {
    expect(choose('1970-01-01T00:00:00.000Z', '13 Mar 2026 09:00 +0900')).toBe(internalDate);
  });

  it('disbelieves an old Date header on mail that was just delivered', () => {
    expect(choose(internalDate, '1 Jan 2009 00:00 +0000', '2026-03-12T00:00:00.000Z')).toBe(
      internalDate,
    );
  });

  it('keeps the date of old mail that was filed since the last refresh', () => {
    expect(choose(internalDate, '1 Jan 2009 00:00 +0000', '2026-03-20T00:00:00.000Z')).toBe(
      '2009-01-01T00:00:00.000Z',
    );
  });

  it('without INTERNALDATE takes the header, then the present', () => {
    expect(choose(null, '13 Mar 2026 09:00 +0900')).toBe(internalDate);
    expect(choose(null, '')).toBe(now.toISOString());
  });
});
