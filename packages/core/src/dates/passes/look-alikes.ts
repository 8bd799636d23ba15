import { ahead, behind, holdsAt } from '../../text/sticky';
import { namesItsMonth, type DateContext, type DateMatch, type Pass } from '../date-match';
import { WEEKDAY } from '../en/words';
import { shows } from '../signs';

const IN_ADDRESS_BEFORE = behind('(?:://|www\\.|\\.(?:com|org|net|jp)/)[!-~]{0,300}', '[@_\\\\]');
const IN_ADDRESS_AFTER = ahead(
  '[\\w.-]{0,30}@\\w',
  '_',
  '\\.(?:com|org|net|co|jp|html?|pdf|docx?|xlsx?|txt|csv|png|jpg|zip)\\b',
);
/** A dash ties numbers into a code, unless a date, a weekday or a time is on its other side. */
const IN_CODE_BEFORE = behind(
  `[a-z\\d]-(?<!/\\d{1,4}-|\\d-\\d{1,2}-\\d{2,4}-|\\b${WEEKDAY}-|\\d:\\d\\d-|\\d[ap]m-)`,
);
const IN_CODE_AFTER = ahead(
  `-(?!\\d{1,4}[/:]|\\d{1,4}-\\d{1,2}-\\d|(?<=/\\d\\d?-)\\d\\d?(?![\\w-])|${WEEKDAY})\\w`,
);
/** A line shorter than 50 was ended by its writer, so no date runs on from it. */
const WRAPPED = behind('[^\\n]{50}');

function isLookAlike(match: DateMatch, context: DateContext): boolean {
  const { text } = context;
  const { start, end } = match;
  if (holdsAt(IN_ADDRESS_BEFORE, text, start) || holdsAt(IN_ADDRESS_AFTER, text, end)) return true;
  if (!namesItsMonth(match)) return false;
  if (match.kind === 'named') {
    const feed = text.slice(start, end).indexOf('\n');
    return feed >= 0 ? !holdsAt(WRAPPED, text, start + feed) : shows('count', context, match);
  }
  if (holdsAt(IN_CODE_BEFORE, text, start) || holdsAt(IN_CODE_AFTER, text, end)) return true;
  return match.written?.year === undefined && shows('measure', context, match);
}

/** Part of an address, a code or a measure is no date, whatever else stands around it. */
export const dropLookAlikes: Pass = (matches, context) =>
  matches.filter((match) => !isLookAlike(match, context));
