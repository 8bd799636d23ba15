import type { FactKind } from '../../model';
import { fold } from '../../text/normalize';
import { termsOfWord } from '../../text/stem';
import { WEIGHTS } from '../weights';
import type { Word } from './word';

// What a question wants to be shown. The patterns are matched against normalised text.

interface FactCues {
  kind: FactKind;
  /** Words that only ask, and are not searched for. */
  asking?: RegExp;
  /** Nouns for the fact. A mail gives the fact without them as often as not, so they are hints. */
  naming?: RegExp;
  /** Words that ask for it and are searched for as well. */
  implying?: RegExp;
}

/** In order: a phone number is no code, and "how much is due when" asks for the amount. */
const FACTS: FactCues[] = [
  {
    kind: 'phone',
    naming:
      /\b(?:(?:tele)?phone|mobile|cell|contact|fax) +(?:numbers?|no\b|#)|\bnumber +(?:to|(?:do|can|should) (?:i|we)) +(?:call|ring|phone|text)\b|(?<=['’]s +)(?:number|phone *\??$)|(?<=^|\b(?:the|a) +)number(?= +for\b)|\btel\b|(?:電話|携帯|でんわ)の?(?:番号|ばんごう)|連絡先/g,
  },
  {
    kind: 'amount',
    asking: /\bhow much\b(?! +(?:time|notice|longer))|お?いくら|幾ら|何円/g,
    naming: /\b(?:costs?|prices?|amounts?|totals?)\b|値段|金額|価格|合計|総額|費用/g,
    implying: /\b(?:fees?|owe|balance|fare|charged?)\b|料金|代金|残高|[求払落]額|月謝|会費/,
  },
  {
    kind: 'day',
    asking:
      /\b(?:when|(?:what|which) +(?:time|day|date))\b|いつ(?!も|か(?!ら))(?:から|まで|ごろ|頃)?|何(?:時(?![間代])|月何日|日(?!間)|曜日?)(?:から|まで|ごろ|頃)?|なんじ/g,
    naming:
      /(?<!\b(?:to|of) +)\bdates?\b(?! +night)|(?<!\b(?:full|part|on|in|one|first)[- ])\btimes?\b(?![- ]+(?:off|sheet|zone|share))|日時|日にち|日付|日程/g,
    implying: /\b(?:deadline|due|expir\w+)\b|期限|期日|締め?切/,
  },
  {
    kind: 'link',
    naming: /\b(?:links?|urls?|web ?sites?|web address)\b|リンク|url|ホームページ/g,
  },
  {
    kind: 'code',
    naming: /\bnumbers?\b(?! +of\b)|番号|ばんごう|ナンバー/g,
    implying:
      /(?<!\b(?:dress|zip|post|postal) +)\bcodes?\b|\b(?:pin|pass(?:word|code)|ref(?:erence)?|otp|id)\b|(?<![ァ-ヶ])コード|パスワード|パスコード|暗証/,
  },
  {
    kind: 'place',
    asking:
      /\bwhere\b(?!(?:['’]s| +is| +are) +(?:my|our|that|the (?:e-?mail|message))\b(?!.*\b(?:appointment|meeting|interview|party|class|lesson|hotel)))|どこ(?!も)/g,
    naming: /(?<!\b(?:e-?mail|ip|web) +)\baddress\b|\b(?:location|venue)\b|場所|住所|所在地/g,
    implying: /\b(?:directions|post ?code|zip code)\b|会場|行き方/,
  },
];

/** With the particle before them. */
const ASKING = new RegExp(
  `(?:は|が|って)?(?:${FACTS.flatMap(({ asking }) => asking?.source ?? []).join('|')})`,
  'g',
);

const OFFER =
  /\b(?:coupons?|discounts?|promos?|promotions|vouchers?|bargains?|clearance|black friday|cyber monday|deals|(?:any|good|best|special) deal|(?:on|any|\w+er|spring|autumn|fall|flash) sales?|sales? (?:at|on|ends?)|(?<!\bjob )offers(?= *\??$| +(?:from|on|at)\b)|special offer|(?:sale|deal|offer) code)\b|(?:%|percent) off\b|^\W*(?:\w+ +)?sale\W*$|クーポン|セール(?!ス)|割引|値引|キャンペーン|特典|特売|お得|バーゲン|メルマガ|優待|半額|%オフ|%off/;

/** Words for a kind of file, and the extensions that they mean. */
const FILE_KINDS: [RegExp, string][] = [
  [/^pdfs?$/, 'pdf'],
  [/^(?:spreadsheets?|excel|えくせる|すぷれっどしーと)$/, 'xlsx xls csv ods'],
  [
    /^(?:photo(?:graph)?s?|pictures?|pics?|images?|screenshots?|写真|画像|しゃしん)$/,
    'jpg jpeg png heic',
  ],
  [/^(?:slides|powerpoint|ぱわぽ|ぱわーぽいんと|すらいど)$/, 'pptx ppt'],
  [/^(?:docs?|わーど)$/, 'docx doc'],
  [/^(?:videos?|動画)$/, 'mp4 mov'],
  [/^(?:xlsx?|docx|pptx?|csv|jpe?g|png|heic)$/, ''],
];
/** A mail with a file seldom says so in these words. */
const ANY_FILE =
  /\battach(?:ments?|ed)\b|(?<!\b(?:to|i|we|on) +)\bfiles?\b|添付(?:ファイル)?|ファイル/g;

function matchesOf(text: string, pattern: RegExp | undefined): string[] {
  return (pattern && text.match(pattern)) ?? [];
}

/** A question word says more than a noun does: "when is the price going up" asks for a day. */
export function factAskedFor(text: string): FactKind | null {
  const named = FACTS.find(
    ({ naming, implying }) => matchesOf(text, naming).length + matchesOf(text, implying).length > 0,
  );
  const asked = FACTS.find(({ asking }) => matchesOf(text, asking).length > 0);
  // "Where is the door code" wants the code.
  return (asked?.kind === 'place' ? (named ?? asked) : (asked ?? named))?.kind ?? null;
}

export function withoutAskingWords(text: string): string {
  return text.replace(ASKING, ' ');
}

export function wantsOffer(text: string): boolean {
  return OFFER.test(text);
}

function extensionsOf(word: Word): string | undefined {
  return FILE_KINDS.find(([pattern]) => pattern.test(word.typed))?.[1];
}

export function wantsFile(text: string, words: readonly Word[]): boolean {
  return (
    matchesOf(text, ANY_FILE).length > 0 || words.some((word) => extensionsOf(word) !== undefined)
  );
}

/** Makes hints of the nouns that name what is wanted, and gives kinds of file their extensions. */
export function withWants(words: readonly Word[], text: string): Word[] {
  const nouns = [...FACTS.map(({ naming }) => naming), ANY_FILE]
    .flatMap((pattern) => matchesOf(text, pattern))
    .map(fold);
  const isNoun = ({ typed }: Word): boolean =>
    nouns.some((noun) => (/^[a-z]/.test(noun) ? noun.split(/ +/) : noun).includes(typed));
  return words.map((word) => {
    if (isNoun(word))
      return { ...word, hint: true, weight: Math.min(word.weight, WEIGHTS.part.wantedNoun) };
    const extensions = (extensionsOf(word)?.match(/\w+/g) ?? [])
      .filter((extension) => !word.terms.includes(extension))
      .map((extension) => termsOfWord(extension).split(' '));
    return { ...word, variants: [...word.variants, ...extensions] };
  });
}
