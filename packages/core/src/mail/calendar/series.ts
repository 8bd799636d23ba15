import { MAX_STARTS } from '../limits';
import { DAY_MS, textOf, readTimes, type CalendarTime, type Component } from './components';
import { ruleOf, type Repeat, type Rule } from './repetition';
import type { MomentOf } from './zones';

/** One time of an event, with its zone worked out. */
export interface EventTime {
  kind: 'moment' | 'local' | 'day';
  /** Of a local time or a day, the milliseconds at which UTC shows the same. */
  ms: number;
}

export interface Series {
  /** In order. */
  starts: EventTime[];
  rule: Rule | null;
  /** The last of `starts` is the last of the series. */
  isWhole: boolean;
}

/** An update to an old series repeats its first day, but is about the times from now on. */
const KEPT_BEFORE_MS = 31 * DAY_MS;
const KEPT_AFTER_MS = 2 * 366 * DAY_MS;

export function placeTime(time: CalendarTime, momentOf: MomentOf): EventTime {
  const moment = momentOf(time);
  if (moment !== null) return { kind: 'moment', ms: moment };
  return { kind: time.isDay ? 'day' : 'local', ms: time.clock };
}

export function isCancelled(event: Component): boolean {
  return textOf(event, 'status').toUpperCase() === 'CANCELLED';
}

/** The starts of an event around `mailTime`. Each of `edits` moves or cancels one of them. */
export function expandSeries(
  event: Component,
  edits: Component[],
  mailTime: number,
  { repeat, momentOf }: { repeat: Repeat; momentOf: MomentOf },
): Series {
  const [first] = readTimes(event, 'dtstart');
  if (!first) return { starts: [], rule: null, isWhole: true };
  // A time without a zone among zoned ones is on the event's clock.
  const place = (time: CalendarTime): EventTime =>
    placeTime({ ...time, zone: time.isDay ? null : (time.zone ?? first.zone) }, momentOf);
  const from = mailTime - KEPT_BEFORE_MS;
  const to = Math.max(mailTime, first.clock) + KEPT_AFTER_MS;
  const listed = (components: Component[], name: string): CalendarTime[] =>
    components
      .flatMap((it) => readTimes(it, name))
      .filter(({ clock }) => clock >= from - DAY_MS && clock <= to + DAY_MS)
      .slice(0, MAX_STARTS);

  const rule = ruleOf(event);
  const times = first.clock >= from ? [first] : [];
  let isWhole = true;
  if (rule) {
    const until = rule.until && place(rule.until);
    const hasEnded = (time: CalendarTime): boolean => {
      if (!until || time.clock < until.ms - DAY_MS) return false;
      return until.kind === 'day' ? time.clock >= until.ms + DAY_MS : place(time).ms > until.ms;
    };
    let metUntil = false;
    const ranOut = repeat(rule, first.clock, (clock) => {
      const time = { ...first, clock };
      metUntil = hasEnded(time);
      if (metUntil || clock > to || times.length >= MAX_STARTS) return false;
      if (clock >= from && clock !== first.clock) times.push(time);
      return true;
    });
    isWhole = ranOut || metUntil;
  }
  times.push(...listed([event], 'rdate'));
  if (times.length === 0) times.push(first);

  const dropped = [...listed([event], 'exdate'), ...listed(edits, 'recurrence-id')];
  const keyOf = ({ kind, ms }: EventTime): string => `${kind}${ms}`;
  const droppedKeys = new Set(dropped.map((time) => keyOf(place(time))));
  const isDayDropped = ({ clock }: CalendarTime): boolean =>
    droppedKeys.has(keyOf({ kind: 'day', ms: Math.floor(clock / DAY_MS) * DAY_MS }));
  // Outlook names an all-day occurrence by its midnight.
  if (first.isDay)
    for (const { clock } of dropped) droppedKeys.add(keyOf({ kind: 'day', ms: clock }));

  const kept = times
    .filter((time) => !isDayDropped(time))
    .map(place)
    .filter((time) => !droppedKeys.has(keyOf(time)));
  const moved = listed(
    edits.filter((edit) => !isCancelled(edit)),
    'dtstart',
  ).map(place);
  const distinct = new Map([...kept, ...moved].map((time) => [keyOf(time), time]));
  const starts = [...distinct.values()].sort((a, b) => a.ms - b.ms).slice(0, MAX_STARTS);
  return { starts, rule, isWhole };
}
