import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { withLock } from './lock.mjs';

function lockHeldBy(pid) {
  const folder = mkdtempSync(join(tmpdir(), 'lock-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'lock');
  writeFileSync(file, String(pid));
  return file;
}

test('waits while another process holds the lock', async () => {
  const file = lockHeldBy(process.ppid);
  const work = vi.fn(async () => 'done');
  const result = withLock(file, work);
  await sleep(50);
  expect(work).not.toHaveBeenCalled();
  rmSync(file);
  expect(await result).toBe('done');
});

test('takes over from a process that was killed', async () => {
  const { pid } = spawnSync(process.execPath, ['--version']);
  expect(await withLock(lockHeldBy(pid), async () => 'done')).toBe('done');
});
