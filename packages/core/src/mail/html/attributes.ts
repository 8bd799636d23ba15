const ATTRIBUTE = /([^\s=/]+)(?:\s*=\s*(?:"([^"]*)"?|'([^']*)'?|(\S*)))?/g;

/** The first value of this attribute, without its quotes; null if the tag lacks it. */
export function readAttribute(attributes: string, wanted: string): string | null {
  if (!attributes.toLowerCase().includes(wanted)) return null;
  for (const [, name = '', doubleQuoted, singleQuoted, bare] of attributes.matchAll(ATTRIBUTE)) {
    if (name.toLowerCase() === wanted) return doubleQuoted ?? singleQuoted ?? bare ?? '';
  }
  return null;
}

/** CSS values by property, in lower case and without spaces. */
export function readDeclarations(style: string): Map<string, string> {
  const declared = new Map<string, string>();
  const compact = style.toLowerCase().replace(/\s+|! ?important/g, '');
  for (const declaration of compact.split(';')) {
    const [property = '', value = ''] = declaration.split(':');
    declared.set(property, value);
  }
  return declared;
}
