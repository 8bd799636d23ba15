import { addDays, startOfDay } from '../../dates/days';
import type { Day } from '../../model';
import { createPacer } from '../../pacing';
import { perCatalogue, type Catalogue } from '../../store/catalogue';
import { both, membersOf, setOf, without, type MailSet } from '../../store/mail-set';
import { matchFilter, matchPhrase } from '../../store/match-expression';
import { FIELDS, readTexts, type Field, type FieldMatch } from '../../store/postings';
import type { Sql } from '../../store/store';
import { memoize } from '../../text/memoize';
import { fold } from '../../text/normalize';
import { HAN, HIRAGANA, KATAKANA } from '../../text/scripts';
import { tokenize } from '../../text/tokenize';
import { phrasePattern } from '../question/phrases';
import type { Question } from '../question/question';
import type { Filter } from '../search-result';

type TextFilter = Extract<Filter, { text: string }>;

const FILTER_FIELDS: Record<TextFilter['kind'], readonly Field[]> = {
  from: ['sender'],
  to: ['recipients'],
  subject: ['subject'],
  filename: ['files'],
  word: FIELDS,
};
const FIELDS_OF_TEXT = FIELDS.filter((field) => field !== 'recipients');
const REMEMBERED_DAYS = 16;
const TEXTS_AT_A_TIME = 200;
/** The index has each pair of such a run, in order. */
const ONE_JAPANESE_RUN = new RegExp(`^[${HIRAGANA}${KATAKANA}${HAN}]{2,}$`);

export function secondsOf(day: Day): number {
  return startOfDay(day).getTime() / 1000;
}

function readArrivedSince(day: Day, arrival: Uint32Array): MailSet {
  const start = secondsOf(day);
  const set = setOf([], arrival.length);
  for (let serial = 0, block = 0, { length } = set; block < length; block++) {
    let bits = 0;
    for (let bit = 1; bit; bit <<= 1) if (arrival[serial++]! >= start) bits |= bit;
    set[block] = bits;
  }
  return set;
}

/** From the start of a day. It reads every mail, and each keystroke asks for the same days. */
export const arrivedSince = perCatalogue(({ arrival }) =>
  memoize((day) => readArrivedSince(day, arrival), REMEMBERED_DAYS),
);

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
  return tokenize(phrase).length > 0
    ? [
        {
          match: matches.join(' AND '),
          fields: ONE_JAPANESE_RUN.test(phrase) ? FIELDS_OF_TEXT : FIELDS,
        },
      ]
    : [];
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

const textFiltersOf = ({ filters }: Question): TextFilter[] =>
  filters.filter((filter): filter is TextFilter => 'text' in filter);

/** What `mailMeeting` needs to know from the index. */
export function conditionMatches(question: Question): FieldMatch[] {
  return [
    ...textFiltersOf(question).map((it) => ({
      match: matchFilter(it),
      fields: FILTER_FIELDS[it.kind],
    })),
    ...question.phrases.flatMap(quotationMatch),
  ];
}

/**
 * The mail that meets all of a question's conditions, or null if it has none. `matched` is the mail
 * for each of its `conditionMatches`.
 */
export async function mailMeeting(
  sql: Sql,
  catalogue: Catalogue,
  question: Question,
  matched: readonly MailSet[],
): Promise<MailSet | null> {
  const filters = filtersOf(question);
  if (filters.length + question.phrases.length === 0) return null;
  const textFilters = textFiltersOf(question);
  const { sets, traits } = catalogue;
  const thoseQuoting = async (phrases: string[], mail: MailSet): Promise<MailSet> =>
    setOf(await quoting(sql, phrases, membersOf(mail)), traits.length);

  async function mailOf(filter: Filter): Promise<MailSet> {
    if ('text' in filter) {
      const mail = matched[textFilters.indexOf(filter)]!;
      const isPhrase = filter.kind === 'word' && filter.text.includes(' ');
      return isPhrase ? thoseQuoting([filter.text], mail) : mail;
    }
    if (!('day' in filter)) return filter.kind === 'sent' ? sets.sent : sets.withFiles;
    const later = arrivedSince(catalogue)(filter.day);
    return filter.kind === 'after' ? later : without(sets.all, later);
  }

  let meeting = matched.slice(textFilters.length).reduce(both, sets.all);
  for (const filter of filters)
    meeting = (filter.negated ? without : both)(meeting, await mailOf(filter));
  const unsure = question.phrases.filter((phrase) => !ONE_JAPANESE_RUN.test(phrase));
  return unsure.length > 0 ? thoseQuoting(unsure, meeting) : meeting;
}
