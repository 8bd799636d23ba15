import { CARS } from './subjects/cars';
import { FAMILY } from './subjects/family';
import { GENERAL } from './subjects/general';
import { HEALTH } from './subjects/health';
import { HOME } from './subjects/home';
import { LEISURE } from './subjects/leisure';
import { MONEY } from './subjects/money';
import { OFFICIALDOM } from './subjects/officialdom';
import { PETS } from './subjects/pets';
import { PHONES } from './subjects/phones';
import { SCHOOL } from './subjects/school';
import { SHOPPING } from './subjects/shopping';
import { TRAVEL } from './subjects/travel';
import { WORK } from './subjects/work';

/**
 * One sense a line, in lower case, with a comma and a space between entries:
 *
 *     same, same (key, key) > related, related
 *
 * - `same`: wordings that mean about the same. Each finds the others.
 * - `key`: leads to the sense but is never searched for. These are kana readings, words that
 *   (or whose stems) mostly mean something else, Japanese that lies inside unrelated words, and
 *   phrases such as "check in" of which the index keeps only one word.
 * - `related`: words whose presence suggests that a mail is about this. They lead nowhere.
 */
export const SUBJECTS: readonly string[] = [
  CARS,
  FAMILY,
  GENERAL,
  HEALTH,
  HOME,
  LEISURE,
  MONEY,
  OFFICIALDOM,
  PETS,
  PHONES,
  SCHOOL,
  SHOPPING,
  TRAVEL,
  WORK,
];

export interface Line {
  same: string[];
  keys: string[];
  related: string[];
}

export function parseLine(line: string): Line {
  const [head = '', related] = line.split(' > ');
  const [same = '', keys] = head.split(' (');
  return {
    same: same.split(', '),
    keys: keys?.slice(0, -1).split(', ') ?? [],
    related: related?.split(', ') ?? [],
  };
}

/** A wording that leads to a sense, and that sense's line, both as the table spells them. */
export interface Entry {
  wording: string;
  line: string;
}

let shelves: Map<string, string[]> | undefined;

/** Nothing is folded or stemmed here: the first search would wait for it. */
function shelve(): Map<string, string[]> {
  const byOpening = new Map<string, string[]>();
  for (const line of SUBJECTS.join('').split('\n')) {
    if (line === '') continue;
    const { same, keys } = parseLine(line);
    for (const wording of same.concat(keys)) {
      const opening = wording.slice(0, 2);
      const shelf = byOpening.get(opening);
      if (shelf) shelf.push(wording, line);
      else byOpening.set(opening, [wording, line]);
    }
  }
  return byOpening;
}

/** The entries that begin with two or more characters, or that are the one character given. */
export function entriesBeginning(beginning: string): Entry[] {
  const shelf = (shelves ??= shelve()).get(beginning.slice(0, 2)) ?? [];
  const entries: Entry[] = [];
  for (let index = 0; index < shelf.length; index += 2) {
    const wording = shelf[index]!;
    if (wording.startsWith(beginning)) entries.push({ wording, line: shelf[index + 1]! });
  }
  return entries;
}
