import { describe, expect, it } from 'vitest';
import { readBodyStructure } from './body-structure';
import { IMAP_LIMITS } from './limits';
import { parseValues } from './values';

const TEXT = '("TEXT" "PLAIN" ("CHARSET" "UTF-8") NIL NIL "BASE64" 12 1)';
const ENVELOPE = '("date" "subject" (("A" NIL "a" "example.com")) NIL NIL NIL NIL NIL NIL NIL)';
const forwarded = (body) =>
  `("message" "rfc822" NIL NIL NIL "7bit" 90 ${ENVELOPE} ${body} 4 NIL ("attachment" NIL))`;

const read = (text, literals = []) => readBodyStructure(parseValues(text, literals)[0]);
const outline = (part) => [`${part.section} ${part.type}`, ...part.children.flatMap(outline)];

describe('BODYSTRUCTURE', () => {
  it('reads a message of one part', () => {
    expect(read(TEXT)).toEqual({
      section: '1',
      type: 'text/plain',
      parameters: { charset: 'UTF-8' },
      encoding: 'base64',
      size: 12,
      disposition: null,
      dispositionParameters: {},
      children: [],
    });
  });

  it('numbers parts as RFC 3501 does, also inside forwarded mail', () => {
    const both = `(${TEXT}${TEXT} "ALTERNATIVE")`;
    const root = read(`(${both}${forwarded(both)} ${forwarded(TEXT)} "MIXED" ("BOUNDARY" "b"))`);
    expect(outline(root)).toEqual([
      ' multipart/mixed',
      '1 multipart/alternative',
      '1.1 text/plain',
      '1.2 text/plain',
      '2 message/rfc822',
      '2 multipart/alternative',
      '2.1 text/plain',
      '2.2 text/plain',
      '3 message/rfc822',
      '3.1 text/plain',
    ]);
    expect(root.parameters).toEqual({ boundary: 'b' });
    expect(root.children[1].disposition).toBe('attachment');
  });

  it('keeps a file name in a literal byte for byte', () => {
    const name = Buffer.from('請求書.pdf');
    const part = read(
      '("application" "pdf" NIL NIL NIL NIL 5 NIL ("ATTACHMENT" ("FILENAME" \n0 )) ("en" "ja"))',
      [name],
    );
    expect(part).toMatchObject({
      encoding: '7bit',
      disposition: 'attachment',
      dispositionParameters: { filename: name.toString('latin1') },
    });
  });

  it('takes a list of languages for no disposition', () => {
    expect(
      read('("text" "plain" NIL NIL NIL "7bit" 5 1 NIL NIL ("en" "ja"))').disposition,
    ).toBeNull();
  });

  it('reads an attached message that is described like any other file', () => {
    expect(
      read('("message" "rfc822" NIL NIL NIL "7bit" 90 NIL ("attachment" ("filename" "a.eml")))'),
    ).toMatchObject({ children: [], dispositionParameters: { filename: 'a.eml' } });
  });

  it.each(['NIL', '()', '("mixed" ("boundary" "b"))', `(${TEXT}("text") "mixed")`])(
    'gives null for %s',
    (text) => expect(read(text)).toBeNull(),
  );

  it('gives null one level past the depth limit', () => {
    const nested = (depth) => '('.repeat(depth - 1) + TEXT + ' "mixed")'.repeat(depth - 1);
    expect(read(nested(IMAP_LIMITS.structureDepth))).not.toBeNull();
    expect(read(nested(IMAP_LIMITS.structureDepth + 1))).toBeNull();
    expect(read(nested(20_000))).toBeNull();
  });
});
