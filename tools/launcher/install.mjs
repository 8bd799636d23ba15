import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { withLock } from './lock.mjs';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const MODULES = join(ROOT, 'node_modules');
const LOCKFILE = join(ROOT, 'pnpm-lock.yaml');
/** pnpm's record of what it installed, written last. */
const INSTALLED_LOCKFILE = join(MODULES, '.pnpm/lock.yaml');
const NPM_MARKER = join(MODULES, '.package-lock.json');
const SQLITE_ADDON = join(
  ROOT,
  'packages/testkit/node_modules/better-sqlite3/build/Release/better_sqlite3.node',
);

function matchesLockfile() {
  if (existsSync(NPM_MARKER) || !existsSync(INSTALLED_LOCKFILE)) return false;
  // After `pnpm add` the two differ in detail, but the record is the newer one.
  return (
    statSync(INSTALLED_LOCKFILE).mtimeMs >= statSync(LOCKFILE).mtimeMs ||
    readFileSync(INSTALLED_LOCKFILE).equals(readFileSync(LOCKFILE))
  );
}

async function pnpm(...args) {
  const { packageManager } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
  const child = spawn(
    'npm',
    ['exec', '--yes', `--package=${packageManager}`, '--', 'pnpm', ...args],
    {
      cwd: ROOT,
      stdio: ['ignore', process.stderr, process.stderr],
      // CI keeps pnpm from asking questions; `npm run -s` would otherwise hide its errors too.
      // Under `npm install --global`, the inherited setting would apply to this install too.
      env: { ...process.env, CI: 'true', npm_config_loglevel: 'warn', npm_config_global: 'false' },
    },
  );
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`pnpm ${args.join(' ')} failed`);
}

/** Installs the workspace with the pinned pnpm, unless it already matches the lockfile. */
export async function ensureInstalled({ withSqlite }) {
  const lacksSqlite = () => withSqlite && !existsSync(SQLITE_ADDON);
  if (matchesLockfile() && !lacksSqlite()) return;

  await withLock(join(ROOT, '.cache/install.lock'), async () => {
    if (!matchesLockfile()) {
      console.error('Installing dependencies. The first time takes a few minutes.');
      // `npm install` lays the root's packages out in a way that pnpm cannot take over.
      if (existsSync(NPM_MARKER)) rmSync(MODULES, { recursive: true });
      const scripts = withSqlite ? [] : ['--ignore-scripts'];
      await pnpm('install', '--frozen-lockfile', '--prod=false', ...scripts);
    }
    if (lacksSqlite()) {
      console.error('Building better-sqlite3.');
      await pnpm('--filter', '@mailsearch/testkit', 'rebuild', 'better-sqlite3');
    }
  });
}
