import { ahead, holdsAt } from '../../text/sticky';
import { candidatesFor, writtenDay } from '../calendar';
import { namesItsMonth, type DateContext, type DateMatch, type Pass } from '../date-match';
import { weekdayOf, type Serial } from '../days';
import { MONTH, monthOf } from '../en/words';
import { ROW_START } from '../form';
import { JAPANESE_HEADING } from '../ja/days';

const STARTS_A_ROW = ahead(ROW_START);
/** A cell's end, which "1日2回" and "3日で届く" do not have. */
const CELL_END = ahead('(?<=[)a-z])|[ :|(]');
/** A short line that names a month and no day. */
const HEADING = new RegExp(
  `^[^\\n\\d]{0,20}?(?:${JAPANESE_HEADING}|\\b(?!may [a-z]+ [a-z])(${MONTH})(?: (\\d{4}))?)[^\\n\\d.。]{0,24}$`,
  'gm',
);
/** In characters, from the heading or the row above. */
const REACH = 400;

/** A day from which the rows below it count on. */
interface Anchor {
  day: Serial;
  end: number;
}

function headingIn(context: DateContext, start: number, end: number): Anchor | undefined {
  const lineStart = context.text.lastIndexOf('\n', end);
  const above = context.text.slice(Math.max(start, end - REACH), Math.max(0, lineStart));
  const [, japaneseYear, number, name, englishYear] = [...above.matchAll(HEADING)].pop() ?? [];
  if (!number && !name) return undefined;
  const year = Number(japaneseYear ?? englishYear) || undefined;
  const month = number ? Number(number) : monthOf(name);
  const first = writtenDay('named', { year, month, day: 1 }, context);
  return first ? { day: first.from, end } : undefined;
}

function underAnchor(row: DateMatch, anchor: Anchor): DateMatch {
  const { day = 0 } = row.written ?? {};
  const from = candidatesFor({ day }, anchor.day).find((serial) => serial >= anchor.day);
  // A row that is sure of itself, as by its weekday, only moves to the same weekday.
  if (
    from === undefined ||
    (!row.doubtful && hasWeekday(row) && weekdayOf(from) !== weekdayOf(row.from))
  )
    return row;
  return { ...row, kind: 'named', from, to: from, doubtful: false };
}

/** Longer than "17日" and "17th". */
function hasWeekday({ start, end }: DateMatch): boolean {
  return end - start > 4;
}

/** A calendar's row, such as "17日 土 運動会", takes its month from the heading or row above it. */
export const applyHeadings: Pass = (matches, context) => {
  if (context.isQuestion || !matches.some(({ kind }) => kind === 'dayOfMonth')) return matches;
  const { text } = context;
  let anchor: Anchor | undefined;
  let readTo = 0;
  return matches.map((match) => {
    const isDay = match.kind === 'dayOfMonth' && holdsAt(CELL_END, text, match.end);
    if (!(isDay || namesItsMonth(match)) || !holdsAt(STARTS_A_ROW, text, match.start)) return match;
    if (isDay) anchor = headingIn(context, readTo, match.start) ?? anchor;
    const isNear = anchor !== undefined && match.start - anchor.end <= REACH;
    const row = isDay && anchor && isNear ? underAnchor(match, anchor) : match;
    if (namesItsMonth(row) && !row.doubtful) anchor = { day: row.from, end: row.end };
    readTo = match.end;
    return row;
  });
};
