import { SPACED } from './scripts';

/** A Japanese keyboard types ー or − for a hyphen. */
export const DIGIT_SEPARATOR = '(?:[-./‐-―−ー]| - |[ -]?[()][ -]?| )';
/** Digits in groups, as in 610-518-5700, or after a plus sign. */
export const GROUPED_NUMBER = `(?:\\+\\d+|\\d+${DIGIT_SEPARATOR}\\d+)(?:${DIGIT_SEPARATOR}\\d+){0,6}(?![${SPACED}]|,\\d{3})`;

/** Shorter stretches of a number are parts of too many others. */
const MIN_DIGITS = 7;
const MAX_DIGITS = 26;
const SHORT_CODE = /^\d{2,4}[ -]\d{2,4}$/;
export const MIN_JOINED_DIGITS = 6;
/** No country code begins another, so its first digits tell its length (ITU-T E.164). */
const COUNTRY_CODE = /^(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})0?/;

function withoutCountry(digits: string): string {
  return digits.replace(COUNTRY_CODE, '');
}

/** Each stretch of a number's groups as plain digits, since its neighbours may be other numbers. */
export function joinedDigits(number: string): string[] {
  const groups = number.match(/\d+/g) ?? [];
  const shortest = SHORT_CODE.test(number) ? MIN_JOINED_DIGITS : MIN_DIGITS;
  const forms: string[] = [];
  for (let first = 0; first < groups.length; first++) {
    let digits = '';
    for (let last = first; last < groups.length; last++) {
      digits += groups[last];
      if (digits.length < shortest || digits.length > MAX_DIGITS) continue;
      if (last > first) forms.push(digits);
      if (first === 0 && number.startsWith('+')) forms.push(withoutCountry(digits));
    }
  }
  return forms;
}

/** What a phone number may be with and without its country code or leading 0. */
export function dialledForms(digits: string): string[] {
  if (digits.length < 9 || digits.length > 15) return [];
  const isInternational = /^(?:00|[1-9]\d{10})/.test(digits);
  const national = isInternational
    ? withoutCountry(digits.replace(/^00/, ''))
    : digits.replace(/^0/, '');
  const northAmerican = /^[2-9]\d{9}$/.test(digits) ? [`1${digits}`] : [];
  return [national, `0${national}`, ...northAmerican].filter((form) => form !== digits);
}
