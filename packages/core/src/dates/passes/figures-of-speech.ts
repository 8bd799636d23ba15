import type { DateContext, DateMatch, Pass } from '../date-match';
import { weekdayOf } from '../days';
import { shows } from '../signs';

function isOpeningHours(match: DateMatch, context: DateContext): boolean {
  const { from, to, start, end } = match;
  const isWorkingWeek = weekdayOf(from) === 0 && to - from >= 3;
  if (isWorkingWeek || /[-~]/.test(context.text.slice(start, end))) return true;
  return shows('hoursFollow', context, match) && shows('openingHours', context, match);
}

function isFigureOfSpeech(match: DateMatch, context: DateContext): boolean {
  const { kind } = match;
  if (kind !== 'relative' && kind !== 'weekday' && kind !== 'dayOfMonth') return false;
  if (shows('name', context, match)) return true;
  if (kind !== 'relative' && shows('habit', context, match)) return true;
  // In a question, "fridays" is a possessive, and "Monday to Friday" is this week's.
  if (context.isQuestion) return false;
  if (kind === 'relative' ? shows('slogan', context, match) : shows('routine', context, match))
    return true;
  if (kind === 'dayOfMonth') return false;
  return (
    (kind === 'weekday' && isOpeningHours(match, context)) || shows('smallTalk', context, match)
  );
}

/** "Every Friday", "Black Friday", "Order today!" and "How are you today?" name no day. */
export const dropFiguresOfSpeech: Pass = (matches, context) =>
  matches.filter((match) => !isFigureOfSpeech(match, context));
