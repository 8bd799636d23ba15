import { tokenize } from '../../text/tokenize';

export const CALENDAR_NAMES =
  '(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:days?)?|jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?';

/** Words that any mail about any plan has, and so say nothing of which one is meant. */
const EMPTY_WORDS = new RegExp(
  [
    '(?:https?://|www\\.)\\S+|\\d+(?:st|nd|rd|th|[ap]m)?',
    `\\b(?:${[
      CALENDAR_NAMES,
      'today|tomorrow|tonight|morning|afternoon|weeks?|days?|dates?|times?|year|next|last|[ap]m',
      'cancel\\w*|resched\\w+|postpon\\w+|mov(?:e|ed|ing)|chang\\w+|delay\\w*|updat\\w+|amend\\w+|correct\\w*|confirm\\w*|remind\\w+',
      'new|now|instead|off|back|put|not|no|will|can|just|also|all|out|up|get|got|see|let|know|need|make|due|still|one|some|more|before|after|until|because',
      'hi|hello|dear|thanks?|please|note|sorry|unfortunately|regards|important|notice|re|fwd?|us|ve|ll',
    ].join('|')})\\b`,
    '変更|中止|延期|キャンセル|訂正|知らせ|案内|連絡|確認|完了|重要|予定|日時|日程|時間|時刻|曜日|午前|午後|[今明本]日|[今来]週|願|申し訳|利用|客様|皆様|以下|下記|[ぁ-ん年月日時分様]',
  ].join('|'),
  'g',
);

export type Topic = ReadonlySet<string>;

/** The telling terms of a text in plain form. */
export function topicOf(plain: string): Topic {
  return new Set(tokenize(plain.replace(EMPTY_WORDS, ' | ')).filter((term) => term.length > 1));
}

export function sharedCount(a: Topic, b: Topic): number {
  let count = 0;
  for (const term of a) if (b.has(term)) count++;
  return count;
}
