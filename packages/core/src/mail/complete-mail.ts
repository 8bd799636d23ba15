import type { MailContent } from '../model';
import { layOut, preferredParts, type MailLayout } from './layout';
import { MAX_MESSAGE_BYTES } from './limits';
import type { MailOutline, MimePart, SectionRequest } from './mime-part';
import {
  isFetchedInParts,
  planFirstRound,
  planSections,
  textSection,
  type DescribedOutline,
} from './plan';
import { readRawMail } from './read-raw-mail';
import { isUnset } from './received-at';
import { givesWay, SectionReader } from './section-reader';
import { fillsLimit } from './stored-text';

// The first release kept no Cc, reply or list headers, calendar parts, HTML behind a stub, or
// names of files inside an attached message. These functions fetch only that, in one round.

/** What to fetch of a message that the first release stored. */
export function planCompletion(outline: MailOutline, stored: MailContent): SectionRequest[] {
  if (!isFetchedInParts(outline)) return planSections(outline);
  const layout = layOut(outline.structure);
  return planFirstRound(outline, layout, lackedTexts(layout, stored));
}

/** The stored mail, completed from the sections that `planCompletion` asked for. */
export async function completeMail(
  outline: MailOutline,
  stored: MailContent,
  sections: Uint8Array[],
): Promise<MailContent> {
  const storedAt = new Date(stored.receivedAt);
  const read = isFetchedInParts(outline)
    ? await readLacked(outline, stored, sections)
    : await readRawMail(sections[0] ?? new Uint8Array(), storedAt, outline);
  // What the mail is known by stays as it is, and so does what the server no longer gives.
  const { messageIdHeader, from, to, subject } = stored;
  return {
    ...read,
    messageIdHeader,
    from,
    to,
    subject,
    receivedAt: isUnset(storedAt) ? read.receivedAt : stored.receivedAt,
    bodyText: read.bodyText || stored.bodyText,
    attachmentNames:
      read.attachmentNames.length > 0 ? read.attachmentNames : stored.attachmentNames,
  };
}

function readLacked(
  outline: DescribedOutline,
  stored: MailContent,
  sections: Uint8Array[],
): Promise<MailContent> {
  const layout = layOut(outline.structure);
  const texts = lackedTexts(layout, stored);
  const reader = new SectionReader(outline, layout);
  reader.take(planFirstRound(outline, layout, texts), sections);
  if (!texts.some((part) => layout.blocks[0]?.preferred.includes(part))) {
    reader.takeText(stored.bodyText, wasCut(outline, layout, stored));
  }
  const fallbacks = reader.findFallbacks().filter((part) => texts.includes(part));
  return reader.readContent(fallbacks, { now: new Date(stored.receivedAt) });
}

function lackedTexts({ blocks, calendars }: MailLayout, stored: MailContent): MimePart[] {
  const calendar = calendars.slice(0, 1);
  const [first, ...others] = blocks;
  // Text that was completed before is read anew, or it would hold the invitation twice.
  const isRereading = stored.invitation !== null;
  if (first && others.length === 0 && !isRereading) {
    return givesWay(first, stored.bodyText) ? [...calendar, ...first.fallback] : calendar;
  }
  // Nothing says where one stored text ends and the next begins, so a stub among them costs all.
  const opening = stored.bodyText.split('\n\n', 1)[0] ?? '';
  if (!isRereading && !(first && givesWay(first, opening))) return calendar;
  return [...calendar, ...preferredParts(blocks), ...blocks.flatMap((block) => block.fallback)];
}

/** The first release set `truncated` for a large file as it did for a cut text. */
function wasCut(outline: DescribedOutline, layout: MailLayout, stored: MailContent): boolean {
  if (!stored.truncated) return false;
  if (outline.size <= MAX_MESSAGE_BYTES) return true;
  const parts = preferredParts(layout.blocks);
  const asked = new Map(
    planFirstRound(outline, layout, parts).map((it) => [it.section, it.maxBytes]),
  );
  const isShort = (part: MimePart): boolean =>
    (asked.get(textSection(part)) ?? 0) < (part.children.length > 0 ? 1 : part.size);
  return parts.some(isShort) || fillsLimit(stored.bodyText);
}
