import type { MimePart } from './mime-part';
import {
  isEncoded,
  isForwarded,
  isHtml,
  isMultipart,
  isNamed,
  isRawUtf16,
  mayHaveCutName,
} from './part-kinds';

/** A stretch of the body. A `message/rfc822` part in a list stands for its header. */
export interface TextBlock {
  preferred: MimePart[];
  /** The HTML alternative, read only if the preferred parts turn out blank. */
  fallback: MimePart[];
}

export interface MailLayout {
  blocks: TextBlock[];
  /** The parts that are kept by name alone. */
  files: MimePart[];
  /** The files whose name is better read from their own header. */
  doubtfulFiles: MimePart[];
}

/** Sorts a message's parts into text and files. */
export function layOut(structure: MimePart): MailLayout {
  const layout: MailLayout = { blocks: [], files: [], doubtfulFiles: [] };
  collect(structure, true, layout);
  return layout;
}

/** `isBody`: the part stands where only a body can, so a name does not make it a file. */
function collect(part: MimePart, isBody: boolean, layout: MailLayout): void {
  if (part.type === 'multipart/alternative') {
    collectAlternatives(part.children, layout);
  } else if (isMultipart(part)) {
    // The first of related parts is the text that the others illustrate (RFC 2387, 3.2).
    const root = part.type === 'multipart/related' ? part.children[0] : undefined;
    for (const child of part.children) collect(child, child === root, layout);
  } else if (isInlineMessage(part)) {
    layout.blocks.push({ preferred: [part], fallback: [] });
    for (const child of part.children) collect(child, true, layout);
  } else if (isInlineText(part, isBody)) {
    if (part.size > 0 && !isRawUtf16(part)) layout.blocks.push({ preferred: [part], fallback: [] });
  } else if (isNamed(part)) {
    layout.files.push(part);
    if (!isBody && mayHaveCutName(part)) layout.doubtfulFiles.push(part);
  }
}

function collectAlternatives(alternatives: MimePart[], layout: MailLayout): void {
  const versions = alternatives
    .map((alternative) => {
      const blocks: TextBlock[] = [];
      collect(alternative, true, { ...layout, blocks });
      return blocks;
    })
    .filter((blocks) => blocks.length > 0);
  const chosen = versions.find((blocks) => !preferredParts(blocks).some(isHtml)) ?? versions[0];
  if (!chosen) return;
  const other = versions.find((blocks) => blocks !== chosen);
  if (!other) layout.blocks.push(...chosen);
  else layout.blocks.push({ preferred: preferredParts(chosen), fallback: preferredParts(other) });
}

export function preferredParts(blocks: TextBlock[]): MimePart[] {
  return blocks.flatMap((block) => block.preferred);
}

function isInlineText(part: MimePart, isBody: boolean): boolean {
  if (part.type !== 'text/plain' && !isHtml(part)) return false;
  // Apple Mail attaches text files as `inline`, so a name counts as much as the disposition.
  return part.disposition !== 'attachment' && (isBody || !isNamed(part));
}

/** Outlook attaches a forwarded message without a name, which would leave no trace of it. */
function isInlineMessage(part: MimePart): boolean {
  const isFile = part.disposition === 'attachment' && isNamed(part);
  return isForwarded(part) && part.children.length > 0 && !isEncoded(part) && !isFile;
}
