import type { Catalogue } from '../../store/catalogue';
import type { MailSet } from '../../store/mail-set';
import { matchAny, matchTerm } from '../../store/match-expression';
import { readNamingRange, type Field, type FieldMatch } from '../../store/postings';
import type { Sql } from '../../store/store';
import type { Role } from '../question/people';
import type { Question } from '../question/question';
import { styleOf, type Word } from '../question/word';
import { conditionMatches, mailMeeting } from './conditions';
import type { IndexReader, Postings } from './index-reader';
import { wordingsOf, type Wording } from './wordings';

export interface FoundWording extends Wording {
  /** One for each of `matches`. */
  postings: Postings[];
}

export interface FoundWord extends Word {
  wordings: FoundWording[];
}

/** All that the index knows of a question. Nothing is left out that could reach the list. */
export interface Evidence {
  catalogue: Catalogue;
  words: FoundWord[];
  /** The mail that meets the question's conditions, or null if it has none. */
  allowed: MailSet | null;
  /** The mail of each person whom the question names. */
  people: { role: Role; mail: MailSet }[];
  /** The mail that names a day of the range. */
  namingDay: number[];
  /** The mail that names the range as a whole, as "Your January bill" does. */
  namingPeriod: { inSubject: MailSet; inText: MailSet } | null;
}

const ROLE_FIELDS: Record<Role, Field[]> = {
  from: ['sender'],
  to: ['recipients'],
  any: ['sender', 'recipients'],
};

async function findWords(reader: IndexReader, question: Question): Promise<FoundWord[]> {
  const wordings = wordingsOf(question);
  // A few words need the lexicon's however common they are: the power bill says electricity.
  const isLong = styleOf(question.words) === 'long';
  const postings = await reader.postings(
    question.words.flatMap(({ hint }, index) =>
      wordings[index]!.flatMap(({ kind, matches, standIn }) => {
        const optional = hint || (isLong && kind !== 'typed' && kind !== standIn?.kind);
        return matches.map((match) => ({ match, optional }));
      }),
    ),
  );
  let taken = 0;
  return question.words.map((word, index) => ({
    ...word,
    wordings: wordings[index]!.map((wording) => ({
      ...wording,
      postings: postings.slice(taken, (taken += wording.matches.length)),
    })),
  }));
}

export async function retrieve(
  sql: Sql,
  reader: IndexReader,
  catalogue: Catalogue,
  question: Question,
): Promise<Evidence> {
  const { people, period, range, rangeMeans } = question;
  const periodFields: Field[][] = period.length > 0 ? [['subject'], ['body', 'files']] : [];
  const matches: FieldMatch[] = [
    ...people.map(({ role, terms }) => ({
      match: terms.map(matchTerm).join(' AND '),
      fields: ROLE_FIELDS[role],
    })),
    ...periodFields.map((fields) => ({ match: matchAny(period), fields })),
  ];
  const sets = await reader.matches([...matches, ...conditionMatches(question)]);
  const [inSubject, inText] = sets.slice(people.length, matches.length);
  return {
    catalogue,
    words: await findWords(reader, question),
    allowed: await mailMeeting(sql, catalogue, question, sets.slice(matches.length)),
    people: people.map(({ role }, index) => ({ role, mail: sets[index]! })),
    namingDay: range && rangeMeans === 'mention' ? await readNamingRange(sql, range) : [],
    namingPeriod: inSubject && inText ? { inSubject, inText } : null,
  };
}
