/* global self */
// The preview's SQLite, kept in the browser's private file system.
// The other end is apps/mobile/src/services/database.web.ts.
import loadSqlite from './sqlite3.mjs';

const POOL = 'mail-search';
/** A page that is being reloaded takes a moment to let go of its files. */
const ATTEMPTS = 75;
const RETRY_MS = 20;

const FILE = '/mail.db';

let pool;
let database;

const pause = () => new Promise((resolve) => setTimeout(resolve, RETRY_MS));

/** Once granted, the lock is held until this worker ends. */
function takeTabLock() {
  return new Promise((resolve) => {
    navigator.locks.request(POOL, { ifAvailable: true }, (lock) => {
      resolve(lock !== null);
      return lock && new Promise(() => {});
    });
  });
}

/** SQLite deletes its whole pool when one file is busy at start-up, so each is tried first. */
async function filesAreFree(folder) {
  for await (const entry of folder.values()) {
    if (entry.kind === 'directory') {
      if (!(await filesAreFree(entry))) return false;
    } else {
      const handle = await entry.createSyncAccessHandle().catch(() => null);
      if (!handle) return false;
      handle.close();
    }
  }
  return true;
}

async function waitUntil(isReady) {
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    if (await isReady()) return;
    await pause();
  }
  throw Object.assign(new Error('Another tab has the database'), { name: 'DatabaseInUseError' });
}

async function takeFiles() {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(POOL, { create: true });
  await waitUntil(takeTabLock);
  await waitUntil(() => filesAreFree(folder));
}

function connect() {
  database = new pool.OpfsSAHPoolDb(FILE);
  // Without shared memory, the write-ahead log needs this.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
}

async function open() {
  // Otherwise it warns about its other storage back end, which is not used.
  self.sqlite3ApiConfig = { warn: () => {} };
  const [sqlite] = await Promise.all([loadSqlite(), takeFiles()]);
  pool = await sqlite.installOpfsSAHPoolVfs({ directory: POOL });
  connect();
}

// It begins before the page asks, which is also when the page hears of a failure.
const opening = open();
opening.catch(() => {});

const methods = {
  open: () => opening,
  erase() {
    database.close();
    for (const name of pool.getFileNames()) pool.unlink(name);
    connect();
  },
  query: ({ sql, params }) => database.selectObjects(sql, params),
  exec: ({ sql }) => void database.exec(sql),
  close: () => database.close(),
};

self.onmessage = async ({ data: request }) => {
  try {
    const reply = methods[request.method](request);
    // Only `open` is asynchronous. The rest must reply at once, to keep replies in order.
    self.postMessage({ rows: reply instanceof Promise ? await reply : reply });
  } catch ({ name, message }) {
    self.postMessage({ error: { name, message } });
  }
};
