import type { FetchRequest, ImapSource } from '../imap/imap-source';
import { planCompletion } from '../mail/complete-mail';
import type { MailOutline, MimePart } from '../mail/mime-part';
import { planSections } from '../mail/plan';
import type { MailContent } from '../model';
import { BATCH_GROWTH, MAX_BATCH_BYTES } from './batch-sizes';

/** Its size is not in the outline; the few fields that are fetched rarely come to more. */
const HEADER_BYTES = 1024;

export interface HeldMail {
  serial: number;
  content: MailContent;
}

export interface PlannedFetch extends FetchRequest {
  outline: MailOutline;
  /** Set if the mail is stored, and the sections only complete it. */
  held?: HeldMail;
}

export interface FetchedMail extends Omit<PlannedFetch, 'sections'> {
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
  /** Whether `next` would give a batch without waiting. */
  hasArrived(): boolean;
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

function partSize(part: MimePart, section: string): number {
  if (part.section === section) return part.size;
  return part.children.reduce((size, child) => size || partSize(child, section), 0);
}

/** `maxBytes` alone would not do: it is rounded up far beyond the usual part. */
function expectedBytes({ outline, sections }: PlannedFetch): number {
  return sections.reduce((sum, { section, maxBytes }) => {
    const size = section && outline.structure ? partSize(outline.structure, section) : outline.size;
    return sum + Math.min(size || HEADER_BYTES, maxBytes);
  }, 0);
}

/** Takes one batch's worth of bytes off the front of `planned`: at least one message. */
export function takeWithinBytes<Planned extends PlannedFetch>(planned: Planned[]): Planned[] {
  let bytes = 0;
  const over = planned.findIndex((each) => (bytes += expectedBytes(each)) > MAX_BATCH_BYTES);
  return planned.splice(0, over === -1 ? planned.length : Math.max(over, 1));
}

/**
 * Downloads `uids` of the open folder in that order, in batches that grow from `sizes.first`. Of
 * the mail that `readHeld` gives, only what it lacks is fetched.
 */
export function startDownload(
  source: ImapSource,
  uids: readonly number[],
  sizes: { first: number; max: number },
  readHeld?: (uids: readonly number[]) => Promise<Map<number, HeldMail>>,
): Download {
  let position = 0;
  let size = sizes.first;
  let outlining = requestOutlines();
  const planned: PlannedFetch[] = [];
  let awaited: readonly number[] = [];
  let isWindingDown = false;
  let hasArrived = false;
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
      const heldMail = await readHeld?.(awaited);
      for (const uid of awaited) {
        const outline = outlines.get(uid);
        if (!outline) {
          missing.push(uid);
          continue;
        }
        const held = heldMail?.get(uid);
        const sections = held ? planCompletion(outline, held.content) : planSections(outline);
        planned.push({ uid, outline, held, sections });
      }
    }

    const requests = takeWithinBytes(planned);
    awaited = requests.map((request) => request.uid);
    const reply = source.fetch(requests);
    if (planned.length === 0) outlining = requestOutlines();
    const fetched = await reply;

    const mail: FetchedMail[] = [];
    for (const { uid, outline, held } of requests) {
      const sections = fetched.get(uid);
      if (sections) mail.push({ uid, outline, held, sections });
      else missing.push(uid);
    }
    hasArrived = true;
    return { mail, missing };
  }

  return {
    async next() {
      const batch = await arriving;
      hasArrived = false;
      if (batch) arriving = inBackground(fetchBatch());
      return batch;
    },
    hasArrived: () => hasArrived,
    windDown: () => void (isWindingDown = true),
    awaited: () => awaited,
  };
}
