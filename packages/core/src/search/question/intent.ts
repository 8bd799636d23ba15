import dayjs from 'dayjs';
import { addDays, dayOf } from '../../dates/days';
import type { Day, DayRange } from '../../model';
import { stemOf } from '../../text/stem';
import type { SearchResult } from '../search-result';
import { meansSomething } from './words';

// What a question means by its range. The patterns are matched against normalised text.

const SCHEDULE_WORDS =
  /\b(?:plans|planned|sched\w+|agenda|calend[ae]r|diary)\b|予定|よてい|スケジュール|すけじゅーる|日程|用事/g;

/** With a range and nothing else, these ask what is on. */
const WHAT_IS_ON =
  /\b(?:what(?:['’]?s)?|anything|something|happening|going on|coming up|upcoming|plan|appointments?|events?|commitments?|bookings|meetings|busy|free|available|booked|doing|to ?do|due|on)\b|(?:何|なに|なん)(?:か|が|を)?(?:あ[るりっ]|す[るれ]|や[るれ]|入って(?:い?る)?)?|どう(?:なって(?:い?る)?)?|どんな感じ|やること|すること|イベント|行事|[空あ]いて(?:い?[るた]|い?ます)?|空き|暇|ひま|忙しい|いそがしい|都合/g;

/** Beside a word for plans, these ask for the list and name no topic. */
const SHOWING =
  /\b(?:check|list|see|view|display|open|pull up|summar\w+|overview|full|whole|entire|every(?:thing)?)\b|確認(?:し(?:たい|て)|する)?|チェック(?:し(?:たい|て))?|一覧|リスト|まとめて?|表示(?:して)?|全部|ぜんぶ|すべて|全て/g;

const ARRIVAL_WORDS =
  /\b(?:came(?: in)?|arrived|received|sent|wrote|(?:e-?)?mailed|(?<!have (?:i|we) )got(?! (?:on|planned|going)))\b|(?<=\b(?:did|has|have)\b.{1,60})\b(?:come(?: in)?|arrive|receive|get|send|write|say|e-?mail)\b|届い(?:た|てい?[たる])|とどいた|届きました|(?<!出)来(?:た|てい?[たる]|ました)|(?<![てで起生飽尽])きた|受信(?:した)?|受け取った|もらった|送(?:られて|って)(?:きた|来た|くれた)|送られた|くれた/g;

/** "Yesterday's mail" is the mail that came yesterday, but "mail about yesterday" is not. */
const MAIL_ITSELF =
  /\b(?:e-?mails?|mails?|messages?|inbox)\b(?! +(?:about|regarding|mention))|\b(?:anything|news|heard?) +from\b|(?:^|[ の])メール/;

const TIME_AHEAD =
  /\b(?:upcoming|coming up|future|ahead|soon)\b|(?<=\bwhat(?:['’]?s| is) +)next\b|(?:次|つぎ|今度)の(?=予定|よてい)|今後|これから|この先|近々|直近|こんご/g;
const DAYS_AHEAD = 30;
/** A year alone is more likely a word of some mail than a wish for a year's plans. */
const MAX_DAYS_OF_BARE_RANGE = 62;

export interface Intent extends Pick<SearchResult, 'kind' | 'rangeMeans' | 'range'> {
  /** Normalised, without the words that say when or how. */
  topic: string;
}

export function plainLookup(topic: string, range: DayRange | null = null): Intent {
  return { kind: 'lookup', rangeMeans: 'mention', range, topic };
}

function schedule(topic: string, range: DayRange): Intent {
  return { kind: 'schedule', rangeMeans: 'mention', range, topic };
}

function withoutPlans(text: string): string {
  return text.replace(SCHEDULE_WORDS, ' ').replace(WHAT_IS_ON, ' ');
}

function hasTopicBesidePlans(text: string): boolean {
  return meansSomething(withoutPlans(text).replace(SHOWING, ' '));
}

/** "Upcoming appointments" names no range, and means the weeks ahead. */
export function readIntentWithoutRange(text: string, today: Day): Intent {
  const rest = text.replace(TIME_AHEAD, ' ');
  const asksWhatIsAhead =
    rest !== text && withoutPlans(rest) !== rest && !hasTopicBesidePlans(rest);
  return asksWhatIsAhead
    ? schedule('', { from: today, to: addDays(today, DAYS_AHEAD) })
    : plainLookup(text);
}

/** "Last week" does, and so do "the past week" and "since Monday", which end today. */
export function liesBehind({ from, to }: DayRange, today: Day): boolean {
  return from < today && to <= today;
}

interface RangeSetting {
  range: DayRange;
  today: Day;
  /** The range follows "about" or "for", so it is the mail's subject even beside "sent". */
  isSubject: boolean;
  /** It names a thing, as in "August statement". */
  isName: boolean;
  ownerWrote: boolean;
  /** Something beside the text narrows the list. */
  isNarrowed: boolean;
}

/** What a question with a range is after, judged by the rest of its words. */
export function readIntent(rest: string, setting: RangeSetting): Intent {
  const { range, today, isName, isSubject, ownerWrote, isNarrowed } = setting;
  const mayBeArrival = range.from <= today && !isSubject;
  const arrival = (topic: string): Intent => ({
    ...plainLookup(topic, range),
    rangeMeans: 'arrival',
  });

  const withoutArrival = rest.replace(ARRIVAL_WORDS, ' ');
  if (isName && meansSomething(withoutPlans(withoutArrival)))
    return plainLookup(withoutArrival, range);
  if (mayBeArrival && (ownerWrote || withoutArrival !== rest)) return arrival(withoutArrival);
  const isGeneral = !meansSomething(withoutPlans(rest));
  const withoutSchedule = rest.replace(SCHEDULE_WORDS, ' ');
  if (withoutSchedule !== rest)
    return schedule(hasTopicBesidePlans(rest) ? withoutSchedule : '', range);
  if (MAIL_ITSELF.test(rest)) return mayBeArrival ? arrival(rest) : plainLookup(rest, range);
  const isComing =
    !liesBehind(range, today) &&
    range.to <= addDays(range.from, MAX_DAYS_OF_BARE_RANGE) &&
    !isNarrowed;
  const asksWhatIsOn = withoutPlans(rest) !== rest || (isComing && !isSubject);
  return isGeneral && asksWhatIsOn ? schedule('', range) : plainLookup(rest, range);
}

/** The names of a whole month or year, which mail gives without a day: "January bill", "1月分". */
export function periodTerms({ from, to }: DayRange): string[] {
  const first = dayjs(from).locale('en');
  const isWhole = (unit: 'month' | 'year'): boolean =>
    from === dayOf(first.startOf(unit).toDate()) && to === dayOf(first.endOf(unit).toDate());
  if (isWhole('month')) return [stemOf(first.format('MMMM').toLowerCase()), first.format('M月')];
  return isWhole('year') ? [first.format('YYYY')] : [];
}
