import type { Language } from '../model';

export interface SampleMail {
  /** Replaces any earlier sample mail with 12 messages dated from today. */
  load(language: Language): Promise<void>;
  remove(): Promise<void>;
}
