import { createFakeImap } from '@mailsearch/testkit/fake-imap';
import { numberedMail, openImportRig, settingsOf } from '@mailsearch/testkit/import-rig';
import { openNodeDatabase } from '@mailsearch/testkit/node-database';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';

const SCHEDULES = Number(process.env.FAULT_SCHEDULES ?? 100);
const FOLDERS = ['INBOX', '仕事'];

const CAPPED_HOST = 'imap.mail.yahoo.com';
const { CAP } = vi.hoisted(() => ({ CAP: 40 }));

// The real limit would only make the schedules slow.
vi.mock('./folder-caps', async (original) => {
  const { folderCapOf } = await original();
  return { folderCapOf: (host) => folderCapOf(host) && { ...folderCapOf(host), limit: CAP } };
});

const upTo = (max) => fc.noBias(fc.nat(max));
const sometimes = (arbitrary) => fc.option(arbitrary, { freq: 2, nil: undefined });

/** What happens just before the server runs a refresh's nth command. */
const event = fc.record({
  atCommand: upTo(14),
  kind: fc.constantFrom(
    'deliver',
    'file',
    'blank',
    'vanish',
    'renumber',
    'drop',
    'pull',
    'resume',
    'stop',
    'remove',
  ),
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
  blankSearches: sometimes(fc.constantFrom(1, 2, 3, Infinity)),
  uidNext: sometimes(fc.constantFrom(1, 30, 5000)),
  /** What the refresh finds when it starts. */
  before: fc.oneof(
    { weight: 2, arbitrary: fc.constant({}) },
    fc.record({ restoredBy: fc.integer({ min: 1, max: 30 }) }),
    fc.constant({ upgraded: true }),
  ),
  searchCap: sometimes(fc.integer({ min: 5, max: 40 })),
});

/** A phone whose app can be killed at any SQL statement, and launched again. */
async function createWorld(isCapped) {
  const server = createFakeImap({ folders: { 仕事: [] } });
  const exporter = Object.assign(createFakeImap(), { folders: server.folders });
  const disk = openNodeDatabase();
  /** Mail that the phone held when its server lost it, and that nothing has cleared since. */
  const kept = new Set();
  const vanished = new Set();
  /** Mail that the mailbox has held without a mark. */
  const old = new Set();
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
        const socket = (/^export/.test(address.host) ? exporter : server).openSocket(
          address,
          listener,
        );
        closers.push(socket.close);
        return socket;
      },
    });
  }

  function setFaults(faults) {
    exporter.faults = faults;
    server.faults = isCapped ? Object.assign(Object.create(faults), { folderLimit: CAP }) : faults;
  }

  function deliver(count, folder) {
    server.deliver(numberedMail('mail', count, delivered + 1), folder);
    delivered += count;
  }

  async function addIfMissing() {
    setFaults({});
    if ((await app.count('mailbox')) > 0) return;
    old.clear();
    const host = isCapped ? CAPPED_HOST : server.account.host;
    server.faults.onCommand = (command) => (command.includes('SEARCH') ? 'drop' : undefined);
    await (
      await app.mailboxes.add(settingsOf(server, { host, folders: FOLDERS }))
    ).imported;
    setFaults({});
  }

  /** The server goes back to a backup, and half of the freed UIDs go to other mail. */
  async function restore(by) {
    await app.importer.refresh();
    const { uidNext, messages } = server.folder();
    const first = Math.max(1, uidNext - by);
    for (const [uid, mail] of messages) {
      if (uid >= first) for (const set of [vanished, kept]) set.add(subjectOf(mail));
    }
    server.restore(first);
    deliver((uidNext - first) >> 1);
  }

  async function run({ before, ...step }) {
    await addIfMissing();
    if (before.upgraded) {
      await disk.exec('UPDATE place SET to_complete = 1; UPDATE folder SET server_count = NULL');
    }
    if (!before.restoredBy || isCapped) return play(step);
    // Nothing tells of a restore once UIDNEXT has caught up, so no mail comes until it was seen.
    await restore(before.restoredBy);
    const events = step.events.filter(({ kind }) => kind !== 'deliver' && kind !== 'file');
    await play({ ...step, events, newMail: [0, 0] });
    await addIfMissing();
    await app.importer.refresh();
  }

  async function play({ newMail, events, chunkSizes, end, ...faults }) {
    const [{ id }] = await app.mailboxes.list();
    FOLDERS.forEach((folder, index) => deliver(newMail[index], folder));
    const started = [];
    const actions = {
      deliver: ({ folder, pick }) => deliver(1 + (pick % 5), folder),
      file({ folder, pick }) {
        const mails = [...server.folder(folder).messages.values()].slice(
          pick % 20,
          (pick % 20) + 3,
        );
        server.deliver(
          mails,
          FOLDERS.find((other) => other !== folder),
        );
      },
      blank: () => void (server.faults.blankSearches = 2),
      vanish({ folder, pick }) {
        const messages = [...server.folder(folder).messages];
        const [uid, mail] = messages[pick % messages.length] ?? [];
        if (mail) vanished.add(subjectOf(mail));
        server.expunge(uid, folder);
      },
      renumber(target) {
        actions.vanish(target);
        server.changeUidValidity(target.folder);
        kept.clear();
      },
      drop: () => undefined,
      pull: () => started.push(app.importer.refresh()),
      resume: () => started.push(app.importer.resume('unfinished')),
      stop: () => started.push(app.importer.stop()),
      remove() {
        kept.clear();
        started.push(
          app.mailboxes.remove(id).catch(({ code }) => expect(code).toBe('storageFull')),
        );
      },
    };
    let commands = 0;
    let chunks = 0;
    if (isCapped) await app.importer.stop(await takeOffer(id));
    setFaults({
      ...faults,
      cutAfterBytes: end.cutAfterBytes,
      chunkSize: () => chunkSizes[chunks++ % chunkSizes.length],
      onCommand() {
        const due = events.filter(({ atCommand }) => atCommand === commands);
        commands++;
        for (const each of due) actions[each.kind](each);
        return due.some(({ kind }) => kind === 'drop') ? 'drop' : undefined;
      },
    });
    await app.leaveRoom(end.freePages ?? 100_000);
    statementsLeft = end.killAtStatement ?? Infinity;

    async function finish() {
      const report = await app.importer.refresh();
      while (started.length > 0) await started.pop();
      return report;
    }
    const report = await Promise.race([finish(), new Promise((resolve) => (onKill = resolve))]);
    statementsLeft = Infinity;
    setFaults({});
    if (!report) await launch();
    await app.leaveRoom(100_000);
    expect(report?.problems.map(({ code }) => code) ?? []).not.toContain('unexpected');
    expect((await app.mailboxes.list()).map(({ status }) => status)).not.toContain('syncing');
    await expectOldMailUnmarked();
    if (report?.problems.length === 0 && !report.stopped) expect(report.waiting).toBe(0);
  }

  async function expectOldMailUnmarked() {
    const mails = await disk.query(
      'SELECT subject, serial IN new_mark AS isMarked FROM mail WHERE serial NOT IN leaving',
    );
    expect(mails.filter(({ subject, isMarked }) => isMarked && old.has(subject))).toEqual([]);
    for (const { subject, isMarked } of mails) if (!isMarked) old.add(subject);
  }

  const takeOffer = (id) => app.importer.answerOlderMail(id, true).then(() => id);

  await launch();
  return { server, disk, vanished, kept, isCapped, takeOffer, run, addIfMissing, app: () => app };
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

async function expectEachMessageOnce({ server, disk, vanished, kept, isCapped, app }) {
  const places = await disk.query(
    `SELECT folder, uid, subject FROM place JOIN mail USING (serial)
     WHERE uid < 1 << 32 ORDER BY folder, uid`,
  );
  const onServer = FOLDERS.flatMap((folder) =>
    [...server.folder(folder).messages].map(([uid, mail]) => ({
      folder,
      uid,
      subject: subjectOf(mail),
    })),
  );
  const subjects = await app().subjects();
  const stored = new Set(subjects);
  expect(stored.size).toBe(subjects.length);
  const due = [...onServer.map(({ subject }) => subject), ...kept];
  expect(due.filter((subject) => !stored.has(subject))).toEqual([]);
  // Mail deleted on the server may stay on the phone.
  const isStill = ({ subject }) => !vanished.has(subject);
  if (!isCapped) expect(places.filter(isStill)).toEqual(onServer.filter(isStill));
}

it(
  `loses, doubles and orphans nothing, and calls no old mail new, in ${SCHEDULES} fault schedules`,
  { timeout: SCHEDULES * 3000 },
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(refresh, { minLength: 1, maxLength: 5 }),
        upTo(3),
        async (schedule, kind) => {
          const world = await createWorld(kind === 0);
          for (const step of schedule) {
            await world.run(step);
            await world.app().upkeep.finish();
            await expectIndexToAgree(world.disk);
          }

          await world.addIfMissing();
          const app = world.app();
          if (world.isCapped) {
            await app.importer.refresh();
            await world.takeOffer((await app.mailboxes.list())[0].id);
          }
          expect(await app.importer.refresh()).toMatchObject({ problems: [], skipped: 0 });
          await expectEachMessageOnce(world);
          await app.upkeep.finish();
          await expectIndexToAgree(world.disk);
          expect(await app.count('pending_uid')).toBe(0);
          expect(await app.mailboxes.list()).toMatchObject([
            { status: 'idle', messageCount: await app.count('mail') },
          ]);
          expect(app.secrets.items.size).toBe(1);
          await app.close();
        },
      ),
      { numRuns: SCHEDULES, seed: 6, endOnFailure: true },
    ),
);
