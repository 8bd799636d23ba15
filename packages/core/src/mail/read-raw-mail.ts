import { latin1toString } from '@exodus/bytes/single-byte.js';
import type { MailContent } from '../model';
import { layOut } from './layout';
import type { MailOutline } from './mime-part';
import { planFirstRound } from './plan';
import { describeRawMail } from './raw-structure';
import { readSections, type ReadMail } from './read-sections';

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
  const outline = { size: bytes.length, internalDate: null, ...onServer, structure };

  const sections: Uint8Array[] = [];
  let read: ReadMail = { more: planFirstRound(outline, layOut(structure)) };
  while ('more' in read) {
    for (const request of read.more) {
      sections.push(section(request.section).subarray(0, request.maxBytes));
    }
    read = await readSections(outline, sections, { now, deliveredAfter });
  }
  return read.content;
}
