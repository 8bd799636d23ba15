// The entry of the package that `npm run build` makes, which has the built site beside it.
import { fileURLToPath } from 'node:url';
import { runPreview } from './run-preview';

await runPreview(async () => fileURLToPath(new URL('site', import.meta.url)));
