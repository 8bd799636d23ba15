import type { Answerer, Availability } from '../ports';
import { readSettings, writeAiEnabled } from '../store/settings';
import type { Store } from '../store/store';

export interface AiStatus {
  enabled: boolean;
  /** Whether the toggle has to say what the model's component may report. */
  needsConsent: boolean;
  /** True where a script stands in for the model. */
  scripted: boolean;
  /** Null before consent, as asking would already start that component. */
  availability: Availability | null;
}

/** The "AI answers" toggle. */
export interface AiSetting {
  status(): Promise<AiStatus>;
  /** Turning it on starts the model's download, without waiting for it. */
  setEnabled(enabled: boolean): Promise<void>;
}

const UNREACHABLE: Availability = { available: false, reason: 'unreachable' };

export function createAiSetting(store: Store, answerer: Answerer): AiSetting {
  const { needsConsent, scripted } = answerer;
  return {
    async status() {
      const enabled = (await readSettings(store)).aiEnabled ?? !needsConsent;
      const availability =
        needsConsent && !enabled ? null : await answerer.isAvailable().catch(() => UNREACHABLE);
      return { enabled, needsConsent, scripted, availability };
    },
    async setEnabled(enabled) {
      await writeAiEnabled(store, enabled);
      // A failed download shows as the model's availability, so there is nothing to add here.
      if (enabled) answerer.prepare().catch(() => undefined);
    },
  };
}
