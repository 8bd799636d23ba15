import { propertyRuns } from '@mailsearch/testkit/property-runs';
import dayjs from 'dayjs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { quotingOf } from '../text/quoting';
import { dayOf, daysIn } from './days';
import { findDates } from './find-dates';
import { plainForm } from './plain-form';
import { MAX_DATES_PER_MAIL, MAX_SPAN_DAYS } from './limits';
import { readRange } from './question-range';

const PIECES = (
  '/|-|.|:|,|~|(|)|・|、| | | |\n|\r\n|> |10/9|2/29|12/31|2026|2028|1000|0|1|9|11|30|31|999|th|pm|Oct|Feb 29|May|Dec 30|9 March|Jan 2, 2027|Friday|Mon|sun|' +
  "today|tomorrow|next|last|this|week|weekend|month|year|days|ago|in|on|the|of|to|from|and|between|since|by|end of|few|twenty|ninth|'s|" +
  '年|月|日|曜|(金)|10月9日|令和|元|十|千|〇|９|／|来週|先月|去年|末|明日|あす|から|まで|後|前|過去|以内|時|半|İ|😀|\u200b|wrote:|From:|Sent:|Subject:|--Original Message'
).split('|');
const piece = fc.oneof(
  { weight: 20, arbitrary: fc.constantFrom(...PIECES) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 3 }) },
);
const soup = fc
  .array(fc.tuple(piece, fc.constantFrom('', ' ')), { maxLength: 40, size: 'max' })
  .map((pieces) => pieces.flat().join(''));
const moment = fc.date({
  min: new Date('1990-01-01'),
  max: new Date('2060-01-01'),
  noInvalidDate: true,
});

function expectInOrder(spans, text) {
  let floor = 0;
  for (const { start, end } of spans) {
    expect(floor <= start && start < end && end <= text.length).toBe(true);
    floor = end;
  }
}

function expectRealDays({ from, to }) {
  expect([dayOf(dayjs(from).toDate()), dayOf(dayjs(to).toDate())]).toEqual([from, to]);
  expect(from <= to).toBe(true);
}

test('any body gives real days, in order, each inside its line', () => {
  const property = fc.property(soup, moment, (body, receivedAt) => {
    expect(plainForm(body)).toHaveLength(body.length);
    expectInOrder(quotingOf(body).quoted, body);
    const found = findDates(body, receivedAt);
    expectInOrder(found, body);
    for (const date of found) {
      expectRealDays(date);
      expect(daysIn(date).length).toBeLessThanOrEqual(MAX_SPAN_DAYS);
      expect(date.line.start <= date.start && date.end <= date.line.end).toBe(true);
      expect(date.time ?? '00:00').toMatch(/^\d\d:[0-5]\d$/);
    }
  });
  fc.assert(property, propertyRuns(1500));
});

test('any question gives real days and its own words, or nothing', () => {
  const property = fc.property(soup, moment, (question, now) => {
    const found = readRange(question, now);
    if (!found) return;
    expectRealDays(found.range);
    expectInOrder(found.spans, question);
  });
  fc.assert(property, propertyRuns(1500));
});

test('a day within five months of arrival is read back from every form, at any width', () => {
  const format = fc.constantFrom(
    'M/D',
    'YYYY/M/D',
    'YYYY-MM-DD',
    'M/D/YYYY',
    'M月D日',
    'YYYY年MM月DD日',
    'MMMM D',
    'ddd, MMM D, YYYY',
    'D MMMM',
    'dddd D MMM YYYY',
  );
  const widen = (text) =>
    text.replace(/[!-~]/g, (one) => String.fromCharCode(one.charCodeAt(0) + 0xfee0));
  const property = fc.property(
    moment,
    fc.integer({ min: -150, max: 150 }),
    format,
    fc.boolean(),
    (receivedAt, shift, form, isWide) => {
      const day = dayjs(receivedAt).add(shift, 'day');
      const words = isWide ? widen(day.format(form)) : day.format(form);
      const from = dayOf(day.toDate());
      expect(findDates(`Due on ${words}.`, receivedAt)).toMatchObject([
        { from, to: from, start: 7, end: 7 + words.length },
      ]);
      expect(readRange(words, receivedAt)?.range).toEqual({ from, to: from });
    },
  );
  fc.assert(property, propertyRuns(1000));
});

test('256 KB of one pattern gives a limited number of days', () => {
  const property = fc.property(fc.array(piece, { minLength: 1, maxLength: 4 }), (pieces) => {
    const body = ''.padEnd(262_144, pieces.join(''));
    expect(findDates(body, new Date(2026, 9, 1)).length).toBeLessThanOrEqual(MAX_DATES_PER_MAIL);
  });
  fc.assert(property, propertyRuns(40));
});
