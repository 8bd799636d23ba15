export interface HeaderField {
  /** Lower case. */
  name: string;
  /** As written, with its name, its folds and its last line end. */
  source: string;
}

/** The fields of a header, in order, up to the empty line that ends it. */
export function splitFields(header: string): HeaderField[] {
  const fields: HeaderField[] = [];
  let start = 0;
  let end = 0;
  while (end < header.length) {
    end = header.indexOf('\n', end) + 1 || header.length;
    if (header[end] === ' ' || header[end] === '\t') continue;
    const source = header.slice(start, end);
    if (source === '\r\n' || source === '\n') break;
    const colon = source.indexOf(':');
    if (colon > 0) fields.push({ name: source.slice(0, colon).trim().toLowerCase(), source });
    start = end;
  }
  return fields;
}

/** Still folded. */
export function valueOf({ source }: HeaderField): string {
  return source.slice(source.indexOf(':') + 1).trim();
}

/** The value of the first field with this name, or an empty string. */
export function fieldValue(fields: HeaderField[], name: string): string {
  const field = fields.find((candidate) => candidate.name === name);
  return field ? valueOf(field) : '';
}
