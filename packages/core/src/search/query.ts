import { dayOf } from '../dates/days';
import type { Sql } from '../store/store';
import type { TermCounter } from '../store/vocabulary';
import { hasUnspaced } from '../text/scripts';
import { readQuestion, type Question } from './question/question';
import { resolveQuestion } from './question/resolve';
import type { NamedPerson } from './question/people';
import { weighWords, type WeighedWord } from './weigh';

/** A question, read against the mail that there is. */
export interface Query extends Pick<
  Question,
  'kind' | 'range' | 'rangeMeans' | 'period' | 'phrases' | 'asksFor'
> {
  words: WeighedWord[];
  sender: NamedPerson | null;
  /** Whether the words say no more than who the sender is. */
  senderOnly: boolean;
  /** Whether the range is over, so that it may also be when the mail came. */
  isPast: boolean;
  /** How many messages there are. */
  total: number;
}

export async function buildQuery(
  sql: Sql,
  countTerms: TermCounter,
  text: string,
  now: Date,
): Promise<Query> {
  const question = await resolveQuestion(sql, readQuestion(text, now));
  const { words, total } = await weighWords(countTerms, question);
  const sender = question.people.find(({ role }) => role === 'from') ?? null;
  const isName = (word: WeighedWord): boolean =>
    word.hint ||
    word.terms.every(
      (term) => sender?.terms.includes(term) || (hasUnspaced(term) && sender?.name.includes(term)),
    );
  return {
    ...question,
    words,
    sender,
    senderOnly: sender !== null && words.every(isName),
    isPast: question.range !== null && question.range.to < dayOf(now),
    total,
  };
}
