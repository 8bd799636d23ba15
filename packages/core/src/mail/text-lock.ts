import type { TextLock } from '../model';
import type { MimePart } from './mime-part';

/** What holds the text of a mail, given its text and its other parts. A signature locks nothing. */
export function findLock(bodyText: string, unread: MimePart[]): TextLock | null {
  if (bodyText.startsWith('-----BEGIN PGP MESSAGE-----')) return 'encrypted';
  for (const { type, parameters, dispositionParameters } of unread) {
    const name = (dispositionParameters.filename ?? parameters.name ?? '').toLowerCase();
    // Beside these, any text only says that the mail is protected.
    if (type === 'application/pgp-encrypted' || name.endsWith('.rpmsg')) return 'encrypted';
    if (bodyText) continue;
    if (type.endsWith('ms-tnef') || name === 'winmail.dat') return 'winmail';
    if (name === 'smime.p7m' || (type.endsWith('pkcs7-mime') && !name)) return 'smime';
  }
  return null;
}
