// Invented messages, written byte by byte for the quirks that composeMail never produces.

/** Line ends become CRLF, and each character one byte, so `\xe9` is the byte E9. */
export function rawMail(text: string): Uint8Array {
  return Uint8Array.from(Buffer.from(text.replace(/\r?\n/g, '\r\n'), 'latin1'));
}

/** A text's UTF-8, one character per byte. */
export function utf8(text: string): string {
  return Buffer.from(text).toString('latin1');
}

export function part(type: string, content: string, ...fields: string[]): string {
  return [`Content-Type: ${type}`, ...fields, '', content].join('\n');
}

export function multipart(subtype: string, ...parts: string[]): string {
  // Longer than any boundary inside it.
  const boundary = `${subtype}-${parts.join('').length}-edge`;
  const content = parts.map((each) => `--${boundary}\n${each}\n`).join('');
  return part(`multipart/${subtype}; boundary="${boundary}"`, `${content}--${boundary}--\n`);
}

/** `parameters` are those of Content-Disposition, such as `filename="a.pdf"`. */
export function file(parameters: string, bytes = 12): string {
  return part(
    'application/pdf',
    'QUJD'.repeat(bytes / 4).replace(/.{76}/g, '$&\n'),
    `Content-Disposition: attachment; ${parameters}`,
    'Content-Transfer-Encoding: base64',
  );
}
