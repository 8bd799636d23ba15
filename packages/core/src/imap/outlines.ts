import { parseDateHeader } from '../mail/date-header';
import type { MailOutline } from '../mail/mime-part';
import { readBodyStructure } from './body-structure';
import type { FetchItem } from './commands';
import { fetchItems } from './fetch-items';
import type { ImapSession } from './session';
import { asNumber, asText } from './values';

const BASICS: FetchItem[] = ['RFC822.SIZE', 'INTERNALDATE'];

export async function fetchOutlines(
  session: ImapSession,
  uids: readonly number[],
): Promise<Map<number, MailOutline>> {
  const outlines = new Map<number, MailOutline>();

  async function addMissing(items: FetchItem[]): Promise<void> {
    const missing = uids.filter((uid) => !outlines.has(uid));
    (await fetchItems(session, missing, items)).forEach((values, uid) => {
      const size = asNumber(values[0]);
      if (size === null) return;
      outlines.set(uid, {
        size,
        internalDate: parseDateHeader(asText(values[1]) ?? '')?.moment.toISOString() ?? null,
        structure: readBodyStructure(values[2]),
      });
    });
  }

  await addMissing([...BASICS, 'BODYSTRUCTURE']);
  // A structure that is huge or garbled, or that the server cannot make, must not cost the mail.
  await addMissing(BASICS);
  return outlines;
}
