import { fieldValue, splitFields } from './header-block';
import type { MimePart } from './mime-part';

type PartHeader = Omit<MimePart, 'section' | 'size' | 'children'>;

interface ContentField {
  /** Lower case, such as `text/plain` or `attachment`. */
  value: string;
  parameters: Record<string, string>;
}

const PARAMETER = /;\s*([^\s=;"]+)\s*=\s*(?:"((?:[^"\\]|\\.)*)"?|([^;]*))/g;
const TRAILING_COMMENT = /\s\([^()]*\)$/;

/** Reads the Content-* fields as a server does for BODYSTRUCTURE: values stay encoded. */
export function parsePartHeader(header: string): PartHeader {
  const fields = splitFields(header);
  const type = parseField(fieldValue(fields, 'content-type'));
  const disposition = parseField(fieldValue(fields, 'content-disposition'));
  return {
    type: type.value,
    parameters: type.parameters,
    encoding: parseField(fieldValue(fields, 'content-transfer-encoding')).value || '7bit',
    disposition: disposition.value || null,
    dispositionParameters: disposition.parameters,
  };
}

function parseField(field: string): ContentField {
  const parameters: Record<string, string> = {};
  for (const [, name = '', quoted, bare = ''] of field.replace(/\r?\n/g, '').matchAll(PARAMETER)) {
    parameters[name.toLowerCase()] ??=
      quoted?.replace(/\\(.)/g, '$1') ?? bare.trim().replace(TRAILING_COMMENT, '').trim();
  }
  const [value = ''] = field.split(/[\s;(]/, 1);
  return { value: value.toLowerCase(), parameters };
}
