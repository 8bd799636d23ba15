import { matchPhrase, matchRun, matchTerm } from '../../store/match-expression';
import { hasUnspaced } from '../../text/scripts';
import { tokenize } from '../../text/tokenize';
import { lookUp, type Sense } from '../lexicon/lexicon';
import type { Question } from '../question/question';
import type { StandIn, Word } from '../question/word';

export type WordingKind = 'typed' | StandIn['kind'] | 'synonym' | 'translation' | 'related';

/** One way in which mail can hold a word of the question. */
export interface Wording {
  kind: WordingKind;
  /** FTS5 expressions. A word in kana has one for each pair, and counts if most are there. */
  matches: string[];
  /** What to mark in a text. */
  terms: string[];
  /** The share of the word that it stands for. */
  extent: number;
  /** The correction that led to it. */
  standIn?: StandIn;
}

/** With more words than this, the question's own say enough, and the lexicon only adds noise. */
const MAX_WORDS_FOR_LEXICON = 8;

function runOf(kind: WordingKind, terms: string[], standIn?: StandIn): Wording {
  const isLiteral = terms.length > 1 && terms.every(hasUnspaced);
  const marked = isLiteral && standIn ? [standIn.word] : terms;
  return { kind, matches: [matchRun(terms)], terms: marked, extent: 1, standIn };
}

/** How much of a word a sense is about: one of the parts of a word in kana is about less. */
function extentOf({ typed }: Sense, word: Word): number {
  // The lexicon reads "vet's" as "vets".
  if (!hasUnspaced(typed))
    return Number(typed.split(' ').some((part) => [word.typed, `${word.typed}s`].includes(part)));
  if (typed.includes(word.typed)) return 1;
  return word.typed.includes(typed) ? typed.length / word.typed.length : 0;
}

function wordingsOfSense(sense: Sense, extent: number, standIn?: StandIn): Wording[] {
  const wording = (kind: WordingKind, text: string): Wording[] => {
    const match = matchPhrase(text);
    const terms = hasUnspaced(text) ? [text] : tokenize(text);
    return match ? [{ kind, matches: [match], terms, extent, standIn }] : [];
  };
  const isSameLanguage = (text: string): boolean => hasUnspaced(text) === hasUnspaced(sense.typed);
  return [
    ...sense.same.flatMap((text) =>
      wording(isSameLanguage(text) ? 'synonym' : 'translation', text),
    ),
    ...sense.related.filter(isSameLanguage).flatMap((text) => wording('related', text)),
  ];
}

function wordingsOfWord(word: Word, senses: readonly Sense[]): Wording[] {
  const typed: Wording = {
    kind: 'typed',
    matches: word.terms.map(matchTerm),
    terms: word.terms.length === 1 ? word.terms : [word.typed],
    extent: 1,
  };
  const [correction] = word.standIns.filter(({ kind }) => kind === 'correction');
  const wordings = [
    typed,
    ...word.variants.map((terms) => runOf('typed', terms)),
    ...word.standIns.map((standIn) => runOf(standIn.kind, standIn.terms, standIn)),
    ...senses.flatMap((sense) => {
      const extent = word.hint ? 0 : extentOf(sense, word);
      return extent > 0 ? wordingsOfSense(sense, extent) : [];
    }),
    ...(correction ? lookUp(correction.word) : []).flatMap((sense) =>
      wordingsOfSense(sense, 1, correction),
    ),
  ];
  const seen = new Set<string>();
  return [
    ...wordings.filter(({ kind }) => kind !== 'related'),
    ...wordings.filter(({ kind }) => kind === 'related'),
  ].filter(({ matches }) => !seen.has(matches.join()) && seen.add(matches.join()));
}

/** For each word of the question its wordings, the typed one first. */
export function wordingsOf({ words, topic, phrases }: Question): Wording[][] {
  const isShort = words.filter((word) => !word.hint).length <= MAX_WORDS_FOR_LEXICON;
  const senses = isShort && phrases.length === 0 && words.length > 0 ? lookUp(topic) : [];
  return words.map((word) => wordingsOfWord(word, senses));
}
