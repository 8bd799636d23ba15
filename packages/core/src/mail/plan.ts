import { isForwarded, layOut, preferredParts, type MailLayout } from './layout';
import { MAX_FETCHED_PARTS, MAX_HEADER_BYTES, MAX_MESSAGE_BYTES } from './limits';
import type { MailOutline, MimePart, SectionRequest } from './mime-part';

export interface DescribedOutline extends MailOutline {
  structure: MimePart;
}

/** A section, and the most bytes that it can hold. */
interface SizedSection {
  section: string;
  size: number;
}

const HEADER_SECTION = 'HEADER.FIELDS (FROM TO SUBJECT DATE MESSAGE-ID)';

/** Sizes are rounded up to this, so that most messages ask alike and share one command. */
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
  if (!structure || hasLostParts(structure)) return false;
  if (structure.children.length === 0 || size > MAX_MESSAGE_BYTES) return true;
  const parts = layOut(structure).blocks.flatMap((block) => [block.preferred, block.fallback]);
  return parts.flat().length <= MAX_FETCHED_PARTS;
}

/** The header, then one request for each preferred part for as long as the bytes last. */
export function planFirstRound(outline: DescribedOutline, layout: MailLayout): SectionRequest[] {
  const header = { section: HEADER_SECTION, size: headerSize(outline.size, [outline.structure]) };
  return allot([header, ...sized(outline, preferredParts(layout.blocks))], MAX_MESSAGE_BYTES);
}

/** One request for each of `parts`, out of the bytes that the first round left. */
export function planSecondRound(
  outline: MailOutline,
  parts: MimePart[],
  firstRound: Uint8Array[],
): SectionRequest[] {
  const spent = firstRound.reduce((sum, bytes) => sum + bytes.length, 0);
  return allot(sized(outline, parts), MAX_MESSAGE_BYTES - spent);
}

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

function sized(outline: MailOutline, parts: MimePart[]): SizedSection[] {
  const kept = outline.size > MAX_MESSAGE_BYTES ? parts.slice(0, MAX_FETCHED_PARTS) : parts;
  return kept.map((part) =>
    isForwarded(part)
      ? { section: `${part.section}.${HEADER_SECTION}`, size: headerSize(part.size, part.children) }
      : part,
  );
}

/** A header is no longer than what its message holds besides content, if the sizes add up. */
function headerSize(messageSize: number, body: MimePart[]): number {
  const rest = messageSize - contentSize(body);
  return rest > 0 ? Math.min(rest, MAX_HEADER_BYTES) : MAX_HEADER_BYTES;
}

function contentSize(parts: MimePart[]): number {
  return parts.reduce((sum, part) => sum + (part.size || contentSize(part.children)), 0);
}

/** A server describes a multipart whose boundary never occurs as holding one empty part. */
function hasLostParts(part: MimePart): boolean {
  const isEmpty = part.type.startsWith('multipart/') && contentSize(part.children) === 0;
  return isEmpty || part.children.some(hasLostParts);
}
