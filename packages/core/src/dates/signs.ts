import type { Span } from '../model';
import { ahead, behind, holdsAt, matchAt } from '../text/sticky';
import type { DateContext } from './date-match';
import { ENGLISH_ROLE_SIGNS } from './en/role-signs';
import { ENGLISH_SIGNS } from './en/signs';
import { JAPANESE_ROLE_SIGNS } from './ja/role-signs';
import { JAPANESE_SIGNS } from './ja/signs';
import type { Sign, SignName, Signs } from './sign-names';

type Side = Exclude<keyof Sign, 'words'>;
type Patterns = Record<Side, RegExp | null> & { words: string[] };
export type SignText = Pick<DateContext, 'text' | 'original' | 'hasJapanese'>;

/** Each sign is compiled when first asked for, into one pattern a side for all the languages. */
function compiler(tables: Signs[]): (name: SignName) => Patterns {
  const compiled: Partial<Record<SignName, Patterns>> = {};
  const side = (name: SignName, key: Side, make: typeof ahead): RegExp | null => {
    const choices = tables.flatMap((table) => table[name]?.[key] ?? []);
    return choices.length > 0 ? make(...choices) : null;
  };
  return (name) =>
    (compiled[name] ??= {
      before: side(name, 'before', (...choices) => behind(`(${choices.join('|')})`)),
      after: side(name, 'after', ahead),
      afterAsWritten: side(name, 'afterAsWritten', ahead),
      within: side(name, 'within', (...choices) => new RegExp(choices.join('|'))),
      words: tables.flatMap((table) => table[name]?.words ?? []),
    });
}

const ENGLISH = [ENGLISH_SIGNS, ENGLISH_ROLE_SIGNS];
const inEnglish = compiler(ENGLISH);
/** Japanese mail holds English too. */
const inBoth = compiler([...ENGLISH, JAPANESE_SIGNS, JAPANESE_ROLE_SIGNS]);

/** Whether the wording on either side of `span` shows the sign. */
export function shows(name: SignName, context: SignText, span: Span): boolean {
  const { before, after, afterAsWritten } = context.hasJapanese ? inBoth(name) : inEnglish(name);
  return (
    (after !== null && holdsAt(after, context.text, span.end)) ||
    (before !== null && holdsAt(before, context.text, span.start)) ||
    (afterAsWritten !== null && holdsAt(afterAsWritten, context.original, span.end))
  );
}

/** Whether the text from `start` to `end` holds the sign. */
export function holds(name: SignName, context: SignText, start: number, end: number): boolean {
  const { within, words } = context.hasJapanese ? inBoth(name) : inEnglish(name);
  const piece = context.text.slice(start, end);
  // The words are English, and Japanese mail seldom has any.
  const count = words.length > 0 && /[a-z]/.test(piece) ? words.length : 0;
  for (let index = 0; index < count; index++) {
    if (piece.includes(words[index]!)) return true;
  }
  return within !== null && within.test(piece);
}

/** `span` with the sign's wording on both sides of it. */
export function widenedBy(name: SignName, context: SignText, { start, end }: Span): Span {
  const { before, after } = context.hasJapanese ? inBoth(name) : inEnglish(name);
  return {
    start: start - ((before && matchAt(before, context.text, start))?.[1]?.length ?? 0),
    end: end + ((after && matchAt(after, context.text, end))?.[0].length ?? 0),
  };
}
