import type { ImapSource } from '../imap/imap-source';
import type { MailOutline } from '../mail/mime-part';
import { planSections } from '../mail/plan';
import { takeWithinBytes, type PlannedFetch } from './batch-bytes';
import { BATCH_GROWTH } from './batch-sizes';

export interface FetchedMail {
  uid: number;
  outline: MailOutline;
  sections: Uint8Array[];
}

export interface Batch {
  mail: FetchedMail[];
  /** Asked for, and not given. */
  missing: number[];
}

export interface Download {
  /** The next batch, or null after the last. The one after it is then already on its way. */
  next(): Promise<Batch | null>;
  /** Asks for nothing more; `next` still gives the batch that is on its way. */
  windDown(): void;
  /** The UIDs of the batch that was arriving last, to tell which a broken connection hit. */
  awaited(): readonly number[];
}

/** For a promise that is awaited later or never: until then its failure is not "unhandled". */
function inBackground<Result>(promise: Promise<Result>): Promise<Result> {
  promise.catch(() => undefined);
  return promise;
}

/** Downloads `uids` of the open folder in that order, in batches that grow from `sizes.first`. */
export function startDownload(
  source: ImapSource,
  uids: readonly number[],
  sizes: { first: number; max: number },
): Download {
  let position = 0;
  let size = sizes.first;
  let outlining = requestOutlines();
  const planned: PlannedFetch[] = [];
  let awaited: readonly number[] = [];
  let isWindingDown = false;
  let arriving = inBackground(fetchBatch());

  function requestOutlines(): { group: number[]; reply: Promise<Map<number, MailOutline>> } | null {
    const group = uids.slice(position, (position += size));
    size = Math.min(size * BATCH_GROWTH, sizes.max);
    return group.length > 0 ? { group, reply: inBackground(source.outline(group)) } : null;
  }

  async function fetchBatch(): Promise<Batch | null> {
    if (isWindingDown) {
      await outlining?.reply;
      return null;
    }
    const missing: number[] = [];
    if (planned.length === 0) {
      if (!outlining) return null;
      awaited = outlining.group;
      const outlines = await outlining.reply;
      outlining = null;
      for (const uid of awaited) {
        const outline = outlines.get(uid);
        if (outline) planned.push({ uid, outline, sections: planSections(outline) });
        else missing.push(uid);
      }
    }

    const requests = takeWithinBytes(planned);
    awaited = requests.map((request) => request.uid);
    const reply = source.fetch(requests);
    if (planned.length === 0) outlining = requestOutlines();
    const fetched = await reply;

    const mail: FetchedMail[] = [];
    for (const { uid, outline } of requests) {
      const sections = fetched.get(uid);
      if (sections) mail.push({ uid, outline, sections });
      else missing.push(uid);
    }
    return { mail, missing };
  }

  return {
    async next() {
      const batch = await arriving;
      if (batch) arriving = inBackground(fetchBatch());
      return batch;
    },
    windDown: () => void (isWindingDown = true),
    awaited: () => awaited,
  };
}
