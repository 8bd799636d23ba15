import { createHash, type Hash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './paths';

/** Installed, generated or only for tests. */
const NOT_SOURCE = /^(\..*|node_modules|dist|ios|android|phone-tests|.*\.test\.tsx?)$/;

function addPath(hash: Hash, path: string): void {
  const file = join(ROOT, path);
  if (!statSync(file).isDirectory()) {
    hash.update(path).update(readFileSync(file));
    return;
  }
  for (const name of readdirSync(file).sort()) {
    if (!NOT_SOURCE.test(name)) addPath(hash, join(path, name));
  }
}

/** Changes whenever a source file under these paths of the repository does. */
export function sourceDigest(paths: string[]): string {
  const hash = createHash('sha256');
  for (const path of paths) addPath(hash, path);
  return hash.digest('hex').slice(0, 16);
}
