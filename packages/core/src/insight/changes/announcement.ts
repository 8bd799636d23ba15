import { findTimes } from '../../dates/times';
import type { Fact, Span } from '../../model';
import { holdsAt } from '../../text/sticky';
import type { ChangeKind } from '../cues/cue-kinds';
import type { Cue } from '../cues/find-cues';
import { isWithin, sentenceAround } from '../passage';
import type { Reading } from '../reading';
import { isReplyOrForward } from '../senders';

/** A sentence which says that something has changed. */
export interface Announcement extends Span {
  field: Fact['field'];
  kind: ChangeKind;
  /** In plain form. */
  words: string;
  facts: Fact[];
}

const KINDS = new Set(['cancel', 'move', 'correct', 'hint']);
const MOST_CUES = 24;

/** Terms, offers and questions speak of changes that have not happened. */
const SUPPOSED_BEFORE =
  /\b(?:if|unless|whether|should (?:you|we|it|the|there|your)|in (?:case|the event)|(?:may|might|could|can|cannot|can't|must|would)(?: not| also| only| still)? (?:be|have|need|get)|(?:once|when|until) (?:you|it|an?|your)|any|free|subject to|right to|wish|in order to|how to|hope)\b[^;]*$|^\W*(?:need|want|plans|changed? your|has|have|did|is|are)\b[^.]*$(?<!^\W*(?:have|has) (?:to |had to |now |been )?)/;
const DENIED_BEFORE =
  /(?:\b(?:not|no|never|nothing|without|non)|n't)[ -](?:(?:has|have|been|be|being|is|yet|else|to|need) ){0,3}$/;
const SUPPOSED_AFTER =
  /^ (?:polic|fee|charge|terms|cover|insurance|deadline|period|rights?|window|is free|free|until|with(?:in|out| less)|less than|up to|in (?:my|your) mind|(?:my|your) mind|on(?:[.,!]|$)|(?:need|charge|fee|cost|change|way|problem|rush|obligation|extra|further|reason|doubt)\b)/;
const JAPANESE_SUPPOSED =
  /場合|際[はに、]|とき[はに]|時[はに]|雨天(?:時|中止|順延|は|の場)|荒天|可能性|ことが(?:あ|ござ)|かも|希望の|なら[、ば]|あれば|ましたら|でしょうか|ですか|ますか/;
const JAPANESE_DENIED_AFTER =
  /^[はもが]?(?:ありません|ございません|な[いくし]|できません|でき(?:ます|かね)|しません|いたしません|せず|ません|不可|可能|無料|料|規定|ポリシー|方法|待ち|期限|手数料|日(?![:は時程])|口座|額|休日|証明|保育|[・/や]|は|される|の(?:ご連絡は|手続きは|方法))|^て(?:すみ|ごめん|申し訳)/;
/** 変更, 中止 and their kin are nouns, and tell of a change only with such an ending. */
const JAPANESE_ENDING =
  /^(?:[にと](?:な[りっる]|させ|いたし|致し|し)|(?:いた|致)?し(?:ま|た|て|、)|され|させ|を(?:承|受|お受|決|行|いた|させ|お願)|(?:手続き?|処理)?[がをの]?(?:完了|決ま|決定|確定|あり|ござ|生じ|発生)|[後前]|です|だ[よねっそ]|で(?:す|お願)|の(?:お知らせ|ご連絡|ご案内|ため)|とのこと|[。!】]|$|版|内容)/;
/** Where a common word is a cue only in some company. Each looks at the text up to the cue's end. */
const NO_CHANGE =
  /(?:\b(?:password|email|settings|preferences)\b.{0,24}(?:changed|updated)|口座振替|パスワード.{0,8}変更|\b(?:i|he|she|who) (?:is|was|am) (?:off|moved)|\b(?:kids|children|we|they|you|he|she) (?:is|are) off)$/;
const OFF_GOES_ON = /^ (?:to|on|work|school|sick|for|at|the|by|until)\b/;
const NOTHING_ON =
  /^ (?:[a-z]+ )?(?:school|class|lesson|practice|training|session|meeting|rehearsal|game|match|club|collection|service|swimming)/;

const NOW_AS_CHANGE =
  /(?<=(?:\b(?:is|are|will|be)|'s|'re|'ll) )now\b(?! (?:available|open|live|ready|due|on sale|booked|confirmed|paid|been|able|free|in stock|closed|accepting|taking))|now(?: (?:on|at|due on|departs?|leaves?|arriv\w+|starts?|begins?|expected|scheduled)\b|:)|(?<=(?:\d(?:st|nd|rd|th|[ap]m)?|day|\d [a-z]{3,9}) )now\b/y;
const NEW_AS_USUAL =
  /new (?:balance|charges?|statement|bill|invoice|message|order|booking|appointment|year|york|sign|device)/y;
const HINT_REACH = 48;

function isHintOfChange(plain: string, { phrase, start }: Cue): boolean {
  if (phrase === 'now') return holdsAt(NOW_AS_CHANGE, plain, start);
  return phrase !== 'new' || !holdsAt(NEW_AS_USUAL, plain, start);
}

function isAsserted(cue: Cue, field: Fact['field'], before: string, after: string): boolean {
  const { phrase } = cue;
  if (NO_CHANGE.test(before.slice(-40) + phrase)) return false;
  if (phrase >= '\u3000') {
    if (JAPANESE_SUPPOSED.test(before + after) || JAPANESE_DENIED_AFTER.test(after)) return false;
    const isNoun = cue.kind !== 'hint' && !/[ぁ-ん]$/.test(phrase);
    return !after.endsWith('?') && (field === 'subject' || !isNoun || JAPANESE_ENDING.test(after));
  }
  if (SUPPOSED_BEFORE.test(before) || DENIED_BEFORE.test(before) || SUPPOSED_AFTER.test(after))
    return false;
  if (/^(?:is|are) off$/.test(phrase) && OFF_GOES_ON.test(after)) return false;
  if (phrase.startsWith('there')) return NOTHING_ON.test(after);
  if (/^cancel+ation$/.test(phrase)) {
    return field === 'subject' || /^ (?:of|confirm|is confirm|has been|number|notice)/.test(after);
  }
  return !after.endsWith('?');
}

/** What the writer's own words announce. A reply's subject counts for nothing, being another's. */
export function announcementsOf(reading: Reading): Announcement[] {
  const { mail, facts, footers } = reading;
  const found: Announcement[] = [];
  for (const field of ['subject', 'body'] as const) {
    const { text, plain } = reading[field];
    let tried = 0;
    for (const cue of field === 'body' ? reading.ownCues : reading.subject.cues) {
      if (!KINDS.has(cue.kind) || (field === 'subject' && isReplyOrForward(mail))) continue;
      const kind = cue.kind as ChangeKind;
      if (kind === 'hint' && !isHintOfChange(plain, cue)) continue;
      if (++tried > MOST_CUES) break;
      const isNear = (fact: Fact): boolean =>
        fact.field === field &&
        fact.kind !== 'link' &&
        fact.start < cue.end + HINT_REACH &&
        fact.end > cue.start - HINT_REACH;
      const hasFactNear = kind !== 'hint' || facts.some(isNear);
      const near = hasFactNear ? '' : plain.slice(Math.max(0, cue.start - 16), cue.end + 16);
      if (!hasFactNear && !(/\d/.test(near) && findTimes(near).length > 0)) continue;

      const { start, end } = sentenceAround(text, cue.start);
      if (!isAsserted(cue, field, plain.slice(start, cue.start), plain.slice(cue.end, end)))
        continue;
      const own = facts.filter(
        (fact) =>
          fact.field === field &&
          !fact.quoted &&
          fact.start >= start &&
          fact.start < end &&
          (field === 'subject' || !isWithin(footers, fact.start)),
      );
      found.push({ field, kind, start, end, words: plain.slice(start, end), facts: own });
    }
  }
  return found;
}
