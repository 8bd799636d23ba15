import { FORWARDED_HEADER_SECTION, HEADER_SECTION } from './header';
import { layOut, preferredParts, type MailLayout } from './layout';
import {
  MAX_FETCHED_PARTS,
  MAX_HEADER_BYTES,
  MAX_MESSAGE_BYTES,
  MAX_PART_HEADER_BYTES,
} from './limits';
import {
  hasValidType,
  isForwarded,
  isMultipart,
  isNamed,
  type MailOutline,
  type MimePart,
  type SectionRequest,
} from './mime-part';

export interface DescribedOutline extends MailOutline {
  structure: MimePart;
  /** Where only the start of the message was described, the part in which it ends. */
  cutPart?: MimePart;
}

/** A section, and the most bytes that it can hold. */
interface SizedSection {
  section: string;
  size: number;
}

const SIZE_STEP = 65_536;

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
  if (size > MAX_MESSAGE_BYTES || countParts(structure) <= MAX_FETCHED_PARTS) return true;
  const parts = layOut(structure).blocks.flatMap((block) => [block.preferred, block.fallback]);
  return parts.flat().length <= MAX_FETCHED_PARTS;
}

/** The calendar comes before the text, which may use up the limit. */
export function planFirstRound(
  outline: DescribedOutline,
  layout: MailLayout,
  parts = [...layout.calendars.slice(0, 1), ...preferredParts(layout.blocks)],
): SectionRequest[] {
  const header = { section: HEADER_SECTION, size: headerSize(outline.size, [outline.structure]) };
  const texts = sizedTexts(outline, parts);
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

/**
 * Shares out `budget` in order. Where there is room, sizes are rounded up: messages that ask alike
 * share one FETCH command, and a server that only estimates sizes loses no text.
 */
function allot(sections: SizedSection[], budget: number): SectionRequest[] {
  const rounded = sections.map(({ section, size }) => ({
    section,
    maxBytes: Math.ceil(size / SIZE_STEP) * SIZE_STEP,
  }));
  if (rounded.reduce((sum, { maxBytes }) => sum + maxBytes, 0) <= budget) return rounded;

  const exact: SectionRequest[] = [];
  let left = budget;
  for (const { section, size } of sections) {
    if (left <= 0) break;
    exact.push({ section, maxBytes: Math.min(size, left) });
    left -= size;
  }
  return exact;
}

/** A header is no longer than what its message holds besides content, if the sizes add up. */
function headerSize(messageSize: number, body: MimePart[]): number {
  const rest = messageSize - contentSize(body);
  return rest > 0 ? Math.min(rest, MAX_HEADER_BYTES) : MAX_HEADER_BYTES;
}

function countParts({ children }: MimePart): number {
  return children.reduce((sum, child) => sum + countParts(child), 1);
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
