import { plainForm } from '../dates/plain-form';
import { serverReply, type ServerReply } from '../settings/server-reply';
import { clip, withoutNeedlessInvisible } from '../text/characters';
import { hasUnspaced } from '../text/scripts';

export interface Reply {
  text: string;
  /** Indexes into the offer, in the order named. */
  sources: number[];
}

/** As much of an offered mail as tells an id from its own words. */
export interface OfferedText {
  messageId: string;
  text: string;
}

/** Several times what the 256 tokens of a device model's reply come to. */
const MAX_REPLY_LENGTH = 8000;
const MAX_SHOWN_LENGTH = 1200;

const WEB_ADDRESS = /(?:\b(?:https?|ftp):\/\/|\bwww\.|\bmailto:)[!#-'*-;=?-Z^-z~]*[\w/=#-]/gi;
const MARKDOWN_LINK = /!?\[([^[\]\n]*)\]\([a-z]+:[^()\s]*\)/gi;
const BOLD = /(?<![*\w])\*\*([^*\n]+)\*\*(?![*\d])/g;
const JSON_OBJECT = /^\s*(?:```\w*\s*)?(\{[^]*\})[\s`]*$/;
const ANSWER_LABEL = /^(?:answer|回答|答え) ?[:：] ?/i;
/** Apple's model gives some refusals as ordinary text. */
const REFUSAL =
  /^[^.]{0,40}(?:\. [^.]{0,20})?\bI(?: can['’]t| cannot| won['’]t|(?: am|['’]m) (?:unable|not able) to) (?:help|assist|comply|fulfill?)|^(?:申し訳|すみません).{0,40}(?:お手伝い|お応え|対応)(?:でき|いたしかね|することはでき)/i;

// These match the reply's plain form.
const NOUN = '(?:e-?mail|mail|message|メール)';
const SHORT_ID = `(?:(?:the )?${NOUN} ?)?m\\d{1,3}(?![\\w@/]|[-.]\\w)`;
const NAMED_ID = `(?:${SHORT_ID}|${NOUN} ?\\d(?!\\d))`;
const BULLET = '\\n(?:[-*•・]|\\d\\.)? ?';
const listOf = (id: string): string => `${id}(?:(?:[ ,、・"]|and|と){1,4}${id}){0,9}`;
const LABEL = '(?:sources?(?: ids?)?|出典) ?:';
const CITED = listOf(`(?:${NAMED_ID}|\\d(?!\\d|\\. m)|none|なし)`);

/** The line that the prompt asks for, whatever it holds, or a later one that starts with an id. */
const SOURCES_LINE = new RegExp(
  `^${LABEL}.*?\\n?(?=(?:answer|回答|答え) ?:)|\\n${LABEL} ?${SHORT_ID}[^.。\\n]*$`,
  'g',
);
/** Anywhere else, a label counts only at a sentence's start and before nothing but ids. */
const LABELLED = new RegExp(
  ` ?(?:^|(?<=[\\n.!?。] ?)|\\()${LABEL}(?: ?[["]{0,2}${CITED}["\\]]{0,2}|(?:${BULLET}${CITED})+)` +
    `(?:\\)|[.。](?!\\d)|(?=$|\\n))`,
  'g',
);
const BRACKETED = new RegExp(` ?[[(【]${listOf(NAMED_ID)}[\\])】]`, 'g');
const IN_SENTENCE = new RegExp(`(?<![\\w./@#-]|\\d |\\bthe )${listOf(SHORT_ID)}`, 'g');
const FOOTNOTE = / ?[[【]\d{1,4}(?:[, ]{1,2}\d{1,4}){0,9}[\]】]/g;
/** The number of an id, or one that is a whole item of a list. */
const ID_NUMBER = new RegExp(
  `(?<=\\bm)\\d+\\b|(?<=(?:[:,、・[【*•]|\\n-|and|と|${NOUN}) ?)\\d+(?= ?(?:$|[,、・\\n\\])】。]|\\.$|and|と))`,
  'g',
);

/** Mail can talk a model into repeating a web address, so an answer shows none. */
function shown(text: string): string {
  return clip(withoutNeedlessInvisible(text).replace(WEB_ADDRESS, '…').trim(), MAX_SHOWN_LENGTH);
}

function offeredAmong(numbers: readonly number[], count: number): number[] {
  return [...new Set(numbers)].filter((n) => n >= 1 && n <= count).map((number) => number - 1);
}

/** Nothing is read out of the text, and `sourceIds` alone name the sources. Null without text. */
export function readServerReply({ answer, sourceIds }: ServerReply, count: number): Reply | null {
  const text = shown(answer ?? '');
  const numbers = (sourceIds ?? []).map((id) => Number(plainForm(String(id)).replace(/^m/, '')));
  return text ? { text, sources: offeredAmong(numbers.filter(Number.isInteger), count) } : null;
}

function asJson(reply: string): ServerReply | null {
  try {
    return serverReply.parse(JSON.parse(JSON_OBJECT.exec(reply)?.[1] ?? ''));
  } catch {
    return null;
  }
}

/** The longest first, as one message's id can start another's. */
function withShortIds(reply: string, offer: readonly OfferedText[]): string {
  return offer
    .map(({ messageId }, index) => ({ messageId, id: `m${index + 1}` }))
    .sort((a, b) => b.messageId.length - a.messageId.length)
    .reduce(
      (text, { messageId, id }) =>
        text.split(messageId).reduce((a, b) => a + (/^\d/.test(b) ? messageId : id) + b),
      reply,
    );
}

/** Splits a model's prose into its text and the numbers of the mails that it names. */
function takeIds(reply: string, offer: readonly OfferedText[]): { text: string; named: number[] } {
  const mailWords = ` ${plainForm(offer.map(({ text }) => text).join(' ')).replace(/[^a-z\d\u3041-\u9fff]+/g, ' ')} `;
  const isInMail = (words: string): boolean =>
    new RegExp(
      `(?<![a-z\\d])${words.match(/[a-z\d\u3041-\u9fff]+/g)?.join(' ?')}(?![a-z\\d])`,
    ).test(mailWords);
  const numbersIn = (ids: string): number[] => (ids.match(ID_NUMBER) ?? []).map(Number);
  const isOffered = (ids: string): boolean =>
    numbersIn(ids).every((n) => n >= 1 && n <= offer.length);
  const named: number[] = [];
  let text = reply;

  /** Puts what `standIn` gives in place of each match, unless that is null. */
  function take(
    pattern: RegExp,
    standIn: (ids: string, before: string, after: string) => string | null,
  ): void {
    const plain = plainForm(text);
    let kept = '';
    let position = 0;
    for (const { 0: ids, index } of plain.matchAll(pattern)) {
      const end = index + ids.length;
      const words = standIn(ids, plain.slice(0, index), plain.slice(end));
      if (words === null) continue;
      named.push(...numbersIn(ids));
      kept += text.slice(position, index) + words;
      position = end;
    }
    text = (kept + text.slice(position)).trim();
  }

  take(SOURCES_LINE, () => '');
  take(LABELLED, () => '');
  take(BRACKETED, (ids) => (ids.endsWith(')') && isInMail(ids) ? null : ''));
  take(IN_SENTENCE, (ids, before, after) => {
    if (isInMail(ids) || !isOffered(ids)) return null;
    const startsSentence = /(?:^|[\n.!?。] ?)$/.test(before);
    if (startsSentence && /^\.?(?:$|\n)/.test(after)) return '';
    return hasUnspaced(after.slice(0, 2)) ? 'メール' : startsSentence ? 'The mail' : 'the mail';
  });

  // A number in brackets may as well be a seat or a floor, so inside a sentence it needs more proof.
  const areFootnotes = (plainForm(text).match(FOOTNOTE) ?? []).every(isOffered);
  const sources = [...named];
  take(FOOTNOTE, (ids, before, after) => {
    if (/(?:^|[.!?。])(?: ?\[\d+\])*$/.test(before) && /^(?:$|[\n[]| ?\D)/.test(after)) return '';
    const label = /[a-z]+$|[^\s]{0,2}$/.exec(before)?.[0] ?? '';
    const agrees = sources.length === 0 || numbersIn(ids).every((n) => sources.includes(n));
    return areFootnotes && agrees && !isInMail(label + ids) ? '' : null;
  });
  return { text, named };
}

/** Null for a refusal, and when nothing is left to show. In doubt, a word stays in the text. */
export function readModelReply(reply: string, offer: readonly OfferedText[]): Reply | null {
  const written = withShortIds(reply.slice(0, MAX_REPLY_LENGTH), offer);
  const json = asJson(written);
  if (json) return readServerReply(json, offer.length);

  const prose = written
    .replace(MARKDOWN_LINK, '$1')
    .replace(BOLD, '$1')
    .replace(/\s+/g, (run) => (/[\n\r]/.test(run) ? '\n' : ' '))
    .trim();
  const taken = takeIds(prose, offer);
  const text = shown(taken.text.replace(ANSWER_LABEL, ''));
  const sources = offeredAmong(taken.named, offer.length);
  return text === '' || (sources.length === 0 && REFUSAL.test(text)) ? null : { text, sources };
}
