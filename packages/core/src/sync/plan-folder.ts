import { INBOX, mainFolderRole } from '../folder-roles';
import { ImapError, type FolderState, type ImapSource } from '../imap/imap-source';
import type { Pace } from '../pacing';
import {
  clearFolder,
  newestReceivedAt,
  offerOlderMail,
  retireUids,
  savePosition,
  withdrawOlderMail,
  type Folder,
} from '../store/folders';
import { addPending, type Sighting } from '../store/pending';
import type { Store } from '../store/store';
import { lastTrustedUid } from './reused-uids';

/** Pending UIDs written by one statement. */
const MAX_UIDS_PER_INSERT = 10_000;
/** For a phone and a server whose clocks differ, and for mail that came during the last import. */
const SLACK_MS = 24 * 60 * 60 * 1000;
/** More at once are likelier moved in from another server, which resets INTERNALDATE. */
const MAX_DELIVERED = 200;

/** What the steps of one mailbox's import from one server share. */
export interface ImportContext {
  store: Store;
  source: ImapSource;
  /** Rejects as `cancelled` once the import is stopped. */
  pace: Pace;
  now(): Date;
  lastSyncAt: string | null;
  /** The most messages of a folder that this server shows. */
  folderLimit: number;
  /** Shared by all mailboxes of one import: the first mail that it marked as new. */
  newMarks: { firstSerial: number | null };
}

export interface FolderPlan {
  /** As it now stands. */
  folder: Folder;
  /** Messages above its earlier position. */
  found: number;
  /** Messages that the server counts, and will not list. */
  unlisted: number;
  /** Whether the server shows as many as it ever does, and so may hide older ones. */
  isCapped: boolean;
}

interface Listing {
  state: FolderState;
  uids: number[];
  /** Whether `uids` are all of the folder's, not only those above its position. */
  isWhole: boolean;
  unlisted: number;
}

/** Mail in any other folder may have been filed there. */
function takesDeliveries({ name }: Folder): boolean {
  return name === INBOX || mainFolderRole(name) === 'allMail';
}

/**
 * Opens a folder and records the UIDs that it lacks as pending, in the transaction that moves its
 * position past them.
 */
export async function planFolder(context: ImportContext, known: Folder): Promise<FolderPlan> {
  const { store, pace, folderLimit } = context;
  const { state, uids, isWhole, unlisted } = await listFolder(context, known);
  const isSameFolder = state.uidValidity === known.uidValidity;
  const trusted =
    isSameFolder && isWhole && (wentBack(state, known) || known.serverCount !== null)
      ? await lastTrustedUid(context, known, uids, wentBack(state, known))
      : null;
  const sinceUid = trusted ?? (isSameFolder ? known.lastUid : 0);
  const shown = Math.min(state.messageCount, folderLimit);
  const folder: Folder = {
    ...known,
    uidValidity: state.uidValidity,
    // Mail that came and went leaves a gap below UIDNEXT, which need not be searched again.
    lastUid: Math.max(sinceUid, uids.at(-1) ?? 0, (state.uidNext ?? 0) - 1),
    serverCount: unlisted > 0 ? null : shown,
  };
  const found = sinceUid === 0 ? uids.length : uids.filter((uid) => uid > sinceUid).length;
  const plan = { folder, found, unlisted, isCapped: shown === folderLimit };
  if (!isWhole && folder.lastUid === known.lastUid && shown === known.serverCount) return plan;

  const sighting = await sightingOf(context, known, { isSameFolder, isWhole, found });
  await store.transaction(async (sql) => {
    if (!isSameFolder && known.uidValidity !== null) await clearFolder(sql, folder);
    if (trusted !== null) await retireUids(sql, folder, trusted + 1);
    for (let start = 0; start < uids.length; start += MAX_UIDS_PER_INSERT) {
      await pace();
      await addPending(sql, folder.id, uids.slice(start, start + MAX_UIDS_PER_INSERT), sighting);
    }
    await savePosition(sql, folder);
    if (plan.isCapped) await offerOlderMail(sql, folder.id, found >= folderLimit);
    else if (isWhole) await withdrawOlderMail(sql, folder.id);
  });
  return plan;
}

function wentBack({ uidNext }: FolderState, known: Folder): boolean {
  return uidNext !== null && uidNext <= known.lastUid;
}

/** Lists the UIDs above the folder's position if that accounts for the server's count; else all. */
async function listFolder(context: ImportContext, known: Folder): Promise<Listing> {
  const { source, folderLimit } = context;
  const { nameOnServer, lastUid, serverCount } = known;
  const state = await source.examine(nameOnServer);
  if (state.uidValidity === known.uidValidity && serverCount !== null && !wentBack(state, known)) {
    const uids = await source.listUids(nameOnServer, lastUid);
    const shown = Math.min(state.messageCount, folderLimit);
    // Deletions lower the count, and so could hide a search that wrongly found nothing.
    const foundNothing = uids.length === 0 && (state.uidNext ?? 0) - 1 > lastUid;
    const showsOlderMail = serverCount === folderLimit && shown < folderLimit;
    if (shown <= serverCount + uids.length && !foundNothing && !showsOlderMail) {
      return { state, uids, isWhole: false, unlisted: 0 };
    }
  }

  const first = await listWhole(context, known, state);
  if (first.unlisted === 0) return first;
  // Mail may have been deleted since the folder was opened.
  const second = await listWhole(context, known, await source.examine(nameOnServer));
  if (second.unlisted > 0 && second.uids.length === 0) throw new ImapError('serverBusy');
  return second;
}

async function listWhole(
  { source, folderLimit }: ImportContext,
  folder: Folder,
  state: FolderState,
): Promise<Listing> {
  const uids = await source.listUids(folder.nameOnServer, 0);
  const unlisted = Math.max(0, Math.min(state.messageCount, folderLimit) - uids.length);
  return { state, uids, isWhole: true, unlisted };
}

/** A first look at a folder finds nothing new. Outside the inbox, nor is old mail that was filed. */
async function sightingOf(
  { store, lastSyncAt, now }: ImportContext,
  known: Folder,
  { isSameFolder, isWhole, found }: { isSameFolder: boolean; isWhole: boolean; found: number },
): Promise<Sighting> {
  if (known.uidValidity === null) return { newFrom: null, deliveredAfter: null };
  const lastLook = (lastSyncAt ? new Date(lastSyncAt) : now()).getTime() - SLACK_MS;
  const newest = await newestReceivedAt(store, known.mailboxId);
  // A renumbered folder's mail is cleared, so only its time tells whether it was here before.
  if (!isSameFolder) return { newFrom: newest === null ? null : newest + 1, deliveredAfter: null };
  const wasDelivered = takesDeliveries(known) && found <= MAX_DELIVERED;
  return {
    // A whole listing may also recover old mail that was missed.
    newFrom: wasDelivered && !isWhole ? 0 : Math.min(newest ?? Infinity, lastLook),
    deliveredAfter: wasDelivered ? new Date(lastLook).toISOString() : null,
  };
}
