import { join } from 'node:path';
import { ROOT } from './paths';
import { buildPhoneBundles } from './phone-bundles';
import { packPreview, writePreview } from './preview-package';

const DIST = join(ROOT, 'dist');
const PREVIEW = join(DIST, 'preview');

await writePreview(PREVIEW);
if (!process.argv.includes('--preview')) {
  console.log(`preview: ${await packPreview(PREVIEW, DIST)}`);
  console.log('Building the iOS and Android bundles.');
  await buildPhoneBundles(join(DIST, 'phone'));
}
