import dayjs, { type Dayjs } from 'dayjs';
import { HAN, HIRAGANA, KATAKANA } from '../../text/scripts';
import { DAY_MS } from './components';
import type { Rule } from './repetition';
import type { EventTime, Series } from './series';

/** The words around an invitation's own, in the language of its mail. */
export interface Phrasebook {
  cancelled: string;
  when: string;
  where: string;
  day(date: Dayjs): string;
  beforeTime: string;
  repeats(rule: Rule, lastDay: string | null): string;
}

const ENGLISH_UNITS = { DAILY: 'day', WEEKLY: 'week', MONTHLY: 'month', YEARLY: 'year' };
const ENGLISH: Phrasebook = {
  cancelled: 'Cancelled',
  when: 'When',
  where: 'Where',
  day: (date) => date.locale('en').format('ddd D MMM YYYY'),
  beforeTime: ', ',
  repeats({ frequency, interval }, lastDay) {
    const unit = ENGLISH_UNITS[frequency];
    const every = interval > 1 ? `${interval} ${unit}s` : unit;
    return `, every ${every}${lastDay ? ` until ${lastDay}` : ''}`;
  },
};

const JAPANESE_UNITS = {
  DAILY: ['毎日', '日'],
  WEEKLY: ['毎週', '週間'],
  MONTHLY: ['毎月', 'か月'],
  YEARLY: ['毎年', '年'],
};
const JAPANESE: Phrasebook = {
  cancelled: 'キャンセル',
  when: '日時',
  where: '場所',
  day: (date) => `${date.format('YYYY年M月D日')}(${'日月火水木金土'[date.day()]})`,
  beforeTime: ' ',
  repeats({ frequency, interval }, lastDay) {
    const [each, unit] = JAPANESE_UNITS[frequency];
    return `、${lastDay ? `${lastDay}まで` : ''}${interval > 1 ? `${interval}${unit}ごと` : each}`;
  },
};

const JAPANESE_LETTER = new RegExp(`[${HIRAGANA}${KATAKANA}${HAN}]`);

export function wordingFor(text: string): Phrasebook {
  return JAPANESE_LETTER.test(text) ? JAPANESE : ENGLISH;
}

/** A moment is shown in the device's zone, with its offset, as the text outlives a move abroad. */
export function describeTimes(
  { starts, rule, isWhole }: Series,
  duration: number,
  wording: Phrasebook,
): string {
  const [first] = starts;
  const last = starts[starts.length - 1];
  if (!first || !last) return '';
  const start = onDevice(first);
  let text = wording.day(start);
  if (first.kind === 'day') {
    const lastDay = onDevice({ ...first, ms: first.ms + duration - DAY_MS });
    if (duration > DAY_MS) text += ` – ${wording.day(lastDay)}`;
  } else {
    const end = onDevice({ ...first, ms: first.ms + duration });
    const endDay = duration >= DAY_MS ? ` – ${wording.day(end)}${wording.beforeTime}` : '–';
    text += wording.beforeTime + start.format('HH:mm');
    if (duration > 0) text += endDay + end.format('HH:mm');
    if (first.kind === 'moment')
      text += ` (UTC${start.format('Z').replace(/^\+00:00$|:00$|\b0(?=\d:)/g, '')})`;
  }
  if (!rule || (isWhole && first === last)) return text;
  return text + wording.repeats(rule, isWhole ? wording.day(onDevice(last)) : null);
}

function onDevice({ kind, ms }: EventTime): Dayjs {
  return dayjs(kind === 'moment' ? ms : new Date(ms).toISOString().slice(0, -1));
}
