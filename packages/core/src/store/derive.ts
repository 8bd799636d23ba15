import { lengthOfAll } from '../insight/passage';
import { readInsights, type Insight } from '../insight/read-insight';
import { warmUpInsight } from '../insight/warm-up';
import { FACT_KINDS, type DayFact, type MailContent, type Span } from '../model';
import type { Pace } from '../pacing';
import type { SqlValue } from '../ports';
import { sliceWhole } from '../text/characters';
import { fileTermText, pacedTermText, peopleTermText, TERM_STEP, termText } from '../text/tokenize';
import { detailValues, HEADER_COLUMNS } from './details';
import { cuttablePart, readBodyLengths } from './fact-text';
import { insertRows } from './insert-rows';
import { LISTED } from './places';
import type { Sql } from './store';
import { linkMails } from './stories';

/** Raise one whenever that kind would come out differently for stored mail. 0 is schema 3's. */
export const DERIVED_VERSIONS = { terms: 1, facts: 1, stories: 1 };

/** A mail can be one line of 256 KB, which must not be stored again for each of its dates. */
const MAX_LINE_LENGTH = 1000;

/** A statement takes up to 32,766 parameters. */
const MAX_INDEXED_AT_ONCE = 4000;

export interface DerivedMail {
  content: MailContent;
  insight: Insight;
  /** The index's columns; null where those that it holds are current. */
  terms: string[] | null;
}

export interface NumberedMail extends DerivedMail {
  serial: number;
}

const serialsOf = (mails: readonly NumberedMail[]): number[] => mails.map(({ serial }) => serial);

function textOf(body: string, spans: readonly Span[]): string {
  return spans.map(({ start, end }) => body.slice(start, end)).join('\n');
}

function textOutside(body: string, spans: Span[]): string {
  let start = 0;
  const gaps = spans
    .sort((a, b) => a.start - b.start)
    .map((span) => {
      const gap = { start, end: span.start };
      start = span.end;
      return gap;
    });
  return textOf(body, [...gaps, { start, end: body.length }]);
}

async function termColumns(
  mail: MailContent,
  { quoted, footers }: Insight,
  pace?: Pace,
): Promise<string[]> {
  const body = mail.bodyText;
  const parts = [
    textOutside(body, [...quoted, ...footers]),
    textOf(body, quoted),
    textOf(body, footers),
  ];
  const bodyTerms: string[] = [];
  for (const part of parts) {
    const isLong = pace && part.length > TERM_STEP;
    bodyTerms.push(isLong ? await pacedTermText(part, pace) : termText(part));
  }
  return [
    termText(mail.subject),
    peopleTermText([mail.from]),
    peopleTermText([...mail.to, ...mail.cc]),
    ...bodyTerms,
    fileTermText(mail.attachmentNames),
  ];
}

/** Each step can take 20 ms on the longest mail, so `pace` may let the screen in between them. */
export async function deriveAll(
  contents: readonly MailContent[],
  locale: string,
  pace?: Pace,
  needsTerms = true,
): Promise<DerivedMail[]> {
  if (pace && contents.length > 0) await warmUpInsight(pace);
  const derived: DerivedMail[] = [];
  for (const insight of await readInsights(contents, locale, pace)) {
    const content = insight.mail;
    const terms = needsTerms ? await termColumns(content, insight, pace) : null;
    derived.push({ content, insight, terms });
    await pace?.();
  }
  return derived;
}

export async function derive(
  content: MailContent,
  locale: string,
  pace?: Pace,
  needsTerms = true,
): Promise<DerivedMail> {
  return (await deriveAll([content], locale, pace, needsTerms))[0]!;
}

export const DERIVED_COLUMNS =
  'text_length, fact_kinds, plans_until, terms_version, facts_version, stories_version';

/** The values of `DERIVED_COLUMNS`. */
export function derivedValues({ content, insight }: DerivedMail): SqlValue[] {
  let kinds = 0;
  let plansUntil = '';
  for (const fact of insight.facts) {
    kinds |= 1 << FACT_KINDS.indexOf(fact.kind);
    if (fact.kind === 'day' && fact.role === 'plan' && fact.to > plansUntil) plansUntil = fact.to;
  }
  const footers = lengthOfAll(insight.footers);
  const { terms, facts, stories } = DERIVED_VERSIONS;
  return [content.bodyText.length - footers, kinds, plansUntil || null, terms, facts, stories];
}

function lineText(mail: MailContent, { field, line, start, end }: DayFact): string {
  const text = field === 'body' ? mail.bodyText : mail.subject;
  if (line.end - line.start <= MAX_LINE_LENGTH) return text.slice(line.start, line.end);
  const reach = MAX_LINE_LENGTH / 8;
  return sliceWhole(text, Math.max(line.start, start - reach), Math.min(line.end, end + reach));
}

async function insertFacts(sql: Sql, mails: readonly NumberedMail[]): Promise<void> {
  const withFacts = mails.filter(({ insight }) => insight.facts.length > 0);
  const lengths = await readBodyLengths(sql, serialsOf(withFacts));
  const days: SqlValue[][] = [];
  const others: SqlValue[][] = [];
  for (const { serial, content, insight } of withFacts) {
    const body = cuttablePart(content.bodyText, lengths.get(serial));
    const toStore = (text: string, { start, end }: Span): string | null =>
      end <= body.length && text === body.slice(start, end) ? null : text;
    insight.facts.forEach((fact, position) => {
      const row: SqlValue[] = [serial, position, fact.kind, fact.field, fact.start, fact.end];
      if (fact.kind === 'day') {
        const { from, to, role, time, timeSpan, line } = fact;
        row.push(
          +fact.quoted,
          from,
          to,
          role,
          time,
          timeSpan?.start ?? null,
          timeSpan?.end ?? null,
        );
        row.push(line.start, line.end, toStore(lineText(content, fact), line));
        days.push(row);
      } else {
        row.push(+fact.quoted, toStore(fact.value, fact));
        others.push(row);
      }
    });
  }
  const shared = 'serial, position, kind, field, start, end, quoted';
  const ofDay = 'first_day, last_day, role, time, time_start, time_end, line_start, line_end';
  await insertRows(sql, `fact (${shared}, value)`, others);
  await insertRows(sql, `fact (${shared}, ${ofDay}, line_text)`, days);
}

/** For mail whose row, body and places are written. */
export async function insertDerived(sql: Sql, mails: readonly NumberedMail[]): Promise<void> {
  if (mails.length === 0) return;
  await insertRows(
    sql,
    `mail_detail (serial, ${HEADER_COLUMNS.join()}, quoted, footers)`,
    mails.map(({ serial, content, insight }) => [serial, ...detailValues(content, insight)]),
  );
  await insertFacts(sql, mails);
  await linkMails(sql, mails);
  // Last, at once and in order: FTS5 writes a segment at each later statement or lower rowid.
  await insertRows(
    sql,
    'term_index (rowid, subject, sender, recipients, body, quoted, footer, files)',
    mails
      .filter(({ terms }) => terms)
      .sort((a, b) => a.serial - b.serial)
      .map(({ serial, terms }) => [serial, ...(terms ?? [])]),
    { step: MAX_INDEXED_AT_ONCE },
  );
}

export async function deleteRows(
  sql: Sql,
  tables: readonly string[],
  serials: readonly number[],
): Promise<void> {
  for (const table of tables) {
    const key = table === 'term_index' ? 'rowid' : 'serial';
    await sql.query(`DELETE FROM ${table} WHERE ${key} IN ${LISTED}`, [JSON.stringify(serials)]);
  }
}

/** Sets `columns` of `mail`. Each row is a serial, then their values. */
export async function updateMails(sql: Sql, columns: string, rows: SqlValue[][]): Promise<void> {
  const values = columns.split(',').map((_name, index) => `row.value ->> ${index + 1}`);
  await sql.query(
    `UPDATE mail SET (${columns}) = (${values.join()})
     FROM json_each(?) AS row WHERE serial = row.value ->> 0`,
    [JSON.stringify(rows)],
  );
}

export async function replaceDerived(sql: Sql, mails: readonly NumberedMail[]): Promise<void> {
  if (mails.length === 0) return;
  await updateMails(
    sql,
    DERIVED_COLUMNS,
    mails.map((mail) => [mail.serial, ...derivedValues(mail)]),
  );
  await deleteRows(sql, ['mail_detail', 'fact'], serialsOf(mails));
  await deleteRows(sql, ['term_index'], serialsOf(mails.filter(({ terms }) => terms)));
  await insertDerived(sql, mails);
}
