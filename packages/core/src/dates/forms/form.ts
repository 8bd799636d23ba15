import type { Span } from '../../model';
import { matchAt } from '../../text/sticky';
import type { Meaning, Reading, Source } from '../reading';
import type { Cues } from './cues';

type Read = (groups: (string | undefined)[], source: Source, span: Span) => Meaning | null;

/** One way of writing a date. */
export interface Form {
  pattern: RegExp;
  read: Read;
}

/** Forms that share a cue: something that is cheap to scan a whole body for. */
export interface Family {
  cues: Cues;
  /** Tried in order at each cue; the first to give a meaning wins. */
  forms: Form[];
}

/** A form's words before its cue and from the cue on. No quantifier in them may be unbounded. */
export function form(before: string, fromCue: string, read: Read): Form {
  return { pattern: new RegExp(`(?<=(${before}))${fromCue}`, 'y'), read };
}

function readAt(forms: Form[], source: Source, offset: number): Reading | null {
  for (const { pattern, read } of forms) {
    const match = matchAt(pattern, source.text, offset);
    if (!match) continue;
    const start = offset - (match[1]?.length ?? 0);
    const end = offset + match[0].length;
    const meaning = read(match.slice(2), source, { start, end });
    if (meaning) return Object.assign(meaning, { start, end });
  }
  return null;
}

/** In order. Of two readings that overlap, the longer is kept. */
export function recognise(families: Family[], source: Source): Reading[] {
  const found: Reading[] = [];
  for (const { cues, forms } of families) {
    let readTo = 0;
    for (const offset of cues(source.text)) {
      const reading = offset < readTo ? null : readAt(forms, source, offset);
      if (!reading) continue;
      found.push(reading);
      readTo = reading.end;
    }
  }
  const kept: Reading[] = [];
  for (const reading of found.sort((a, b) => a.start - b.start || b.end - a.end)) {
    const last = kept[kept.length - 1];
    if (!last || last.end <= reading.start) kept.push(reading);
    else if (reading.end - reading.start > last.end - last.start) kept[kept.length - 1] = reading;
  }
  return kept;
}
