// Runs the core without screens: one JSON request a line in, one JSON reply a line out.
// Outside scripts rely on the protocol in docs/driver.md.
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { formatPerson, type Message } from '@mailsearch/core';
import { createMemorySecrets } from '@mailsearch/testkit/memory-secrets';
import { openNodeDatabase } from '@mailsearch/testkit/node-database';
import { createNodeSocketOpener } from '@mailsearch/testkit/node-socket';
import { openTestArchive } from '@mailsearch/testkit/open-test-archive';
import { createScriptedAnswerer } from '@mailsearch/testkit/scripted-answerer';
import { ask } from './ask';
import { importMailbox } from './import-mailbox';
import { parseRequest, type Request } from './requests';

/** `npm run` moves to the project's root, and leaves the caller's directory in INIT_CWD. */
function callerPath(path: string): string {
  const { npm_lifecycle_event: script, INIT_CWD: directory = '' } = process.env;
  return resolve(script === 'driver' ? directory : '', path);
}

const { db } = parseArgs({ options: { db: { type: 'string' } } }).values;
if (!db) {
  console.error('Usage: npm run -s driver -- --db FILE [--jitless]');
  process.exit(2);
}

const secrets = createMemorySecrets();
const answerer = createScriptedAnswerer({ unavailable: 'notSupported' });
/** Replaced by each `import` request, which names the authority to trust. */
let openSocket = createNodeSocketOpener();
const archive = await openTestArchive({
  database: openNodeDatabase(db === ':memory:' ? db : callerPath(db)),
  openSocket: (address, listener) => openSocket(address, listener),
  secrets,
  answerer,
  locale: Intl.DateTimeFormat().resolvedOptions().locale,
});

/** The fields that docs/driver.md lists. */
function toReply(message: Message): object {
  const { id, mailboxId, folder, uid, messageIdHeader, subject, receivedAt } = message;
  const { bodyText, truncated, attachmentNames, extractedDates } = message;
  const people = { from: formatPerson(message.from), to: message.to.map(formatPerson) };
  const text = { subject, receivedAt, bodyText, truncated, attachmentNames, extractedDates };
  return { id, mailboxId, folder, uid, messageIdHeader, ...people, ...text };
}

async function handle(request: Request): Promise<object> {
  if ('add' in request)
    return toReply(await archive.addMail(readFileSync(callerPath(request.add))));
  if ('ask' in request) return ask(archive, answerer, request);
  if ('import' in request) {
    const { caFile } = request.import;
    const ca = caFile ? readFileSync(callerPath(caFile), 'utf8') : undefined;
    openSocket = createNodeSocketOpener({ ca });
    return importMailbox(archive, secrets, request.import);
  }
  const [message] = await archive.search.messages([request.open]);
  if (!message) throw new Error(`No message has the id ${request.open}`);
  return toReply(message);
}

async function replyTo(line: string): Promise<object> {
  try {
    return await handle(parseRequest(line));
  } catch (error) {
    return { error: error instanceof Error ? error.message : String(error) };
  }
}

/** Some readers split lines at these, which JSON itself leaves unescaped. */
function toLine(reply: object): string {
  const escape = (character: string): string =>
    `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return `${JSON.stringify(reply).replace(/[\u0085\u2028\u2029]/g, escape)}\n`;
}

for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  if (line.trim() === '') continue;
  if (!process.stdout.write(toLine(await replyTo(line)))) await once(process.stdout, 'drain');
}
await archive.close();
