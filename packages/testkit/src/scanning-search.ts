import type { MailContent, SearchRequest } from '@mailsearch/core';
import {
  COMMON_MAILS,
  createFinder,
  derive,
  FIELD_GROUPS,
  FIELD_SHIFT,
  FIELDS,
  ONE_TERM,
  readMessages,
  readSummaries,
  setOf,
  type Field,
  type Found,
  type IndexReader,
  type Lookup,
  type Postings,
  type Store,
} from '@mailsearch/core/internals';

interface ScannedMail {
  serial: number;
  /** Each field's terms, with one space around each. */
  fields: string[];
}

const PHRASE = /"([^"]*)"( \*)?/g;

function needleOf(phrase: string, star: string | undefined): string {
  return ` ${phrase}${star ? '' : ' '}`;
}

/** Evaluates phrases joined by AND, OR and brackets. */
function holds({ fields }: ScannedMail, match: string, within: readonly Field[]): boolean {
  let rest = match.replace(PHRASE, (_, phrase: string, star?: string) => {
    const needle = needleOf(phrase, star);
    return phrase && within.some((it) => fields[FIELDS.indexOf(it)]!.includes(needle)) ? '1' : '0';
  });
  const isTrue = (flat: string): boolean => flat.split(' OR ').some((all) => !all.includes('0'));
  while (rest.includes('(')) {
    rest = rest.replace(/\(([^()]*)\)/g, (_, flat: string) => (isTrue(flat) ? '1' : '0'));
  }
  return isTrue(rest);
}

function scan(mails: readonly ScannedMail[], { match, optional }: Lookup): Postings {
  const [, term, star] = ONE_TERM.exec(match) ?? [];
  const uses = { serials: [] as number[], positions: [] as number[] };
  for (const { serial, fields } of term ? mails : []) {
    fields.forEach((text, field) => {
      if (!text.includes(needleOf(term!, star))) return;
      text
        .trim()
        .split(' ')
        .forEach((each, offset) => {
          if (star ? !each.startsWith(term!) : each !== term) return;
          uses.serials.push(serial);
          uses.positions.push((field << FIELD_SHIFT) + offset);
        });
    });
  }
  if (term && new Set(uses.serials).size < COMMON_MAILS) return { ...uses, hasPositions: !star };

  const listed: typeof uses = { serials: [], positions: [] };
  const holding = mails.filter((mail) => holds(mail, match, FIELDS));
  if (optional && holding.length >= COMMON_MAILS) return { ...listed, hasPositions: false };
  for (const mail of holding) {
    for (const group of FIELD_GROUPS.filter((fields) => holds(mail, match, fields))) {
      listed.serials.push(mail.serial);
      listed.positions.push(FIELDS.indexOf(group[0]!) << FIELD_SHIFT);
    }
  }
  return { ...listed, hasPositions: false };
}

async function scanned(serial: number, mail: MailContent): Promise<ScannedMail> {
  const { terms } = await derive(mail, 'en-US');
  return { serial, fields: terms!.map((text) => ` ${text} `.replace(/\s+/g, ' ')) };
}

/** A search that reads the text of every mail now stored, scores each, and sorts them all. */
export async function openScanningSearch(
  sql: Store,
): Promise<(request: SearchRequest, now: Date) => Promise<Found>> {
  const rows = await sql.query<{ serial: number }>('SELECT DISTINCT serial FROM place ORDER BY 1');
  const summaries = await readSummaries(
    sql,
    rows.map(({ serial }) => serial),
  );
  const messages = await readMessages(
    sql,
    summaries.map(({ id }) => id),
  );
  const mails = await Promise.all(messages.map((it, at) => scanned(summaries[at]!.serial, it)));
  const readerOf = (size: number): IndexReader => ({
    postings: async (lookups) => lookups.map((lookup) => scan(mails, lookup)),
    matches: async (matches) =>
      matches.map(({ match, fields }) =>
        setOf(
          mails.filter((mail) => holds(mail, match, fields)).map(({ serial }) => serial),
          size,
        ),
      ),
  });
  const find = createFinder(sql, (_, { traits }) => readerOf(traits.length));
  return (request, now) => find({ ...request, limit: mails.length }, now);
}
