import type { SectionRequest } from '../mail/mime-part';
import { fetchItems, type ItemValues } from './fetch-items';
import type { FetchRequest } from './imap-source';
import type { ImapSession } from './session';
import { asBytes } from './values';

interface Group {
  sections: SectionRequest[];
  uids: number[];
}

const EMPTY = new Uint8Array(0);

function groupBySections(requests: readonly FetchRequest[]): Group[] {
  const groups = new Map<string, Group>();
  for (const { uid, sections } of requests) {
    const key = sections.map(({ section, maxBytes }) => `${section}<${maxBytes}>`).join();
    const group = groups.get(key);
    if (group) group.uids.push(uid);
    else groups.set(key, { sections, uids: [uid] });
  }
  return [...groups.values()];
}

/** NIL throughout means that the message vanished; NIL beside content is an empty part. */
function wasGiven(values: ItemValues): boolean {
  return !values.includes(undefined) && values.some((value) => value !== null);
}

export async function fetchSections(
  session: ImapSession,
  requests: readonly FetchRequest[],
): Promise<Map<number, Uint8Array[]>> {
  const contents = new Map<number, Uint8Array[]>();

  async function fetchGroup({ sections, uids }: Group): Promise<void> {
    if (sections.length === 0) return uids.forEach((uid) => contents.set(uid, []));
    (await fetchItems(session, uids, sections)).forEach((values, uid) => {
      if (!wasGiven(values)) return;
      const parts = sections.map(({ maxBytes }, index) => {
        const bytes = asBytes(values[index]) ?? EMPTY;
        return bytes.length > maxBytes ? bytes.subarray(0, maxBytes) : bytes;
      });
      contents.set(uid, parts);
    });
  }

  await Promise.all(groupBySections(requests).map(fetchGroup));
  return contents;
}
