import type { Span } from '../model';
import { lineAfter, lineAround, lineBefore } from './lines';
import { memoize } from './memoize';

/** The lines that a mail program puts above quoted or forwarded text. */
export interface ReplyHeader extends Span {
  /** False where the lines may as well be the writer's own, as in a memo. */
  isCertain: boolean;
}

const WROTE =
  'wrote|writes|a écrit|escribió|schrieb [^\\n:]{1,80}|書きました|のメール|のメッセージ|写道|작성|@[\\w.-]{1,60}>';
const FIRST_FIELD = 'from|to|sent|date|subject|差出人|送信者|送信元|送信日時|发件人';
const FORWARDED =
  'original message|forwarded (?:message|by)|元のメッセージ|オリジナル ?メッセージ|転送(?:された)?メッセージ|原始邮件';
const LINE_START = '(?:^|\\n)[ \\t>*]{0,12}';
/** Each choice starts with a rare character, which keeps the scan fast. */
const CUE = new RegExp(
  `[:：](?:(?<=(${WROTE}) ?.)|(?<=${LINE_START}(${FIRST_FIELD})[ *]?.)|(?<=(?:begin |${LINE_START})(?:${FORWARDED}).))|- ?(?:${FORWARDED})`,
  'gi',
);
const FIELD =
  /^[ \t>*]{0,12}(from|to|b?cc|sent(?: by)?|date|subject|reply-to|importance|差出人|送信[者元]|送信日時|日時|日付|宛先|件名|发件人|发送时间|收件人|主题)[ *]?[:：]/i;
const FIELD_KINDS: [string, RegExp][] = [
  ['from', /from|差出人|送信[者元]|发件人/],
  ['sent', /sent|送信日時|发送时间/],
  ['subject', /subject|件名|主题/],
  ['cc', /cc/],
];
const kindOf = memoize((label) => FIELD_KINDS.find((kind) => kind[1].test(label))?.[0] ?? 'other');
const STAMP = /\d:\d\d|\b(?:19|20)\d\d\b|\d\/\d\d?\/\d/;
const OPENS_ATTRIBUTION = /^[ \t>]{0,12}(?:(?:On|At|Le|Am|El) .{0,20}\d|\d{4}[年/-])/;
const NOTES_STAMP = /\d\d\/\d\d\/\d{2,4} \d\d?:\d\d(?::\d\d)?(?: [AP]M)?(?: [A-Z]{1,4})?\s*$/;
const LONGEST_LINE = 400;
/** Recipients wrap, and HTML leaves blank lines between fields. */
const LINES_BETWEEN_FIELDS = 4;

function textOf(body: string, line: Span): string {
  return body.slice(line.start, Math.min(line.end, line.start + LONGEST_LINE));
}

/** "On Friday, Ann wrote:", perhaps wrapped over two lines. */
function attribution(body: string, line: Span, colon: number): ReplyHeader | null {
  const opens = OPENS_ATTRIBUTION.test(textOf(body, line));
  const endsLine = body.slice(colon + 1, line.end).trim() === '';
  if (colon - line.start > LONGEST_LINE || !(opens || endsLine)) return null;
  const above = opens ? null : lineBefore(body, line);
  const isWrapped =
    above &&
    OPENS_ATTRIBUTION.test(textOf(body, above)) &&
    !/[.!?:。]\s*$/.test(textOf(body, above));
  const start = isWrapped ? above.start : line.start;
  const isCertain = STAMP.test(body.slice(start, colon));
  return { start, end: endsLine ? line.end : colon + 1, isCertain };
}

/** Lotus Notes writes the sender and the time above its fields, with no labels. */
function notesStamp(body: string, first: Span): Span | null {
  let line = lineBefore(body, first);
  for (let count = 0; line && count < LINES_BETWEEN_FIELDS; count++) {
    if (NOTES_STAMP.test(textOf(body, line))) return line;
    line = lineBefore(body, line);
  }
  return null;
}

/** From, Sent, To and Subject. A ticket's From, To and Date have no subject and no address. */
function fields(body: string, first: Span): { end: number; header: ReplyHeader | null } {
  const kinds = new Set<string>();
  let end = first.end;
  let skipped = 0;
  for (
    let line: Span | null = first;
    line && skipped <= LINES_BETWEEN_FIELDS;
    line = lineAfter(body, line)
  ) {
    const text = textOf(body, line);
    const label = FIELD.exec(text)?.[1]?.toLowerCase();
    // Past the subject, a blank line ends the fields: a "Date:" below it is the text's own.
    if (!label && kinds.has('subject') && text.trim() === '') break;
    skipped = label ? 0 : skipped + 1;
    if (!label) continue;
    end = line.end;
    kinds.add(kindOf(label));
    if (text.includes('@')) kinds.add('address');
  }
  const has = (kind: string): boolean => kinds.has(kind);
  const stamp =
    has('subject') || /^\W*To:.*[@/]/.test(textOf(body, first)) ? notesStamp(body, first) : null;
  const isMail = has('from') && (has('subject') || has('address'));
  const isCertain =
    stamp !== null ||
    (has('from') && has('sent')) ||
    (has('subject') && (has('cc') || (isMail && has('address'))));
  const isHeader = isCertain || isMail || (has('sent') && end === first.end);
  return { end, header: isHeader ? { start: (stamp ?? first).start, end, isCertain } : null };
}

/** Above marked text, a dated line is an attribution in any wording: "On 2 May 2026, Ann said:". */
export function attributionAbove(body: string, quote: Span): Span | null {
  let line = lineBefore(body, quote);
  if (line && textOf(body, line).trim() === '') line = lineBefore(body, line);
  const text = line ? textOf(body, line) : '';
  return /\d:\d\d|@/.test(text) && /(?:19|20)\d\d.*[:：]\s*$/.test(text) ? line : null;
}

/** In the order of their ends. */
export function replyHeaders(body: string): ReplyHeader[] {
  const headers: ReplyHeader[] = [];
  CUE.lastIndex = 0;
  for (let cue = CUE.exec(body); cue; cue = CUE.exec(body)) {
    const [, wrote, field] = cue;
    const line = lineAround(body, cue.index);
    const { end, header } = field
      ? fields(body, line)
      : {
          end: line.end,
          header: wrote ? attribution(body, line, cue.index) : { ...line, isCertain: true },
        };
    if (header) headers.push(header);
    CUE.lastIndex = Math.max(CUE.lastIndex, end);
  }
  return headers;
}
