import { subsection, type MimePart } from '../mail/mime-part';
import { IMAP_LIMITS } from './limits';
import { asNumber, asText, type Value } from './values';

// The fields of a part that is not a multipart (RFC 3501, 7.4.2).
const TYPE = 0;
const SUBTYPE = 1;
const PARAMETERS = 2;
const ENCODING = 5;
const SIZE = 6;
const ENVELOPE = 7;
const ENCLOSED_BODY = 8;

function lowerText(value: Value | undefined): string | null {
  return asText(value)?.toLowerCase() ?? null;
}

function readParameters(value: Value | undefined): Record<string, string> {
  const parameters: Record<string, string> = {};
  if (!Array.isArray(value)) return parameters;
  for (let index = 0; index < value.length; index += 2) {
    const name = lowerText(value[index]);
    if (name) parameters[name] = asText(value[index + 1]) ?? '';
  }
  return parameters;
}

/** Found by its shape, a name and its parameters, because servers differ in the fields before. */
function findDisposition(fields: Value[], start: number): Value[] {
  for (let index = start; index < fields.length; index++) {
    const field = fields[index];
    if (Array.isArray(field) && field.length === 2 && asText(field[1]) === null) return field;
  }
  return [];
}

function readMultipart(fields: Value[], section: string, depth: number): MimePart | null {
  const children: MimePart[] = [];
  while (Array.isArray(fields[children.length])) {
    const child = readPart(
      fields[children.length],
      subsection(section, children.length + 1),
      depth,
    );
    if (!child) return null;
    children.push(child);
  }
  const disposition = findDisposition(fields, children.length + 2);
  return {
    section,
    type: `multipart/${lowerText(fields[children.length]) ?? 'mixed'}`,
    parameters: readParameters(fields[children.length + 1]),
    encoding: '7bit',
    size: 0,
    disposition: lowerText(disposition[0]),
    dispositionParameters: readParameters(disposition[1]),
    children,
  };
}

function readSinglePart(fields: Value[], section: string, depth: number): MimePart | null {
  const type = lowerText(fields[TYPE]);
  const subtype = lowerText(fields[SUBTYPE]);
  const size = asNumber(fields[SIZE]);
  if (type === null || subtype === null || size === null) return null;

  const children: MimePart[] = [];
  // Some servers describe an attached message like any other file, without its body.
  if (type === 'message' && Array.isArray(fields[ENVELOPE])) {
    const body = readBody(fields[ENCLOSED_BODY], section, depth);
    if (!body) return null;
    children.push(body);
  }
  const disposition = findDisposition(fields, children.length > 0 ? ENCLOSED_BODY + 1 : SIZE + 1);
  return {
    section,
    type: `${type}/${subtype}`,
    parameters: readParameters(fields[PARAMETERS]),
    encoding: lowerText(fields[ENCODING]) ?? '7bit',
    size,
    disposition: lowerText(disposition[0]),
    dispositionParameters: readParameters(disposition[1]),
    children,
  };
}

function readPart(value: Value | undefined, section: string, depth: number): MimePart | null {
  if (!Array.isArray(value) || depth >= IMAP_LIMITS.structureDepth) return null;
  return Array.isArray(value[0])
    ? readMultipart(value, section, depth + 1)
    : readSinglePart(value, section, depth + 1);
}

/** A message's body: a multipart has no number of its own, and anything else is part 1. */
function readBody(value: Value | undefined, message: string, depth: number): MimePart | null {
  const isMultipart = Array.isArray(value) && Array.isArray(value[0]);
  return readPart(value, isMultipart ? message : subsection(message, 1), depth);
}

/** Null when the description is malformed or nested too deeply. */
export function readBodyStructure(value: Value | undefined): MimePart | null {
  return readBody(value, '', 0);
}
