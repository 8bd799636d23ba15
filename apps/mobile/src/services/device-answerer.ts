import {
  AnswererError,
  type Answerer,
  type Availability,
  type UnavailableReason,
} from '@mailsearch/core';
import { Platform } from 'react-native';
import { findOnDeviceModel } from '../../modules/on-device-model';

/** The most that ML Kit's Prompt API allows. */
const MAX_REPLY_TOKENS = 256;

const CODES: Record<string, AnswererError['code']> = {
  ERR_OVERFLOW: 'overflow',
  ERR_BUSY: 'busy',
  ERR_REFUSED: 'refused',
};

function toAnswererError(error: unknown): AnswererError {
  return new AnswererError(CODES[(error as { code?: string } | null)?.code ?? ''] ?? 'failed');
}

export function createDeviceAnswerer(): Answerer {
  const model = findOnDeviceModel();
  /** The module runs one generation at a time, so only the newest request may cancel it. */
  let newest: AbortSignal | undefined;

  /** Also restarts a download that broke off. On Android this is only reached once AI is on. */
  async function readStatus(): Promise<'available' | UnavailableReason> {
    if (!model) return 'notSupported';
    try {
      const status = await model.status();
      if (status !== 'downloadable') return status;
      await model.download?.();
      return 'downloading';
    } catch {
      // ML Kit throws on phones without AICore, and this version of it on Gemini Nano v4 too.
      return 'unreachable';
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
    async warm() {
      await model?.warm();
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
