import { toBase64 } from '@exodus/bytes/base64.js';
import { utf16fromStringLoose } from '@exodus/bytes/utf16.js';

function encodeRun(run: string): string {
  if (run === '&') return '&-';
  const base64 = toBase64(utf16fromStringLoose(run, 'uint8-be'), { padding: false });
  return `&${base64.replace(/\//g, ',')}-`;
}

/** Modified UTF-7 (RFC 3501, 5.1.3). The result is printable ASCII, whatever the name holds. */
export function encodeFolderName(name: string): string {
  return name.replace(/&|[^ -~]+/g, encodeRun);
}
