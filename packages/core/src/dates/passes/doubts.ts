import { ahead, holdsAt } from '../../text/sticky';
import { withDoubt, type DateContext, type DateMatch, type Pass } from '../date-match';
import { shows } from '../signs';
import { swapped } from './day-order';

/** So close to the day of arrival, a 3/4 with no sign either way is more likely a date. */
const NEAR_DAYS = 21;
const RATING_SCALES = [5, 10, 20];
const EVERYDAY_FRACTION = ahead('(?:1/[12348]|2/[23]|3/[348]|[57]/8)(?!\\d)');

function isFraction(match: DateMatch, context: DateContext): boolean {
  if (shows('ingredient', context, match) || shows('share', context, match)) return true;
  const isNear = [match, swapped(match, context)].some(
    ({ from }) => Math.abs(from - context.today) <= NEAR_DAYS,
  );
  return !isNear && !shows('standsAlone', context, match);
}

/** So many out of so many: "9/10 dentists", but not "the 3/12 classes". */
function isShare(match: DateMatch, context: DateContext): boolean {
  const { month = 0, day = 0 } = match.written ?? {};
  if (month > day || context.text[match.start] === '0') return false;
  const isOnAScale = RATING_SCALES.includes(day);
  if (isOnAScale && shows('rating', context, match)) return true;
  if (day <= 10 && shows('share', context, match)) return true;
  return shows('counted', context, match) && (isOnAScale || !shows('owned', context, match));
}

/** Numbers that may be a fraction, a rating or a reference. */
function raisesDoubt(match: DateMatch, context: DateContext): boolean {
  if (match.kind !== 'numeric' || context.isQuestion) return false;
  if (shows('reference', context, match)) return true;
  if (match.written?.year !== undefined) return false;
  if (shows('score', context, match)) return true;
  const isEveryday = holdsAt(EVERYDAY_FRACTION, context.text, match.start);
  return (isEveryday ? isFraction : isShare)(match, context);
}

/** Whether the words around a doubtful match show that it is a date after all. */
function isVouchedFor(match: DateMatch, context: DateContext): boolean {
  const { kind, start, end } = match;
  const { text, isQuestion } = context;
  // Only a date beside them can vouch for (金), or for a 3日 that its own form doubted.
  if (text[start] === '(' || (kind === 'dayOfMonth' && /[^\da-z]/.test(text.charAt(end - 1)))) {
    return isQuestion && shows('askedDay', context, match);
  }
  if (isQuestion && kind === 'dayOfMonth') return true;
  if (shows('anyDate', context, match)) return true;
  return kind === 'numeric' && shows('numericDate', context, match);
}

export const weighDoubts: Pass = (matches, context) =>
  matches.map((match) =>
    match.doubtful || raisesDoubt(match, context)
      ? withDoubt(match, !isVouchedFor(match, context))
      : match,
  );

/** What neither its wording, a neighbour nor a heading vouched for. */
export const dropDoubtful: Pass = (matches) => matches.filter((match) => !match.doubtful);
