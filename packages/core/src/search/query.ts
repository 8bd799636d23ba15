import { dayOf } from '../dates/days';
import type { Sql } from '../store/store';
import type { TermCounter } from '../store/vocabulary';
import { hasUnspaced } from '../text/scripts';
import { readQuestion, type Question } from './question/question';
import { confirmSender, type Sender } from './question/sender';
import { weighWords, type WeighedWord } from './weigh';

/** A question, read against the mail that there is. */
export interface Query extends Pick<
  Question,
  'kind' | 'range' | 'rangeMeans' | 'period' | 'phrases' | 'asksFor'
> {
  words: WeighedWord[];
  sender: Sender | null;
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
  const question = readQuestion(text, now);
  const { words, total } = await weighWords(sql, countTerms, question);
  const sender = await confirmSender(sql, question.possibleSender);
  const isName = (word: WeighedWord): boolean =>
    word.hint ||
    word.terms.every(
      (term) => sender?.terms.includes(term) || (hasUnspaced(term) && sender?.name.includes(term)),
    );
  // An address is one thing: its "com" alone finds nothing.
  const addresses = sender?.name.split(' ').filter((part) => part.includes('@')) ?? [];
  return {
    ...question,
    phrases: [...question.phrases, ...addresses],
    words,
    sender,
    senderOnly: sender !== null && words.every(isName),
    isPast: question.range !== null && question.range.to < dayOf(now),
    total,
  };
}
