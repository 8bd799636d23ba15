const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

/** RFC 5322's names, and others that mailers write and that have only one likely meaning. */
// prettier-ignore
const ZONE_HOURS = new Map(Object.entries({
  est: -5, edt: -4, cst: -6, cdt: -5, mst: -7, mdt: -6, pst: -8, pdt: -7,
  ut: 0, utc: 0, gmt: 0, z: 0, bst: 1, cet: 1, cest: 2, eet: 2, eest: 3, jst: 9, kst: 9,
}));

const MAX_LENGTH = 100;

const DAY_FIRST = /(\d{1,2})[ -]+([a-z]{3})[a-z]*[ ,.-]+(\d{2,4})(?![\d:])/;
/** Also C's asctime, which puts the time before the year. */
const MONTH_FIRST = /([a-z]{3})[a-z]*\.? +(\d{1,2})\b.*? (\d{4})\b/;
const YEAR_FIRST = /(\d{4})[/-](\d{1,2})[/-](\d{1,2})/;
const TIME =
  /(\d{1,2}):(\d{1,2})(?::(\d{1,2})(?:\.\d+)?)? *([ap]m\b)? *(?:(?:gmt|utc)? *([+-])(\d{1,2}?):?(\d\d)\b|\(?([a-z]+))?/;

export interface HeaderDate {
  moment: Date;
  /** Minutes east of UTC; null if it names no known zone, and then it is read as UTC. */
  offset: number | null;
}

/** Reads a Date header or INTERNALDATE, which Hermes's `Date` cannot. */
export function parseDateHeader(header: string): HeaderDate | null {
  const text = header.slice(0, MAX_LENGTH).toLowerCase();
  const [year = 0, month = 0, day = 0] = readDay(text);
  if (month < 1 || month > 12) return null;
  const midnight = new Date(Date.UTC(year, month - 1, day));
  const time = readTime(text);
  if (midnight.getUTCDate() !== day || !time) return null;
  const moment = new Date(midnight.getTime() + (time.seconds - (time.offset ?? 0) * 60) * 1000);
  return moment.getUTCFullYear() <= 9999 ? { moment, offset: time.offset } : null;
}

function readDay(text: string): number[] {
  let match = DAY_FIRST.exec(text);
  if (match && monthOf(match[2])) return [yearOf(match[3]), monthOf(match[2]), Number(match[1])];
  match = MONTH_FIRST.exec(text);
  if (match && monthOf(match[1])) return [yearOf(match[3]), monthOf(match[1]), Number(match[2])];
  return YEAR_FIRST.exec(text)?.slice(1).map(Number) ?? [];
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
  const match = TIME.exec(text);
  if (!match) return { seconds: 0, offset: null };
  const [, hour, minute, second = 0, half, sign, zoneHour, zoneMinute, zoneName = ''] = match;
  if (Number(hour) > 23 || Number(minute) > 59 || Number(second) > 60) return null;
  const hours = half ? (Number(hour) % 12) + (half === 'pm' ? 12 : 0) : Number(hour);
  const seconds = (hours * 60 + Number(minute)) * 60 + Number(second);
  if (!sign) {
    const zoneHours = ZONE_HOURS.get(zoneName);
    return { seconds, offset: zoneHours === undefined ? null : zoneHours * 60 };
  }
  const minutes = Number(zoneHour) * 60 + Number(zoneMinute);
  // -0000 says that the zone is not known (RFC 5322, 3.3).
  return { seconds, offset: sign === '+' ? minutes : -minutes || null };
}
