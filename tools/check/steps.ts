import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { CACHE, ROOT } from '../build/paths';
import { buildPhoneBundles } from '../build/phone-bundles';
import type { Program } from './programs';

export interface Step {
  name: string;
  needs?: Program[];
  /** Throws on failure. A test runner writes its JSON report to `report`. */
  run(report: string): void | Promise<void>;
}

const TYPED_PACKAGES = ['packages/core', 'packages/testkit', 'tools', 'apps/mobile'];
const DOVECOT_TESTS = '.dovecot.test.ts';
const JAVA_TESTS = '.jdk.test.ts';

/** Runs a program that the package in `folder` has installed. */
function run(folder: string, program: string, args: string[], env?: NodeJS.ProcessEnv): void {
  const cwd = join(ROOT, folder);
  const { status } = spawnSync(join(cwd, 'node_modules/.bin', program), args, {
    cwd,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...env },
  });
  if (status !== 0) throw new Error(`${program} failed`);
}

function vitest(...filters: string[]): Step['run'] {
  const reporters = ['--reporter=default', '--reporter=json'];
  return (report) =>
    run('.', 'vitest', ['run', ...filters, ...reporters, `--outputFile.json=${report}`]);
}

/** Quickest first. */
export const STEPS: Step[] = [
  { name: 'format', run: () => run('.', 'prettier', ['--check', '.']) },
  { name: 'lint', run: () => run('.', 'eslint', ['--max-warnings=0', '.']) },
  { name: 'types', run: () => TYPED_PACKAGES.forEach((path) => run('.', 'tsc', ['-p', path])) },
  { name: 'unit', run: vitest(`--exclude=**/*${DOVECOT_TESTS}`, `--exclude=**/*${JAVA_TESTS}`) },
  { name: 'dovecot', needs: ['dovecot'], run: vitest(DOVECOT_TESTS) },
  { name: 'java', needs: ['javac'], run: vitest(JAVA_TESTS) },
  {
    name: 'phone',
    run: (report) => run('apps/mobile', 'jest', ['--json', '--outputFile', report]),
  },
  { name: 'bundles', run: () => buildPhoneBundles(join(CACHE, 'phone-bundles')) },
  {
    name: 'browser',
    needs: ['chromium', 'dovecot'],
    run: (report) =>
      run('e2e', 'playwright', ['test', '--reporter=list,json'], {
        PLAYWRIGHT_JSON_OUTPUT_FILE: report,
      }),
  },
];
