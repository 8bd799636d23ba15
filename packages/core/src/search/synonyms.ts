import { fold } from '../text/normalize';
import { hasUnspaced } from '../text/scripts';
import { stemOf } from '../text/stem';
import { SYNONYM_TABLE } from './synonym-table';
import type { Word } from './question/word';

interface Table {
  groupsByTerm: Map<string, string[]>;
  unspacedEntries: string[];
}

let table: Table | undefined;

function buildTable(): Table {
  const groupsByTerm = new Map<string, string[]>();
  for (const line of fold(SYNONYM_TABLE).trim().split('\n')) {
    const terms = line.split(' ').map((entry) => (hasUnspaced(entry) ? entry : stemOf(entry)));
    for (const term of terms) groupsByTerm.set(term, [...(groupsByTerm.get(term) ?? []), ...terms]);
  }
  return { groupsByTerm, unspacedEntries: [...groupsByTerm.keys()].filter(hasUnspaced) };
}

/** For each word, the terms that mean about the same. */
export function synonymsOf(words: readonly Word[], topic: string): Map<Word, string[]> {
  const { groupsByTerm, unspacedEntries } = (table ??= buildTable());
  const folded = fold(topic);
  const meaningful = words.filter((word) => !word.hint);
  const synonyms = new Map(
    meaningful.map((word) => [
      word,
      groupsByTerm.get(word.terms.length === 1 ? word.terms[0]! : word.typed) ?? [],
    ]),
  );
  // An entry such as 歯医者 or 引っ越し spans several words; the first of them takes its synonyms.
  for (const entry of unspacedEntries) {
    if (entry.length < 2 || !folded.includes(entry)) continue;
    const first = meaningful.find((word) => entry.includes(word.typed));
    if (first) synonyms.set(first, [...synonyms.get(first)!, ...groupsByTerm.get(entry)!]);
  }
  for (const [word, terms] of synonyms) {
    synonyms.set(
      word,
      [...new Set(terms)].filter((term) => !word.terms.includes(term)),
    );
  }
  return synonyms;
}
