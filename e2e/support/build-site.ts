import { buildSite } from '@mailsearch/tools/build/site';

/** Builds once, for all workers. PREVIEW_SITE names an earlier build to use instead. */
export default async function globalSetup() {
  process.env.PREVIEW_SITE ??= await buildSite();
}
