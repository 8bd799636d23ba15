import { sentenceAround } from '../insight/passage';
import type { DayRange } from '../model';
import type { LineState, ScheduleLine } from '../search/search-result';
import { readScheduleRows, type ScheduleRow } from '../store/schedule-rows';
import type { Sql } from '../store/store';
import { sliceWhole } from '../text/characters';

const QUOTE_MARKS = /^[\s>＞|]+/;
/** About five lines on a phone. */
const LONGEST_WHOLE_LINE = 200;

/** An unwrapped paragraph is one line, and would fill the screen. */
function quoteOf({ lineText, lineStart, lineEnd, start: dateStart }: ScheduleRow): string {
  const { length } = lineText;
  // The longest lines are stored already cut around their date.
  if (length <= LONGEST_WHOLE_LINE || length !== lineEnd - lineStart) return lineText;
  const { start, end } = sentenceAround(lineText, dateStart - lineStart);
  return `${start > 0 ? '…' : ''}${sliceWhole(lineText, start, end)}${end < lineText.trimEnd().length ? ' …' : ''}`;
}

function wordingOf({ date, lineText }: ScheduleRow): string {
  return `${date} ${lineText.replace(QUOTE_MARKS, '').trimEnd()}`;
}

function stands({ role, changedBy }: ScheduleRow): boolean {
  return role === 'plan' && changedBy === null;
}

/**
 * A line is listed once under each of its days, as the mention that stands if it has one. Each
 * line shows its subject, so a subject is a line only for a day that the body does not name.
 */
function oncePerDay(rows: ScheduleRow[]): ScheduleRow[] {
  const inBody = new Set(
    rows.filter((row) => row.field === 'body').map((row) => `${row.serial} ${row.date}`),
  );
  const chosen = new Map<string, ScheduleRow>();
  for (const row of rows) {
    if (row.field === 'subject' && inBody.has(`${row.serial} ${row.date}`)) continue;
    const key = `${row.identity} ${row.date} ${row.lineText}`;
    const earlier = chosen.get(key);
    if (!earlier || (stands(row) && !stands(earlier))) chosen.set(key, row);
  }
  const kept = new Set(chosen.values());
  return rows.filter((row) => kept.has(row));
}

/** A quoted line is listed only when the mail that it quotes is not here, and then once. */
function withoutQuotedRepeats(rows: ScheduleRow[]): ScheduleRow[] {
  if (!rows.some((row) => row.quoted)) return rows;
  const listed = new Set(rows.filter((row) => !row.quoted).map(wordingOf));
  return rows.filter((row) => {
    if (!row.quoted) return true;
    const isNew = !listed.has(wordingOf(row));
    listed.add(wordingOf(row));
    return isNew;
  });
}

/**
 * Every line that names a day of the range, by day and time. With `topicSerials`, only those
 * mails' lines can be plans.
 */
export async function scheduleFor(
  sql: Sql,
  range: DayRange,
  topicSerials: ReadonlySet<number> | null = null,
): Promise<ScheduleLine[]> {
  const rows = withoutQuotedRepeats(oncePerDay(await readScheduleRows(sql, range)));
  const storyDay = ({ story, date }: ScheduleRow): string => `${story} ${date}`;
  // A quotation may be wrapped anew, or be a reply's subject. Its story's own words outrank it.
  const toldFirstHand = new Set(rows.filter((row) => !row.quoted).map(storyDay));
  const stateOf = (row: ScheduleRow): LineState => {
    if (row.isUnwanted || row.role === 'record') return 'other';
    // The mail that moves or cancels a day names it, but not as a plan.
    if (row.role === 'plan' && row.changedBy === row.messageId) return 'other';
    if (topicSerials && !topicSerials.has(row.serial)) return 'other';
    if (!stands(row)) return 'changed';
    return row.quoted && toldFirstHand.has(storyDay(row)) ? 'other' : 'plan';
  };
  return rows.map((row) => {
    const state = stateOf(row);
    return {
      date: row.date,
      time: row.time,
      lineText: row.lineText,
      quote: quoteOf(row),
      offset: row.field === 'body' ? row.start : null,
      state,
      changedBy: state === 'changed' ? row.changedBy : null,
      messageId: row.messageId,
      messageIdHeader: row.messageIdHeader,
      subject: row.subject,
      from: { name: row.name, address: row.address },
      isSample: row.isSample === 1,
    };
  });
}
