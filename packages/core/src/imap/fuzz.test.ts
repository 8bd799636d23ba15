import { composeMail } from '@mailsearch/testkit/compose-mail';
import { createFakeImap } from '@mailsearch/testkit/fake-imap';
import { asLiteral, asQuoted, formatStructure } from '@mailsearch/testkit/fake-imap-format';
import { propertyRuns } from '@mailsearch/testkit/property-runs';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { readBodyStructure } from './body-structure';
import { createImapSource } from './client';
import { createFramer } from './framer';
import { ImapError } from './imap-source';
import { parseResponse } from './response';
import { presentServerText } from './server-text';
import { asText } from './values';

const RUNS = propertyRuns(200);

const SYNTAX = [
  ...'()"\\ {}[]<>*+\r\n\0\xff',
  '\r\n',
  '{0}\r\n',
  '{3}\r\n',
  'NIL',
  'BODY[',
  'UID 1',
];
const LINES = [
  '* 1 FETCH (',
  '* SEARCH ',
  '* BYE FETCH failed\r\n',
  '* OK [UIDNEXT ',
  'A4 NO ',
  '99999',
];
const byte = fc.nat(255).map((code) => String.fromCharCode(code));
const text = fc.string({ unit: fc.oneof(byte, fc.constantFrom(...SYNTAX, ...LINES)) });
const chunkSizes = fc.array(fc.integer({ min: 1, max: 64 }), { minLength: 1 });

beforeEach(() => void vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] }));
afterEach(() => void vi.useRealTimers());

function responses(stream, sizes) {
  const found = [];
  const framer = createFramer((frame) => found.push(parseResponse(frame)));
  const bytes = new Uint8Array(Buffer.from(stream, 'latin1'));
  try {
    for (let at = 0, index = 0; at < bytes.length; index++) {
      framer.push(bytes.subarray(at, (at += sizes[index % sizes.length])));
    }
  } catch (error) {
    if (!(error instanceof ImapError)) throw error;
    found.push(error.code);
  }
  return found;
}

/** Quotes whatever a server could, 8-bit text too, where `useLiteral` does not say otherwise. */
function writer(useLiteral) {
  let index = 0;
  return (value) =>
    useLiteral[index++ % useLiteral.length] || /[\r\n]/.test(value)
      ? asLiteral(value)
      : `"${value.replace(/["\\]/g, '\\$&')}"`;
}
const choices = fc.array(fc.boolean(), { minLength: 1 });

it('reads back any values, however they are written and chunked', () => {
  const { value } = fc.letrec((tie) => ({
    value: fc.oneof(
      { maxDepth: 5 },
      fc.constant(null),
      text,
      fc.array(tie('value'), { maxLength: 5 }),
    ),
  }));
  const plain = (each) => (Array.isArray(each) ? each.map(plain) : asText(each));
  const property = fc.property(value, choices, chunkSizes, (original, useLiteral, sizes) => {
    const string = writer(useLiteral);
    const write = (each) =>
      Array.isArray(each) ? `(${each.map(write).join(' ')})` : each === null ? 'NIL' : string(each);
    const [fetch, ...rest] = responses(`* 1 FETCH (X ${write(original)} UID 5)\r\n`, sizes);
    expect([fetch.uid, plain(fetch.items.get('X')), rest]).toEqual([5, original, []]);
  });
  fc.assert(property, RUNS);
});

it('reads back any MIME structure', () => {
  const parameters = fc.dictionary(fc.constantFrom('name', 'charset', 'filename*0*'), text);
  const part = (type, children, more = {}) =>
    fc.record({
      type: fc.constantFrom(...type),
      parameters,
      encoding: fc.constantFrom('7bit', 'base64'),
      size: fc.nat(),
      disposition: fc.constantFrom('inline', 'attachment'),
      dispositionParameters: parameters,
      children,
      ...more,
    });
  const multipart = { encoding: fc.constant('7bit'), size: fc.constant(0) };
  const { tree } = fc.letrec((tie) => ({
    tree: fc.oneof(
      { maxDepth: 4 },
      part(['text/plain', 'image/png', 'message/rfc822'], fc.constant([])),
      part(['message/rfc822'], fc.tuple(tie('tree'))),
      part(['multipart/mixed'], fc.array(tie('tree'), { minLength: 1, maxLength: 3 }), multipart),
    ),
  }));
  const property = fc.property(tree, choices, chunkSizes, (original, useLiteral, sizes) => {
    const written = formatStructure(original, writer(useLiteral));
    const [fetch] = responses(`* 1 FETCH (UID 1 BODYSTRUCTURE ${written})\r\n`, sizes);
    expect(readBodyStructure(fetch.items.get('BODYSTRUCTURE'))).toMatchObject(original);
  });
  fc.assert(property, RUNS);
});

it('reads or refuses any bytes, and alike in any chunks', () => {
  const stream = fc
    .array(text)
    .map((lines) => lines.map((line) => `* 1 FETCH (UID 1 X ${line})\r\n`).join(''));
  const property = fc.property(fc.oneof(stream, text), chunkSizes, (bytes, sizes) => {
    const found = responses(bytes, sizes);
    expect(found).toEqual(responses(bytes, [Infinity]));
    for (const { items } of found) items?.forEach(readBodyStructure);
  });
  fc.assert(property, RUNS);
});

it('shows no password, wherever a server echoes it', () => {
  const unit = fc.oneof(
    fc.constantFrom(...'aA"\\ '),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );
  const password = fc.string({ unit, minLength: 6 });
  const property = fc.property(
    text,
    password,
    fc.boolean(),
    text,
    (before, secret, isQuoted, after) => {
      const sent = Buffer.from(secret).toString('latin1');
      const shown = presentServerText(
        `${before}${isQuoted ? asQuoted(sent) : sent}${after}`,
        secret,
      );
      expect(shown).toContain('•••');
      expect(shown).not.toContain(secret);
    },
  );
  fc.assert(property, RUNS);
});

const MAILS = ['a', 'b', 'c'].map((name) =>
  composeMail({ text: name, html: name, attachments: [{ name: `${name}.pdf` }] }),
);

/** Imports MAILS while `damage` rewrites what the server sends. */
async function importThrough(faults, damage = (sent) => sent) {
  const server = createFakeImap({ folders: { INBOX: MAILS }, faults });
  const source = createImapSource(server.account, (address, listener) =>
    server.openSocket(address, { ...listener, onData: (bytes) => listener.onData(damage(bytes)) }),
  );
  async function read() {
    const uids = await source.listUids('INBOX', 0);
    const sections = [{ section: '1.1', maxBytes: 10 }];
    const [, contents] = await Promise.all([
      source.outline(uids),
      source.fetch(uids.map((uid) => ({ uid, sections }))),
    ]);
    return [...contents].map(([uid, [bytes]]) => `${uid}${asText(bytes)}`).sort();
  }
  let outcome;
  read().then(
    (result) => (outcome = result),
    (error) => (outcome = error),
  );
  while (!outcome) {
    await new Promise(setImmediate);
    vi.advanceTimersByTime(60_000);
  }
  source.abort();
  return outcome;
}

const quirks = fc.record({ literals: fc.boolean(), unsolicited: fc.boolean() });

it('gives all the mail or a failure, wherever the connection is cut', async () => {
  const property = fc.asyncProperty(quirks, fc.nat(4000), async (faults, cutAfterBytes) => {
    const outcome = await importThrough({ ...faults, cutAfterBytes });
    expect([['1a', '2b', '3c'], 'dropped']).toContainEqual(outcome.code ?? outcome);
  });
  await fc.assert(property, RUNS);
});

it('ends with a result or an ImapError, however the answers are damaged', async () => {
  const edit = fc.record({
    answer: fc.integer({ min: 1, max: 6 }),
    at: fc.nat(),
    cut: fc.nat(8),
    text,
  });
  const property = fc.asyncProperty(quirks, fc.array(edit), async (faults, edits) => {
    let answers = 0;
    const outcome = await importThrough(faults, (bytes) => {
      let sent = Buffer.from(bytes).toString('latin1');
      for (const { at, cut, text } of edits.filter(({ answer }) => answer === answers)) {
        const start = at % (sent.length + 1);
        sent = sent.slice(0, start) + text + sent.slice(start + cut);
      }
      answers++;
      return Buffer.from(sent, 'latin1');
    });
    if (!Array.isArray(outcome)) expect(outcome).toBeInstanceOf(ImapError);
  });
  await fc.assert(property, RUNS);
});
