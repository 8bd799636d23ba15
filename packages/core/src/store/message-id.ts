import type { MessagePlace } from '../model';

export function messageId({ mailboxId, folder, uid }: MessagePlace): string {
  return `${mailboxId}/${folder}/${uid}`;
}

/** Only the folder can hold a slash. */
export function placeOf(id: string): MessagePlace | null {
  const [, mailboxId, folder, uid] = /^([^/]+)\/(.*)\/(\d+)$/.exec(id) ?? [];
  return mailboxId && folder !== undefined ? { mailboxId, folder, uid: Number(uid) } : null;
}

/** SQL for the id that a mail is shown under: that of its first place. NULL once it has none. */
export function shownIdOf(serial: string): string {
  return `(SELECT mailbox_id || '/' || folder || '/' || uid FROM place AS first_place
    WHERE first_place.serial = ${serial} ORDER BY position LIMIT 1)`;
}
