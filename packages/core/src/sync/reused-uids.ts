// A server that was restored from a backup can give out UIDs again under the same UIDVALIDITY.
import { HEADER_SECTION, readHeader } from '../mail/header';
import { MAX_HEADER_BYTES } from '../mail/limits';
import { listHeld, type Folder } from '../store/folders';
import { FIRST_BATCH, MAX_BATCH } from './batch-sizes';
import type { ImportContext } from './plan-folder';

export const HEADER_ONLY = [{ section: HEADER_SECTION, maxBytes: MAX_HEADER_BYTES }];

/** Whether `header` is the stored mail's. Null if it did not come, or neither has a Message-ID. */
export function isSameMail(
  stored: { messageIdHeader: string | null },
  header: Uint8Array | undefined,
): boolean | null {
  if (!header?.length) return null;
  const { messageIdHeader } = readHeader(header);
  if (messageIdHeader === null && stored.messageIdHeader === null) return null;
  return messageIdHeader === stored.messageIdHeader;
}

/**
 * The UID above which stored mail may not be what the server now has, or null if all is well. Only
 * the top of a folder can be given out again, so the first mail that agrees vouches for the rest.
 */
export async function lastTrustedUid(
  { store, source, pace }: ImportContext,
  folder: Folder,
  listed: readonly number[],
  hasGoneBack: boolean,
): Promise<number | null> {
  const unchecked = listed.filter((uid) => uid <= folder.lastUid);
  let isReused = hasGoneBack;
  for (let size = FIRST_BATCH; unchecked.length > 0; size = MAX_BATCH) {
    await pace();
    const held = await listHeld(store, folder, unchecked.splice(-size));
    const headers = await source.fetch(held.map(({ uid }) => ({ uid, sections: HEADER_ONLY })));
    for (const mail of held) {
      const isSame = isSameMail(mail, headers.get(mail.uid)?.[0]);
      if (isSame) return isReused ? mail.uid : null;
      isReused ||= isSame === false;
    }
    if (held.length > 0 && !isReused) return null;
  }
  return isReused ? 0 : null;
}
