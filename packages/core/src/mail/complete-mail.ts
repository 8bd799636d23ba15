import type { MailContent } from '../model';
import { HEADER_SECTION, readHeader } from './header';
import { parseDateHeader } from './date-header';
import { MAX_HEADER_BYTES } from './limits';
import type { MailOutline, SectionRequest } from './mime-part';

/** What to fetch of a message that the first release stored, which kept less. */
export function planCompletion(_outline: MailOutline, _stored: MailContent): SectionRequest[] {
  return [{ section: HEADER_SECTION, maxBytes: MAX_HEADER_BYTES }];
}

/** The stored mail, completed from the sections that `planCompletion` asked for. */
export async function completeMail(
  _outline: MailOutline,
  stored: MailContent,
  sections: Uint8Array[],
): Promise<MailContent> {
  const { date, cc, inReplyTo, references, bulkHeaders } = readHeader(
    sections[0] ?? new Uint8Array(),
    null,
  );
  return {
    ...stored,
    cc,
    inReplyTo,
    references,
    bulkHeaders,
    sentOffset: parseDateHeader(date)?.offset ?? null,
  };
}
