import { existsSync, statSync } from 'node:fs';
import { cp, mkdir, readdir, rename, rm, utimes } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { withLock } from '../launcher/lock.mjs';
import { expoExport } from './expo-export';
import { APP, CACHE, ROOT } from './paths';
import { sourceDigest } from './source-digest';

const SITES = join(CACHE, 'sites');
const SQLITE = 'tools/node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm';
const WORKER = 'tools/preview/database-worker.js';
const SOURCES = ['apps/mobile', 'packages', 'tools/build', WORKER, 'pnpm-lock.yaml'];
/** An older build may still be served by a preview that was started earlier. */
const KEEP_MS = 24 * 60 * 60 * 1000;

async function exportSite(site: string): Promise<void> {
  const draft = join(SITES, 'draft');
  await rm(draft, { recursive: true, force: true });
  // Minifying would double the first build's time, for files that only cross loopback.
  await expoExport(draft, ['--platform', 'web', '--no-minify']);
  await mkdir(join(draft, 'sqlite'));
  await cp(join(ROOT, WORKER), join(draft, 'sqlite/database-worker.js'));
  for (const name of ['sqlite3.mjs', 'sqlite3.wasm']) {
    await cp(join(ROOT, SQLITE, name), join(draft, 'sqlite', name));
  }
  createRequire(import.meta.url)(join(APP, 'notices.plugin.js')).writeNotices(draft);
  await rename(draft, site);
}

async function removeOldSites(): Promise<void> {
  for (const name of await readdir(SITES)) {
    const site = join(SITES, name);
    if (Date.now() - statSync(site).mtimeMs > KEEP_MS) await rm(site, { recursive: true });
  }
}

/** Builds the preview's static files, unless the sources are unchanged, and returns the folder. */
export function buildSite(): Promise<string> {
  return withLock(join(CACHE, 'site.lock'), async () => {
    const site = join(SITES, sourceDigest(SOURCES));
    if (!existsSync(site)) {
      console.error('Building the preview. The first time takes about a minute.');
      await exportSite(site);
    }
    await utimes(site, new Date(), new Date());
    await removeOldSites();
    return site;
  });
}
