import { candidatesFor, speaksOfThePast, tenseAsked } from '../calendar';
import { movedTo, namesItsMonth, type DateContext, type DateMatch, type Pass } from '../date-match';
import { shows } from '../signs';

/** "What did she say about May 3" may well be asked shortly before it. */
const SOON_DAYS = 92;

function applyTo(match: DateMatch, context: DateContext): DateMatch {
  const { written, from } = match;
  const { today, isQuestion } = context;
  if (match.kind === 'weekday') {
    return from > today && speaksOfThePast(context, match) ? movedTo(match, from - 7) : match;
  }
  if (!namesItsMonth(match) || !written || written.year !== undefined) return match;
  const isTurned =
    from <= today
      ? shows('next', context, match)
      : shows('last', context, match) ||
        (isQuestion && from > today + SOON_DAYS && tenseAsked(context) === 'past');
  if (!isTurned) return match;
  const days = candidatesFor(written, today);
  return movedTo(
    match,
    from <= today ? days.find((day) => day > today) : days.filter((day) => day < today).pop(),
  );
}

/** "Next July 4" lies ahead and "last July 4" behind, whichever is nearer; so does a past "Friday". */
export const applyNextOrLast: Pass = (matches, context) =>
  matches.map((match) => applyTo(match, context));
