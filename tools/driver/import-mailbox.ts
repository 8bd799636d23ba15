import type { Archive, ImportReport, MailboxStatus, Secrets } from '@mailsearch/core';
import { cleanFolders } from '@mailsearch/core/mailboxes/clean-input';
import { MailboxError } from '@mailsearch/core/mailboxes/mailbox-types';
import { statusAfter } from '@mailsearch/core';
import type { ImportRequest } from './requests';

interface ImportReply {
  saved: number;
  total: number;
  status: MailboxStatus;
  error: string | null;
}

interface Outcome extends Pick<ImportReport, 'saved'> {
  problems: { code: string; folder?: string | null; serverText: string | null }[];
}

/** A folder that does not exist is reported by the import, and holds up no other. */
const OPTIONS = { allowMissingFolders: true };

async function run(archive: Archive, secrets: Secrets, request: ImportRequest): Promise<Outcome> {
  const { host, port, user, password } = request;
  const email = `${user}@${host}:${port}`;
  const folders = cleanFolders(request.folders);
  const settings = { email, userName: user, password, host, port, tls: true, folders };
  const known = (await archive.mailboxes.list()).find((mailbox) => mailbox.email === email);
  if (!known) return (await archive.mailboxes.add(settings, OPTIONS)).imported;

  // A refresh removes no mail, so the folders imported before stay.
  const wanted = [...new Set([...Object.keys(known.uidValidityByFolder), ...folders])];
  if (wanted.length !== known.folders.length || wanted.some((it) => !known.folders.includes(it))) {
    return (await archive.mailboxes.edit(known.id, { ...settings, folders: wanted }, OPTIONS))
      .imported;
  }
  // This keychain lives in memory, so each request brings the password.
  await secrets.set(known.credentialRef, password);
  return archive.importer.refresh(known.id);
}

export async function importMailbox(
  archive: Archive,
  secrets: Secrets,
  request: ImportRequest,
): Promise<ImportReply> {
  const { saved, problems } = await run(archive, secrets, request).catch((error): Outcome => {
    if (error instanceof MailboxError) return { saved: 0, problems: [error] };
    throw error;
  });
  const causes = problems.map(({ code, folder, serverText }) =>
    [code, folder, serverText].filter(Boolean).join(': '),
  );
  return {
    saved,
    total: (await archive.search.overview()).messageCount,
    status: statusAfter(problems),
    error: causes.join('; ') || null,
  };
}
