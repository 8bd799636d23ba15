// Runs tools/NAME/main.ts on a clone that may have nothing but Node and npm:
//   node tools/launch.mjs NAME [--jitless] [arguments]
// Standard input and output belong to the tool, so everything here prints to standard error.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { bundleTool } from './launcher/bundle.mjs';
import { ensureInstalled } from './launcher/install.mjs';

const JITLESS = '--jitless';
const PARENT_CHECK_MS = 50;
/** These never open a database in Node, so they need not wait for better-sqlite3 to compile. */
const WITHOUT_SQLITE = ['preview', 'build'];

/** SIGKILL cannot be passed on, so a tool ends itself once its starter is gone. */
function endWithParent() {
  const parent = process.ppid;
  setInterval(() => {
    if (process.ppid !== parent) process.kill(process.pid, 'SIGKILL');
  }, PARENT_CHECK_MS).unref();
}

/** V8 only takes the flag at start-up, which needs a second process. */
function relaunchJitless(args) {
  const child = spawn(process.execPath, [JITLESS, fileURLToPath(import.meta.url), ...args], {
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  child.on('exit', (code) => process.exit(code ?? 1));
}

const [name, ...given] = process.argv.slice(2);
const args = given.filter((argument) => argument !== JITLESS);
const entry = fileURLToPath(new URL(`${name}/main.ts`, import.meta.url));
if (!existsSync(entry)) {
  console.error('Usage: node tools/launch.mjs NAME [arguments], where tools/NAME/main.ts exists');
  process.exit(2);
}

if (process.env.npm_lifecycle_event || process.execArgv.includes(JITLESS)) endWithParent();
await ensureInstalled({ withSqlite: !WITHOUT_SQLITE.includes(name) });

if (given.includes(JITLESS)) {
  relaunchJitless([name, ...args]);
} else {
  const bundle = await bundleTool(name, entry);
  process.argv = [process.execPath, bundle, ...args];
  process.setSourceMapsEnabled(true);
  await import(pathToFileURL(bundle).href);
}
