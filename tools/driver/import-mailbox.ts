import {
  cleanAddress,
  cleanFolders,
  editEffects,
  MailboxError,
  openedFolders,
  statusAfter,
  type Archive,
  type ImportReport,
  type MailboxOverview,
  type MailboxStatus,
  type Secrets,
} from '@mailsearch/core';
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
const ADDRESS = /^[^@\s]+@[^@\s]+$/;

/** The user, if that is an address which no other mailbox has; else one made up of the login. */
function addressOf({ host, port, user }: ImportRequest, others: MailboxOverview[]): string {
  const address = cleanAddress(user);
  const isFree = ADDRESS.test(user) && others.every(({ email }) => email !== address);
  return isFree ? address : `${user}@${host}:${port}`;
}

async function run(archive: Archive, secrets: Secrets, request: ImportRequest): Promise<Outcome> {
  const { host, port, user, password } = request;
  const all = await archive.mailboxes.list();
  const known = all.find((it) => it.host === host && it.port === port && it.loginName === user);
  const email = addressOf(
    request,
    all.filter((mailbox) => mailbox !== known),
  );
  // A refresh removes no mail, so the folders imported before stay.
  const kept = known ? openedFolders(known) : [];
  const folders = [...new Set([...kept, ...cleanFolders(request.folders)])];
  const settings = { email, userName: user, password, host, port, tls: true, folders };
  if (!known) return (await archive.mailboxes.add(settings, OPTIONS)).imported;

  const { unopenedFolders, removedFolders } = editEffects(known, settings);
  if (email !== known.email || unopenedFolders.length + removedFolders.length > 0) {
    return (await archive.mailboxes.edit(known.id, settings, OPTIONS)).imported;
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
  await archive.upkeep.finish();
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
