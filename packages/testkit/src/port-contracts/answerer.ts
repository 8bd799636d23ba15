import { AnswererError, type Answerer } from '@mailsearch/core/ports';
import assert from 'node:assert/strict';
import type { Script } from '../scripted-answerer';
import { assertSame, type Contract } from './contract';

const ask = (answerer: Answerer): Promise<string> =>
  answerer.answer('駐車場は?', new AbortController().signal);

/** The subject gives an answerer whose model behaves as scripted. */
export const ANSWERER_CONTRACT: Contract<(script: Script) => Answerer> = [
  [
    "passes the prompt on, and gives the model's reply",
    async (create) => {
      const answerer = create({ reply: (prompt) => `You asked: ${prompt}` });
      assertSame(await answerer.isAvailable(), { available: true });
      await answerer.warm();
      assert.equal(await ask(answerer), 'You asked: 駐車場は?');
    },
  ],
  [
    'says why the model is unavailable',
    async (create) => {
      for (const reason of ['notSupported', 'unreachable', 'turnedOff', 'downloading'] as const) {
        const answerer = create({ unavailable: reason });
        await answerer.prepare();
        assertSame(await answerer.isAvailable(), { available: false, reason });
        await assert.rejects(ask(answerer), AnswererError);
      }
    },
  ],
  [
    'tells an overflow, a busy model, a refusal and a failure apart',
    async (create) => {
      for (const code of ['overflow', 'busy', 'refused', 'failed'] as const) {
        await assert.rejects(ask(create({ error: code })), { name: 'AnswererError', code });
      }
    },
  ],
];
