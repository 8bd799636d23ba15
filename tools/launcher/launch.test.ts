import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';

const LAUNCHER = fileURLToPath(new URL('../launch.mjs', import.meta.url));

test.each([[[]], [['--jitless']]])('killing the launcher ends the tool, with %j', async (flags) => {
  // Its input stays open after the kill, so the end of input cannot be what stops the tool.
  const input = spawn('cat');
  const launcher = spawn(process.execPath, [LAUNCHER, 'driver', '--db', ':memory:', ...flags], {
    stdio: [input.stdout, 'pipe', 'ignore'],
  });
  const replies = createInterface(launcher.stdout);
  input.stdin.write('{"open": "no such message"}\n');
  const [reply] = await once(replies, 'line');
  expect(JSON.parse(reply)).toHaveProperty('error');

  launcher.kill('SIGKILL');
  // The output only closes once every process that holds it has ended.
  await once(replies, 'close');
  input.kill();
});
