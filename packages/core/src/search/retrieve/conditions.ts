import { addDays, startOfDay } from '../../dates/days';
import type { Day } from '../../model';
import { createPacer } from '../../pacing';
import { TRAIT, type Catalogue } from '../../store/catalogue';
import { matchFilter, matchPhrase } from '../../store/match-expression';
import { FIELDS, readTexts, type Field, type FieldMatch } from '../../store/postings';
import type { Sql } from '../../store/store';
import { fold } from '../../text/normalize';
import { tokenize } from '../../text/tokenize';
import { phrasePattern } from '../question/phrases';
import type { Question } from '../question/question';
import type { Filter } from '../search-result';
import type { IndexReader } from './index-reader';

/** 1 at the serial of each mail in it. */
export type MailSet = Uint8Array;

type TextFilter = Extract<Filter, { text: string }>;

const FILTER_FIELDS: Record<TextFilter['kind'], readonly Field[]> = {
  from: ['sender'],
  to: ['recipients'],
  subject: ['subject'],
  filename: ['files'],
  word: FIELDS,
};
const TEXTS_AT_A_TIME = 200;

export function setOf(serials: readonly number[], { traits }: Catalogue): MailSet {
  const set = new Uint8Array(traits.length);
  for (let index = 0; index < serials.length; index++) set[serials[index]!] = 1;
  return set;
}

export function secondsOf(day: Day): number {
  return startOfDay(day).getTime() / 1000;
}

export function everyMail({ traits }: Catalogue): number[] {
  const serials: number[] = [];
  for (let serial = 0; serial < traits.length; serial++) if (traits[serial]) serials.push(serial);
  return serials;
}

/** The question's own filters, and one for a range that says when the mail came. */
function filtersOf({ filters, range, rangeMeans }: Question): Filter[] {
  if (!range || rangeMeans !== 'arrival') return filters;
  return [
    ...filters,
    { kind: 'after', day: range.from },
    { kind: 'before', day: addDays(range.to, 1) },
  ];
}

/** A quotation can run from a mail's own text into what it quotes, so its terms are asked apart. */
function quotationMatch(phrase: string): FieldMatch[] {
  const matches = phrase.split(/\s+/).flatMap((word) => matchPhrase(word) ?? []);
  return tokenize(phrase).length > 0 ? [{ match: matches.join(' AND '), fields: FIELDS }] : [];
}

/** The index knows neither stop words nor word forms, so the text has the last word. */
async function quoting(sql: Sql, phrases: readonly string[], serials: number[]): Promise<number[]> {
  const patterns = phrases.map(phrasePattern);
  const pace = createPacer();
  const holding: number[] = [];
  for (let start = 0; start < serials.length; start += TEXTS_AT_A_TIME) {
    for (const mail of await readTexts(sql, serials.slice(start, start + TEXTS_AT_A_TIME))) {
      const text = fold(mail.text);
      if (patterns.every((pattern) => pattern.test(text))) holding.push(mail.serial);
    }
    await pace();
  }
  return holding;
}

/** The mail that meets all of a question's conditions, or null if it has none. */
export async function mailMeeting(
  sql: Sql,
  reader: IndexReader,
  catalogue: Catalogue,
  question: Question,
): Promise<number[] | null> {
  const filters = filtersOf(question);
  const { phrases } = question;
  if (filters.length + phrases.length === 0) return null;
  const textFilters = filters.filter((filter): filter is TextFilter => 'text' in filter);
  const lists = await reader.matches([
    ...textFilters.map((it) => ({ match: matchFilter(it), fields: FILTER_FIELDS[it.kind] })),
    ...phrases.flatMap(quotationMatch),
  ]);
  const { traits, arrival } = catalogue;
  for (const [index, { kind, text }] of textFilters.entries()) {
    if (kind === 'word' && text.includes(' '))
      lists[index] = await quoting(sql, [text], [...new Set(lists[index])]);
  }

  function testOf(filter: Filter): (serial: number) => boolean {
    if ('text' in filter) {
      const set = setOf(lists[textFilters.indexOf(filter)]!, catalogue);
      return (serial) => set[serial] === 1;
    }
    if ('day' in filter) {
      const [start, isAfter] = [secondsOf(filter.day), filter.kind === 'after'];
      return (serial) => arrival[serial]! >= start === isAfter;
    }
    const trait = filter.kind === 'sent' ? TRAIT.own : TRAIT.hasFiles;
    return (serial) => (traits[serial]! & trait) !== 0;
  }

  const [first, ...others] = lists.filter((_, index) => !textFilters[index]?.negated);
  let serials = first
    ? [...new Set(first)].filter((serial) => traits[serial])
    : everyMail(catalogue);
  for (const set of others.map((list) => setOf(list, catalogue))) {
    serials = serials.filter((serial) => set[serial]);
  }
  for (const filter of filters) {
    const meets = testOf(filter);
    serials = serials.filter(filter.negated ? (serial) => !meets(serial) : meets);
  }
  return phrases.length > 0 ? quoting(sql, phrases, serials) : serials;
}
