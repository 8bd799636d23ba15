const BOUNDARY_LINE = /^--(\S+)\r?\ncontent-/im;

/** The parts of a multipart's content (RFC 2046, 5.1.1), each with its header. */
export function splitMultipart(content: string, declaredBoundary = ''): string[] {
  const parts = splitAt(declaredBoundary.trimEnd(), content);
  // Under a wrong boundary the attachments would pass for text.
  return parts.length > 0 ? parts : splitAt(BOUNDARY_LINE.exec(content)?.[1] ?? '', content);
}

/** A message that was cut lacks the closing line. */
function splitAt(boundary: string, content: string): string[] {
  if (!boundary) return [];
  const delimiter = `\n--${boundary}`;
  const parts: string[] = [];
  for (const piece of `\n${content}`.split(delimiter).slice(1)) {
    const lineEnd = piece.indexOf('\n') + 1 || piece.length;
    const restOfLine = piece.slice(0, lineEnd).trim();
    if (/^-+$/.test(restOfLine)) break;
    if (!restOfLine) parts.push(piece.slice(lineEnd));
    // A nested boundary that merely starts with this one.
    else if (parts.length > 0) parts[parts.length - 1] += delimiter + piece;
  }
  return parts.map((part) => (part.endsWith('\r') ? part.slice(0, -1) : part));
}
