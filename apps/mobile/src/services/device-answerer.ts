import { AnswererError, type Answerer, type Availability } from '@mailsearch/core';
import { Platform } from 'react-native';
import { findOnDeviceModel, type ModelStatus } from '../../modules/on-device-model';

/** The most that ML Kit's Prompt API allows. */
const MAX_REPLY_TOKENS = 256;

function toAnswererError(error: unknown): AnswererError {
  const code = (error as { code?: string } | null)?.code;
  if (code === 'ERR_OVERFLOW') return new AnswererError('overflow');
  return new AnswererError(code === 'ERR_REFUSED' ? 'refused' : 'failed');
}

export function createDeviceAnswerer(): Answerer {
  const model = findOnDeviceModel();
  /** The module runs one generation at a time, so only the newest request may cancel it. */
  let newest: AbortSignal | undefined;

  /** Also restarts a download that broke off. On Android this is only reached once AI is on. */
  async function readStatus(): Promise<Exclude<ModelStatus, 'downloadable'>> {
    if (!model) return 'notSupported';
    try {
      const status = await model.status();
      if (status !== 'downloadable') return status;
      await model.download?.();
      return 'downloading';
    } catch {
      // ML Kit throws on phones without AICore.
      return 'notSupported';
    }
  }

  return {
    needsConsent: Platform.OS === 'android' && model !== null,
    scripted: false,
    async isAvailable(): Promise<Availability> {
      const status = await readStatus();
      return status === 'available' ? { available: true } : { available: false, reason: status };
    },
    async prepare() {
      await readStatus();
    },
    async answer(prompt, signal) {
      if (!model || signal.aborted) throw new AnswererError('failed');
      newest = signal;
      return new Promise((resolve, reject) => {
        // Neither system promises to stop, so this does not wait for it.
        const cancel = (): void => {
          reject(new AnswererError('failed'));
          if (newest === signal) model.cancel().catch(() => undefined);
        };
        signal.addEventListener('abort', cancel);
        model
          .generate(prompt, MAX_REPLY_TOKENS)
          .then(resolve, (error: unknown) => reject(toAnswererError(error)))
          .finally(() => signal.removeEventListener('abort', cancel));
      });
    },
  };
}
