import type { MailContent } from '../model';
import { declaredCharset } from './charset';
import { readFileName } from './file-name';
import { readHeader } from './header';
import { layOut, preferredParts, type MailLayout } from './layout';
import { MAX_MESSAGE_BYTES } from './limits';
import type { MimePart, SectionRequest } from './mime-part';
import { readPartText } from './part-text';
import { planFirstRound, planSecondRound, type DescribedOutline } from './plan';
import { chooseReceivedAt } from './received-at';
import { cutToLimit } from './stored-text';

/** `more`: fetch these too, append their bytes to the sections and read again. */
export type ReadMail = { content: MailContent } | { more: SectionRequest[] };

type PartTexts = Map<MimePart, string>;

/** Reads a message from the sections that its plan asked for. It asks for more at most once. */
export async function readSections(
  outline: DescribedOutline,
  sections: Uint8Array[],
  now: Date,
): Promise<ReadMail> {
  const layout = layOut(outline.structure);
  const firstRound = sections.slice(0, planFirstRound(outline, layout).length);
  const secondRound = sections.slice(firstRound.length);
  const texts: PartTexts = new Map();
  await readTexts(preferredParts(layout.blocks), firstRound.slice(1), texts);

  const fallbacks = layout.blocks.flatMap(({ preferred, fallback }) =>
    preferred.some((part) => texts.get(part)) ? [] : fallback,
  );
  if (fallbacks.length > 0) {
    const more = planSecondRound(outline, fallbacks, firstRound);
    if (more.length > 0 && secondRound.length === 0) return { more };
    await readTexts(fallbacks, secondRound, texts);
  }

  const [firstPart] = texts.keys();
  const charset = firstPart ? declaredCharset(firstPart) : null;
  const header = readHeader(firstRound[0] ?? new Uint8Array(), charset);
  const wholeText = joinTexts(layout, texts);
  const bodyText = cutToLimit(wholeText);
  return {
    content: {
      messageIdHeader: header.messageId,
      from: header.from,
      to: header.to,
      subject: header.subject,
      receivedAt: chooseReceivedAt(outline.internalDate, header.date, now),
      bodyText,
      truncated: outline.size > MAX_MESSAGE_BYTES || bodyText.length < wholeText.length,
      attachmentNames: await readFileNames(layout.files, charset),
    },
  };
}

async function readTexts(parts: MimePart[], bytes: Uint8Array[], texts: PartTexts): Promise<void> {
  for (const [index, part] of parts.entries()) {
    const content = bytes[index];
    if (content) texts.set(part, await readPartText(part, content));
  }
}

function joinTexts(layout: MailLayout, texts: PartTexts): string {
  return layout.blocks
    .flatMap(({ preferred, fallback }) => [...preferred, ...fallback])
    .map((part) => texts.get(part))
    .filter(Boolean)
    .join('\n\n');
}

async function readFileNames(files: MimePart[], charset: string | null): Promise<string[]> {
  const names: string[] = [];
  for (const file of files) names.push(await readFileName(file, charset));
  return names.filter(Boolean);
}
