import type { MailContent } from '../model';
import { formatPerson } from '../text/people';

const encoder = new TextEncoder();

/** Equal for copies of one mail. Without a Message-ID, only the time tells repeated mails apart. */
export function fingerprintOf(mail: MailContent): number {
  const identity = mail.messageIdHeader ?? mail.receivedAt;
  const parts = [
    identity,
    formatPerson(mail.from),
    mail.subject,
    ...mail.attachmentNames,
    mail.bodyText,
  ];
  // Read four bytes a step; the padding lets the last step take in the last bytes.
  const bytes = encoder.encode(`${parts.join('\n')}   `);
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
  const { imul } = Math;
  let hash = bytes.length;
  for (let index = 0, count = words.length; index < count; index++) {
    hash = imul(hash ^ (hash >>> 15) ^ words[index]!, 0x2c1b3c6d);
  }
  return hash;
}
