import { readMail } from '../mail/read-mail';
import type { Folder } from '../store/folders';
import { insertMessages, prepareMessages, type Arrival } from '../store/messages';
import { removePending } from '../store/pending';
import { takeWithinBytes, type PlannedFetch } from './batch-bytes';
import { MAX_COMMIT, MAX_COMMIT_CHARACTERS } from './batch-sizes';
import type { FetchedMail } from './download';
import type { Connection } from './plan-folder';

/** About what a full commit takes where SQLite runs on the JavaScript thread. */
const COMMIT_MS = 10;
/** About how much text is read or indexed in a millisecond, so that a long one gets a new slice. */
const TEXT_PER_MS = 5000;

/** For the HTML part, where the plain one turned out blank. */
interface FurtherFetch extends PlannedFetch {
  earlier: Uint8Array[];
}

export interface SavedBatch {
  /** The latest `receivedAt` in it; empty if nothing was saved. */
  newest: string;
  /** Messages of which the server would not give a further part. */
  missing: number[];
}

/** Reads and stores fetched mail. A message leaves the pending set in the commit that stores it. */
export async function saveBatch(
  { store, source, pace, now }: Connection,
  folder: Folder,
  fetched: readonly FetchedMail[],
  onCommit: (count: number) => void,
): Promise<SavedBatch> {
  const saved: SavedBatch = { newest: '', missing: [] };
  const ready = new Map<number, Arrival>();
  let characters = 0;

  async function commit(): Promise<void> {
    if (ready.size === 0) return;
    const messages = await prepareMessages(store, [...ready.values()], pace);
    await pace(COMMIT_MS);
    await store.transaction(async (sql) => {
      await insertMessages(sql, messages);
      await removePending(sql, folder.id, [...ready.keys()]);
    });
    onCommit(ready.size);
    ready.clear();
    characters = 0;
  }

  async function read(mail: readonly FetchedMail[]): Promise<void> {
    const startedAt = now();
    const incomplete: FurtherFetch[] = [];
    for (const { uid, outline, sections } of mail) {
      await pace(sections.reduce((sum, bytes) => sum + bytes.length, 0) / TEXT_PER_MS);
      const result = await readMail(outline, sections, startedAt);
      if ('more' in result) {
        incomplete.push({ uid, outline, sections: result.more, earlier: sections });
        continue;
      }
      const { content } = result;
      await pace(content.bodyText.length / TEXT_PER_MS);
      const place = { mailboxId: folder.mailboxId, folder: folder.name, uid };
      ready.set(uid, { place, content });
      if (content.receivedAt > saved.newest) saved.newest = content.receivedAt;
      characters += content.bodyText.length;
      if (ready.size >= MAX_COMMIT || characters >= MAX_COMMIT_CHARACTERS) await commit();
    }
    await commit();
    while (incomplete.length > 0) await readRest(takeWithinBytes(incomplete));
  }

  async function readRest(requests: readonly FurtherFetch[]): Promise<void> {
    const more = await source.fetch(requests);
    const completed: FetchedMail[] = [];
    for (const { uid, outline, earlier } of requests) {
      const sections = more.get(uid);
      if (sections) completed.push({ uid, outline, sections: [...earlier, ...sections] });
      else saved.missing.push(uid);
    }
    await read(completed);
  }

  await read(fetched);
  return saved;
}
