import { isDiscussion, isPeriodic, roleOf } from '../envelope';
import { isBrief, isRoutine, ownLength, type Reading } from '../reading';

/** Terms, and what only may happen. */
const SUPPOSED =
  /\b(?:if (?!so\b|that)|unless|in case|should you|may (?:be|have|apply)|might|to (?:cancel|reschedule),|cancel\w* [^.!?\n]{0,24}(?:costs?|fees?)\b)|場合|際は|かも/;
const SIGNATURE = /\n[-_=─━]{2,} ?\n/;
const LONGEST_OWN = 1000;
const LONGEST_NOTE = 360;

/**
 * People seldom write "moved" or "cancelled". But a mail that undoes something mostly says sorry,
 * gives a reason, says what cannot be, or takes something back, and a routine notice does none of it.
 */
export const UNREST = {
  regret:
    /sorry|unfortunate|apolog|afraid|regret|sadly|bad news|heavy heart|\b(?:ugh|argh|oops|forgot)|\b(?:an?other|next) time\b|ごめん|す[みい]ません|申し訳|詫び|あいにく|残念|迷惑|失礼|恐縮|また(?:今度|の|誘|に)/,
  reason:
    /\b(?:so|because|due to|owing to|since|as (?!well|usual|normal|planned|soon|a\b|an\b)\w+|(?:ha(?:d|ve|s|ving)|need) to|(?:your|our|the|for) (?:call|chat|request)\w*)\b|ため|ので|により|につき|都合|影響|関係で|[ずら]、|(?:電話|希望|依頼)(?:の|を|に|あり)/,
  denial:
    /\b(?:can|won|couldn|isn|aren|hasn|haven|doesn)'t\b|\b(?:cannot|(?:will|is|are|has|could) not|unable|no longer|no point|no \w+ will)\b|(?:でき|られ|[けえれ])(?:ませ|な[いくか]|ず|かね)|ないこと[にと]/,
  mishap:
    /\b(?:sick|ill|unwell|flu|(?:is|am|are|be|'m|'s) away|on leave|out of|short of|held up|tied up|c[ao]me up|clash\w*|conflict|double.?book\w*|broken?|burst|damaged|flood\w*|storm|rain|weather|forecast|strike|emergency|missed|slipped|wrong|mis(?:take|read)\w*|error|too (?:high|low))\b|不在|出張|入院|通院|療養|体調|発熱|急[な用遽]|台風|雨|雪|天候|故障|欠品|入荷|重な|違い|(?:入っ|なっ)(?:ちゃ|てしま)/,
  undoing:
    /\b(?:released|freed|cleared|pulled|withdrawn|removed|dropped|abandoned|suspended|closed|shut|bail|given? up|(?:hold|taken?(?: \w+)?|is|are) o(?:ff|ut)|on hold|(?:pull|drop|back)(?:ing)? out)\b|断念|見合わせ|見送|休[みま業館診止講]|閉鎖|辞退|パス(?:さ|で|し)|取り下げ|解[除放]/,
  moneyBack:
    /refund|money back|credited|reimburs|\b(?:back|returned) (?:to|on) you|been returned|no (?:fee|charge)|not been charged|返金|戻し|お返し|(?:かかり|発生し)ません/,
};

/** The subject and the writer's own opening, less its footers and signature. */
export function ownWordsOf({ subject, body, quoted, footers }: Reading): string {
  let words = '';
  let from = 0;
  for (const { start, end } of [...quoted, ...footers].sort((a, b) => a.start - b.start)) {
    if (words.length > LONGEST_OWN) break;
    words += body.plain.slice(from, start);
    from = end;
  }
  const [own = ''] = (words + body.plain.slice(from)).slice(0, LONGEST_OWN).split(SIGNATURE);
  return `${subject.plain}\n${own}`;
}

/** A few lines to the owner. People who write more, or to a list, speak of many things. */
export function isNote(reading: Reading): boolean {
  return ownLength(reading) <= LONGEST_NOTE && !isDiscussion(reading.mail);
}

/** Some words without their terms and conditions. */
export function asserted(words: string): string {
  if (!SUPPOSED.test(words)) return words;
  return words
    .split(/[.!?。\n]/)
    .filter((sentence) => !SUPPOSED.test(sentence))
    .join('.');
}

const SINCE =
  /\b(?:from|starting|effective|beginning|as of|with)(?: \w+){0,2} (?:\d\d?(?:st|nd|rd|th)? )?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|next)|[月日度][^\d。、]{0,5}(?:より|から|以降)/;

/** Whether it gives a sum, and a day from which something holds. A bill only says what it covers. */
export function setsRate(reading: Reading): boolean {
  return (
    !isPeriodic(reading) &&
    reading.facts.some(({ kind }) => kind === 'amount') &&
    SINCE.test(reading.body.plain.slice(0, LONGEST_OWN))
  );
}

/** Whether a mail that announces no change is still worth holding against the ones before it. */
export function mayUndo(reading: Reading): boolean {
  const { mail } = reading;
  const isFromPerson = roleOf(mail.from.address.toLowerCase()) === 'person';
  if (!(isFromPerson ? isNote(reading) : isBrief(reading))) return false;
  if (!isRoutine(reading)) return !isFromPerson || /\d/.test(mail.bodyText);
  return reading.ownCues.some(({ kind }) => kind === 'setback') || setsRate(reading);
}

/** How many kinds of unrest some words show. */
export function unrestIn(words: string): number {
  return Object.values(UNREST).filter((kind) => kind.test(words)).length;
}
