import type { Span } from '../model';
import { ahead, holdsAt } from '../text/sticky';
import type { DateContext, DateMatch, DateMeaning } from './date-match';
import { MAX_MATCHES } from './limits';

type Read = (
  groups: (string | undefined)[],
  context: DateContext,
  span: Span,
) => DateMeaning | null;

/** One way of writing a date. */
export interface Form {
  pattern: RegExp;
  read: Read;
}

/** The offsets, in order, at which a family's forms are worth trying. */
export type Cues = (text: string, dateWords: readonly number[]) => number[];

/** Forms that share a cue: something that is cheap to scan a whole body for. */
export interface Family {
  cues: Cues;
  /** Tried in order at each cue; the first to give a meaning wins. */
  forms: Form[];
}

/** Where a table's row starts, past any bullet. */
export const ROW_START = '(?<=(?:^|\\n)[ |*・■●◆○•-]{0,4})';

/** A form's words before its cue and from the cue on. No quantifier in them may be unbounded. */
export function form(before: string, fromCue: string, read: Read): Form {
  return { pattern: new RegExp(`(?<=(${before}))${fromCue}`, 'y'), read };
}

/** Start `pattern` with a character class: Hermes tries each leading alternative at every offset. */
export function patternCues(pattern: RegExp, shift = 0): Cues {
  return (text) => {
    const offsets: number[] = [];
    pattern.lastIndex = 0;
    for (let hit = pattern.exec(text); hit; hit = pattern.exec(text)) {
      offsets.push(hit.index + shift);
    }
    return offsets;
  };
}

/** Where one of `starts` stands and `word` holds. Without a JIT, `indexOf` beats any pattern. */
export function wordCues(starts: string[], word?: string): (text: string) => number[] {
  const isWord = word ? ahead(word) : null;
  return (text) => {
    const offsets: number[] = [];
    for (let index = 0; index < starts.length; index++) {
      const start = starts[index]!;
      for (let at = text.indexOf(start); at >= 0; at = text.indexOf(start, at + 1)) {
        if (!isWord || holdsAt(isWord, text, at)) offsets.push(at);
      }
    }
    return starts.length > 1 && offsets.length > 1 ? offsets.sort((a, b) => a - b) : offsets;
  };
}

/** Those of the text's `DATE_WORDS` at which `word` holds. */
export function dateWordCues(word: string): Cues {
  const isWord = ahead(word);
  return (text, dateWords) => dateWords.filter((offset) => holdsAt(isWord, text, offset));
}

function readAt(forms: Form[], context: DateContext, offset: number): DateMatch | null {
  for (let index = 0; index < forms.length; index++) {
    const { pattern, read } = forms[index]!;
    pattern.lastIndex = offset;
    const match = pattern.exec(context.text);
    if (!match) continue;
    const start = offset - (match[1]?.length ?? 0);
    const end = offset + match[0].length;
    const meaning = read(match.slice(2), context, { start, end });
    if (!meaning) continue;
    const { kind, from, to, written, doubtful, order } = meaning;
    return { kind, from, to, written, doubtful, order, start, end };
  }
  return null;
}

/** In order. Of two matches that overlap, the longer is kept. */
export function recognise(families: Family[], context: DateContext): DateMatch[] {
  const found: DateMatch[] = [];
  // Indexed loops: without a JIT, iterators are costly.
  for (let family = 0; family < families.length; family++) {
    const { cues, forms } = families[family]!;
    const offsets = cues(context.text, context.dateWords);
    if (offsets.length === 0) continue;
    const limit = found.length + MAX_MATCHES;
    let readTo = 0;
    for (let index = 0; index < offsets.length; index++) {
      const offset = offsets[index]!;
      const match = offset < readTo ? null : readAt(forms, context, offset);
      if (!match) continue;
      if (found.push(match) === limit) break;
      readTo = match.end;
    }
  }
  if (found.length < 2) return found;
  const kept: DateMatch[] = [];
  for (const match of found.sort((a, b) => a.start - b.start || b.end - a.end)) {
    const last = kept[kept.length - 1];
    if (!last || last.end <= match.start) kept.push(match);
    else if (match.end - match.start > last.end - last.start) kept[kept.length - 1] = match;
  }
  return kept;
}
