import { execFileSync } from 'node:child_process';
import { cp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import workspace from '../../package.json';
import { ROOT } from './paths';
import { buildSite } from './site';

const NAME = 'mail-search-preview';
const MANIFEST = {
  name: NAME,
  version: workspace.version,
  description: 'The browser preview of Mail Search',
  engines: workspace.engines,
  bin: { [NAME]: 'preview.mjs' },
};
/** The CommonJS libraries inside the bundle still `require` Node's own modules. */
const BANNER = `#!/usr/bin/env node
import { createRequire as makeRequire } from 'node:module';
const require = makeRequire(import.meta.url);`;

/** Writes the preview as a program that needs nothing but Node. */
export async function writePreview(folder: string): Promise<void> {
  await rm(folder, { recursive: true, force: true });
  await cp(await buildSite(), join(folder, 'site'), { recursive: true });
  await build({
    entryPoints: [join(ROOT, 'tools/preview/packaged.ts')],
    outfile: join(folder, 'preview.mjs'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    banner: { js: BANNER },
  });
}

/** Packs a written preview as an npm package with no dependencies, and returns the file. */
export async function packPreview(folder: string, outputDir: string): Promise<string> {
  await writeFile(join(folder, 'package.json'), JSON.stringify(MANIFEST, null, 2));
  execFileSync('npm', ['pack', '--silent', '--pack-destination', outputDir], { cwd: folder });
  return join(outputDir, `${NAME}-${MANIFEST.version}.tgz`);
}
