import { allot, type SizedSection } from './allot';
import { FORWARDED_HEADER_SECTION, HEADER_SECTION } from './header';
import { layOut, preferredParts, type MailLayout } from './layout';
import {
  MAX_FETCHED_PARTS,
  MAX_HEADER_BYTES,
  MAX_MESSAGE_BYTES,
  MAX_PART_HEADER_BYTES,
} from './limits';
import type { MailOutline, MimePart, SectionRequest } from './mime-part';
import { hasValidType, isForwarded, isMultipart, isNamed } from './part-kinds';

export interface DescribedOutline extends MailOutline {
  structure: MimePart;
}

/** What to fetch of a message first: its header fields, then the text that will be kept. */
export function planSections(outline: MailOutline): SectionRequest[] {
  return isFetchedInParts(outline)
    ? planFirstRound(outline, layOut(outline.structure))
    : [{ section: '', maxBytes: MAX_MESSAGE_BYTES }];
}

/** Otherwise the start of the message is fetched as it is, and taken apart here. */
export function isFetchedInParts(outline: MailOutline): outline is DescribedOutline {
  const { structure, size } = outline;
  if (!structure || hidesText(structure)) return false;
  if (structure.children.length === 0 || size > MAX_MESSAGE_BYTES) return true;
  const parts = layOut(structure).blocks.flatMap((block) => [block.preferred, block.fallback]);
  return parts.flat().length <= MAX_FETCHED_PARTS;
}

export function planFirstRound(outline: DescribedOutline, layout: MailLayout): SectionRequest[] {
  const header = { section: HEADER_SECTION, size: headerSize(outline.size, [outline.structure]) };
  const texts = sizedTexts(outline, preferredParts(layout.blocks));
  const partHeaders = layout.doubtfulFiles
    .slice(0, Math.max(MAX_FETCHED_PARTS - texts.length, 0))
    .map((file) => ({ section: partHeaderSection(file), size: MAX_PART_HEADER_BYTES }));
  return allot([header, ...texts, ...partHeaders], MAX_MESSAGE_BYTES);
}

/** Asks for `parts` out of the bytes that the first round left. */
export function planSecondRound(
  outline: MailOutline,
  parts: MimePart[],
  firstRound: Uint8Array[],
): SectionRequest[] {
  const spent = firstRound.reduce((sum, bytes) => sum + bytes.length, 0);
  return allot(sizedTexts(outline, parts), MAX_MESSAGE_BYTES - spent);
}

/** Of a forwarded message only the header is text of its own. */
export function textSection(part: MimePart): string {
  return isForwarded(part) ? `${part.section}.${FORWARDED_HEADER_SECTION}` : part.section;
}

export function partHeaderSection(part: MimePart): string {
  return `${part.section}.MIME`;
}

function sizedTexts(outline: MailOutline, parts: MimePart[]): SizedSection[] {
  const kept = outline.size > MAX_MESSAGE_BYTES ? parts.slice(0, MAX_FETCHED_PARTS) : parts;
  return kept.map((part) => ({
    section: textSection(part),
    size: isForwarded(part) ? headerSize(part.size, part.children) : part.size,
  }));
}

/** A header is no longer than what its message holds besides content, if the sizes add up. */
function headerSize(messageSize: number, body: MimePart[]): number {
  const rest = messageSize - contentSize(body);
  return rest > 0 ? Math.min(rest, MAX_HEADER_BYTES) : MAX_HEADER_BYTES;
}

function contentSize(parts: MimePart[]): number {
  return parts.reduce((sum, part) => sum + (part.size || contentSize(part.children)), 0);
}

/**
 * Dovecot describes a multipart whose boundary never occurs as holding one empty part, and a
 * malformed Content-Type as no type at all. That hides nothing of a file whose name is known.
 */
function hidesText(part: MimePart): boolean {
  const [first, second] = part.children;
  const isEmpty = isMultipart(part) && !second && first?.size === 0 && !isMultipart(first);
  const isUnknown = !hasValidType(part) && !isNamed(part);
  return isEmpty || isUnknown || part.children.some(hidesText);
}
