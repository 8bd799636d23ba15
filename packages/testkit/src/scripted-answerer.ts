// The browser preview loads this file too, so it imports nothing from Node.
import { AnswererError, type Answerer, type UnavailableReason } from '@mailsearch/core/ports';

export type Script =
  | { reply: string | ((prompt: string) => string) }
  | { unavailable: UnavailableReason }
  | { error: AnswererError['code'] }
  /** Never replies, and ignores cancellation, as a stuck model does. */
  | { timeout: true };

export interface ScriptedAnswerer extends Answerer {
  script: Script;
  /** Every prompt so far. */
  prompts: string[];
}

export function createScriptedAnswerer(script: Script): ScriptedAnswerer {
  const answerer: ScriptedAnswerer = {
    needsConsent: false,
    scripted: true,
    script,
    prompts: [],
    isAvailable: async () =>
      'unavailable' in answerer.script
        ? { available: false, reason: answerer.script.unavailable }
        : { available: true },
    prepare: async () => undefined,
    warm: async () => undefined,
    async answer(prompt) {
      const current = answerer.script;
      answerer.prompts.push(prompt);
      if ('timeout' in current) return new Promise<string>(() => undefined);
      if (!('reply' in current)) {
        throw new AnswererError('error' in current ? current.error : 'failed');
      }
      return typeof current.reply === 'string' ? current.reply : current.reply(prompt);
    },
  };
  return answerer;
}
