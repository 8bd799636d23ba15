import { memoize } from '../../text/memoize';
import { matchAt } from '../../text/sticky';
import { readAttribute } from './attributes';
import { elementNamed, type ElementKind } from './elements';
import { NO_STYLE, readInlineStyle, type InlineStyle } from './inline-style';

/** All that a tag says by itself, wherever it stands. */
export interface Tag {
  kind: ElementKind;
  /** As written. */
  attributes: string;
  isEnd: boolean;
  hasContent: boolean;
  style: InlineStyle;
  /** Null until `classesOf` reads them. */
  classes: string[] | null;
  length: number;
}

/** All after the name is optional, so a match never backtracks: an unclosed tag takes the rest. */
const TAG = /<(\/?)([a-zA-Z][^\s/>]*)([^>=]*(?:=\s*(?:"[^"]*"?|'[^']*'?)?[^>=]*)*)(>?)/y;

function tagOf(match: RegExpExecArray): Tag {
  const kind = elementNamed(match[2]!);
  const attributes = match[3]!;
  const isEnd = match[1] === '/';
  const hasContent = !isEnd && !kind.isVoid && !attributes.endsWith('/');
  const style = hasContent || kind.name === 'br' ? readInlineStyle(attributes) : NO_STYLE;
  return { kind, attributes, isEnd, hasContent, style, classes: null, length: match[0].length };
}

/** A mail repeats a few tags, with their long styles, for every row and paragraph. */
const wholeTag = memoize(
  (source) => {
    const match = matchAt(TAG, source, 0);
    return match?.[4] ? tagOf(match) : null;
  },
  2000,
  1000,
);

/** The tag that begins with the `<` at `start`, if one does. */
export function tagAt(html: string, start: number): Tag | null {
  const letter = html.charCodeAt(start + (html[start + 1] === '/' ? 2 : 1)) | 0x20;
  if (letter < 0x61 || letter > 0x7a) return null;
  // The first ">" ends it, unless that stands in a quoted value.
  const source = html.slice(start, html.indexOf('>', start) + 1);
  return wholeTag(source) ?? tagOf(matchAt(TAG, html, start)!);
}

/** As selectors: `.row`. */
export function classesOf(tag: Tag): string[] {
  tag.classes ??= (readAttribute(tag.attributes, 'class') ?? '').split(/\s+/).map((it) => `.${it}`);
  return tag.classes;
}
