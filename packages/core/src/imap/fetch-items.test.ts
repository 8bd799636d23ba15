import { composeMail } from '@mailsearch/testkit/compose-mail';
import { createFakeImap } from '@mailsearch/testkit/fake-imap';
import { describe, expect, it } from 'vitest';
import { createImapSource } from './client';
import { IMAP_LIMITS } from './limits';

const UIDS = [1, 2, 3, 4, 5];
const SUBJECT = { section: 'HEADER.FIELDS (SUBJECT)', maxBytes: 100 };
const BODY = { section: '1', maxBytes: 100 };
const internalDate = new Date('2025-10-08T01:02:03Z');

const mail = (name) => ({
  raw: composeMail({ subject: name, text: `Body ${name}` }),
  internalDate,
});
const asking = (uids, sections = [BODY]) => uids.map((uid) => ({ uid, sections }));
const texts = (result) =>
  Object.fromEntries([...result].map(([uid, parts]) => [uid, Buffer.concat(parts).toString()]));
const bodies = (uids) => Object.fromEntries(uids.map((uid) => [uid, `Body ${uid}`]));
const answering = (pattern, untagged, reply = 'OK Done') => ({
  onCommand: (command) => (pattern.test(command) ? { untagged, reply } : undefined),
});

async function open(faults = {}, mails = UIDS.map((uid) => mail(`${uid}`))) {
  const server = createFakeImap({ folders: { INBOX: mails, Other: [mail('other')] }, faults });
  const writes = [];
  const source = createImapSource(server.account, (address, listener) => {
    const socket = server.openSocket(address, listener);
    const write = (bytes) => {
      writes.push(Buffer.from(bytes).toString().trimEnd().split('\r\n'));
      socket.write(bytes);
    };
    return { ...socket, write };
  });
  await source.examine('INBOX');
  writes.length = 0;
  return { server, source, writes };
}

describe.each([
  ['a tidy server', {}],
  ['literals everywhere, with UID last', { literals: true }],
  ['unsolicited lines', { unsolicited: true }],
  ['one byte at a time', { chunkSize: () => 1, literals: true, unsolicited: true }],
])('with %s', (_, faults) => {
  it('reads outlines and sections', async () => {
    const { source } = await open(faults);
    const [outlines, contents] = await Promise.all([
      source.outline(UIDS),
      source.fetch(asking([4, 2], [BODY, SUBJECT])),
    ]);
    expect([...outlines.keys()]).toEqual(UIDS);
    expect(outlines.get(2)).toMatchObject({
      size: mail('2').raw.length,
      internalDate: '2025-10-08T01:02:03.000Z',
      structure: { section: '1', type: 'text/plain', size: 6 },
    });
    expect(texts(contents)).toEqual({
      2: 'Body 2Subject: 2\r\n\r\n',
      4: 'Body 4Subject: 4\r\n\r\n',
    });
  });
});

describe('batches', () => {
  it('sends one command for each set of sections, all in one write', async () => {
    const { source, writes } = await open();
    await source.fetch([...asking([5, 1, 2]), ...asking([3, 4], [SUBJECT])]);
    expect(writes).toEqual([
      [
        'A3 UID FETCH 1:2,5 (UID BODY.PEEK[1]<0.100>)',
        'A4 UID FETCH 3:4 (UID BODY.PEEK[HEADER.FIELDS (SUBJECT)]<0.100>)',
      ],
    ]);
  });

  it('keeps a limited number of commands in flight', async () => {
    const uids = Array.from({ length: 100 }, (_, index) => index + 1);
    const { source, writes } = await open(
      {},
      uids.map((uid) => mail(`${uid}`)),
    );
    const requests = uids.map((uid) => ({ uid, sections: [{ ...BODY, maxBytes: 100 + uid }] }));
    expect(texts(await source.fetch(requests))).toEqual(bodies(uids));
    expect(Math.max(...writes.map((lines) => lines.length))).toBe(IMAP_LIMITS.commandsInFlight);
  });

  it('takes only the start of a 1 MB body', async () => {
    const { source } = await open({}, [composeMail({ text: 'a'.repeat(2 ** 20) })]);
    const result = await source.fetch(asking([1], [{ section: '1', maxBytes: 262_144 }]));
    expect(result.get(1)[0]).toHaveLength(262_144);
  });

  it('finishes a fetch and its retries before another folder opens', async () => {
    const { source } = await open({ failingUids: [2] });
    const [first, , second] = await Promise.all([
      source.fetch(asking(UIDS)),
      source.examine('Other'),
      source.fetch(asking([1])),
    ]);
    expect([texts(first), texts(second)]).toEqual([bodies([1, 3, 4, 5]), { 1: 'Body other' }]);
  });
});

describe('unusual answers', () => {
  it.each([
    ['split in two', '(UID 1 BODY[2]<0> "b")\r\n* 1 FETCH (UID 1 BODY[1]<0> "a")', { 1: 'ab' }],
    ['longer than asked', '(UID 1 BODY[1] "abcdef" BODY[2] "")', { 1: 'abc' }],
    ['with NIL for an empty part', '(UID 1 BODY[1] "a" BODY[2] NIL)', { 1: 'a' }],
    ['without one of the sections', '(UID 1 BODY[1] "a")', {}],
    ['about another message', '(UID 2 BODY[1] "a" BODY[2] "b")', {}],
  ])('reads one %s', async (_, data, expected) => {
    const { source } = await open(answering(/FETCH/, `* 1 FETCH ${data}\r\n`));
    const sections = ['1', '2'].map((section) => ({ section, maxBytes: 3 }));
    expect(texts(await source.fetch(asking([1], sections)))).toEqual(expected);
  });

  it.each([
    ['nested too deeply', `${'('.repeat(10_000)}${')'.repeat(10_000)}`],
    ['too long', `(${'("a" "b" NIL NIL NIL "7bit" 1)'.repeat(20_000)} "mixed")`],
    ['garbled', '("text" "plain" ("name" "a"b") NIL NIL "7bit" 1 1)'],
  ])('outlines a message without its structure when that is %s', async (_, structure) => {
    const line = `* 1 FETCH (UID 1 RFC822.SIZE 9 INTERNALDATE NIL BODYSTRUCTURE ${structure})\r\n`;
    const { source } = await open(answering(/BODYSTRUCTURE/, line));
    expect((await source.outline([1])).get(1).structure).toBeNull();
  });
});

describe('mail that the server will not give', () => {
  it('leaves out what vanished, with NIL or with no data', async () => {
    const { server, source } = await open({ vanishedUids: [2] });
    server.expunge(4);
    expect([...(await source.outline(UIDS)).keys()]).toEqual([1, 3, 5]);
    expect(texts(await source.fetch(asking(UIDS)))).toEqual(bodies([1, 3, 5]));
  });

  it('gets the rest of a batch with one more round trip', async () => {
    const { source, writes } = await open({ failingUids: [2, 4] });
    expect(texts(await source.fetch(asking(UIDS)))).toEqual(bodies([1, 3, 5]));
    expect(writes).toHaveLength(2);
    expect([...(await source.outline(UIDS)).keys()]).toEqual([1, 3, 5]);
  });

  it('does not take empty content beside a refusal for the message', async () => {
    const { source } = await open(
      answering(/FETCH/, '* 1 FETCH (UID 1 BODY[1] "")\r\n', 'NO Lost'),
    );
    expect((await source.fetch(asking([1]))).size).toBe(0);
  });

  it.each([
    ['NO [OVERQUOTA] Enough', 'overQuota'],
    ['BAD Request is throttled', 'overQuota'],
    ['NO [LIMIT] Rate limit hit', 'serverBusy'],
  ])('stops at once on %j', async (reply, code) => {
    const { source, writes } = await open(answering(/FETCH/, '', reply));
    await expect(source.fetch(asking(UIDS))).rejects.toMatchObject({ code });
    expect(writes).toHaveLength(1);
  });

  it('reconnects past a message over which the server hangs up', async () => {
    const { source } = await open(answering(/FETCH (1:5|2) /, '* BYE FETCH failed\r\n'));
    const both = await Promise.all([source.fetch(asking(UIDS)), source.fetch(asking(UIDS))]);
    expect(both.map(texts)).toEqual([bodies([1, 3, 4, 5]), bodies([1, 3, 4, 5])]);
  });

  it('does not read on after reconnecting to a folder with other UIDs', async () => {
    const { server, source } = await open(answering(/FETCH 1:5/, '* BYE FETCH failed\r\n'));
    server.changeUidValidity();
    await expect(source.fetch(asking(UIDS))).rejects.toThrow('dropped');
  });

  it('stops reconnecting to a server that hangs up over everything', async () => {
    const { server, source } = await open(answering(/FETCH/, '* BYE FETCH failed\r\n'));
    const uids = Array.from({ length: 100 }, (_, index) => index + 1);
    await expect(source.fetch(asking(uids))).rejects.toThrow('dropped');
    const logins = server.commands.filter((command) => command === 'LOGIN');
    expect(logins).toHaveLength(1 + IMAP_LIMITS.reconnections);
  });
});
