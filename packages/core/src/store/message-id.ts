import type { MessagePlace } from '../model';

export function messageId({ mailboxId, folder, uid }: MessagePlace): string {
  return `${mailboxId}/${folder}/${uid}`;
}

/** Only the folder can hold a slash. */
export function placeOf(id: string): MessagePlace | null {
  const [, mailboxId, folder, uid] = /^([^/]+)\/(.*)\/(\d+)$/.exec(id) ?? [];
  return mailboxId && folder !== undefined ? { mailboxId, folder, uid: Number(uid) } : null;
}
