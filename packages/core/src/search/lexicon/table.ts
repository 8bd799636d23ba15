import { memoize } from '../../text/memoize';
import { hasUnspaced } from '../../text/scripts';
import { CARS } from './subjects/cars';
import { FAMILY } from './subjects/family';
import { GENERAL } from './subjects/general';
import { HEALTH } from './subjects/health';
import { HOME } from './subjects/home';
import { LEISURE } from './subjects/leisure';
import { MONEY } from './subjects/money';
import { NAMES } from './subjects/names';
import { OFFICIALDOM } from './subjects/officialdom';
import { PETS } from './subjects/pets';
import { PHONES } from './subjects/phones';
import { PLACES } from './subjects/places';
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
 * - `related`: words whose presence suggests that a mail is about this, such as trade
 *   terms, brands and a kind's members. They lead nowhere.
 */
export const SUBJECTS: readonly string[] = [
  CARS,
  FAMILY,
  GENERAL,
  HEALTH,
  HOME,
  LEISURE,
  MONEY,
  NAMES,
  OFFICIALDOM,
  PETS,
  PHONES,
  PLACES,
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

const ENTRY_END = /[,)]| [(>]/;

let joined: string | undefined;
const table = (): string => (joined ??= SUBJECTS.join(''));

/** Where entries begin so. A native search spares the first question the parsing of every line. */
const placesOf = memoize((opening): number[] => {
  const text = table();
  const places: number[] = [];
  for (let at = text.indexOf(opening); at >= 0; at = text.indexOf(opening, at + 1)) {
    if (text[at - 2] === ',' || text[at - 1] === '(' || text[at - 1] === '\n') places.push(at);
  }
  return places;
}, 4000);

/** The entries that begin with two or more characters, or that are the one character given. */
export function entriesBeginning(beginning: string): Entry[] {
  const isJapanese = hasUnspaced(beginning.charAt(0));
  if (beginning.length < 2 && !isJapanese) return [];
  const text = table();
  const entries: Entry[] = [];
  // Japanese is asked for pair by pair, so one search serves all the pairs of a character.
  for (const at of placesOf(isJapanese ? beginning.charAt(0) : beginning)) {
    if (!text.startsWith(beginning, at)) continue;
    if (beginning.length === 1 && !' ,)\n'.includes(text[at + 1]!)) continue;
    const lineStart = text.lastIndexOf('\n', at) + 1;
    const line = text.slice(lineStart, text.indexOf('\n', at));
    if (line.lastIndexOf('>', at - lineStart) >= 0) continue;
    entries.push({ wording: line.slice(at - lineStart).split(ENTRY_END, 1)[0]!, line });
  }
  return entries;
}
