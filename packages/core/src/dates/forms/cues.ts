import { holdsAt } from '../../text/sticky';
import { MAX_CUES } from '../limits';

/** The offsets, in order, at which a family's forms are worth trying. */
export type Cues = (text: string) => number[];

/** Start `pattern` with a character class: Hermes tries each leading alternative at every offset. */
export function patternCues(pattern: RegExp): Cues {
  return (text) => {
    const offsets: number[] = [];
    pattern.lastIndex = 0;
    for (let hit = pattern.exec(text); hit && offsets.length < MAX_CUES; hit = pattern.exec(text)) {
      offsets.push(hit.index);
    }
    return offsets;
  };
}

/** Where one of `starts` begins a `word`. Without a JIT, `indexOf` beats any pattern at this. */
export function wordCues(starts: string[], word: string): Cues {
  const isWord = new RegExp(`(?<![a-z])(?:${word})`, 'y');
  return (text) => {
    const offsets: number[] = [];
    for (const start of starts) {
      for (
        let offset = text.indexOf(start);
        offset >= 0;
        offset = text.indexOf(start, offset + 1)
      ) {
        if (holdsAt(isWord, text, offset)) offsets.push(offset);
      }
    }
    return offsets.sort((a, b) => a - b).slice(0, MAX_CUES);
  };
}
