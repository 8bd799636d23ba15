import type { Span } from '../../model';
import { holdsAt, matchAt } from '../../text/sticky';
import type { Cue } from '../cues/find-cues';
import type { Passage } from '../passage';

export type CodeUse =
  /** Names one order, trip or claim. */
  | 'booking'
  /** Names one bill of a series. */
  | 'invoice'
  /** Names the customer, and so is in every mail. */
  | 'account'
  | 'oneTime'
  /** Opens a door or a network until it is changed. */
  | 'access'
  | 'offer'
  | 'other';

export interface Code extends Span {
  value: string;
  use: CodeUse;
}

/** By the words up to the label's end. The first that fits decides; null is no code at all. */
const USES: [CodeUse | null, RegExp][] = [
  [
    null,
    /(?:phone|\btel|mobile|cell|fax|contact|free|emergency|post|postal|zip|area|dress|source|error|status|company|vat|charity|registered|wales|scotland|message|content|bug|\bin|電話|携帯|郵便)\W?(?:number|no|code|id|order|case|番号)$/,
  ],
  [
    'booking',
    /(?:order|booking|reservation|tracking) (?:number|no|id|ref|reference)$|(?:注文|予約|伝票)番号$/,
  ],
  [
    'offer',
    /(?:promo\w*|discount|coupon|voucher|offer|referral|with|クーポン|キャンペーン|割引|招待|紹介) ?(?:code|コード|番号)$|(?:voucher|coupon)$/,
  ],
  [
    'oneTime',
    /(?:verif|one.time|single.use|security|log.?in|sign.?in|authenticat|temporary|\botp|認証|ワンタイム|確認コ|セキュリティ|仮パ)[^.。]{0,16}$/,
  ],
  [
    'access',
    /\b(?:gate|door|(?:pad|un)?lock|entry|access|alarm|keypad|key ?safe|garage|wi-?fi|network|wireless)[^.。]{0,12}$|pass(?:word|phrase|code)$|\bpin$|combination$|パスワード|暗証|解錠|ロック|キー|鍵/,
  ],
  [
    'account',
    /(?:account|acct|customer|member|policy|patient|student|client|user|card|loyalty|flyer|tax|meter|nhs|licen[cs]e|passport|payment|sort|routing|meeting|客様|客さま|会員|口座|契約|証券|診察券|カード|ユーザー|ログイン|地点)[^.。]{0,12}$/,
  ],
  ['invoice', /(?:invoice|receipt|bill|statement|transaction|請求|領収|取引)[^.。]{0,12}$/],
  [
    'booking',
    /(?:order|booking|reservation|confirmation|confirmed|received|tracking|parcel|shipment|consignment|itinerary|trip|claim|case|ticket|application|request|quote|job|\bref|reference|locator|pnr|注文|予約|受付|確認|申込|申し込み|伝票|追跡|送り状|問い?合わ?せ|照会|整理|預かり)\W?(?:number|no|code|id|ref|reference|番号|コード|ナンバー)?$/,
  ],
];
const LABEL_REACH = 28;

const OPENING = '[\\s#*"\'「『【\\[(]{0,8}';
/** Groups: the words that tie a label to its code, if any. */
const GAP = new RegExp(
  '[ \\]】」)>*.]{0,6}(' +
    '(?: ?(?:for|to|on|at|of|below)\\b[^\\n.:]{0,48}?)?(?::|\\b(?:is|are|will be|(?:has |was )?(?:been )?change[ds] to)\\b(?: now| still)?:?)' +
    '|to(?= \\d{4})|[=#]|- |[はがを][、:]?(?:(?:以下|下記|次)の(?:通|とお)りです[。:]?)?' +
    `)?${OPENING}`,
  'y',
);
const TOKEN =
  /(?:[a-z]{2,3} (?=\d{2,}\b))?[a-z\d]{1,30}(?:[-/][a-z\d]{1,20}){0,5}(?:(?<=\b\d{3,4})(?: \d{3,4}\b){1,5})?#?(?![a-z\d@%]|[.,:]\d|\.[a-z])/y;
const SEAT =
  /(?:\d{1,2}号車 ?|(?:stalls|circle|balcony|row [a-z\d]{1,2},?) )?(?:[a-z]{1,2}[-列]?)?\d{1,3}(?:番? ?[a-k](?![a-z]))?[番席]?(?![a-z\d%]|[.,:]\d)/y;
const SECRET = /[!-~]{3,63}[a-z\d!#$%&*@]/y;
const COUNTED =
  / ?(?:[年月日時円件名個点桁]|(?:days|hours|minutes|items|points|people|miles|digits?)\b)/y;
/** A one-time code often has a line to itself, or comes before its label. */
const ALONE_BELOW = /[^]{0,160}?\n[ *]*(\d{4,8}|\d{3}[ -]\d{3})[ *]*(?=\n|$)/y;
const BEFORE_LABEL =
  /(?<=\b(\d{4,8})( (?:is|as) (?:your|the) [^\n.]{0,40}| ?[がは]あなたの[^\n。]{0,20}))/y;
const NAMES_CODE = /code$|^pin$|^otp$|コード|番号/;
const NAMES_SECRET = /^pass(?:word|phrase)|^key$|パスワード|キー/;
/** Ordinals, times, "30-day" and dates. */
const ORDINARY = /^(?:\d+(?:st|nd|rd|th|[ap]m|s|-[a-z]{3,}.*)|\d\d?[-/]\d\d?(?:[-/]\d+)?)$/;
/** After a bare noun, as in "order 200" or "policy 2027", these are counts and years. */
const ROUND = /^(?:(?:19|20)\d\d(?:[-/]\d+)?|\d{3}|\d+00)$/;

/** Where a label's code would start, with what stands between them. */
interface Slot {
  label: Cue;
  start: number;
  gap: string;
  /** The words or sign that tie the two, such as "is". */
  tie: string | undefined;
}

/** A password can be any word, so it must look odd or be set apart. */
function secretAt({ text, plain }: Passage, { label, start, gap, tie }: Slot): string | null {
  const secret = matchAt(SECRET, plain, start)?.[0];
  const isKey = label.phrase === 'key';
  if (!secret || /^https?:/.test(secret) || (isKey && !tie)) return null;
  const end = start + secret.length;
  const isOdd = /\d|[a-z][A-Z]|\w-\w+-\w/.test(text.slice(start, end));
  const isField = tie === ':' && !gap.includes('\n') && holdsAt(/ *(?:\n|$)/y, plain, end);
  return isOdd || (!isKey && (isField || /["'「『]$/.test(gap))) ? secret : null;
}

function tokenAt({ text, plain }: Passage, { label, start, tie }: Slot): string | null {
  const isSeat = /^seat|座席/.test(label.phrase);
  const token = matchAt(isSeat ? SEAT : TOKEN, plain, start)?.[0];
  if (!token || holdsAt(COUNTED, plain, start + token.length)) return null;
  if (isSeat) return token;
  const written = text.slice(start, start + token.length);
  if (!/\d/.test(token)) {
    // Airlines use letters alone; a heading in capitals is not one of theirs.
    if (!/^[A-Z]{5,12}$/.test(written)) return null;
    const isShouted = !/[a-z]|[^\0-~]/.test(text.slice(Math.max(0, label.start - 8), label.end));
    return !isShouted &&
      (tie ||
        /code|ref|locator/.test(label.phrase) ||
        (label.phrase === 'booking' && written.length === 6))
      ? token
      : null;
  }
  const startsWithWord = /^[a-z]{2,3} /i.test(written) && !/^[A-Z]+ /.test(written);
  const isLoose = !tie && !/code|pin|番号|コード|flight|便/.test(label.phrase);
  return token.length < 3 ||
    startsWithWord ||
    ORDINARY.test(token) ||
    (isLoose && ROUND.test(token))
    ? null
    : token;
}

function spanAfter(passage: Passage, label: Cue): Span | null {
  const { 0: gap, 1: tie } = matchAt(GAP, passage.plain, label.end)!;
  if (!tie && gap.includes('\n') && !/^[\]】 ]*\s+$/.test(gap)) return null;
  const start = label.end + gap.length;
  const code = (NAMES_SECRET.test(label.phrase) ? secretAt : tokenAt)(passage, {
    label,
    start,
    gap,
    tie,
  });
  return code ? { start, end: start + code.length } : null;
}

function spanApart({ plain }: Passage, label: Cue): Span | null {
  if (!NAMES_CODE.test(label.phrase)) return null;
  const before = matchAt(BEFORE_LABEL, plain, label.start);
  if (before) {
    const end = label.start - before[2]!.length;
    return { start: end - before[1]!.length, end };
  }
  const below = matchAt(ALONE_BELOW, plain, label.end);
  if (!below) return null;
  const start = label.end + below[0].lastIndexOf(below[1]!);
  return { start, end: start + below[1]!.length };
}

/** 8号車12番E席 has its label in the middle. */
function seatInCarriage(plain: string, { phrase, start }: Cue): Span | null {
  if (phrase !== '号車') return null;
  const from = start - /\d{0,2}$/.exec(plain.slice(Math.max(0, start - 2), start))![0].length;
  const seat = from < start ? matchAt(SEAT, plain, from)?.[0] : null;
  return seat?.includes(phrase) ? { start: from, end: from + seat.length } : null;
}

const ONE_TIME_SUBJECT =
  /passcode|\botp\b|(?:verif|one.time|security|log.?in|sign.?in|authenticat|your).{0,16}(?:code|\bpin)\b|ワンタイム|(?:認証|確認)(?:コード|番号)/;
const BARE_CODE =
  /(?<![\w$£€¥#/:.,-]|ending (?:in )?)(?:\d{6,8}|(?!19|20)\d{4,5})(?![\w%/円年-]|[.,:]\d)/;
const BARE_CODE_REACH = 300;

export function namesOneTimeCode({ plain }: Passage): boolean {
  return ONE_TIME_SUBJECT.test(plain);
}

/** Under a subject such as "Your sign-in code", the code needs no label. */
export function bareCode(plain: string): Code[] {
  const match = BARE_CODE.exec(plain.slice(0, BARE_CODE_REACH + 10));
  if (!match || match.index > BARE_CODE_REACH) return [];
  return [
    { start: match.index, end: match.index + match[0].length, value: match[0], use: 'oneTime' },
  ];
}

/** Codes and references, each known by its label. In order, and never overlapping. */
export function findCodes(passage: Passage, limit: number): Code[] {
  const { text, plain, cues } = passage;
  const codes: Code[] = [];
  for (const label of cues.filter(({ kind }) => kind === 'codeLabel')) {
    const span =
      seatInCarriage(plain, label) ?? spanAfter(passage, label) ?? spanApart(passage, label);
    if (!span || span.start < (codes[codes.length - 1]?.end ?? 0)) continue;
    const near = plain.slice(Math.max(0, label.start - LABEL_REACH), label.end);
    const words = near.slice(near.lastIndexOf('\n') + 1);
    const rule = USES.find((each) => each[1].test(words));
    const use = rule ? rule[0] : 'other';
    if (
      use === null ||
      (use === 'other' && /^(?:no|number|id)$/.test(label.phrase) && span.end - span.start < 4)
    )
      continue;
    const value = NAMES_SECRET.test(label.phrase)
      ? text.slice(span.start, span.end)
      : plain.slice(span.start, span.end).replace(/[ -]/g, '').toUpperCase();
    const isOffer = use === 'other' && /\b(?:use|enter) code$/.test(words) && /[A-Z]/.test(value);
    if (
      codes.push({ start: span.start, end: span.end, value, use: isOffer ? 'offer' : use }) ===
      limit
    )
      break;
  }
  return codes;
}
