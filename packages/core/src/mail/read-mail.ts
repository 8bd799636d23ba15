import type { MailContent } from '../model';
import { layOut } from './layout';
import type { MailOutline, SectionRequest } from './mime-part';
import { isFetchedInParts, planFirstRound, planSecondRound } from './plan';
import { readRawMail } from './read-raw-mail';
import { SectionReader } from './section-reader';

/** `more`: fetch these too, append their bytes to the sections and read again. */
export type ReadMail = { content: MailContent } | { more: SectionRequest[] };

/**
 * Reads a message from the sections that `planSections` asked for, and asks for more at most once.
 * `deliveredAfter` is for mail that is known to have been delivered since that time.
 */
export async function readMail(
  outline: MailOutline,
  sections: Uint8Array[],
  now: Date,
  deliveredAfter?: string | null,
): Promise<ReadMail> {
  if (!isFetchedInParts(outline)) {
    return {
      content: await readRawMail(sections[0] ?? new Uint8Array(), now, outline, deliveredAfter),
    };
  }
  const layout = layOut(outline.structure);
  const reader = new SectionReader(outline, layout);
  const requests = planFirstRound(outline, layout);
  reader.take(requests, sections);
  const fallbacks = reader.findFallbacks();
  if (fallbacks.length > 0) {
    const more = planSecondRound(outline, fallbacks, sections.slice(0, requests.length));
    if (more.length > 0 && sections.length === requests.length) return { more };
    reader.take(more, sections.slice(requests.length));
  }
  return { content: await reader.readContent(fallbacks, { now, deliveredAfter }) };
}
