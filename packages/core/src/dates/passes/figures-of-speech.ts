import { ahead, behind, holdsAt } from '../../text/sticky';
import { weekdayOf } from '../days';
import type { Reading, Source } from '../reading';

const CLAUSE = '[^.!?\\n。]';
const NAME_BEFORE = behind(
  '\\b(?:black|cyber|good|happy|casual|super|giving|palm|ash|usa|psychology) ',
);
const HABIT_BEFORE = behind(
  `(?:\\b(?:every|each|weekly|monthly)\\b|毎週|隔週|毎月|定休|休診日|休館日)${CLAUSE}{0,24}`,
  '\\b(?:an?|one|any|first|second|third|fourth|[1-4](?:st|nd|rd|th)) ',
  '(?:第[\\d一二三四五]|最終|最初|最後)の?',
);
const HABIT_AFTER = ahead(
  's\\b',
  ' (?:mornings|afternoons|evenings|nights)\\b',
  ` ?(?:of (?:each|every|the month)|(?:each|every) (?:week|month))`,
  '[・、と土日月火水木金曜祝]{0,8}[はがを]?(?:定休|休診|休館|を?除)',
);
const OPENING_HOURS = behind(
  '(?:\\b(?:hours|open|opening times)\\b|営業時間|受付時間|診療時間|平日)(?:(?!\\b(?:on|this|until)\\b)[^.!?。]){0,80}',
);

/** "Every Friday", "Black Friday" and opening hours name no day. */
export function isHabitOrName(reading: Reading, { text, isQuestion }: Source): boolean {
  const { kind, start, end } = reading;
  if (reading.written?.month !== undefined || kind === 'named' || kind === 'period') return false;
  if (holdsAt(NAME_BEFORE, text, start)) return true;
  if (kind === 'relative') return false;
  if (holdsAt(HABIT_BEFORE, text, start)) return true;
  if (isQuestion) return false;
  if (holdsAt(HABIT_AFTER, text, end)) return true;
  if (kind !== 'weekday') return false;
  const isWorkingWeek = weekdayOf(reading.from) === 0 && reading.to - reading.from >= 3;
  if (isWorkingWeek || /[-~]/.test(text.slice(start, end))) return true;
  return holdsAt(OPENING_HOURS, text, start) && !text.startsWith(' at ', end);
}

const SALES_VERB =
  'order|buy|shop|call|join|subscribe|sign ?up|register|enrol+|apply|book|reserve|download|install|try|get|start|' +
  'visit|contact|donate|give|save|upgrade|switch|claim|act|enter|discover|explore|learn|find|grab|treat|become|create|request|redeem|check out|click|take|make';
const SALES_PITCH = behind(
  `(?:^|[\\n.!?:*>,-]|\\b(?:so|and|or|why not)) {0,3}(?:${SALES_VERB})\\b(?:(?!\\b(?:me|my|i|him|her|the kids)\\b)${CLAUSE}){0,70}`,
);
const PITCH_ENDS = ahead(
  ' ?(?:[.!?,*-]|\\r?\\n|$|(?:and|to|for|with|at (?!\\d{1,2}\\b|noon)|on|from (?!\\d))\\b)',
);
const ERA_BEFORE = behind(
  '\\b(?:of|even|than|as) (?<!\\b(?:as|end) of )',
  '\\b(?:available|market|world|used|use) ',
);
const ERA_AFTER = ahead(
  "'s (?:world|market|econom|societ|business|compet|fast|digital|modern|leader|technolog|youth|kids|children|consumer|top|headline|deal|news|special|tip|pick|issue|feature|stor)",
  'から(?:始め|はじめ|使える|できる|あなたも)',
  'の(?:ため|自分|あなた|おすすめ|オススメ|運勢|一言|ひとこと|ニュース|特集|目玉|お買い?得|特価|セール)',
  ' only!|限[定り]|こそ|だけの',
  'も(?:一日|1日|元気|素敵|良い|よい)',
  '[をへ](?:つく|創|作|変え|支え|拓|ひら|もっと|の)',
);

/** "Order today!" and "the leaders of tomorrow" name no day either. */
export function isSlogan({ kind, start, end }: Reading, { text }: Source): boolean {
  if (
    kind !== 'relative' ||
    !/^(?:today|tomorrow|今日|本日|明日|あした)$/.test(text.slice(start, end))
  )
    return false;
  if (holdsAt(ERA_BEFORE, text, start) || holdsAt(ERA_AFTER, text, end)) return true;
  return (
    text.startsWith('today', start) &&
    holdsAt(PITCH_ENDS, text, end) &&
    holdsAt(SALES_PITCH, text, start)
  );
}
