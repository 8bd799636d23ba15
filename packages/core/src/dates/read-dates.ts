import { ENGLISH_RELATIVE } from './forms/english-relative';
import { recognise, type Family } from './forms/form';
import { JAPANESE } from './forms/japanese';
import { MONTH_NAMES } from './forms/month-names';
import { NUMERIC } from './forms/numeric';
import { addBareDays } from './passes/bare-days';
import { isDoubtful } from './passes/doubts';
import { isHabitOrName } from './passes/habits';
import { isLookAlike } from './passes/look-alikes';
import { applyNextOrLast } from './passes/next-or-last';
import { mergeSpans } from './passes/spans';
import { isSupported } from './passes/support';
import { mergeWeekdays } from './passes/weekdays';
import type { Reading, Source } from './reading';

/** The forms of a single day, which bodies and questions share. */
export const DAY_FORMS: Family[] = [NUMERIC, MONTH_NAMES, ENGLISH_RELATIVE, JAPANESE];

/** Recognises the forms, merges what belongs together and drops what is no date. In order. */
export function readDates(families: Family[], source: Source): Reading[] {
  const found = recognise(families, source).filter((reading) => !isLookAlike(reading, source));
  if (found.length === 0) return found;
  for (const reading of found) {
    applyNextOrLast(reading, source);
    if (reading.weak || isDoubtful(reading, source)) reading.weak = !isSupported(reading, source);
  }
  return mergeSpans(addBareDays(mergeWeekdays(found, source), source), source).filter(
    (reading) => !reading.weak && !isHabitOrName(reading, source),
  );
}
