import { BLANK_MAIL } from '../mail/blank-mail';
import { SLICE_MS, type Pace } from '../pacing';
import { findCues } from './cues/find-cues';
import { readInsight } from './read-insight';

/** Each needs a few patterns that those before it did not. */
const ENGLISH = [
  'Meet at 12 Mill Road, Springfield. Your order code is AB1234.',
  'On 3 or 4/5',
  'Due on May 6, 2020 at 3pm for $20.',
  'See you tomorrow, or next Friday.',
  'It was moved from Monday the 4th to Tue 5 May - 7 May, in two weeks.',
];
const JAPANESE = ['案内', '東京都港区芝1-2-3、500円', '5月6日(水)15時から明日に変更します。'];

const SENT_AT = '2020-05-01T12:00:00.000Z';

/** An engine may compile a pattern once more for text that is not all Latin-1. */
const TEXTS = [...ENGLISH, ...ENGLISH.map((text) => `${text} €`), ...JAPANESE];

const STEPS = [
  () => findCues('a'),
  ...TEXTS.map(
    (bodyText) => () => readInsight({ ...BLANK_MAIL, bodyText, receivedAt: SENT_AT }, 'en-US'),
  ),
];
let next = 0;

/**
 * Patterns compile at their first use, which would hold the thread for 100 ms on the first mail.
 * This reads short texts instead, a slice each. Callers share the work, and it is done once.
 */
export async function warmUpInsight(pace: Pace): Promise<void> {
  while (next < STEPS.length) {
    const step = next;
    await pace(SLICE_MS);
    // Another caller may have used this slice.
    if (step === next) STEPS[next++]!();
  }
}
