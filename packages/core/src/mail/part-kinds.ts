import type { MimePart } from './mime-part';

const NAME_PARAMETER = /^(?:file)?name(?:\*|$)/;

export function hasValidType({ type }: MimePart): boolean {
  const slash = type.indexOf('/');
  return slash > 0 && slash < type.length - 1;
}

export function isMultipart(part: MimePart): boolean {
  return part.type.startsWith('multipart/');
}

export function isForwarded(part: MimePart): boolean {
  return part.type === 'message/rfc822';
}

export function isHtml(part: MimePart): boolean {
  return part.type === 'text/html';
}

export function isFlowed(part: MimePart): boolean {
  return part.parameters.format?.toLowerCase() === 'flowed';
}

export function isEncoded(part: MimePart): boolean {
  return part.encoding === 'base64' || part.encoding === 'quoted-printable';
}

export function isNamed(part: MimePart): boolean {
  const parameters = Object.entries({ ...part.parameters, ...part.dispositionParameters });
  return parameters.some(([name, value]) => value !== '' && NAME_PARAMETER.test(name));
}

/** Some mailers leave a name unquoted, and a server then reports only its first word. */
export function mayHaveCutName({ parameters, dispositionParameters }: MimePart): boolean {
  const name = dispositionParameters.filename ?? parameters.name ?? '';
  return /^[^\s=]+$/.test(name) && !/\.\w{1,5}$/.test(name);
}

/** IMAP cannot carry NUL, so a server garbles UTF-16 that has no transfer encoding. */
export function isRawUtf16(part: MimePart): boolean {
  return !isEncoded(part) && /^utf-?16/i.test(part.parameters.charset ?? '');
}
