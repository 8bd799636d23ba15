import type { ImapSource } from '../imap/imap-source';
import { clearFolder, savePosition, type Folder } from '../store/folders';
import { addPending } from '../store/pending';
import type { Store } from '../store/store';
import { MAX_UIDS_PER_INSERT } from './batch-sizes';
import type { Pace } from '../pacing';

/** What the steps of one mailbox's import share. */
export interface Connection {
  store: Store;
  source: ImapSource;
  /** Rejects as `cancelled` once the import is stopped. */
  pace: Pace;
  now(): Date;
}

/**
 * Opens a folder and records its new UIDs as pending, in the transaction that moves its position
 * past them. Returns the folder as it now stands, and how many were new.
 */
export async function planFolder(
  { store, source, pace }: Connection,
  known: Folder,
): Promise<{ folder: Folder; found: number }> {
  const { uidValidity, uidNext } = await source.examine(known.name);
  const isSameFolder = uidValidity === known.uidValidity;
  const sinceUid = isSameFolder ? known.lastUid : 0;
  const uids = await source.listUids(known.name, sinceUid);
  // Mail that came and went leaves a gap below UIDNEXT, which need not be searched again.
  const lastUid = Math.max(sinceUid, uids.at(-1) ?? 0, (uidNext ?? 0) - 1);
  const folder = { ...known, uidValidity, lastUid };

  if (!isSameFolder || lastUid > sinceUid) {
    await store.transaction(async (sql) => {
      if (!isSameFolder && known.uidValidity !== null) await clearFolder(sql, folder);
      for (let start = 0; start < uids.length; start += MAX_UIDS_PER_INSERT) {
        await pace();
        await addPending(sql, folder.id, uids.slice(start, start + MAX_UIDS_PER_INSERT));
      }
      await savePosition(sql, folder);
    });
  }
  return { folder, found: uids.length };
}
