import type { MailContent } from '../model';
import { BLANK_MAIL } from './blank-mail';
import { declaredCharset } from './charset';
import { readFileName } from './file-name';
import { parseDateHeader } from './date-header';
import { HEADER_SECTION, readHeader } from './header';
import { layOut, preferredParts, type MailLayout } from './layout';
import { MAX_MESSAGE_BYTES } from './limits';
import type { MimePart, SectionRequest } from './mime-part';
import { readPartText } from './part-text';
import {
  partHeaderSection,
  planFirstRound,
  planSecondRound,
  textSection,
  type DescribedOutline,
} from './plan';
import { chooseReceivedAt, type Arrival } from './received-at';
import { cutToLimit } from './stored-text';

/** `more`: fetch these too, append their bytes to the sections and read again. */
export type ReadMail = { content: MailContent } | { more: SectionRequest[] };

type Fetched = Map<string, Uint8Array | undefined>;

/** Null for a part that could not be decoded. */
type PartTexts = Map<MimePart, string | null>;

/**
 * Reads a message from the sections that its plan asked for, and asks for more at most once. A part
 * that cannot be decoded is left out, so that one message never stops an import.
 */
export async function readSections(
  outline: DescribedOutline,
  sections: Uint8Array[],
  arrival: Arrival,
): Promise<ReadMail> {
  const layout = layOut(outline.structure);
  const requests = planFirstRound(outline, layout);
  const fetched = bySection(requests, sections);
  const texts: PartTexts = new Map();
  await readTexts(preferredParts(layout.blocks), fetched, texts);

  const fallbacks = layout.blocks.flatMap(({ preferred, fallback }) =>
    preferred.some((part) => texts.get(part)) ? [] : fallback,
  );
  if (fallbacks.length > 0) {
    const more = planSecondRound(outline, fallbacks, sections.slice(0, requests.length));
    if (more.length > 0 && sections.length === requests.length) return { more };
    await readTexts(fallbacks, bySection(more, sections.slice(requests.length)), texts);
  }

  const [firstPart] = texts.keys();
  const charset = firstPart ? declaredCharset(firstPart) : null;
  const { date, ...header } = readHeader(fetched.get(HEADER_SECTION) ?? new Uint8Array(), charset);
  const sent = parseDateHeader(date);
  const wholeText = joinTexts(layout, texts);
  const bodyText = cutToLimit(wholeText);
  const lacksText = bodyText.length < wholeText.length || [...texts.values()].includes(null);
  return {
    content: {
      ...BLANK_MAIL,
      textCut: lacksText,
      ...header,
      sentOffset: sent?.offset ?? null,
      receivedAt: chooseReceivedAt(outline.internalDate, sent?.moment, arrival),
      bodyText,
      truncated: outline.size > MAX_MESSAGE_BYTES || lacksText,
      attachmentNames: await readFileNames(layout.files, fetched, charset),
    },
  };
}

function bySection(requests: SectionRequest[], sections: Uint8Array[]): Fetched {
  return new Map(requests.map(({ section }, index) => [section, sections[index]]));
}

async function readTexts(parts: MimePart[], fetched: Fetched, texts: PartTexts): Promise<void> {
  for (const part of parts) {
    const content = fetched.get(textSection(part));
    if (content) texts.set(part, await readPartText(part, content).catch(() => null));
  }
}

function joinTexts(layout: MailLayout, texts: PartTexts): string {
  return layout.blocks
    .flatMap(({ preferred, fallback }) => [...preferred, ...fallback])
    .map((part) => texts.get(part))
    .filter(Boolean)
    .join('\n\n');
}

async function readFileNames(
  files: MimePart[],
  fetched: Fetched,
  charset: string | null,
): Promise<string[]> {
  const names: string[] = [];
  for (const file of files) {
    const partHeader = fetched.get(partHeaderSection(file));
    names.push(await readFileName(file, partHeader, charset).catch(() => ''));
  }
  return names.filter(Boolean);
}
