import { ARRIVAL_WORDS, MAIL_ITSELF, SCHEDULE_WORDS, WHAT_IS_ON } from './cues';
import type { SearchResult } from '../search-result';
import { meansSomething } from './words';

export interface Intent extends Pick<SearchResult, 'kind' | 'rangeMeans'> {
  /** Normalised, without the words that say when or how. */
  topic: string;
}

export function plainLookup(topic: string): Intent {
  return { kind: 'lookup', rangeMeans: 'mention', topic };
}

/** What a question with a range is after, judged by the rest of its words. */
export function readIntent(rest: string, mayBeArrival: boolean): Intent {
  const withoutArrival = rest.replace(ARRIVAL_WORDS, ' ');
  if (mayBeArrival && withoutArrival !== rest) {
    return { kind: 'lookup', rangeMeans: 'arrival', topic: withoutArrival };
  }
  const withoutSchedule = rest.replace(SCHEDULE_WORDS, ' ');
  if (withoutSchedule !== rest) {
    return { kind: 'schedule', rangeMeans: 'mention', topic: withoutSchedule };
  }
  if (mayBeArrival && MAIL_ITSELF.test(rest)) {
    return { kind: 'lookup', rangeMeans: 'arrival', topic: rest };
  }
  const withoutWhatIsOn = rest.replace(WHAT_IS_ON, ' ');
  return withoutWhatIsOn !== rest && !meansSomething(withoutWhatIsOn)
    ? { kind: 'schedule', rangeMeans: 'mention', topic: '' }
    : plainLookup(rest);
}
