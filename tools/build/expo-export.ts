import { execFile } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { APP, CACHE } from './paths';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs `expo export` without the network. Its output is shown only when it fails. */
export async function expoExport(outputDir: string, args: string[]): Promise<void> {
  // Metro's cache lives in the temporary folder, where other checkouts would share it.
  const metroCache = join(CACHE, 'metro');
  await mkdir(metroCache, { recursive: true });
  await promisify(execFile)(
    process.execPath,
    [join(APP, 'node_modules/expo/bin/cli'), 'export', '--output-dir', outputDir, ...args],
    {
      cwd: APP,
      maxBuffer: MAX_OUTPUT_BYTES,
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        // One bundle, as on a phone: a chunk fetched at its first use would be missing offline.
        EXPO_NO_BUNDLE_SPLITTING: '1',
        EXPO_NO_TELEMETRY: '1',
        TMPDIR: metroCache,
      },
    },
  );
}
