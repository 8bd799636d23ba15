import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { LOOPBACK } from './loopback';

// Debian keeps the server in /usr/sbin, which only root has on its path.
const PATH = `${process.env.PATH}:/usr/sbin`;
const POLL_MS = 20;

/** Such as `2.4.1 (7d8c0e5759)`. */
export function dovecotVersion(): string {
  return execFileSync('dovecot', ['--version'], { env: { PATH }, encoding: 'utf8' }).trim();
}

async function isListening(port: number): Promise<boolean> {
  const socket = net.connect(port, LOOPBACK);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/** Resolves, once the server listens, to the function that ends it with all its sessions. */
export async function runDovecot(configFile: string, port: number): Promise<() => Promise<void>> {
  const server = spawn('dovecot', ['-F', '-c', configFile], {
    env: { PATH, TZ: 'UTC' },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let complaints = '';
  server.stderr.on('data', (data) => (complaints += data));
  await once(server, 'spawn');

  const exited = once(server, 'exit');
  function terminate(): void {
    // Sessions would outlive the server. The command fails when there are none.
    spawnSync('doveadm', ['-c', configFile, 'kick', '*']);
    server.kill();
  }

  process.once('exit', terminate);
  while (!(await isListening(port))) {
    if (server.exitCode !== null) throw new Error(`Dovecot did not start: ${complaints}`);
    await sleep(POLL_MS);
  }

  return async () => {
    process.off('exit', terminate);
    terminate();
    await exited;
  };
}
