export const INBOX = 'INBOX';

export type FolderRole = 'inbox' | 'sent' | 'archive' | 'allMail' | 'drafts' | 'junk' | 'trash';

interface FolderNames {
  /** On servers and in mail programs, the commonest first. */
  common: readonly string[];
  /** Gmail's, in the account's language, which stand under one of `GMAIL_PREFIXES`. */
  gmail: readonly string[];
}

/** Many hosts keep every folder under the inbox. */
export const INBOX_PREFIXES = ['INBOX.', 'INBOX/'];
export const GMAIL_PREFIXES = ['[Gmail]/', '[Google Mail]/'];

/** LIST is never sent, so folders are known by their names alone. */
export const FOLDER_NAMES: Record<FolderRole, FolderNames> = {
  inbox: {
    common: [
      ...[INBOX, '受信トレイ', '受信箱', '受信', '受信ボックス', '受信BOX', '受信フォルダ'],
      ...['Posteingang', 'Boîte de réception', 'Bandeja de entrada', 'Recibidos'],
    ],
    gmail: [],
  },
  sent: {
    common: [
      ...['Sent', 'Sent Messages', 'Sent Items', 'Sent Mail', 'sent-mail'],
      ...['送信済みメール', '送信済み', '送信済みアイテム', '送信済みトレイ', '送信箱'],
      ...['Gesendet', 'Gesendete Elemente', 'Messages envoyés', 'Éléments envoyés', 'Enviados'],
    ],
    gmail: ['Sent Mail', '送信済みメール', 'Gesendet', 'Messages envoyés', 'Enviados'],
  },
  archive: { common: ['Archive', 'Archives', 'アーカイブ', 'Archived', 'Archiv'], gmail: [] },
  allMail: {
    common: ['All Mail', 'すべてのメール'],
    gmail: [
      ...['All Mail', 'すべてのメール', 'Alle Nachrichten', 'Tous les messages', 'Todos'],
      ...['Tutti i messaggi', '所有邮件', '全部郵件', '전체보관함'],
    ],
  },
  drafts: { common: ['Drafts', 'Draft', '下書き'], gmail: ['Drafts', '下書き'] },
  junk: {
    common: [
      ...['Junk', 'Spam', 'spam', 'Junk Email', 'Junk E-mail', 'Junk Mail', 'Bulk', 'Bulk Mail'],
      ...['迷惑メール', 'Courrier indésirable', 'Correo no deseado'],
    ],
    gmail: ['Spam', '迷惑メール'],
  },
  trash: {
    common: [
      ...['Trash', 'Deleted Messages', 'Deleted Items', 'Deleted', 'Bin'],
      ...['ゴミ箱', 'ごみ箱', '削除済みアイテム', 'Papierkorb', 'Corbeille', 'Papelera'],
    ],
    gmail: ['Trash', 'ゴミ箱', 'Bin', 'Papierkorb', 'Corbeille', 'Papelera'],
  },
};

export function withPrefixes(names: readonly string[], prefixes: readonly string[]): string[] {
  return names.flatMap((name) => prefixes.map((prefix) => prefix + name));
}

const ROLES = new Map(
  Object.entries(FOLDER_NAMES).flatMap(([role, { common, gmail }]) =>
    [...common, ...withPrefixes(gmail, GMAIL_PREFIXES)].map((name) => [
      name.toLowerCase(),
      role as FolderRole,
    ]),
  ),
);

/** The role of one of the account's main folders: `INBOX.Sent` has one, and `Work/Sent` none. */
export function mainFolderRole(name: string): FolderRole | null {
  const plain = name.normalize('NFKC').toLowerCase();
  return ROLES.get(plain) ?? ROLES.get(plain.replace(/^(?:inbox[./]|\[[^\]]*\]\/)/, '')) ?? null;
}

/** Also by the name's last part, so that `Work/Sent` counts. */
export function folderRole(name: string): FolderRole | null {
  return mainFolderRole(name) ?? mainFolderRole(name.split(/[./]/).pop() ?? '');
}
