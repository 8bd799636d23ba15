import type { ElementKind } from './elements';
import { tagAt, type Tag } from './tags';

export interface HtmlVisitor {
  /** Entities are still encoded. */
  text(source: string): void;
  /** The content of a `style` element. */
  style(css: string, attributes: string): void;
  open(tag: Tag): void;
  close(kind: ElementKind): void;
}

/** Walks over tags and text in one pass, leaving out comments and scripts. */
export function scanHtml(html: string, visitor: HtmlVisitor): void {
  for (let position = 0; position < html.length;) {
    if (html[position] === '<') position = scanMarkup(html, position, visitor);
    else visitor.text(html.slice(position, (position = find(html, '<', position))));
  }
}

/** Reads what starts with the `<` at `start`, and returns where it ends. */
function scanMarkup(html: string, start: number, visitor: HtmlVisitor): number {
  const tag = tagAt(html, start);
  if (!tag) return scanOtherMarkup(html, start, visitor);
  const { kind } = tag;
  const end = start + tag.length;
  if (tag.isEnd) visitor.close(kind);
  else if (!kind.rawTextEnd) visitor.open(tag);
  else if (tag.hasContent) {
    kind.rawTextEnd.lastIndex = end;
    const contentEnd = kind.rawTextEnd.exec(html)?.index ?? html.length;
    if (kind.name === 'style') visitor.style(html.slice(end, contentEnd), tag.attributes);
    return contentEnd;
  }
  return end;
}

function scanOtherMarkup(html: string, start: number, visitor: HtmlVisitor): number {
  // From the comment's own dashes, because `<!-->` is a whole comment.
  if (html.startsWith('<!--', start)) return find(html, '-->', start + 2) + 3;
  const next = html[start + 1];
  if (next === '!' || next === '?' || next === '/') return find(html, '>', start) + 1;
  visitor.text('<');
  return start + 1;
}

function find(html: string, needle: string, from: number): number {
  const index = html.indexOf(needle, from);
  return index < 0 ? html.length : index;
}
