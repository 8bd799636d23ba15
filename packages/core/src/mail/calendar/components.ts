import type ICAL from 'ical.js';

export type Ical = typeof ICAL;

// ical.js parses into jCal (RFC 7265), which is read as it is: its classes cost more than parsing.
export type Property = [name: string, parameters: { tzid?: unknown }, type: string, ...unknown[]];
export type Component = [name: string, properties: Property[], children: Component[]];

/** A time on the clock of some zone, as the milliseconds at which UTC shows the same. */
export type ClockTime = number;

export interface CalendarTime {
  clock: ClockTime;
  isDay: boolean;
  /** A TZID or `UTC`; null for a day, and for a time that holds wherever the reader is. */
  zone: string | null;
}

export const DAY_MS = 86_400_000;

const USED_NAMES =
  'BEGIN|END|METHOD|UID|SEQUENCE|STATUS|SUMMARY|LOCATION|DESCRIPTION|COMMENT|DTSTART|DTEND|' +
  'DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID|TZID|TZOFFSETFROM|TZOFFSETTO';
/** Parameters are bounded, because the parser rescans the line for each. */
const USED_LINE = new RegExp(`^(?:${USED_NAMES})(?:;[^\\n:]{1,300})?:[^\\n]*`, 'gim');
const TIME = /^(\d{4})-(\d\d)-(\d\d)(?:T(\d\d):(\d\d):(\d\d)?(Z)?)?/;

/** Reads the first calendar of a text. A line that is not understood, or a cut, costs only itself. */
export function parseCalendar(ical: Ical, text: string): Component | null {
  const lines: string[] = [];
  let depth = 0;
  for (const line of text.replace(/\n[ \t]/g, '').match(USED_LINE) ?? []) {
    if (/^BEGIN:/i.test(line)) depth += 1;
    else if (depth === 0) continue;
    else if (/^END:/i.test(line)) depth -= 1;
    else if (!isReadable(ical, line)) continue;
    lines.push(line.trimEnd());
    if (depth === 0) break;
  }
  if (lines.length === 0) return null;
  return ical.parse(lines.join('\n') + '\nEND:'.repeat(depth)) as Component;
}

function isReadable(ical: Ical, line: string): boolean {
  try {
    ical.parse.property(line.trimEnd());
    return true;
  } catch {
    return false;
  }
}

export function childrenOf([, , children]: Component, name: string): Component[] {
  return children.filter((child) => child[0] === name);
}

export function firstValue([, properties]: Component, name: string): unknown {
  return properties.find((property) => property[0] === name)?.[3];
}

export function textOf(component: Component, name: string): string {
  return asText(firstValue(component, name)).trim();
}

/** A line may declare any type for its value. */
function asText(value: unknown): string {
  if (Array.isArray(value)) return asText(value[0]);
  return typeof value === 'string' || typeof value === 'number' ? `${value}` : '';
}

/** Every time in the properties of this name. A period gives its start. */
export function readTimes([, properties]: Component, name: string): CalendarTime[] {
  return properties
    .filter((property) => property[0] === name)
    .flatMap(([, { tzid }, , ...values]) => values.flatMap((it) => readTime(it, tzid) ?? []));
}

export function readTime(value: unknown, tzid?: unknown): CalendarTime | null {
  const [, year, month, day, hour, minute = 0, second = 0, utc] = TIME.exec(asText(value)) ?? [];
  const clock = Date.UTC(+year!, +month! - 1, +day!, +(hour ?? 0), +minute, +second);
  const date = new Date(clock);
  // Outlook starts its zones in 1601, and a year under 9000 leaves room for any series.
  if (date.getUTCDate() !== +day! || +year! < 1000 || +year! > 9000) return null;
  if (!hour) return { clock, isDay: true, zone: null };
  return { clock, isDay: false, zone: utc ? 'UTC' : asText(tzid) || null };
}
