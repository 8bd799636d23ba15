import { ahead, behind, holdsAt } from '../../text/sticky';
import type { Reading, Source } from '../reading';

const PREPOSITION = behind('\\b(?:on|by|until|till|til|before|after|due|since) ');
const DATE_WORD_BEFORE = behind(
  '\\b(?:from|for|through|starting|starts|ends|effective|expires|dated?|deadline|when|closed|arrives|you):? {1,3}',
  '(?:日|日時|日程|日付|期限|期日|期間|納期|締め?切り?)(?:[はが】:] {0,2}| )',
);
const DATE_WORD_AFTER = ahead(
  ' (?:works|suits|is (?:fine|good|ok|best)|would|morning|afternoon|evening|night)\\b',
  ' ?(?:まで|迄|から|より|以降|[はにの]|開催|発売|締|必着|午[前後])',
);
const TIME_AFTER = ahead(
  ',? {0,2}(?:at \\d|(?:from |@ ?)?\\d{1,2}(?::\\d\\d|(?:\\.\\d\\d)? ?[ap]m|時))',
);
const SHARE_BEFORE = behind('の', '(?:満足度|評価|点数|スコア|確率|割合)[はがも]', '[約星]');
const WHOLE_QUESTION = /^\W{0,3}$/;

/** Whether the words around a weak reading show that it is a date after all. */
export function isSupported({ kind, start, end }: Reading, { text, isQuestion }: Source): boolean {
  if (text[start] === '(') return false;
  const isJapaneseDay = kind === 'dayOfMonth' && text[end - 1] === '日';
  if (isJapaneseDay) return false;
  if (isQuestion && kind === 'dayOfMonth') return true;
  if (holdsAt(PREPOSITION, text, start))
    return (
      !text.startsWith('sun', start) ||
      holdsAt(TIME_AFTER, text, end) ||
      (isQuestion && WHOLE_QUESTION.test(text.slice(end)))
    );
  if (holdsAt(TIME_AFTER, text, end)) return true;
  if (kind !== 'numeric') return false;
  if (holdsAt(DATE_WORD_BEFORE, text, start)) return true;
  return (
    holdsAt(DATE_WORD_AFTER, text, end) &&
    !holdsAt(SHARE_BEFORE, text, start) &&
    !/[.-]/.test(text.slice(start, end))
  );
}
