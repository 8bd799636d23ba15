/** One node of a message's MIME structure, as BODYSTRUCTURE describes it (RFC 3501, 7.4.2). */
export interface MimePart {
  /** The IMAP section of its content, such as `1` or `2.1`; empty for a multipart root. */
  section: string;
  /** Lower case, such as `text/plain`. */
  type: string;
  /** Lower-case names. Values are still RFC 2047 or 2231 encoded, one character per byte. */
  parameters: Record<string, string>;
  /** The transfer encoding, in lower case. */
  encoding: string;
  /** Bytes of content before decoding; 0 for a multipart. */
  size: number;
  /** Lower case. */
  disposition: string | null;
  dispositionParameters: Record<string, string>;
  /** The parts of a multipart, or the one body of a `message/rfc822`. */
  children: MimePart[];
}

/** What is known of a message before its content is fetched. */
export interface MailOutline {
  size: number;
  /** INTERNALDATE, as a UTC ISO string. */
  internalDate: string | null;
  /** Null when the server's description could not be used. */
  structure: MimePart | null;
}

/** The first `maxBytes` of an IMAP section: `''` (all), `HEADER`, `HEADER.FIELDS (…)` or `2.1`. */
export interface SectionRequest {
  section: string;
  maxBytes: number;
}

export function subsection(section: string, name: string | number): string {
  return section ? `${section}.${name}` : `${name}`;
}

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

export function isEncoded(part: MimePart): boolean {
  return part.encoding === 'base64' || part.encoding === 'quoted-printable';
}

export function isNamed(part: MimePart): boolean {
  const parameters = Object.entries({ ...part.parameters, ...part.dispositionParameters });
  return parameters.some(([name, value]) => value !== '' && /^(?:file)?name(?:\*|$)/.test(name));
}

/** The declared label. Servers say `us-ascii` for a part that declares none. */
export function charsetOf(part: MimePart): string | undefined {
  const label = /^[\s"']*([\w.:-]+)/.exec(part.parameters.charset ?? '')?.[1]?.toLowerCase();
  return label === 'us-ascii' ? undefined : label;
}
