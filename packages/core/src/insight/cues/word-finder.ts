/** Ends an opening that is a whole word. */
export const WORD_END = '$';

export function grouped<Item, Key>(items: Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

/** A pattern that tries each letter once, however many openings share it. */
function trieOf(openings: string[], depth: number): string {
  const byLetter = grouped(openings, (opening) => opening[depth]);
  const branches: string[] = [];
  byLetter.forEach((rest, letter) => {
    if (letter && letter !== WORD_END) branches.push(letter + trieOf(rest, depth + 1));
  });
  if (byLetter.has(undefined)) branches.push('');
  else if (byLetter.has(WORD_END)) branches.push('\\b');
  return branches.length > 1 ? `(?:${branches.join('|')})` : branches[0]!;
}

/** Visits each word that has one of the openings, in order, with the longest that it has. */
export type WordFinder = (plain: string, visit: (offset: number, opening: string) => void) => void;

export function wordFinder(openings: string[]): WordFinder {
  // It steps from word to word. The padded end always matches, so no step is ever taken back.
  const toNext = new RegExp(`(?:[a-z]*[^a-z]+)+?(${trieOf(openings, 0)}|$)`, 'y');
  return (plain, visit) => {
    const padded = ` ${plain} `;
    for (let at = 0; ;) {
      toNext.lastIndex = at;
      const opening = toNext.exec(padded)![1]!;
      if (opening === '') return;
      at = toNext.lastIndex - opening.length;
      visit(at - 1, opening);
    }
  };
}
