import type { Secrets } from '@mailsearch/core/ports';
import assert from 'node:assert/strict';
import type { Contract } from './contract';

export const SECRETS_CONTRACT: Contract<Secrets> = [
  [
    'gives back the last value of each key, unchanged',
    async (secrets) => {
      await secrets.set('secret.a-1', 'old');
      await secrets.set('secret.a-1', ' "パス" \\ 🔑 ');
      await secrets.set('secret.b_2', 'other');
      assert.equal(await secrets.get('secret.a-1'), ' "パス" \\ 🔑 ');
      assert.equal(await secrets.get('secret.b_2'), 'other');
    },
  ],
  [
    'clears every item',
    async (secrets) => {
      await secrets.set('secret.d', 'value');
      await secrets.clear();
      assert.equal(await secrets.get('secret.d'), null);
    },
  ],
  [
    'gives null for a removed key, and lets it be removed twice',
    async (secrets) => {
      await secrets.set('secret.c', 'value');
      await secrets.remove('secret.c');
      await secrets.remove('secret.c');
      assert.equal(await secrets.get('secret.c'), null);
    },
  ],
];
