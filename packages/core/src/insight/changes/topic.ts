import type { Span } from '../../model';
import { hasUnspaced } from '../../text/scripts';
import { tokenize } from '../../text/tokenize';

export const CALENDAR_NAMES =
  '(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:days?)?|jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?';

/** Words that any mail about any plan has, and so say nothing of which one is meant. */
const EMPTY_WORDS = new RegExp(
  [
    '(?:https?://|www\\.)\\S+|\\d+(?:st|nd|rd|th|[ap]m)?',
    `\\b(?:${[
      CALENDAR_NAMES,
      'today|tomorrow|tonight|morning|afternoon|weeks?|days?|dates?|times?|months?|per|year|next|last|[ap]m',
      'apolog\\w*|cancel\\w*|resched\\w+|postpon\\w+|mov(?:e|ed|ing)|chang\\w+|delay\\w*|updat\\w+|amend\\w+|correct\\w*|confirm\\w*|remind\\w+',
      'new|now|instead|off|back|put|not|no|will|can|just|also|all|out|up|get|got|see|let|know|need|make|due|still|one|some|more|before|after|until|because',
      'hi|hello|dear|thanks?|please|note|sorry|unfortunately|regards|important|notice|re|fwd?|us|ve|ll',
    ].join('|')})\\b`,
    '変更|中止|延期|キャンセル|訂正|知らせ|案内|連絡|確認|完了|重要|予定|日時|日程|時間|時刻|曜日|午前|午後|[今明本]日|[今来]週|願|申し訳|利用|客様|皆様|以下|下記|(?<=[\\d今来先毎])月|月曜|[ぁ-ん年日時分様]',
  ].join('|'),
  'g',
);

export type Topic = ReadonlySet<string>;

const termsOf = (plain: string): string[] => tokenize(plain.replace(EMPTY_WORDS, ' | '));

/** The telling terms of a text in plain form. */
export function topicOf(plain: string, without?: Topic): Topic {
  return new Set(termsOf(plain).filter((term) => term.length > 1 && !without?.has(term)));
}

/** Words for fixing a time, which name no matter of their own. */
const ARRANGING =
  /\b(?:ok(?:ay)?|fine|good|great|better|works?|suits?|free|do|say|try|go|com(?:e|ing)|bring|put|down|hold|held|takes?|place|book(?:ed)?|sign(?:ed)?|start\w*|begin\w*|depart\w*|same|following|later|earlier|about|how|shall|would|could|like|won|don|have|until|when|then|yes|well|possible|actually|alright|looking|think|rather|to be)\b|開始|集合|出発|実施|開催|予約|調整|設定|大丈夫|予備|都合|.週間後|[取伺行来願発着便]/g;

/** What the clause at an offset speaks of: "Dave is ill, so *the walk* is on Monday". */
export function matterAt(plain: string, sentence: Span, offset: number): string[] {
  const before = plain
    .slice(sentence.start, offset)
    .replace(/^[^]*(?:[;、]|,(?! ?$)|\b(?:so|but|and)\b(?! ?$)|ので|けど|ため|都合で|により)/, '');
  const rest = plain.slice(offset, sentence.end);
  // "From 1 April, …" has its matter after the comma.
  const after = /^(?:from|on|by|after) $/.test(before)
    ? rest
    : rest.replace(/(?:[;、]|, (?!\d|[a-z]+ \d)|\b(?:so|but|as|because)\b)[^]*/, '');
  // A Japanese verb often has one telling character.
  return termsOf((before + after).replace(ARRANGING, ' | ')).filter(
    (term) => term.length > 1 || (hasUnspaced(term) && !/[月火水木金土半頃回]/.test(term)),
  );
}

export function sharedCount(a: Topic, b: Topic): number {
  let count = 0;
  for (const term of a) if (b.has(term)) count++;
  return count;
}
