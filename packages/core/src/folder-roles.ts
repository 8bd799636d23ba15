export type FolderRole = 'sent' | 'junk' | 'trash';

/** What servers and mail programs call these folders, the commonest first. LIST is never sent. */
export const FOLDER_NAMES: Record<FolderRole, readonly string[]> = {
  sent: [
    ...['Sent', 'Sent Messages', 'Sent Items', 'Sent Mail', 'sent-mail'],
    ...['送信済みメール', '送信済み', '送信済みアイテム', '送信済みトレイ', '送信箱'],
    ...['Gesendet', 'Gesendete Elemente', 'Messages envoyés', 'Éléments envoyés', 'Enviados'],
  ],
  junk: [
    ...['Junk', 'Spam', 'Junk Email', 'Junk E-mail', 'Junk Mail', 'Bulk', 'Bulk Mail'],
    ...['迷惑メール', 'Courrier indésirable', 'Correo no deseado'],
  ],
  trash: [
    ...['Trash', 'Deleted Messages', 'Deleted Items', 'Deleted', 'Bin'],
    ...['ゴミ箱', 'ごみ箱', '削除済みアイテム', 'Papierkorb', 'Corbeille', 'Papelera'],
  ],
};

const ROLES = new Map(
  Object.entries(FOLDER_NAMES).flatMap(([role, names]) =>
    names.map((name) => [name.toLowerCase(), role as FolderRole]),
  ),
);

/** By the name's last part, so that `INBOX.Sent` and `[Gmail]/Spam` count. */
export function folderRole(name: string): FolderRole | null {
  return ROLES.get(name.toLowerCase().split(/[./]/).pop() ?? '') ?? null;
}
