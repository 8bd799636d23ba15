import { startDovecot } from '@mailsearch/testkit/dovecot';
import { numberedMail } from '@mailsearch/testkit/import-rig';
import { listenOnLoopback } from '@mailsearch/testkit/loopback';
import { openNodeDatabase } from '@mailsearch/testkit/node-database';
import { mkdtempSync, rmSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { startDriver } from './start-driver';

const MESSAGES = 4000;
/** Of one connection. The whole mailbox is about 2 MB on the wire. */
const KILL_AFTER_BYTES = [15_000, 220_000, 310_000, 270_000, 350_000];

it('resumes whole after being killed mid-import again and again', async () => {
  const dovecot = await startDovecot({ protocolLog: false });
  onTestFinished(dovecot.stop);
  dovecot.deliver(numberedMail('mail', MESSAGES));
  const folder = mkdtempSync(join(tmpdir(), 'killed-import-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'mail.db');

  let driver, bytesLeft;
  const { host, userName: user, password } = dovecot.account;
  const relay = await listenOnLoopback((client) => {
    const server = connect(dovecot.account.port, host).on('error', () => undefined);
    client.on('close', () => server.destroy()).pipe(server);
    server.on('data', (bytes) => {
      if (bytesLeft > 0) client.write(bytes);
      if ((bytesLeft -= bytes.length) <= 0) driver.process.kill('SIGKILL');
    });
  }, {});
  onTestFinished(relay.stop);

  function runImport(killAfterBytes) {
    bytesLeft = killAfterBytes;
    driver = startDriver(['--db', file]);
    const { caFile } = dovecot;
    return driver.send({
      import: { host, port: relay.port, user, password, folders: ['INBOX'], caFile },
    });
  }
  async function query(sql) {
    const database = openNodeDatabase(file);
    return database.query(sql).finally(database.close);
  }

  for (const bytes of KILL_AFTER_BYTES) await expect(runImport(bytes)).rejects.toThrow('ended');
  const [{ kept }] = await query('SELECT count(*) AS kept FROM place JOIN mail USING (serial)');
  expect(kept).toBeGreaterThan(0);
  expect(kept).toBeLessThan(MESSAGES);

  expect(await runImport(Infinity)).toEqual({
    saved: MESSAGES - kept,
    total: MESSAGES,
    status: 'idle',
    error: null,
  });
  await driver.end();
  expect(
    await query(`SELECT
      (SELECT count(DISTINCT subject) FROM place JOIN mail USING (serial) WHERE subject = 'mail ' || uid) AS stored,
      (SELECT count(*) FROM term_index ('subject: mail')) AS searchable,
      (SELECT count(*) FROM pending_uid) AS pending,
      (SELECT * FROM pragma_integrity_check) AS integrity`),
  ).toEqual([{ stored: MESSAGES, searchable: MESSAGES, pending: 0, integrity: 'ok' }]);
});
