import type { FetchRequest } from '../imap/imap-source';
import type { MailOutline, MimePart } from '../mail/mime-part';
import { MAX_BATCH_BYTES } from './batch-sizes';

/** Its size is not in the outline; the few fields that are fetched rarely come to more. */
const HEADER_BYTES = 1024;

export interface PlannedFetch extends FetchRequest {
  outline: MailOutline;
}

function partSize(part: MimePart, section: string): number {
  if (part.section === section) return part.size;
  return part.children.reduce((size, child) => size || partSize(child, section), 0);
}

/** `maxBytes` alone would not do: it is rounded up far beyond the usual part. */
function expectedBytes({ outline, sections }: PlannedFetch): number {
  return sections.reduce((sum, { section, maxBytes }) => {
    const size = section && outline.structure ? partSize(outline.structure, section) : outline.size;
    return sum + Math.min(size || HEADER_BYTES, maxBytes);
  }, 0);
}

/** Takes one batch's worth of bytes off the front of `planned`: at least one message. */
export function takeWithinBytes<Planned extends PlannedFetch>(planned: Planned[]): Planned[] {
  let bytes = 0;
  const over = planned.findIndex((each) => (bytes += expectedBytes(each)) > MAX_BATCH_BYTES);
  return planned.splice(0, over === -1 ? planned.length : Math.max(over, 1));
}
