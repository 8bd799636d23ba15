/** Wording that shows something about a date. Each list holds the sources of patterns. */
export interface Sign {
  /** Ends where the date starts. */
  before?: string[];
  /** Starts where the date ends. */
  after?: string[];
  /** The same, tested on the text as written, where a capital letter tells. */
  afterAsWritten?: string[];
  /** Tested on a piece of text, such as the gap between two dates. */
  within?: string[];
  /** The same for plain words, which are found faster than by a pattern. */
  words?: string[];
}

export type SignName =
  // Whether it is a date at all
  /** 1/2 cup, 1/2本 */
  | 'measure'
  /** May 10 people */
  | 'count'
  /** Order no. 10-09-2026 */
  | 'reference'
  /** Page 2/12, rated 4/5 */
  | 'score'
  /** I give it 9/10 */
  | 'rating'
  /** only 3/12, 定価の1/3 */
  | 'share'
  /** 3/4 onion */
  | 'ingredient'
  /** 9/10 dentists */
  | 'counted'
  /** the 3/12 classes */
  | 'owned'
  /** Can we do 3/4? */
  | 'standsAlone'
  /** on Sat, 3/4 at 2pm */
  | 'anyDate'
  /** 3/4 works, 締切:3/4 */
  | 'numericDate'
  /** 1日の予定 */
  | 'askedDay'
  /** Black Friday */
  | 'name'
  /** every Friday */
  | 'habit'
  /** Fridays, 水曜定休 */
  | 'routine'
  /** Hours: */
  | 'openingHours'
  /** Saturday 10:00-16:00 */
  | 'hoursFollow'
  /** Order today!, the leaders of tomorrow */
  | 'slogan'
  /** How are you today? */
  | 'smallTalk'
  // Which day it is
  | 'past'
  | 'future'
  | 'next'
  | 'last'
  /** A question about something that arrives after its month: a bill, a statement. */
  | 'bill'
  /** A question about what was done. */
  | 'asksPast'
  /** A question about what is to come. */
  | 'asksFuture'
  // How two dates are joined
  | 'weekdayJoint'
  | 'listJoint'
  | 'spanJoint'
  /** between October 9 and 11 */
  | 'between'
  /** moved from … to, …に変更 */
  | 'moveNotSpan'
  // Its time of day
  | 'morning'
  | 'evening'
  /** A party or a concert, which is not at seven in the morning. */
  | 'eveningEvent'
  /** A flight or a shift, which may well be at six in the morning. */
  | 'earlyStart'
  /** The start of a line that gives the time of a date on another line. */
  | 'timeLabel'
  /** moved from 2pm to 4pm */
  | 'newTime'
  /** Between the two ends of a range of times. */
  | 'timeRangeJoint'
  // Its role
  /** Any word of change, without which the signs of one are not tried. */
  | 'change'
  /** if it rains, 雨天の場合 */
  | 'condition'
  /** instead of Friday, 変更前: */
  | 'former'
  | 'cancelled'
  /** Moved to a day that another sentence gives. */
  | 'movedAway'
  /** The gap before the day that it moved to, and the wording around the two. */
  | 'moveJoint'
  | 'moveVerb'
  /** A word that makes an arrow between two days a move, and not a journey. */
  | 'announcesChange'
  /** Pay by Friday, 期限: */
  | 'deadline'
  /** I can't make Friday */
  | 'declined'
  /** Order placed on, ご注文日 */
  | 'done'
  /** Billing period: */
  | 'accountedPeriod'
  /** A subject that calls off all that its mail describes. */
  | 'cancelsAll'
  /** Date:, チェックイン */
  | 'bookingField'
  /** A day that a cancellation leaves standing: refund by, 振替日 */
  | 'stands'
  // A question's range
  | 'since'
  | 'until'
  | 'restOf'
  | 'weekOf'
  | 'weekendOf'
  /** The words of a range that already give both its ends. */
  | 'closedRange'
  /** Words beside a range that say nothing about the mail. */
  | 'rangeFiller';

export type Signs = Partial<Record<SignName, Sign>>;
