import { matchAt } from '../text/sticky';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

/** RFC 5322's names, and others that mailers write and that have only one likely meaning. */
// prettier-ignore
const ZONE_HOURS = new Map(Object.entries({
  est: -5, edt: -4, cst: -6, cdt: -5, mst: -7, mdt: -6, pst: -8, pdt: -7,
  ut: 0, utc: 0, gmt: 0, z: 0, bst: 1, cet: 1, cest: 2, eet: 2, eest: 3, jst: 9, kst: 9,
}));

const MAX_LENGTH = 100;
const END_OF_TIME = Date.UTC(10_000, 0);

const DAY_FIRST = /(\d{1,2})[ -]+([a-z]{3})[a-z]*[ ,.-]+(\d{2,4})(?![\d:])/;
/** Also C's asctime, which puts the time before the year. */
const MONTH_FIRST = /([a-z]{3})[a-z]*\.? +(\d{1,2})\b.*? (\d{4})\b/;
const YEAR_FIRST = /(\d{4})[/-](\d{1,2})[/-](\d{1,2})/;
const TIME =
  /(\d{1,2}):(\d{1,2})(?::(\d{1,2})(?:\.\d+)?)? *([ap]m\b)? *(?:(?:gmt|utc)? *([+-])(\d{1,2}?):?(\d\d)\b|\(?([a-z]+))?/g;

export interface HeaderDate {
  moment: Date;
  /** Minutes east of UTC; null if it names no known zone, and then it is read as UTC. */
  offset: number | null;
}

/** Reads a Date header or INTERNALDATE, which Hermes's `Date` cannot. */
export function parseDateHeader(header: string): HeaderDate | null {
  const text = header.slice(0, MAX_LENGTH).toLowerCase();
  const day = readDay(text);
  const time = readTime(text);
  if (day === null || !time) return null;
  const moment = day + (time.seconds - (time.offset ?? 0) * 60) * 1000;
  return moment < END_OF_TIME ? { moment: new Date(moment), offset: time.offset } : null;
}

/** Its midnight in UTC. */
function readDay(text: string): number | null {
  let match = DAY_FIRST.exec(text);
  let month = monthOf(match?.[2]);
  if (match && month) return midnightOf(yearOf(match[3]), month, Number(match[1]));
  match = MONTH_FIRST.exec(text);
  month = monthOf(match?.[1]);
  if (match && month) return midnightOf(yearOf(match[3]), month, Number(match[2]));
  match = YEAR_FIRST.exec(text);
  return match && midnightOf(Number(match[1]), Number(match[2]), Number(match[3]));
}

function midnightOf(year: number, month: number, day: number): number | null {
  const midnight = Date.UTC(year, month - 1, day);
  return month >= 1 && month <= 12 && day >= 1 && midnight < Date.UTC(year, month)
    ? midnight
    : null;
}

function monthOf(name = ''): number {
  return MONTHS.indexOf(name) + 1;
}

/** RFC 5322, 4.3: `02` and `102` both mean 2002. */
function yearOf(digits = ''): number {
  const year = Number(digits);
  if (year < 50) return year + 2000;
  return year < 1000 ? year + 1900 : year;
}

/** Seconds from midnight, or null for a time that no clock shows. */
function readTime(text: string): { seconds: number; offset: number | null } | null {
  const match = matchAt(TIME, text, Math.max(text.indexOf(':') - 2, 0));
  if (!match) return { seconds: 0, offset: null };
  const hour = Number(match[1]);
  const minute = Number(match[2]);
  const second = Number(match[3] ?? 0);
  const { 4: half, 5: sign, 6: zoneHour, 7: zoneMinute, 8: zoneName = '' } = match;
  if (hour > 23 || minute > 59 || second > 60) return null;
  const hours = half ? (hour % 12) + (half === 'pm' ? 12 : 0) : hour;
  const seconds = (hours * 60 + minute) * 60 + second;
  if (!sign) {
    const zoneHours = ZONE_HOURS.get(zoneName);
    return { seconds, offset: zoneHours === undefined ? null : zoneHours * 60 };
  }
  const minutes = Number(zoneHour) * 60 + Number(zoneMinute);
  // -0000 says that the zone is not known (RFC 5322, 3.3).
  return { seconds, offset: sign === '+' ? minutes : -minutes || null };
}
