import type { FetchRequest } from '../imap/imap-source';
import { readMail } from '../mail/read-mail';
import type { Folder } from '../store/folders';
import { insertMessages, prepareMessage, type PreparedMessage } from '../store/messages';
import { removePending } from '../store/pending';
import { MAX_COMMIT, MAX_COMMIT_CHARACTERS } from './batch-sizes';
import type { FetchedMail } from './download';
import type { Connection } from './plan-folder';

/** About what a full commit takes where SQLite runs on the JavaScript thread. */
const COMMIT_MS = 10;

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
  const ready = new Map<number, PreparedMessage>();
  let characters = 0;

  async function commit(): Promise<void> {
    if (ready.size === 0) return;
    await pace(COMMIT_MS);
    await store.transaction(async (sql) => {
      await insertMessages(sql, [...ready.values()]);
      await removePending(sql, folder.id, [...ready.keys()]);
    });
    onCommit(ready.size);
    ready.clear();
    characters = 0;
  }

  async function read(mail: readonly FetchedMail[]): Promise<void> {
    const startedAt = now();
    const incomplete: { mail: FetchedMail; request: FetchRequest }[] = [];
    for (const each of mail) {
      const { uid, outline, sections } = each;
      await pace();
      const result = await readMail(outline, sections, startedAt);
      if ('more' in result) {
        incomplete.push({ mail: each, request: { uid, sections: result.more } });
        continue;
      }
      const { content } = result;
      await pace();
      const place = { mailboxId: folder.mailboxId, folder: folder.name, uid };
      ready.set(uid, prepareMessage(place, content));
      if (content.receivedAt > saved.newest) saved.newest = content.receivedAt;
      characters += content.bodyText.length;
      if (ready.size >= MAX_COMMIT || characters >= MAX_COMMIT_CHARACTERS) await commit();
    }
    await commit();
    if (incomplete.length > 0) await readRest(incomplete);
  }

  async function readRest(
    incomplete: { mail: FetchedMail; request: FetchRequest }[],
  ): Promise<void> {
    const more = await source.fetch(incomplete.map(({ request }) => request));
    const completed: FetchedMail[] = [];
    for (const { mail } of incomplete) {
      const sections = more.get(mail.uid);
      if (sections) completed.push({ ...mail, sections: [...mail.sections, ...sections] });
      else saved.missing.push(mail.uid);
    }
    await read(completed);
  }

  await read(fetched);
  return saved;
}
