export interface ContentField {
  /** Lower case, such as `text/plain` or `attachment`. */
  value: string;
  parameters: Record<string, string>;
}

const PARAMETER = /;\s*([^\s=;"]+)\s*=\s*(?:"((?:[^"\\]|\\.)*)"?|([^;]*))/g;
const TRAILING_COMMENT = /\s\([^()]*\)$/;

/** Splits a Content-* field as a server does for BODYSTRUCTURE: values stay encoded. */
export function parseContentField(field: string): ContentField {
  const parameters: Record<string, string> = {};
  for (const [, name = '', quoted, bare = ''] of field.matchAll(PARAMETER)) {
    parameters[name.toLowerCase()] ??=
      quoted?.replace(/\\(.)/g, '$1') ?? bare.trim().replace(TRAILING_COMMENT, '').trim();
  }
  const [value = ''] = field.split(/[\s;(]/, 1);
  return { value: value.toLowerCase(), parameters };
}
