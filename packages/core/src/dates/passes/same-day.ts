import { ahead, matchAt } from '../../text/sticky';
import { oneDay, type DateMatch, type Pass } from '../date-match';

/** Only with an hour does it plan anything: "on the same day at 19:40", 同日11:15発. */
const SAME_DAY = ahead(
  '([^]{0,120}?)((?<=\\b(?:the|that) )same day\\b|同日|同じ日)(?=[^.!?。\\n]{0,40}?\\d(?::\\d\\d|時| ?[ap]m))',
);

/** "The 9:40 on May 3 is cancelled. You fly on the same day at 11:15" names May 3 twice. */
export const addSameDay: Pass = (matches, { text, isQuestion }) => {
  if (isQuestion || !(text.includes('同') || /same day/.test(text))) return matches;
  return matches.flatMap((date, index): DateMatch[] => {
    const [words, before = ''] = (date.from === date.to && matchAt(SAME_DAY, text, date.end)) || [];
    const end = date.end + (words?.length ?? Infinity);
    if (!words || end > (matches[index + 1]?.start ?? Infinity)) return [date];
    return [date, { ...oneDay('relative', date.from), start: date.end + before.length, end }];
  });
};
