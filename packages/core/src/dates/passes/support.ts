import { ahead, behind, holdsAt } from '../../text/sticky';
import type { Reading, Source } from '../reading';

const PREPOSITION = behind('\\b(?:on|by|until|till|til|before|after|due|since) ');
const SUN_IN_A_NAME = ahead('sun (?!at |and |or )[a-z]');
const TIME_AFTER = ahead(
  ',? {0,2}(?:at \\d|(?:from |@ ?)?\\d{1,2}(?::\\d\\d|(?:\\.\\d\\d)? ?[ap]m|時))',
);
const DATE_WORD_BEFORE = behind(
  '\\b(?:from|for|through|starting|starts|ends|effective|expires|dated?|deadline|when|closed|arrives|you):? {1,3}',
  '(?:日|日時|日程|日付|期限|期日|期間|納期|締め?切り?)(?:[はが】:] {0,2}| )',
);
const DATE_WORD_AFTER = ahead(
  ' (?:works|suits|is (?:fine|good|ok|best)|would (?:work|suit|be)|morning|afternoon|evening|night)\\b',
  // Not after の or は: 定価の1/3に, 評価は3/5の店.
  '(?<![の約星]\\d{1,2}/\\d{1,2}|(?:度|評価|点数|スコア)[はがも]\\d{1,2}/\\d{1,2})(?<=/\\d{1,2})' +
    ' ?(?:まで|迄|から|より|以降|[はにの]|開催|発売|締|必着|午[前後])',
);
const QUESTION_ABOUT_A_DAY = ahead('の(?:予定|スケジュール)');

/** Whether the words around a weak reading show that it is a date after all. */
export function isSupported({ kind, start, end }: Reading, { text, isQuestion }: Source): boolean {
  // Only a date beside them can vouch for (金), or for a 3日 that its own form doubted.
  if (text[start] === '(' || (kind === 'dayOfMonth' && text[end - 1] === '日')) {
    return isQuestion && holdsAt(QUESTION_ABOUT_A_DAY, text, end);
  }
  if (isQuestion && kind === 'dayOfMonth') return true;
  if (holdsAt(PREPOSITION, text, start)) return !holdsAt(SUN_IN_A_NAME, text, start);
  if (holdsAt(TIME_AFTER, text, end)) return true;
  if (kind !== 'numeric') return false;
  return holdsAt(DATE_WORD_BEFORE, text, start) || holdsAt(DATE_WORD_AFTER, text, end);
}
