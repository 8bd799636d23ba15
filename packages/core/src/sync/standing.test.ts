import { composeMail } from '@mailsearch/testkit/compose-mail';
import { createFakeImap } from '@mailsearch/testkit/fake-imap';
import { numberedMail, openImportRig, settingsOf } from '@mailsearch/testkit/import-rig';
import { describe, expect, it, vi } from 'vitest';

const DAY = 86_400_000;
const OFFLINE = { cutAfterBytes: 0 };
const REFUSING = { loginReply: 'NO [AUTHENTICATIONFAILED] Invalid' };

/** Two mailboxes of five messages each, on a phone with a clock of its own. */
async function setUp() {
  const servers = ['one', 'two', 'three'].map((name) =>
    createFakeImap({
      userName: `${name}@example.com`,
      folders: { INBOX: numberedMail(name, 5), Archive: [], Sent: [] },
    }),
  );
  const clock = { time: Date.UTC(2025, 5, 1) };
  const ports = {
    now: () => new Date(clock.time),
    openSocket: (address, listener) => servers[address.port - 1].openSocket(address, listener),
  };
  const rig = await openImportRig(ports);
  const settings = (index) =>
    settingsOf(servers[index], { port: index + 1, folders: ['INBOX', 'Archive', 'Sent'] });
  const add = async (index) => {
    const { id, imported } = await rig.mailboxes.add(settings(index));
    await imported;
    return id;
  };
  const ids = [await add(0), await add(1)];
  const fresh = (subject, date = new Date((clock.time += 60_000))) => ({
    raw: composeMail({ subject, date }),
    internalDate: new Date(clock.time),
  });
  const restart = () => openImportRig({ ...ports, database: rig.database, secrets: rig.secrets });
  const [one, two] = servers;
  for (const server of servers) server.commands.length = 0;
  return { rig, one, two, ids, clock, settings, add, fresh, restart };
}

async function marked(app) {
  const { newMarks } = await app.importer.standing();
  const { newest } = await app.search.overview();
  return newest.filter(({ serial }) => newMarks.includes(serial));
}
const markedSubjects = async (app) => (await marked(app)).map(({ subject }) => subject);

it('keeps saying how many wait after a stop and a restart', async () => {
  const { rig, one, restart } = await setUp();
  one.deliver(numberedMail('more', 500));
  void rig.whenSaved(1, () => rig.importer.stop());
  const { saved, waiting } = await rig.importer.refresh();
  expect(saved + waiting).toBe(500);
  expect(await (await restart()).importer.standing()).toMatchObject({ waiting });
  await rig.importer.refresh();
  expect(await rig.importer.standing()).toMatchObject({ waiting: 0 });
});

it.each([
  ['a mailbox is unreachable', OFFLINE],
  [
    'a folder cannot be read',
    { onCommand: (it) => (/Archive/.test(it) ? { reply: 'NO' } : undefined) },
  ],
])('gives the age of the stalest when %s', async (_case, faults) => {
  const { rig, two, clock } = await setUp();
  const { updatedAt } = await rig.importer.standing();
  clock.time += 36 * DAY;
  two.faults = faults;
  await rig.importer.refresh();
  expect(await rig.importer.standing()).toMatchObject({ updatedAt });
  two.faults = {};
  await rig.importer.refresh();
  expect(new Date((await rig.importer.standing()).updatedAt).getTime()).toBe(clock.time);
});

describe('new mail', () => {
  it('is not what was filed, sent or first imported', async () => {
    const { rig, one, fresh } = await setUp();
    expect(await marked(rig)).toEqual([]);
    const old = new Date(Date.UTC(2020, 0));
    one.deliver(numberedMail('one', 5), 'Archive');
    one.deliver([...numberedMail('unseen', 2), fresh('uploaded', old)], 'Archive');
    one.deliver([fresh('my reply')], 'Sent');
    one.deliver([fresh('arrived')]);
    expect(await rig.importer.refresh()).toMatchObject({ saved: 5, arrived: 1, reimported: [] });
    expect(await markedSubjects(rig)).toEqual(['arrived']);
  });

  it('is told from the rest of a re-imported folder', async () => {
    const { rig, one, fresh } = await setUp();
    one.deliver([fresh('arrived')]);
    one.changeUidValidity();
    expect(await rig.importer.refresh()).toMatchObject({ arrived: 1, reimported: ['INBOX'] });
    expect((await rig.importer.refresh()).reimported).toEqual([]);
  });

  it("is filed by its arrival when the sender's clock is years behind", async () => {
    const { rig, one, fresh, clock } = await setUp();
    one.deliver([fresh('from a slow clock', new Date(Date.UTC(2019, 0)))]);
    expect((await rig.importer.refresh()).arrived).toBe(1);
    expect(await marked(rig)).toMatchObject([{ receivedAt: new Date(clock.time).toISOString() }]);
  });

  it('stays marked until it is opened or newer mail comes', async () => {
    const { rig, one, two, add, fresh, restart } = await setUp();
    one.deliver([fresh('first')]);
    two.deliver([fresh('second')]);
    await rig.importer.refresh();
    await rig.importer.refresh();
    await add(2);
    const app = await restart();
    expect(await markedSubjects(app)).toEqual(['second', 'first']);
    await app.importer.clearNewMark((await marked(app))[0].id);
    expect(await markedSubjects(app)).toEqual(['first']);
    two.deliver([fresh('third')]);
    await app.importer.refresh();
    expect(await markedSubjects(app)).toEqual(['third']);
  });
});

describe('a refused password', () => {
  it('is not sent again unasked, and outlasts an offline pull', async () => {
    const { rig, one, restart } = await setUp();
    one.deliver(numberedMail('more', 300));
    one.faults = { cutAfterBytes: 20_000 };
    await rig.importer.refresh();
    one.faults = REFUSING;
    await rig.importer.refresh();
    one.faults = OFFLINE;
    expect((await rig.importer.refresh()).problems).toMatchObject([{ code: 'dropped' }]);

    one.faults = REFUSING;
    one.commands.length = 0;
    const app = await restart();
    expect(await app.importer.resume('unfinished')).toBeNull();
    expect(await app.importer.resume('unreachable')).toBeNull();
    expect(one.commands).toEqual([]);
    expect((await app.mailboxes.list())[0]).toMatchObject({ status: 'authFailed' });
  });

  it('that is put right is reported for its own mailbox alone', async () => {
    const { rig, one, two, ids, settings } = await setUp();
    one.faults = two.faults = REFUSING;
    expect((await rig.importer.refresh()).only).toEqual([]);
    one.faults = {};
    const { imported } = await rig.mailboxes.edit(ids[0], settings(0));
    expect(await imported).toMatchObject({ only: ['one@example.com'], problems: [] });
    expect(await rig.mailboxes.list()).toMatchObject([
      { status: 'idle' },
      { status: 'authFailed' },
    ]);
  });
});

it('resumes the unfinished mailbox, and not the stopped one', async () => {
  const { rig, one, two, ids, restart } = await setUp();
  one.deliver(numberedMail('more', 300));
  void rig.whenSaved(1, () => rig.importer.stop(ids[0]));
  await rig.importer.refresh(ids[0]);
  two.deliver(numberedMail('other', 300));
  two.faults = { cutAfterBytes: 20_000 };
  await rig.importer.refresh(ids[1]);

  two.faults = {};
  one.commands.length = 0;
  const app = await restart();
  expect(await app.importer.resume('unfinished')).toMatchObject({
    only: ['two@example.com'],
    isAsked: false,
    waiting: 0,
  });
  expect(one.commands).toEqual([]);
});

it('tries only the unreachable mailbox again, and forgets the problem once it is back', async () => {
  const { rig, one, two } = await setUp();
  two.faults = OFFLINE;
  await rig.importer.refresh();
  one.commands.length = 0;
  two.faults = {};
  await rig.importer.resume('unreachable');
  expect(one.commands).toEqual([]);
  expect((await rig.mailboxes.list()).flatMap(({ problems }) => problems)).toEqual([]);
  expect(await rig.importer.resume('unreachable')).toBeNull();
});

it('keeps a missing folder in view through an offline pull', async () => {
  const { rig, one } = await setUp();
  one.folders.delete('Archive');
  await rig.importer.refresh();
  one.faults = OFFLINE;
  await rig.importer.refresh();
  const [{ problems }] = await rig.mailboxes.list();
  expect(problems.map(({ code }) => code)).toEqual(['dropped', 'folderMissing']);
});

it('names the mailbox that it waits for', async () => {
  const { rig, one, two } = await setUp();
  one.deliver(numberedMail('more', 3));
  two.faults = { stallAfterBytes: 0 };
  void rig.importer.refresh();
  await vi.waitFor(() =>
    expect(rig.events.at(-1).progress).toMatchObject({ done: 3, awaited: ['two@example.com'] }),
  );
  await rig.importer.stop();
});

it.each([3, 180])('calls none of %i skipped while the connection keeps dropping', async (count) => {
  const { rig, one } = await setUp();
  one.deliver(numberedMail('more', count));
  one.faults.onCommand = (command) => (command.includes('BODY.PEEK') ? 'drop' : undefined);
  for (let pull = 0; pull < 25; pull++) {
    expect(await rig.importer.refresh()).toMatchObject({
      waiting: count,
      skipped: 0,
      problems: [{ code: 'dropped' }],
    });
  }
  one.faults = {};
  expect(await rig.importer.refresh()).toMatchObject({ saved: count, waiting: 0, skipped: 0 });
});

it('gives an unknown error a code of its own', async () => {
  const { rig, one, clock } = await setUp();
  one.deliver(numberedMail('more', 1));
  clock.time = NaN;
  expect((await rig.importer.refresh()).problems[0]).toMatchObject({ code: 'unexpected' });
});
