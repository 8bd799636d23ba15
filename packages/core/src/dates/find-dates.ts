import type { DayFact, Span } from '../model';
import { lineAround } from '../text/lines';
import { quotingOf, type Quoting } from '../text/quoting';
import { namesItsMonth } from './date-match';
import { dayOfSerial } from './days';
import { MAX_DATES_PER_MAIL } from './limits';
import { contextOf, readDates, type TextOrigin } from './read-dates';
import { rolesOf } from './roles';
import { timesOf, type PlacedDate } from './time-of-date';

export type FoundDate = Omit<DayFact, 'kind' | 'field'>;

/** The days that a mail's text names, in order. Offsets point into the text as given. */
export function findDates(
  text: string,
  sentAt: Date,
  { headers, quoted: quotes }: Pick<Quoting, 'headers' | 'quoted'> = quotingOf(text),
  origin?: TextOrigin,
): FoundDate[] {
  const context = contextOf(text, sentAt, origin, headers);
  const placed: (PlacedDate & { quoted: boolean })[] = [];
  let line: Span = { start: 0, end: -1 };
  let quote = 0;
  for (const match of readDates(context)) {
    const { start, end } = match;
    while ((quotes[quote]?.end ?? Infinity) <= start) quote++;
    const quoted = (quotes[quote]?.start ?? Infinity) <= start;
    // Relative words in quoted text count from a day that is not known.
    if (quoted && !namesItsMonth(match)) continue;
    if (start > line.end) line = lineAround(text, start);
    if (end > line.end) line = { start: line.start, end: lineAround(text, end - 1).end };
    if (placed.push({ match, line, quoted }) === MAX_DATES_PER_MAIL) break;
  }
  if (placed.length === 0) return [];

  const times = timesOf(placed, context);
  const roles = rolesOf(
    placed.map(({ match, line, quoted }, index) => ({
      match,
      line,
      quoted,
      time: times[index] ?? null,
    })),
    context,
  );
  return placed.map(({ match, line, quoted }, index) => {
    const from = dayOfSerial(match.from);
    const time = times[index];
    return {
      from,
      to: match.to === match.from ? from : dayOfSerial(match.to),
      start: match.start,
      end: match.end,
      time: time?.time ?? null,
      timeSpan: time ? { start: time.start, end: time.end } : null,
      line,
      quoted,
      role: roles[index] ?? 'plan',
    };
  });
}
