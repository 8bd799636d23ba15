import { createFakeImap } from '@mailsearch/testkit/fake-imap';
import { numberedMail, openImportRig, settingsOf } from '@mailsearch/testkit/import-rig';
import { openNodeDatabase } from '@mailsearch/testkit/node-database';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const SCHEDULES = Number(process.env.FAULT_SCHEDULES ?? 100);
const FOLDERS = ['INBOX', '仕事'];

const upTo = (max) => fc.noBias(fc.nat(max));
const sometimes = (arbitrary) => fc.option(arbitrary, { freq: 2, nil: undefined });

/** What happens just before the server runs a refresh's nth command. */
const event = fc.record({
  atCommand: upTo(14),
  kind: fc.constantFrom('deliver', 'vanish', 'renumber', 'drop', 'pull', 'stop', 'remove'),
  folder: fc.constantFrom(...FOLDERS),
  pick: upTo(1000),
});

const refresh = fc.record({
  newMail: fc.tuple(upTo(60), upTo(30)),
  events: fc.array(event, { maxLength: 3 }),
  chunkSizes: fc.array(fc.integer({ min: 1, max: 3000 }), { minLength: 1, maxLength: 5 }),
  unsolicited: fc.boolean(),
  literals: fc.boolean(),
  omitUidNext: fc.boolean(),
  failingUids: fc.array(upTo(100), { maxLength: 2 }),
  end: fc.oneof(
    fc.constant({}),
    fc.record({ cutAfterBytes: upTo(40_000) }),
    fc.record({ freePages: upTo(3) }),
    fc.record({ killAtStatement: upTo(70) }),
  ),
  searchCap: sometimes(fc.integer({ min: 5, max: 40 })),
});

/** A phone whose app can be killed at any SQL statement, and launched again. */
async function createWorld() {
  const server = createFakeImap({ folders: { 仕事: [] } });
  const disk = openNodeDatabase();
  const vanished = new Set();
  let delivered = 0;
  let statementsLeft = Infinity;
  let onKill;
  let app;

  async function launch() {
    let isAlive = true;
    const closers = [];
    const untilKilled =
      (call) =>
      async (...args) => {
        if (isAlive && statementsLeft-- <= 0) {
          isAlive = false;
          for (const close of closers) close();
          await disk.exec('ROLLBACK').catch(() => undefined);
          onKill();
        }
        return isAlive ? call(...args) : new Promise(() => undefined);
      };
    statementsLeft = Infinity;
    app = await openImportRig({
      secrets: app?.secrets,
      database: { ...disk, query: untilKilled(disk.query), exec: untilKilled(disk.exec) },
      openSocket(address, listener) {
        const socket = server.openSocket(address, listener);
        closers.push(socket.close);
        return socket;
      },
    });
  }

  function deliver(count, folder) {
    server.deliver(numberedMail('mail', count, delivered + 1), folder);
    delivered += count;
  }

  async function addIfMissing() {
    server.faults = {};
    if ((await app.count('mailbox')) > 0) return;
    server.faults.onCommand = (command) => (command.includes('SEARCH') ? 'drop' : undefined);
    await (
      await app.mailboxes.add(settingsOf(server, { folders: FOLDERS }))
    ).imported;
    server.faults = {};
  }

  async function run({ newMail, events, chunkSizes, end, ...faults }) {
    await addIfMissing();
    const [{ id }] = await app.mailboxes.list();
    FOLDERS.forEach((folder, index) => deliver(newMail[index], folder));
    const started = [];
    const actions = {
      deliver: ({ folder, pick }) => deliver(1 + (pick % 5), folder),
      vanish({ folder, pick }) {
        const messages = [...server.folder(folder).messages];
        const [uid, mail] = messages[pick % messages.length] ?? [];
        if (mail) vanished.add(subjectOf(mail));
        server.expunge(uid, folder);
      },
      renumber(target) {
        actions.vanish(target);
        server.changeUidValidity(target.folder);
      },
      drop: () => undefined,
      pull: () => started.push(app.importer.refresh()),
      stop: () => started.push(app.importer.stop()),
      remove: () =>
        started.push(
          app.mailboxes.remove(id).catch(({ code }) => expect(code).toBe('storageFull')),
        ),
    };
    let commands = 0;
    let chunks = 0;
    server.faults = {
      ...faults,
      cutAfterBytes: end.cutAfterBytes,
      chunkSize: () => chunkSizes[chunks++ % chunkSizes.length],
      onCommand() {
        const due = events.filter(({ atCommand }) => atCommand === commands);
        commands++;
        for (const each of due) actions[each.kind](each);
        return due.some(({ kind }) => kind === 'drop') ? 'drop' : undefined;
      },
    };
    await app.leaveRoom(end.freePages ?? 100_000);
    statementsLeft = end.killAtStatement ?? Infinity;

    async function finish() {
      const report = await app.importer.refresh();
      while (started.length > 0) await started.pop();
      return report;
    }
    const report = await Promise.race([finish(), new Promise((resolve) => (onKill = resolve))]);
    statementsLeft = Infinity;
    server.faults = {};
    if (!report) await launch();
    await app.leaveRoom(100_000);
    expect(report?.problems.map(({ code }) => code) ?? []).not.toContain('unexpected');
    expect((await app.mailboxes.list()).map(({ status }) => status)).not.toContain('syncing');
  }

  await launch();
  return { server, disk, vanished, run, addIfMissing, app: () => app };
}

function subjectOf({ raw }) {
  return /Subject: (.*)/.exec(Buffer.from(raw).toString())[1];
}

async function expectIndexToAgree(disk) {
  await disk.exec(`INSERT INTO term_index (term_index) VALUES ('integrity-check')`);
  expect(await disk.query('PRAGMA foreign_key_check')).toEqual([]);
  const serials = await disk.query(
    'SELECT serial FROM mail WHERE serial NOT IN leaving ORDER BY 1',
  );
  for (const derived of [
    'SELECT rowid AS serial FROM term_index',
    `SELECT rowid AS serial FROM term_index ('subject: mail')`,
    'SELECT serial FROM mail_body',
    'SELECT serial FROM fact',
  ]) {
    expect(await disk.query(`${derived} ORDER BY 1`), derived).toEqual(serials);
  }
}

async function expectEachMessageOnce({ server, disk, vanished }) {
  const stored = await disk.query(
    'SELECT folder, uid, subject FROM place JOIN mail USING (serial) ORDER BY folder, uid',
  );
  const onServer = FOLDERS.flatMap((folder) =>
    [...server.folder(folder).messages].map(([uid, mail]) => ({
      folder,
      uid,
      subject: subjectOf(mail),
    })),
  );
  // Mail deleted on the server may stay on the phone.
  expect(stored.filter(({ subject }) => !vanished.has(subject))).toEqual(onServer);
  expect(new Set(stored.map(({ subject }) => subject)).size).toBe(stored.length);
}

it(
  `loses, doubles and orphans nothing in ${SCHEDULES} fault schedules`,
  { timeout: SCHEDULES * 3000 },
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(refresh, { minLength: 1, maxLength: 5 }), async (schedule) => {
        const world = await createWorld();
        for (const step of schedule) {
          await world.run(step);
          await expectIndexToAgree(world.disk);
        }

        await world.addIfMissing();
        const app = world.app();
        expect(await app.importer.refresh()).toMatchObject({ problems: [], skipped: 0 });
        await expectEachMessageOnce(world);
        await expectIndexToAgree(world.disk);
        expect(await app.count('pending_uid')).toBe(0);
        expect(await app.mailboxes.list()).toMatchObject([
          { status: 'idle', messageCount: await app.count('place') },
        ]);
        expect(app.secrets.items.size).toBe(1);
        await app.close();
      }),
      { numRuns: SCHEDULES, seed: 6, endOnFailure: true },
    ),
);
