export interface HtmlVisitor {
  /** Entities are still encoded. */
  text(source: string): void;
  /** The content of a `style` element. */
  style(css: string, attributes: string): void;
  /** The name is in lower case; the attributes are as written. */
  open(name: string, attributes: string): void;
  close(name: string): void;
}

/** All after the name is optional, so a match never backtracks: an unclosed tag takes the rest. */
const TAG = /<(\/?)([a-zA-Z][^\s/>]*)([^>=]*(?:=\s*(?:"[^"]*"?|'[^']*'?)?[^>=]*)*)>?/y;

/** Elements whose content is not markup and is never shown, with what ends each. */
const RAW_TEXT_ENDS = new Map([
  ['style', /<\/style|<body/gi],
  ['script', /<\/script/gi],
  ['title', /<\/title|<\/head|<body/gi],
]);

/** Walks over tags and text in one pass, leaving out comments and scripts. */
export function scanHtml(html: string, visitor: HtmlVisitor): void {
  let position = 0;
  while (position < html.length) {
    const start = find(html, '<', position);
    if (start > position) visitor.text(html.slice(position, start));
    position = start < html.length ? scanMarkup(html, start, visitor) : start;
  }
}

/** Reads what starts with the `<` at `start`, and returns where it ends. */
function scanMarkup(html: string, start: number, visitor: HtmlVisitor): number {
  TAG.lastIndex = start;
  const tag = TAG.exec(html);
  if (!tag) return scanOtherMarkup(html, start, visitor);
  const end = TAG.lastIndex;
  const name = (tag[2] ?? '').toLowerCase();
  const attributes = tag[3] ?? '';
  if (tag[1]) {
    visitor.close(name);
    return end;
  }
  const rawTextEnd = RAW_TEXT_ENDS.get(name);
  if (!rawTextEnd) visitor.open(name, attributes);
  if (!rawTextEnd || attributes.endsWith('/')) return end;
  rawTextEnd.lastIndex = end;
  const contentEnd = rawTextEnd.exec(html)?.index ?? html.length;
  if (name === 'style') visitor.style(html.slice(end, contentEnd), attributes);
  return contentEnd;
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
