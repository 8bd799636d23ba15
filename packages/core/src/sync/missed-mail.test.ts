import { createFakeImap } from '@mailsearch/testkit/fake-imap';
import { numberedMail, openImportRig, settingsOf } from '@mailsearch/testkit/import-rig';
import { describe, expect, it } from 'vitest';

async function setUp(count) {
  const server = createFakeImap({ folders: { INBOX: numberedMail('mail', count) } });
  const rig = await openImportRig({ openSocket: server.openSocket });
  await (
    await rig.mailboxes.add(settingsOf(server))
  ).imported;
  server.commands.length = 0;
  return { server, rig };
}
const bodiesFetched = ({ commands }) => commands.filter((it) => it.includes('BODYSTRUCTURE'));
const numbers = async (rig) =>
  (await rig.subjects()).map((it) => Number(it.split(' ')[1])).sort((a, b) => a - b);
const range = (first, last) => Array.from({ length: last - first + 1 }, (_, at) => first + at);

describe('a search that answers OK with nothing', () => {
  it.each([1, 2, 3])('%i times is made up for in the same refresh', async (blankSearches) => {
    const { server, rig } = await setUp(5);
    server.deliver(numberedMail('mail', 100, 6));
    server.faults = { blankSearches };
    expect(await rig.importer.refresh()).toMatchObject({ saved: 100, problems: [] });
  });

  it.each([
    ['new mail', []],
    ['as much mail deleted as came', [1, 2, 3]],
  ])('throughout is an error, and costs nothing later: %s', async (_case, deleted) => {
    const { server, rig } = await setUp(5);
    const { updatedAt } = await rig.importer.standing();
    server.deliver(numberedMail('mail', 3, 6));
    for (const uid of deleted) server.expunge(uid);
    server.faults = { blankSearches: Infinity };
    expect((await rig.importer.refresh()).problems).toMatchObject([{ code: 'serverBusy' }]);
    expect(await rig.importer.standing()).toMatchObject({ updatedAt });
    server.faults = {};
    expect(await rig.importer.refresh()).toMatchObject({ saved: 3, problems: [] });
  });

  it('does not make refused mail pass for deleted', async () => {
    const { server, rig } = await setUp(5);
    server.faults = { vanishedUids: server.deliver(numberedMail('mail', 1, 6)) };
    server.faults.onCommand = (command) => {
      if (command.includes('FETCH')) server.faults.blankSearches = Infinity;
    };
    await rig.importer.refresh();
    server.faults = {};
    server.expunge(1);
    expect((await rig.importer.refresh()).saved).toBe(1);
  });

  it('about part of a folder leaves that part reported, until it is listed', async () => {
    const { server, rig } = await setUp(0);
    server.deliver(numberedMail('mail', 5));
    const part = { untagged: '* SEARCH 4 5\r\n', reply: 'OK Done' };
    server.faults.onCommand = (command) => (command.includes('SEARCH') ? part : undefined);
    expect(await rig.importer.refresh()).toMatchObject({ saved: 2, skipped: 3 });
    server.faults = {};
    expect(await rig.importer.refresh()).toMatchObject({ saved: 3, skipped: 0 });
  });
});

it('does not list a folder again because mail was deleted', async () => {
  const { server, rig } = await setUp(5);
  server.expunge(2);
  server.deliver(numberedMail('mail', 1, 6));
  await rig.importer.refresh();
  expect(server.commands.filter((it) => it.includes('SEARCH'))).toEqual(['UID SEARCH UID 6:6']);
});

describe('a UIDNEXT that goes backwards', () => {
  it('hides no mail above it', async () => {
    const { server, rig } = await setUp(50);
    server.deliver(numberedMail('mail', 3, 51));
    server.faults = { uidNext: 10 };
    expect(await rig.importer.refresh()).toMatchObject({ saved: 3, problems: [] });
    expect(bodiesFetched(server)).toEqual([expect.stringContaining(' 51:53 ')]);
  });

  it('after one that was too high hides none below that', async () => {
    const { server, rig } = await setUp(5);
    server.faults = { uidNext: 1000 };
    await rig.importer.refresh();
    server.faults = {};
    for (const first of [6, 7]) {
      server.deliver(numberedMail('mail', 1, first));
      expect((await rig.importer.refresh()).saved).toBe(1);
    }
  });

  it.each([false, true])(
    'keeps the old and the new mail of a UID that is given out again (UIDNEXT left out: %s)',
    async (omitUidNext) => {
      const { server, rig } = await setUp(100);
      server.faults = { omitUidNext };
      server.restore(41);
      if (omitUidNext) await rig.importer.refresh();
      server.deliver(numberedMail('mail', 30, 101));
      expect(await rig.importer.refresh()).toMatchObject({ saved: 30, problems: [] });
      expect(bodiesFetched(server).join()).not.toMatch(/[ :,]40\b/);
      server.deliver(numberedMail('mail', 40, 131));
      expect((await rig.importer.refresh()).saved).toBe(40);
      expect(await numbers(rig)).toEqual(range(1, 170));

      const { results } = await rig.search.find('"mail 45"', new Date());
      expect(await rig.search.messages([results[0].id])).toMatchObject([{ subject: 'mail 45' }]);
    },
  );

  it('doubles nothing when the mail comes back', async () => {
    const { server, rig } = await setUp(10);
    server.restore(6);
    await rig.importer.refresh();
    server.deliver(numberedMail('mail', 5, 6));
    expect(await rig.importer.refresh()).toMatchObject({ saved: 0, arrived: 0 });
    expect(await numbers(rig)).toEqual(range(1, 10));
  });
});
