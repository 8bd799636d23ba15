import { dayOf } from '../dates/days';
import type { Sql } from '../store/store';
import { readQuestion, type Question } from './question';
import { confirmSender, type Sender } from './sender';
import { weighWords, type WeighedWord } from './weigh';

/** A question, read against the mail that there is. */
export interface Query extends Pick<Question, 'kind' | 'range' | 'rangeMeans' | 'phrases'> {
  /** Without the sender's name. */
  words: WeighedWord[];
  sender: Sender | null;
  /** The sender's name as ordinary words, which other people's mail can hold. */
  senderWords: WeighedWord[];
  /** Whether the range is over, so that it may also be when the mail came. */
  isPast: boolean;
  /** How many messages there are. */
  total: number;
}

export async function buildQuery(sql: Sql, text: string, now: Date): Promise<Query> {
  const question = readQuestion(text, now);
  const { words, total } = await weighWords(sql, question);
  const sender = await confirmSender(sql, question.possibleSender);
  const names = (word: WeighedWord): boolean =>
    sender !== null &&
    word.terms.every((term) =>
      sender.terms.some((own) => own.includes(term) && (word.hint || own === term)),
    );
  return {
    ...question,
    words: words.filter((word) => !names(word)),
    sender,
    senderWords: words.filter(names),
    isPast: question.range !== null && question.range.to < dayOf(now),
    total,
  };
}
