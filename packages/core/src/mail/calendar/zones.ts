import { MAX_CALENDAR_ZONES } from '../limits';
import {
  childrenOf,
  DAY_MS,
  textOf,
  readTimes,
  type CalendarTime,
  type ClockTime,
  type Component,
} from './components';
import { ruleOf, type Repeat } from './repetition';

/** A time's moment in UTC; null for a day, a floating time, or a zone that nobody knows. */
export type MomentOf = (time: CalendarTime) => number | null;

/** Milliseconds east of UTC at a time on the zone's clock. */
type Offsets = (clock: ClockTime) => number;

/** `ianaNames` translates a Windows name, such as `Tokyo Standard Time`. */
export function readZones(
  calendar: Component,
  repeat: Repeat,
  ianaNames: (windowsName: string) => string[],
): MomentOf {
  const definitions = childrenOf(calendar, 'vtimezone');
  const zones = new Map<string, Offsets | null>([['UTC', () => 0]]);

  function find(name: string): Offsets | null {
    const definition = definitions.find((each) => textOf(each, 'tzid') === name);
    return (
      (definition && definedZone(definition, repeat)) ?? deviceZone(ianaNames(name)[0] ?? name)
    );
  }

  return ({ clock, zone }) => {
    if (zone === null) return null;
    if (!zones.has(zone) && zones.size <= MAX_CALENDAR_ZONES) zones.set(zone, find(zone));
    const offsets = zones.get(zone);
    return offsets ? clock - offsets(clock) : null;
  };
}

interface Change {
  clock: ClockTime;
  offset: number;
}

/** Enough for a zone's whole history, which Thunderbird sends. */
const MAX_OBSERVANCES = 200;

/** Only the years asked for are worked out. ical.js would walk Outlook's rules from 1601. */
function definedZone([, , components]: Component, repeat: Repeat): Offsets | null {
  const observances = components.slice(-MAX_OBSERVANCES).flatMap((component) => {
    const [start] = readTimes(component, 'dtstart');
    const offset = readOffset(textOf(component, 'tzoffsetto'));
    if (!start || offset === null) return [];
    const dates = readTimes(component, 'rdate').slice(-MAX_OBSERVANCES);
    const clocks = [start, ...dates].map(({ clock }) => clock);
    return { start: start.clock, clocks, offset, rule: ruleOf(component) };
  });
  const [earliest] = observances;
  if (!earliest) return null;
  const byYear = new Map<number, Change[]>();

  /** The latest first, down to the one that holds as the year begins. */
  function changesIn(year: number): Change[] {
    const [from, to] = [Date.UTC(year - 1, 0), Date.UTC(year + 1, 0)];
    const changes: Change[] = [];
    for (const { start, clocks, offset, rule } of observances) {
      for (const clock of clocks) if (clock < to) changes.push({ clock, offset });
      if (!rule || start >= to) continue;
      // UNTIL is the rule's last change (RFC 5545, 3.6.5).
      const last = rule.until?.clock ?? to;
      if (last < from) changes.push({ clock: last, offset });
      else {
        const end = Math.min(to, last + DAY_MS);
        repeat(rule, Math.max(start, new Date(start).setUTCFullYear(year - 1)), (clock) => {
          if (clock < end) changes.push({ clock, offset });
          return clock < end;
        });
      }
    }
    changes.sort((a, b) => b.clock - a.clock);
    return changes.slice(
      0,
      changes.findIndex(({ clock }) => clock < Date.UTC(year, 0)) + 1 || undefined,
    );
  }

  return (clock) => {
    const year = new Date(clock).getUTCFullYear();
    const changes = byYear.get(year) ?? changesIn(year);
    byYear.set(year, changes);
    return (changes.find((change) => change.clock <= clock) ?? earliest).offset;
  };
}

function readOffset(text: string): number | null {
  const [, sign, hours, minutes] = /^([+-])(\d\d):(\d\d)/.exec(text) ?? [];
  return sign ? Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) * 60_000 : null;
}

/** A zone that the calendar only names is looked up in the device's own tables. */
function deviceZone(timeZone: string): Offsets | null {
  let format: Intl.DateTimeFormat;
  try {
    const digits = '2-digit';
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: digits,
      day: digits,
      hour: digits,
      minute: digits,
    });
  } catch {
    return null;
  }
  function offsetAt(moment: number): number {
    const minuteStart = Math.floor(moment / 60_000) * 60_000;
    const text = format.format(minuteStart);
    const [month = 1, day, year = 0, hour = 0, minute] = (text.match(/\d+/g) ?? []).map(Number);
    // Midnight may be written 24:00, and a phone's own setting may force a 12-hour clock.
    const hours = /[AP]M/.test(text) ? (hour % 12) + (text.includes('PM') ? 12 : 0) : hour % 24;
    return Date.UTC(year, month - 1, day, hours, minute) - minuteStart;
  }
  if (Number.isNaN(offsetAt(0))) return null;
  return (clock) => offsetAt(clock - offsetAt(clock));
}
