import { buildSite } from '../build/site';
import { runPreview } from './run-preview';

await runPreview(buildSite);
