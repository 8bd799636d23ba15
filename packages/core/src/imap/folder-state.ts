import { examineCommand } from './commands';
import type { Connection } from './connection';
import { ImapError, type FolderState } from './imap-source';
import type { Refusals } from './refusal';
import { numberInCode } from './response';

/** Opens a folder read-only. */
export async function examineFolder(
  connection: Connection,
  name: string,
  refusals: Refusals,
): Promise<FolderState> {
  let uidValidity: number | null = null;
  let uidNext: number | null = null;
  let messageCount: number | null = null;
  const status = await connection.run(examineCommand(name), (response) => {
    if (response.kind === 'exists') messageCount = response.count;
    uidValidity = numberInCode(response, 'UIDVALIDITY') ?? uidValidity;
    uidNext = numberInCode(response, 'UIDNEXT') || uidNext;
    // Only the end of the command counts as progress, or these lines could go on for ever.
    return false;
  });
  refusals.check('examine', status);
  if (uidValidity === null || messageCount === null) throw new ImapError('badResponse');
  return { uidValidity, uidNext, messageCount };
}
