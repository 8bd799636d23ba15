import { join } from 'node:path';
import { ROOT } from './paths';
import { buildPhoneBundles } from './phone-bundles';
import { packPreview } from './preview-package';

const DIST = join(ROOT, 'dist');

console.log('Building the iOS and Android bundles.');
await buildPhoneBundles(join(DIST, 'phone'));
console.log(`preview: ${await packPreview(DIST)}`);
