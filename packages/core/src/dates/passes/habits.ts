import { ahead, behind, holdsAt } from '../../text/sticky';
import { weekdayOf } from '../days';
import { WEEKDAY } from '../forms/english-words';
import { WEEKDAY_KANJI } from '../forms/japanese-words';
import type { Reading, Source } from '../reading';

const MORE_WEEKDAYS = `[・、と${WEEKDAY_KANJI}曜祝]{0,12}`;
const NAME_BEFORE = behind('\\b(?:black|cyber|good|happy|casual|super|giving|taco|palm|ash|usa) ');
const NAME_AFTER = ahead('(?<=sunday) (?:school|times|best|roast)\\b', '(?<=日曜)大工');
const HABIT_BEFORE = behind(
  `\\b(?:every|each) (?:other |(?:week|month),? on )?(?:${WEEKDAY}(?:, | and | or |/)){0,5}`,
  '\\b(?:weekly|monthly) on ',
  '\\b(?:an?|one|any|first|second|third|fourth|[1-4](?:st|nd|rd|th)) ',
  `(?:毎週|隔週|毎月|第[\\d一二三四五]|最終|最初|最後|(?:定休|休診|休館)日?)[のは: ]{0,2}${MORE_WEEKDAYS}`,
);
const HABIT_AFTER = ahead(
  's\\b',
  ' (?:mornings|afternoons|evenings|nights)\\b',
  ' (?:of (?:each|every|the month)|(?:each|every) (?:week|month))',
  `${MORE_WEEKDAYS}[はがを]?(?:定休|休診|休館|除)`,
  '[・、]祝',
);
const HOURS_BEFORE = behind(
  '(?:\\b(?:hours|open|opening times|mon-fri)\\b|営業時間|受付時間|診療時間|平日)(?:(?!\\bon\\b)[^.!?。]){0,80}',
);
const HOURS_AFTER = ahead('[: ]{0,3}(?:[\\d:.]{1,5} ?(?:[ap]m|時)? ?(?:[-~]|to|から)|closed|休)');

function isOpeningHours({ from, to, start, end }: Reading, text: string): boolean {
  const isWorkingWeek = weekdayOf(from) === 0 && to - from >= 3;
  if (isWorkingWeek || /[-~]/.test(text.slice(start, end))) return true;
  return holdsAt(HOURS_AFTER, text, end) && holdsAt(HOURS_BEFORE, text, start);
}

/** "Every Friday", "Black Friday" and opening hours name no day. */
export function isHabitOrName(reading: Reading, { text, isQuestion }: Source): boolean {
  const { kind, start, end } = reading;
  if (kind === 'relative') return holdsAt(NAME_BEFORE, text, start);
  if (kind !== 'weekday' && kind !== 'dayOfMonth') return false;
  if (holdsAt(NAME_BEFORE, text, start) || holdsAt(NAME_AFTER, text, end)) return true;
  if (holdsAt(HABIT_BEFORE, text, start)) return true;
  // In a question, "fridays" is a possessive, and "Monday to Friday" is this week's.
  if (isQuestion) return false;
  return holdsAt(HABIT_AFTER, text, end) || (kind === 'weekday' && isOpeningHours(reading, text));
}
