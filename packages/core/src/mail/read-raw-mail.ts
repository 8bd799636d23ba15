import { latin1toString } from '@exodus/bytes/single-byte.js';
import type { MailContent } from '../model';
import { layOut } from './layout';
import { MAX_MESSAGE_BYTES } from './limits';
import type { MailOutline, MimePart, SectionRequest } from './mime-part';
import { planFirstRound, planSecondRound, type DescribedOutline } from './plan';
import { describeRawMail } from './raw-structure';
import { SectionReader } from './section-reader';

/** A byte order mark, then an mbox separator line: both belong to the file, not to the message. */
const FILE_PREFIX = /^(?:\xef\xbb\xbf)?(?:From (?!\s*:).*\r?\n)?/;
const MAX_PREFIX_BYTES = 1000;

/**
 * Reads a whole message, such as an .eml file, with the plan and the cuts of an import. Pass
 * `onServer` when the bytes were fetched, and so may be only the message's start.
 */
export async function readRawMail(
  file: Uint8Array,
  now: Date,
  onServer?: MailOutline,
  deliveredAfter?: string | null,
): Promise<MailContent> {
  const prefix = FILE_PREFIX.exec(latin1toString(file.subarray(0, MAX_PREFIX_BYTES)));
  const bytes = file.subarray(prefix?.[0].length);
  const { structure, section } = describeRawMail(bytes);
  const size = onServer?.size ?? bytes.length;
  const isCut = size > file.length && file.length >= MAX_MESSAGE_BYTES;
  const outline: DescribedOutline = {
    size,
    internalDate: onServer?.internalDate ?? null,
    structure,
    cutPart: isCut ? lastPart(structure) : undefined,
  };
  const layout = layOut(structure);
  const reader = new SectionReader(outline, layout);

  function serve(requests: SectionRequest[]): Uint8Array[] {
    const sections = requests.map((it) => section(it.section).subarray(0, it.maxBytes));
    reader.take(requests, sections);
    return sections;
  }

  const firstRound = serve(planFirstRound(outline, layout));
  const fallbacks = reader.findFallbacks();
  serve(planSecondRound(outline, fallbacks, firstRound));
  return reader.readContent(fallbacks, { now, deliveredAfter });
}

function lastPart(part: MimePart): MimePart {
  const last = part.children[part.children.length - 1];
  return last ? lastPart(last) : part;
}
