import type { Span } from '../../model';
import { holdsAt, matchAt } from '../../text/sticky';

export interface FoundValue extends Span {
  value: string;
}

/** Seven digits or more, as phone numbers are grouped anywhere. */
const DIGIT_GROUPS =
  /[+(\d](?<![\w.,/=#$£€¥+-].)(?:\d|[()](?![()])|[ .-](?=[\d(])){6,22}\d(?![\w@%/]|[.,:-]\d)/g;
const PHONE_SHAPES = new RegExp(
  `^(?:${[
    '\\+\\d.{7,}',
    // With a trunk zero: Britain, Australia, Japan and most of Europe.
    '\\(?0\\d{1,4}\\)?[ (-]?\\d{1,4}[ )-]?\\d{3,4}(?: \\d{3})?',
    '(?:1[ .-]?)?(?:\\([2-9]\\d\\d\\)[ -]?|[2-9]\\d\\d[ .-])\\d{3}[ .-]\\d{4}',
    '1[38]00 \\d{3} \\d{3}',
  ].join('|')})$`,
);
const PHONE_LABEL =
  /(?<=(?:phone|\btel|mobile|\bcell|\bcall|\bring|\btext|電話|携帯|連絡先)[^\d\n.]{0,16}\.? ?)/y;
const FEWEST_DIGITS = { labelled: 7, bare: 10 };
const MOST_DIGITS = 15;

/** In a text in plain form. The value is what would be dialled. */
export function findPhones(plain: string, limit: number): FoundValue[] {
  const phones: FoundValue[] = [];
  DIGIT_GROUPS.lastIndex = 0;
  for (let match; phones.length < limit && (match = DIGIT_GROUPS.exec(plain));) {
    const skipped = /^\([^)]*$/.test(match[0]) ? 1 : 0;
    const written = match[0].slice(skipped);
    const start = match.index + skipped;
    const value = written.replace(/\(0\)|[^\d+]/g, '');
    const isPhone =
      (value.length >= FEWEST_DIGITS.bare &&
        /\D|^0[789]/.test(written) &&
        PHONE_SHAPES.test(written)) ||
      (value.length >= FEWEST_DIGITS.labelled &&
        !/^\d{4}[-.]\d\d?[-.]\d\d?$|^\d\d?[-.]\d\d?[-.]\d{4}$/.test(written) &&
        holdsAt(PHONE_LABEL, plain, start));
    if (isPhone && value.length <= MOST_DIGITS)
      phones.push({ start, end: start + written.length, value });
  }
  return phones;
}

/** A scheme's colon, or the dot after "www" or before a common ending. */
const LINK_SIGN =
  /[:.](?:\/\/(?<=https?...)|(?<=\bwww\.)(?=\w)|(?<=\w\.)(?:com|org|net|gov|edu|jp|uk|au)\b(?![@-]|\.?\w*@))/g;
const HOST_BEFORE = /(?<=([\w.@/=+-]{0,80}))/y;
const REST_OF_LINK = /[!#-;=?-Z_a-z~]{1,2000}/y;

/** Written web addresses. The value is one that can be opened. */
export function findLinks(text: string, plain: string, limit: number): FoundValue[] {
  const links: FoundValue[] = [];
  LINK_SIGN.lastIndex = 0;
  for (
    let sign, tries = 0;
    links.length < limit && tries < limit * 4 && (sign = LINK_SIGN.exec(plain));
    tries++
  ) {
    const hasScheme = plain[sign.index] === ':';
    const before = hasScheme
      ? plain[sign.index - 1] === 's'
        ? 'https'
        : 'http'
      : matchAt(HOST_BEFORE, plain, sign.index)![1]!;
    if (/[@/=+]|^\W/.test(before)) continue;
    const start = sign.index - before.length;
    const whole = matchAt(REST_OF_LINK, text, start)?.[0];
    if (!whole) continue;
    LINK_SIGN.lastIndex = Math.max(LINK_SIGN.lastIndex, start + whole.length);
    let length = whole.length;
    const trailing = whole.includes('(') ? ".,;:!?'*" : ".,;:!?'*)";
    while (length > 0 && trailing.includes(whole[length - 1]!)) length--;
    const written = whole.slice(0, length);
    if (!/\w\.\w/.test(written)) continue;
    links.push({ start, end: start + length, value: hasScheme ? written : `https://${written}` });
  }
  return links;
}
