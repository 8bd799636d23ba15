// npm runs this in its own clone when the project is installed from a git URL, and then keeps only
// the built preview. It also runs after each install in a checkout, which needs no build.
import { spawnSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { sep } from 'node:path';

const { INIT_CWD = '.', npm_command: command } = process.env;
const isStartedHere = (realpathSync(INIT_CWD) + sep).startsWith(process.cwd() + sep);

if (!isStartedHere || command === 'pack') {
  const build = ['tools/launch.mjs', 'build', '--preview'];
  process.exitCode = spawnSync(process.execPath, build, { stdio: 'inherit' }).status ?? 1;
}
