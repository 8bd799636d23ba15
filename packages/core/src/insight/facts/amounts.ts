import { CARDINAL, KANJI_NUMERAL, numberOf } from '../../dates/numbers';
import type { Span } from '../../model';
import { memoize } from '../../text/memoize';
import { hasUnspaced } from '../../text/scripts';
import { matchAt } from '../../text/sticky';

export interface Amount extends Span {
  value: number;
  /** Null for a figure that stands alone, as in a table whose heading gives the currency. */
  currency: string | null;
}

/** Signs, codes and words. A Japanese keyboard's yen sign often arrives as a backslash. */
const CURRENCIES = {
  yen: { before: '[¥￥\\\\]|jpy', after: '円|yen|jpy' },
  dollar: { before: '\\$|usd|cad|aud', after: '\\$|米?ドル|(?:us )?dollars?|usd|cad|aud' },
  euro: { before: '€|eur', after: '€|ユーロ|euros?|eur' },
  pound: { before: '[£￡]|gbp', after: 'ポンド|pounds?|gbp' },
  won: { before: '[₩￦]|krw', after: 'ウォン|원|krw' },
  yuan: { before: 'cny|rmb', after: '元|yuan|cny|rmb' },
  rupee: { before: '₹|inr', after: 'ルピー|rupees?|inr' },
  franc: { before: 'chf', after: 'フラン|francs?|chf' },
};
const SPELLINGS = Object.entries(CURRENCIES).map(
  ([currency, { before, after }]) => [currency, new RegExp(`^(?:${before}|${after})$`)] as const,
);
const currencyOf = memoize(
  (sign) => SPELLINGS.find(([, spelling]) => spelling.test(sign))?.[0] ?? null,
);
const SCALES: Record<string, number | undefined> = {
  hundred: 1e2,
  k: 1e3,
  thousand: 1e3,
  m: 1e6,
  million: 1e6,
  bn: 1e9,
  billion: 1e9,
};
const JAPANESE_SCALES = [
  ['億', 1e8],
  ['万', 1e4],
  ['千', 1e3],
  ['百', 1e2],
] as const;

const spellings = (side: 'before' | 'after'): string =>
  Object.values(CURRENCIES)
    .map((currency) => currency[side])
    .join('|');
const DIGITS = '\\d{1,12}(?:[,.]\\d{1,3}(?!\\d)){0,5}';
const NUMERAL = `(?:${DIGITS}|${KANJI_NUMERAL})(?:(?:${KANJI_NUMERAL}|[万億]){1,12}(?:${DIGITS})?){0,3}`;
/** Groups: the currency before, the number, its scale, the currency after. */
const AMOUNT = new RegExp(
  `(?:(?:\\b(?=[a-z])|(?![a-z]))(${spellings('before')}) ?)?(${NUMERAL}|\\b${CARDINAL}\\b)` +
    `(?: ?(${Object.keys(SCALES).join('|')})\\b)?(?: ?(${spellings('after')})(?![a-z]|(?<=[$€]) ?\\d))?`,
  'g',
);

/** A last separator before one or two digits is the decimal point, in "1,200.50" and "1.200,50". */
function decimalValue(digits: string): number {
  const [, whole = '', fraction = '0'] = /^(.*?)(?:[.,](\d{1,2}))?$/.exec(digits) ?? [];
  return Number(`${whole.replace(/[.,]/g, '')}.${fraction}`);
}

/** Reads "24,200", "2万4200", "2.42万", "二万四千二百" or "twenty". */
function valueOf(numeral: string): number {
  if (/^\d+(?:,\d{3})*(?:\.\d\d?)?$/.test(numeral)) return Number(numeral.replaceAll(',', ''));
  for (const [sign, scale] of JAPANESE_SCALES) {
    const [high = '', low] = numeral.split(sign);
    if (low !== undefined) return (high ? valueOf(high) : 1) * scale + (low ? valueOf(low) : 0);
  }
  return /^[\d.,]+$/.test(numeral) ? decimalValue(numeral) : numberOf(numeral);
}

function amountOf(match: RegExpExecArray): Amount | null {
  const { 0: words, 1: before, 2: numeral = '', 3: scale = '', 4: after } = match;
  const sign = after ?? before;
  const currency = sign ? currencyOf(sign) : null;
  if (currency === null && !/\d[,.]\d\d|\d{3}|[万億]/.test(numeral)) return null;
  const value = Math.round(valueOf(numeral) * (SCALES[scale] ?? 1) * 100) / 100;
  return { start: match.index, end: match.index + words.length, value, currency };
}

/** A digit beside a currency, or 円: few first characters keep the scan fast. Group: a sign before it. */
const CURRENCY = new RegExp(
  `[\\d円](?:(?<=円|([$£€¥₩₹￡￥￦\\\\] ?).)| ?(?:${spellings('after')})|(?<=\\b[a-z]{3} ?.)(?<=(?:${spellings('before')}) ?.))`,
  'g',
);
const NUMERAL_BEFORE = new RegExp(
  `(?<=((?:[a-z]{3} ?)?(?:[\\d,.万億]|${KANJI_NUMERAL}){0,24}))`,
  'y',
);
const LONGEST_AMOUNT = 48;

/** The sums that name their currency, in a text in plain form. */
export function findMoney(plain: string, limit: number): Amount[] {
  const sums: Amount[] = [];
  CURRENCY.lastIndex = 0;
  for (let tries = 0, sign; tries < limit && (sign = CURRENCY.exec(plain)); tries++) {
    const index = sign.index - (sign[1]?.length ?? 0);
    CURRENCY.lastIndex = sign.index + 1;
    // Only a Japanese keyboard means yen by a backslash.
    if (plain[index] === '\\' && !hasUnspaced(plain.slice(Math.max(0, index - 40), index + 40)))
      continue;
    const from = index - matchAt(NUMERAL_BEFORE, plain, index)![1]!.length;
    const near = plain.slice(from, index + LONGEST_AMOUNT);
    let match = matchAt(AMOUNT, near, 0);
    while (match && from + AMOUNT.lastIndex <= index) match = AMOUNT.exec(near);
    AMOUNT.lastIndex = 0;
    const amount = match && amountOf(match);
    if (!amount?.currency || from + amount.start < (sums[sums.length - 1]?.end ?? 0)) continue;
    const { value, currency } = amount;
    sums.push({ start: from + amount.start, end: from + amount.end, value, currency });
    CURRENCY.lastIndex = from + amount.end;
  }
  return sums;
}
