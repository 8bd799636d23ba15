import { composeMail } from '@mailsearch/testkit/compose-mail';
import { createFakeImap } from '@mailsearch/testkit/fake-imap';
import { numberedMail, openImportRig, settingsOf } from '@mailsearch/testkit/import-rig';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';
import { FIRST_BATCH, MAX_BATCH, MAX_BATCH_BYTES } from './batch-sizes';
import { BATCHES_A_COMMIT } from './save-batch';

/** Adds the mailbox while it is empty, so that the next refresh finds all of `mail`. */
async function setUp(mail, ports = {}) {
  const folders = Object.keys(mail);
  const server = createFakeImap({ folders: Object.fromEntries(folders.map((name) => [name, []])) });
  const rig = await openImportRig({ openSocket: server.openSocket, ...ports });
  await (
    await rig.mailboxes.add(settingsOf(server, { folders }))
  ).imported;
  for (const name of folders) server.deliver(mail[name], name);
  server.commands.length = 0;
  rig.events.length = 0;
  return { server, rig };
}
const descending = (label, from, count) =>
  Array.from({ length: count }, (_, index) => `${label} ${from - index}`);

/** The size of each commit of a refresh that is slow enough for the next batch to arrive meanwhile. */
async function slowCommits(rig) {
  const { query } = rig.database;
  vi.spyOn(rig.database, 'query').mockImplementation((...args) =>
    sleep(5).then(() => query(...args)),
  );
  await rig.importer.refresh();
  const done = rig.events.flatMap((event) => event.progress?.done ?? []);
  return done.map((count, at) => count - (done[at - 1] ?? 0));
}

describe('a long import', () => {
  it('stores the newest first, a few at once and then in large batches', async () => {
    const { server, rig } = await setUp({ INBOX: numberedMail('inbox', 1000) });
    const calls = vi.spyOn(rig.database, 'query');
    await rig.importer.refresh();
    expect(calls.mock.calls.length).toBeLessThan(400);
    expect(server.commands.length).toBeLessThan(30);
    expect(await rig.subjects()).toEqual(descending('inbox', 1000, 1000));

    const progress = rig.events.flatMap((event) => event.progress ?? []);
    expect(progress[0]).toMatchObject({ done: 0, total: 0 });
    expect(progress.find(({ saved }) => saved > 0)).toMatchObject({
      done: FIRST_BATCH,
      total: 1000,
    });
    expect(progress.at(-1)).toMatchObject({ done: 1000, total: 1000 });
    expect(rig.events.at(-1)).toMatchObject({ type: 'finished', report: { saved: 1000 } });
  });

  it.each([
    ['lets batches share a commit', false],
    ['keeps its commits small after a search', true],
  ])('%s', async (_name, hasSearched) => {
    const { rig } = await setUp({ INBOX: numberedMail('inbox', 1000) });
    if (hasSearched) await rig.search.find('inbox', new Date());
    const largest = Math.max(...(await slowCommits(rig)));
    expect([largest <= MAX_BATCH, await rig.count('mail')]).toEqual([hasSearched, 1000]);
  });

  it('keeps committing when mail is many bytes and little text', async () => {
    const html = `<p>Motion</p><img src="data:,${'A'.repeat(MAX_BATCH_BYTES / 5)}">`;
    const INBOX = numberedMail('camera', 100).map(({ internalDate: date }) => ({
      raw: composeMail({ date, html }),
      internalDate: date,
    }));
    const { rig } = await setUp({ INBOX });
    expect(Math.max(...(await slowCommits(rig)))).toBeLessThanOrEqual(5 * BATCHES_A_COMMIT);
  });

  it('can be searched while it runs', async () => {
    const { rig } = await setUp({ INBOX: numberedMail('inbox', 500) });
    const found = rig.whenSaved(1, () => rig.search.overview());
    await rig.importer.refresh();
    expect((await found).messageCount).toBeLessThan(500);
    expect((await found).newest[0].subject).toBe('inbox 500');
  });

  const LONG = `${'word '.repeat(19)}end\n`.repeat(2000);
  it.each([
    ['long text', { text: LONG }, 12],
    ['a blank plain part and long HTML', { text: ' ', html: LONG }, 12],
    ['short text and a large attachment', { attachments: [{ name: 'a', content: LONG }] }, 0],
  ])('bounds a batch by the bytes that it fetches: %s', async (_kind, draft, longParts) => {
    const { server, rig } = await setUp({
      INBOX: Array.from({ length: 12 }, (_, at) =>
        composeMail({ ...draft, subject: `No. ${at + 10}` }),
      ),
    });
    expect((await rig.importer.refresh()).saved).toBe(12);
    const fetches = server.commands.filter((command) => command.includes('BODY.PEEK'));
    const batches = Math.ceil((longParts * LONG.length) / MAX_BATCH_BYTES) || 1;
    expect(fetches).toHaveLength(batches + ('html' in draft ? 1 : 0));
  });

  it('takes the folder with the newer mail before the one listed first', async () => {
    const { rig } = await setUp({
      Old: numberedMail('old', 100),
      INBOX: numberedMail('new', 100, 101),
    });
    await rig.importer.refresh();
    expect(await rig.subjects()).toEqual([
      ...descending('old', 100, FIRST_BATCH),
      ...descending('new', 200, 100),
      ...descending('old', 100 - FIRST_BATCH, 100 - FIRST_BATCH),
    ]);
  });

  it('stops when asked, waits for a pull, and carries on with only what is left', async () => {
    const { server, rig } = await setUp({ INBOX: numberedMail('inbox', 500) });
    const countAtStop = rig.whenSaved(1, () => rig.importer.stop().then(() => rig.count('place')));
    const first = await rig.importer.refresh();
    expect(first).toMatchObject({ saved: await countAtStop, stopped: true, problems: [] });
    expect(await rig.mailboxes.list()).toMatchObject([{ status: 'idle' }]);
    expect(await rig.importer.resume('unfinished')).toBeNull();

    server.faults = { cutAfterBytes: 0 };
    await rig.importer.refresh();
    server.faults = {};
    expect(await rig.importer.resume('unfinished')).toMatchObject({
      saved: 500 - first.saved,
      stopped: false,
    });
    expect(await rig.importer.resume('unfinished')).toBeNull();
  });

  it('stops at once while the server is silent', async () => {
    const { server, rig } = await setUp({ INBOX: numberedMail('inbox', 5) });
    server.faults.onCommand = (command) => {
      if (!command.includes('FETCH')) return;
      void rig.importer.stop();
      return 'stall';
    };
    expect(await rig.importer.refresh()).toMatchObject({ saved: 0, stopped: true, problems: [] });
  });

  it('is joined by a pull, whose new mail comes before the rest', async () => {
    const { server, rig } = await setUp({ INBOX: numberedMail('inbox', 1000), Work: [] });
    // After a search, batches do not share a commit.
    await rig.search.find('inbox', new Date());
    const joined = rig.whenSaved(30, () => {
      server.deliver(numberedMail('fresh', 1, 2000));
      server.deliver(numberedMail('fresh', 1, 2001), 'Work');
      return rig.importer.refresh();
    });
    const report = await rig.importer.refresh();
    expect(await joined).toBe(report);
    expect(report.saved).toBe(1002);
    const order = await rig.subjects();
    // It comes as a batch is committed. Only the next one and the one on its way come before it.
    expect(order.slice(FIRST_BATCH + 3 * MAX_BATCH).slice(0, 2)).toEqual([
      'fresh 2000',
      'fresh 2001',
    ]);
    expect(server.commands.filter((command) => command === 'LOGIN')).toHaveLength(1);
  });

  it('reconnects for a pull that joined a dead connection', async () => {
    const { server, rig } = await setUp({ INBOX: numberedMail('inbox', 5) });
    server.faults.onCommand = (command) => {
      if (!command.includes('FETCH')) return;
      server.faults = {};
      void rig.importer.refresh();
      return 'stall';
    };
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const report = rig.importer.refresh();
    await vi.waitFor(() => expect(server.faults).toEqual({}));
    await vi.advanceTimersByTimeAsync(60_000);
    vi.useRealTimers();
    expect(await report).toMatchObject({ saved: 5, problems: [] });
  });
});

describe('a refresh', () => {
  it('with nothing new is LOGIN, one EXAMINE a folder and LOGOUT', async () => {
    const { server, rig } = await setUp({ INBOX: numberedMail('inbox', 30), Work: [] });
    // Mail that came and went leaves UIDNEXT above the last message.
    server.expunge(server.deliver(numberedMail('gone', 1))[0]);
    await rig.importer.refresh();
    server.commands.length = 0;
    const [report] = await Promise.all([rig.importer.refresh(), rig.importer.refresh()]);
    expect(report).toMatchObject({ mailboxes: 1, saved: 0, problems: [] });
    expect(server.commands).toEqual(['LOGIN', 'EXAMINE "INBOX"', 'EXAMINE "Work"', 'LOGOUT']);
  });

  it.each([false, true])('fetches only new UIDs (UIDNEXT left out: %s)', async (omitUidNext) => {
    const { server, rig } = await setUp({ INBOX: numberedMail('inbox', 5) });
    server.faults = { omitUidNext };
    await rig.importer.refresh();
    expect((await rig.importer.refresh()).saved).toBe(0);
    server.expunge(2);
    server.deliver(numberedMail('inbox', 2, 6));
    server.commands.length = 0;
    expect((await rig.importer.refresh()).saved).toBe(2);
    const sets = server.commands.flatMap((command) => /^UID FETCH (\S+)/.exec(command)?.[1] ?? []);
    expect(new Set(sets.flatMap((set) => set.split(/[:,]/)))).toEqual(new Set(['6', '7']));
    expect(await rig.count('place')).toBe(7);
  });

  it('clears and re-imports only the folder whose UIDVALIDITY changed', async () => {
    const { server, rig } = await setUp({
      INBOX: numberedMail('inbox', 3),
      Work: numberedMail('work', 1),
    });
    await rig.importer.refresh();
    server.expunge(1);
    server.changeUidValidity();
    expect((await rig.importer.refresh()).saved).toBe(2);
    expect(await rig.subjects()).toEqual(['work 1', 'inbox 3', 'inbox 2']);
  });

  it('fetches the HTML part where the plain one is blank', async () => {
    const mail = composeMail({ text: ' \n', html: '<p>Only in the HTML part</p>' });
    const { rig } = await setUp({ INBOX: [mail] });
    await rig.importer.refresh();
    const { newest } = await rig.search.overview();
    const [message] = await rig.search.messages([newest[0].id]);
    expect(message.bodyText).toBe('Only in the HTML part');
  });

  it('never touches sample mail or mail added from files', async () => {
    const openSocket = vi.fn();
    const rig = await openImportRig({ openSocket });
    await rig.sample.load('en');
    await rig.addMail(composeMail({ text: 'From a file' }));
    expect(await rig.importer.refresh()).toMatchObject({ mailboxes: 0, problems: [] });
    expect(await rig.importer.resume('unfinished')).toBeNull();
    expect(openSocket).not.toHaveBeenCalled();
  });
});
