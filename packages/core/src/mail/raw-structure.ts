import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { splitFields } from './header-block';
import { MAX_MIME_DEPTH, MAX_MIME_PARTS } from './limits';
import { hasValidType, isForwarded, isMultipart, subsection, type MimePart } from './mime-part';
import { parsePartHeader } from './part-header';

export interface RawMail {
  structure: MimePart;
  /**
   * The bytes of an IMAP section: `''`, `2.1`, `2.1.MIME`, or `HEADER` and `HEADER.FIELDS (…)` with
   * or without a part number before them. Empty if there is no such section.
   */
  section(name: string): Uint8Array;
}

/** Sections by name, one character per byte. */
type Sections = Map<string, string>;

interface Place {
  section: string;
  /** A whole message has a HEADER section, and its only part is numbered 1. */
  isMessage: boolean;
  defaultType: string;
  depth: number;
}

const SECTIONS_PER_PART = 2;
const BOUNDARY_LINE = /^--(\S+)\r?\ncontent-/im;
const HEADER_FIELDS = /^(.*HEADER)\.FIELDS \((.*)\)$/;

/** Does for a whole message what an IMAP server does: describes its parts and hands them out. */
export function describeRawMail(bytes: Uint8Array): RawMail {
  const message = latin1toString(bytes);
  const sections: Sections = new Map([['', message]]);
  const root = { section: '', isMessage: true, defaultType: 'text/plain', depth: 0 };
  return {
    structure: describe(message, root, sections),
    section: (name) => latin1fromString(findSection(sections, name.toUpperCase())),
  };
}

function findSection(sections: Sections, name: string): string {
  const [, header, names] = HEADER_FIELDS.exec(name) ?? [];
  if (!header || !names) return sections.get(name) ?? '';
  const wanted = names.toLowerCase().split(' ');
  const fields = splitFields(sections.get(header) ?? '');
  return `${fields.map((field) => (wanted.includes(field.name) ? field.source : '')).join('')}\r\n`;
}

function describe(entity: string, place: Place, sections: Sections): MimePart {
  const emptyLine = /(?:^|\n)\r?\n/.exec(entity);
  const header = emptyLine ? entity.slice(0, emptyLine.index + emptyLine[0].length) : entity;
  const content = entity.slice(header.length);
  sections.set(subsection(place.section, place.isMessage ? 'HEADER' : 'MIME'), header);

  const part: MimePart = {
    ...parsePartHeader(header),
    section: place.section,
    size: 0,
    children: [],
  };
  if (!hasValidType(part)) part.type = place.defaultType;
  const depth = place.depth + 1;
  const mayNest = depth < MAX_MIME_DEPTH;
  if (isMultipart(part)) {
    if (!mayNest) return part;
    const defaultType = part.type === 'multipart/digest' ? 'message/rfc822' : 'text/plain';
    for (const child of splitMultipart(content, part.parameters.boundary)) {
      if (part.children.length > 0 && sections.size > MAX_MIME_PARTS * SECTIONS_PER_PART) break;
      const section = subsection(place.section, part.children.length + 1);
      part.children.push(
        describe(child, { section, isMessage: false, defaultType, depth }, sections),
      );
    }
    if (part.children.length > 0) return part;
    // It has no boundary lines, so its content is all the text there is.
    part.type = 'text/plain';
  }

  if (place.isMessage) part.section = subsection(place.section, 1);
  part.size = content.length;
  sections.set(part.section, content);
  if (isForwarded(part) && mayNest) {
    const inner = { section: part.section, isMessage: true, defaultType: 'text/plain', depth };
    part.children.push(describe(content, inner, sections));
  }
  return part;
}

/** The parts of a multipart's content (RFC 2046, 5.1.1), each with its header. */
function splitMultipart(content: string, declaredBoundary = ''): string[] {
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
