import { isEncoded, isForwarded, isHtml, isMultipart, isNamed, type MimePart } from './mime-part';

/** A stretch of the body. A `message/rfc822` part in a list stands for its header. */
export interface TextBlock {
  preferred: MimePart[];
  /** The HTML alternative, read only if the preferred parts are blank or only point to it. */
  fallback: MimePart[];
}

export interface MailLayout {
  blocks: TextBlock[];
  /** Calendar data that is content rather than a file. Only the first is read. */
  calendars: MimePart[];
  /** The parts that are kept by name alone. */
  files: MimePart[];
  /** The files whose name is better read from their own header. */
  doubtfulFiles: MimePart[];
  /** Every part that is not text, named or not, outside messages that are attached as files. */
  unread: MimePart[];
}

/** Sorts a message's parts into text and files. */
export function layOut(structure: MimePart): MailLayout {
  const layout: MailLayout = {
    blocks: [],
    calendars: [],
    files: [],
    doubtfulFiles: [],
    unread: [],
  };
  collect(structure, true, layout);
  return layout;
}

export function preferredParts(blocks: TextBlock[]): MimePart[] {
  return blocks.flatMap((block) => block.preferred);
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
    if (part.size === 0 || isRawUtf16(part)) return;
    if (part.type === 'text/calendar') layout.calendars.push(part);
    else layout.blocks.push({ preferred: [part], fallback: [] });
  } else {
    layout.unread.push(part);
    if (!isNamed(part)) return;
    layout.files.push(part);
    if (!isBody && mayBeMisnamed(part)) layout.doubtfulFiles.push(part);
    // A message that is attached as a file gives the names of its own files, and nothing else.
    for (const child of part.children) {
      collect(child, true, { ...layout, blocks: [], calendars: [], unread: [] });
    }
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

function isInlineText(part: MimePart, isBody: boolean): boolean {
  if (part.type !== 'text/plain' && !isHtml(part) && part.type !== 'text/calendar') return false;
  // Apple Mail attaches text files as `inline`, so a name counts as much as the disposition.
  return part.disposition !== 'attachment' && (isBody || !isNamed(part));
}

/** Outlook attaches a forwarded message without a name, which would leave no trace of it. */
function isInlineMessage(part: MimePart): boolean {
  if (!isForwarded(part) || part.children.length === 0 || isEncoded(part)) return false;
  return part.disposition !== 'attachment' || !isNamed(part);
}

/**
 * Of an unquoted name, a server reports only the first word. Dovecot 2.4 decodes RFC 2231 names
 * itself, but piece by piece, and prefers an ASCII stand-in that comes first.
 */
function mayBeMisnamed({ parameters, dispositionParameters }: MimePart): boolean {
  const name = dispositionParameters.filename ?? parameters.name ?? '';
  const mayBeCut = /^[^\s=]+$/.test(name) && !/\.\w{1,5}$/.test(name);
  return mayBeCut || /[^ -~]|%[\dA-F]{2}|[_?]{2}|[_?]\./i.test(name);
}

/** IMAP cannot carry NUL, so a server garbles UTF-16 that has no transfer encoding. */
function isRawUtf16(part: MimePart): boolean {
  return !isEncoded(part) && /^utf-?16/i.test(part.parameters.charset ?? '');
}
