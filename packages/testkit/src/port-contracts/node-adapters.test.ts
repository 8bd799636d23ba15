import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished, test } from 'vitest';
import { testCertificates } from '../certificates';
import { createMemorySecrets } from '../memory-secrets';
import { openNodeDatabase } from '../node-database';
import { createNodeSocketOpener } from '../node-socket';
import { createScriptedAnswerer } from '../scripted-answerer';
import { ANSWERER_CONTRACT } from './answerer';
import { DATABASE_CONTRACT } from './database';
import { FETCH_CONTRACT } from './fetch';
import { SECRETS_CONTRACT } from './secrets';
import { SOCKET_CONTRACT } from './socket';

test.each(DATABASE_CONTRACT)('the database %s', (_, check) => {
  const folder = mkdtempSync(join(tmpdir(), 'database-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return check(async () => openNodeDatabase(join(folder, 'mail.db')));
});

test.each(SOCKET_CONTRACT)('the socket %s', async (_, check) =>
  check(createNodeSocketOpener(await testCertificates())),
);

test.each(SECRETS_CONTRACT)('the secret store %s', (_, check) => check(createMemorySecrets()));

test.each(FETCH_CONTRACT)('fetch %s', (_, check) => check(fetch));

test.each(ANSWERER_CONTRACT)('the answerer %s', (_, check) => check(createScriptedAnswerer));
