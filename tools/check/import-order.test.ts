import { ESLint } from 'eslint';
import { expect, test } from 'vitest';
import { ROOT } from '../build/paths';

const eslint = new ESLint({ cwd: ROOT });
const CORE = 'packages/core/src';
const APP = 'apps/mobile/src';

test.each([
  [`${CORE}/model.ts`, './ports', './store/store'],
  [`${CORE}/store/a.ts`, '../insight/a', '../sync/a'],
  [`${CORE}/store/stories/a.ts`, '../mailboxes', '../../mailboxes/a'],
  [`${CORE}/sync/a.ts`, '../store/a', '../mailboxes/a'],
  [`${CORE}/settings/a.ts`, '../ports', '../answer/a'],
  [`${CORE}/sample/a.ts`, '../mailboxes/a', '../archive'],
  [`${CORE}/text/a.ts`, 'porter2', '@mailsearch/testkit/ham'],
  [`${CORE}/search/retrieve/a.ts`, '../question/a', '../rank/a'],
  [`${CORE}/search/present/a.ts`, '../search-result', '../find'],
  [`${CORE}/search/rank/a.ts`, '../../store/a', '../../schedule/a'],
  [`${APP}/features/search/a.ts`, '@/features/refresh/a', '@/features/startup/a'],
  [`${APP}/features/refresh/a.ts`, '@/components/a', '../search/a'],
  [`${APP}/shared/a.ts`, '@mailsearch/core', '@mailsearch/core/internals'],
  ['tools/driver/a.ts', '@mailsearch/core', '@mailsearch/core/internals'],
])('%s may import %s, but not %s', async (filePath, allowed, refused) => {
  const [{ messages }] = await eslint.lintText(`import '${allowed}';\nimport '${refused}';\n`, {
    filePath,
  });
  expect(messages).toMatchObject([{ ruleId: 'no-restricted-imports', line: 2 }]);
});
