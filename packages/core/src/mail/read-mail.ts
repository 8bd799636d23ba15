import type { MailOutline } from './mime-part';
import { isFetchedInParts } from './plan';
import { readRawMail } from './read-raw-mail';
import { readSections, type ReadMail } from './read-sections';

export type { ReadMail };

/** Reads a message from the bytes of the sections that `planSections` asked for. */
export async function readMail(
  outline: MailOutline,
  sections: Uint8Array[],
  now: Date,
  deliveredAfter?: string | null,
): Promise<ReadMail> {
  if (isFetchedInParts(outline)) return readSections(outline, sections, { now, deliveredAfter });
  return {
    content: await readRawMail(sections[0] ?? new Uint8Array(), now, outline, deliveredAfter),
  };
}
