import { normalize } from '../../text/normalize';
import { wordsOf } from './words';

export type Role = 'from' | 'to' | 'any';

/** Someone whom the wording suggests. */
export interface NamedPerson {
  /** As typed. Until the index has confirmed it, it may run on into the next words. */
  name: string;
  role: Role;
  /** A sender or recipient who is meant has them all. */
  terms: string[];
}

const TITLE = '(?:(?:the|my|our|mrs?|ms|miss|dr|prof|aunt|auntie|uncle|coach)\\.? +)?';
const PART = '[^\\s,?!、。]+';
const CLAUSE_WORD =
  '(?:about|regarding|re|on|in|for|with|to|from|that|at|and|when|what|last|say|says|said|is|was|i|we)\\b';
const NAME = `${TITLE}(?!${CLAUSE_WORD})(${PART}(?: +(?!${CLAUSE_WORD})${PART}){0,2})`;
const MAIL = '(?:e-?mails?|mails?|messages?|notes?|letters?|repl(?:y|ies)|responses?|answers?)';
/** Verbs of writing to someone, plain and past. */
const TELL =
  '(?:tell|send|say|write|ask|e-?mail|mail|message|reply|respond|answer|forward|promise)';
const TOLD =
  '(?:told|sent|said|wrote|written|asked|e-?mailed|mailed|messaged|replied|responded|answered|forwarded|promised)';
const ADVERB = '(?:(?:ever|last|first|just|already|once) +)?';
const I_WROTE = `\\b(?:did +(?:i|we) +${ADVERB}${TELL}|(?:i|we)(?:['’]ve| +have| +had)? +${ADVERB}${TOLD})\\b(?: +back\\b)?`;
const MY_MAIL = `\\b(?:my|our) +(?:\\w+ +)?(?:${MAIL}(?= +(?:to|about)\\b)|(?:repl(?:y|ies)|responses?)\\b)`;

const HONORIFIC = '(?:さん|さま|様|くん|君|ちゃん|先生)';
/** A particle ends a name, unless the name is in kana and begins the text. */
const KANA_OR_KANJI_NAME = `((?<!\\S)[ぁ-ゖ]{2,4}(?=${HONORIFIC})|[^\\s、。のはがをにへ]+?)`;
const JAPANESE_NAME = `${KANA_OR_KANJI_NAME}${HONORIFIC}? ?`;
const MAILED =
  '(?:送っ|おくっ|(?:送信|返信|返事|転送|メール|連絡|お願い|質問|相談|回答)を?し|返し|問い合わせ)';
const SPOKE = '(?:伝え|言っ|いっ|書い|頼ん|聞い|答え|出し)';
/** 送ってきた and 送ってくれた are the other side's doing. */
const PAST = '(?:た|て(?:い?た|おいた|あ[るっ]))';
const TOWARDS = '(?:宛て?に?|あてに?|に|へ)は?';
const WHAT_WORDS = '(?:何|なん)(?:て|と)';

/** In order of certainty. */
const PATTERNS: [Role, RegExp][] = (
  [
    ['to', `${I_WROTE} +${NAME}`],
    ['to', `${I_WROTE}.*?\\bto +${NAME}`],
    ['to', `(?:\\b(?:${MAIL}|${TOLD}|addressed|cc['’]?e?d|copied) +|^ *)to +(?!do\\b)${NAME}`],
    ['to', `\\b(?:cc['’]?e?d|copied(?: in)?) +${NAME}`],
    ['from', `\\b(?:from|(?:sent|written|forwarded) by) +${NAME}`],
    ['from', `\\b(?:did|has|does) +${TITLE}(\\S+(?: \\S+){0,2}?) +${ADVERB}(?:${TELL}|${TOLD})\\b`],
    ['from', `(\\S+) +${ADVERB}${TOLD}\\b`],
    ['from', `(\\S+?)['’]s +(?:\\w+ +)?${MAIL}\\b`],
    ['any', `\\b(?:${MAIL}|thread|conversation) +with +${NAME}`],
    ['any', `(\\S+?)['’]s\\b`],
    ['to', `${JAPANESE_NAME}${TOWARDS}[^。が]{0,12}?(?:${MAILED}|${SPOKE})${PAST}`],
    ['to', `${JAPANESE_NAME}(?:宛|あての|への)`],
    ['from', `${JAPANESE_NAME}(?:から|(?<![ただ])より)`],
    [
      'from',
      `${JAPANESE_NAME}(?:の(?:メール|返信|返事)|[がは][^。]{0,12}?(?:${MAILED}|${SPOKE})[たて])`,
    ],
    ['any', KANA_OR_KANJI_NAME + HONORIFIC],
    ['any', '([\\w.+-]+@[\\w-]+(?:\\.[\\w-]+)+)'],
  ] as const
).map(([role, source]) => [role, new RegExp(source, 'gi')]);

const OWNER_WROTE = new RegExp(
  [
    I_WROTE,
    MY_MAIL,
    `^ *sent +(?:${MAIL}|items?|to)\\b|\\b(?:in|my) +sent\\b|\\b(?:from|by) +me\\b`,
    `(?:私|わたし|僕|俺|自分|こちら)(?:が|から)[^。]{0,16}?(?:${MAILED}|${SPOKE})${PAST}`,
    `^[^が]*?(?<!私|わたし|僕|自分|うち)${TOWARDS}[^が]{0,12}?${MAILED}${PAST}`,
    `^[^が]*?(?:${HONORIFIC}${TOWARDS}[^が]{0,12}?|${TOWARDS}${WHAT_WORDS})${SPOKE}${PAST}`,
    `^[^が]*?${MAILED}${PAST}(?:メール|内容)`,
    'への(?:メール|返信|返事)|送信済み?|送信メール|(?:私|自分)の(?:返信|返事)',
  ].join('|'),
  'i',
);

/** Words that only say who wrote to whom. */
const OWNER_FRAME = new RegExp(
  `${I_WROTE}|\\b(?:repl(?:y|ies)|responses?|sent(?: items?)?)\\b|(?:私|わたし|僕|俺|自分)(?:が|から|の)|` +
    `(?:${TOWARDS})?(?:${WHAT_WORDS})?(?:${MAILED}|${SPOKE})${PAST}(?:メール|内容|件|の|っけ)?|送信済み?|送信メール`,
  'g',
);
const FRAME = new RegExp(
  `(?<=[^\\s、。のはがをに])${HONORIFIC}(?= ?(?:から|より|[のがにへとは宛]|あて|$))|宛て?(?=[のに]|$)|` +
    `(?<=['’]s +(?:\\w+ +)?)(?:repl(?:y|ies)|response|answer)\\b|(?<=(?:から|へ|${HONORIFIC})の)(?:返信|返事|連絡)`,
  'g',
);

/** Names that a sentence would otherwise drop. "From an airline" names no An. */
const GRAMMAR_NAME = /^(?:will|may|can|do|so|he)\b|^an$/i;

export function termsOfName(name: string): string[] {
  const terms = wordsOf(normalize(name)).flatMap((word) => (word.hint ? [] : word.terms));
  const grammar = (GRAMMAR_NAME.exec(name) ?? /^An\b/.exec(name))?.[0].toLowerCase();
  return grammar ? [grammar, ...terms] : terms;
}

/** Enough for any question, and a bound on the look-ups for a pasted paragraph. */
const MAX_PEOPLE = 6;

export function peopleIn(text: string): NamedPerson[] {
  const people: NamedPerson[] = [];
  for (const [role, pattern] of PATTERNS) {
    for (const [, name = ''] of text.matchAll(pattern)) {
      const terms = termsOfName(name);
      if (terms.length > 0 && !people.some((person) => person.terms[0] === terms[0]))
        people.push({ name, role, terms });
    }
  }
  return people.slice(0, MAX_PEOPLE);
}

export function saysOwnerWrote(text: string): boolean {
  return OWNER_WROTE.test(text);
}

/** A normalised text without the words that only say who wrote to whom. */
export function withoutWhoWrote(text: string, ownerWrote: boolean): string {
  const rest = text.replace(FRAME, ' ');
  return ownerWrote ? rest.replace(OWNER_FRAME, ' ') : rest;
}
