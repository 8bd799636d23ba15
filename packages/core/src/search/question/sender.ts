import { matchSender } from '../../store/match-expression';
import type { Sql } from '../../store/store';
import { anyMatches } from '../../store/vocabulary';
import { normalize } from '../../text/normalize';
import { HAN } from '../../text/scripts';
import { wordsOf } from './words';

export interface Sender {
  /** As typed. */
  name: string;
  terms: string[];
}

const FULL_NAME_IN_KANJI = new RegExp(`^[${HAN}]{3,6}$`);

/** People type 田中太郎 for a sender who writes 田中 太郎. */
function spellingsOf(name: string): string[] {
  if (!FULL_NAME_IN_KANJI.test(name)) return [name];
  return Array.from(name, (_, index) => `${name.slice(0, index)} ${name.slice(index)}`);
}

/**
 * The longest start of the name that some sender has. "From Owen contract" names Owen, and
 * "the flight from Haneda" names nobody.
 */
export async function confirmSender(sql: Sql, possibleName: string | null): Promise<Sender | null> {
  if (!possibleName) return null;
  const parts = possibleName.split(/ +/);
  const senders = parts
    .map((_, dropped) => parts.slice(0, parts.length - dropped).join(' '))
    .flatMap((name) =>
      spellingsOf(name).map((spelling) => ({
        name,
        terms: wordsOf(normalize(spelling)).flatMap((word) => (word.hint ? [] : word.terms)),
      })),
    )
    .filter(({ terms }) => terms.length > 0);
  const found = await anyMatches(
    sql,
    senders.map(({ terms }) => matchSender(terms)),
  );
  const confirmed = senders[found.indexOf(true)];
  // Trailing filler adds no term, so the shortest name with these terms is the name.
  return senders.filter(({ terms }) => terms.join() === confirmed?.terms.join()).pop() ?? null;
}
