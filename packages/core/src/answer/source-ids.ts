import { plainForm } from '../dates/plain-form';

/** The id under which the result at `index` is offered to a model or server. */
export function shortId(index: number): string {
  return `m${index + 1}`;
}

// Each id found becomes one private-use character, so that later passes meet only one spelling.
const FIRST_MARK = 0xe000;
const MARK = '[\\ue000-\\ue0ff]';
const MARKS = `${MARK}(?:(?:[ ,、，]|and|と){0,4}${MARK}){0,9}`;

const MAIL = 'e-?mail|mail|message|メール|メッセージ';
const NAME = `(?:${MAIL}|msg|source|ref|id|出典|根拠|参照)s?[ :=#_-]{0,2}`;
const NUMBER = `[#^]?(?:m?[1-5][-~]m?[1-5]|m[-_ ]?\\d{1,4}|s?\\d{1,2})(?!\\d)`;
const ID = `["'「]?(?:${NAME}){0,2}["']?(?:${NUMBER}|${MARK})["'」]?`;
/** A slash between plain numbers is a date. */
const SEPARATOR = `[ ,、;&・]|and|と|および|\\n[-*•・]?|[/|+](?= ?(?:m\\d|${MARK}))`;
const LIST = `${ID}(?:(?:${SEPARATOR}){0,4}${ID}){0,9}`;
/** Sets an id apart from an ordinary number, as in "(1) bring a pen". */
const NAMED = new RegExp(`${NAME}|m[-_ ]?\\d|${MARK}`);

const SOURCES =
  '(?:sources?|citations?|cited)(?:[ _]?(?:mail|message|id|used|\\(s\\))s?){0,2}|' +
  '(?:出典|根拠|情報源|ソース|参照元|引用元)(?:の|となる)?(?:メール)?(?:id)?';
/** These also label order numbers, so they only count at the start of a sentence. */
const REFERENCES = `(?:ref|reference|(?:(?:${MAIL}) )?id)s?|(?:参照|参考|引用)(?:メール)?`;
const SENTENCE_START = '(?<=^|[\\n.!?。([【|-] ?)';
const LIST_END = '(?:[.。]?(?=$|\\n)|。|\\. |(?= ?[)\\]】]))';

/** The numbers of a list of ids are not ids themselves. */
const LIST_NUMBER = /(?<=\n)\d[.)] (?=[[(]?m\d)/g;
const TAGGED = /<(sources?)>[^<>]*<\/\1>/g;
const AFTER_PREPOSITION = /(?<=\b(?:in|from) )m[1-5](?:(?:,|,? and) m[1-5])*(?![\w@/]|[-.]\w)/g;
const BARE = /(?<![\w./@#-]|\d )m\d{1,2}(?![\w@/]|[-.]\w)/g;
const IN_PROSE = new RegExp(
  `(?:${MAIL}|source) ?#?(?:[1-5]|${MARK})(?= (?:says|states|mentions)|によ|に記|には)|` +
    `(?<=according to |based on )(?:${MAIL}|source) #?(?:[1-5]|${MARK})(?=[,.](?!\\d))`,
  'g',
);
const BRACKETED = new RegExp(`[[(<{【〔] ?(?:see |from |per )?${LIST} ?[\\])>}】〕]`, 'g');
const LABELLED = new RegExp(
  `(?:(?<![a-z])(?:the )?(?:${SOURCES}) ?(?:[:=は-]|is|are)|${SENTENCE_START}(?:${SOURCES}|${REFERENCES}) ?[:=]?)` +
    ` ?(?:\\n[-*•・]? ?)?(?:${LIST}|none|n/a|なし)(?:です)?${LIST_END}`,
  'g',
);
const LEADING = new RegExp(`^(?:${SOURCES}) ?[:=] ?${LIST}(?= )`, 'g');
/** Sources named in the model's own words: the whole line goes, with any list under it. */
const LOOSELY_LABELLED = new RegExp(
  `^(?:${SOURCES}) ?:.*?(?:\\. |。)|(?<=[([])(?:${SOURCES}) ?:[^\\n)\\]]*|` +
    `${SENTENCE_START}(?:${SOURCES}) ?:.*(?:\\n[-*•・].*)*`,
  'g',
);
const LOOSE_ID = new RegExp(
  `${MARK}|(?<=[:,、\\n][ *•・-]{0,2})${ID}(?= ?(?:$|[,、(\\n]|[-:] ))`,
  'g',
);
/** Any other label, when it ends the reply and only ids follow it. */
const OTHERWISE_LABELLED = new RegExp(`(?<=[\\n.!?。] ?)[a-z][a-z ]{0,20}: ?${MARKS}\\.?$`, 'g');
const TRAILING = new RegExp(`(?<=[\\n.!?。] ?)\\(?${LIST}\\)?$`, 'g');

/** Ids that are part of a sentence leave a noun behind. */
const NOUNS: [RegExp, string][] = [
  [new RegExp(`(?<=according to |based on |stated in |see )${MARKS}`, 'gi'), 'the mail'],
  [new RegExp(`${SENTENCE_START}${MARKS}(?= (?:says?|states?|mentions?)\\b)`, 'g'), 'The mail'],
  [new RegExp(`${MARKS}(?=によ|に記|には)`, 'g'), 'メール'],
];
const LEFTOVER = new RegExp(` ?(?:[([（【](?:${MARKS})?[)\\]）】]|${MARKS})`, 'g');
const ANY_ID = new RegExp(`${MARK}|(\\d+)(?:[-~]m?(\\d))?`, 'g');

function toMarks(ids: string): string {
  const marks = [...ids.matchAll(ANY_ID)].map(([mark, first, last = first]) => {
    if (first === undefined) return mark;
    const length = Number(last) - Number(first) + 1;
    const numbers = Array.from({ length }, (_, step) => Math.min(Number(first) + step, 0xff));
    return String.fromCharCode(...numbers.map((number) => FIRST_MARK + number));
  });
  return marks.join('');
}

/** Returning null leaves the match alone. */
type Replace = (match: string, asWritten: string) => string | null;

/** Matches in any case and width, but leaves everything around the matches as it was written. */
function rewrite(text: string, pattern: RegExp, replace: Replace): string {
  let result = '';
  let position = 0;
  for (const match of plainForm(text).matchAll(pattern)) {
    const end = match.index + match[0].length;
    const replacement = replace(match[0], text.slice(match.index, end));
    if (replacement === null) continue;
    result += text.slice(position, match.index) + replacement;
    position = end;
  }
  return result + text.slice(position);
}

/**
 * Splits a reply into its prose and the result indexes that it names, offered or not. `isInMail`
 * tells an id from the mail's own words, such as "25 m2" or "the motorway (M4)".
 */
export function takeSourceIds(
  reply: string,
  isInMail: (word: string) => boolean,
): { text: string; indexes: number[] } {
  const unlessMailText = (match: string): string | null =>
    isInMail(match.replace(/^\W|\W$/g, '')) ? null : toMarks(match);
  const bare = (match: string, written: string): string | null =>
    /^[MＭ]/.test(written) ? null : unlessMailText(match);
  const bracketed = (match: string): string | null => {
    if (!/^[(<{]/.test(match)) return toMarks(match);
    return NAMED.test(match) ? unlessMailText(match) : null;
  };

  let text = reply.replace(new RegExp(MARK, 'g'), '');
  text = rewrite(text, LIST_NUMBER, () => '- ');
  text = rewrite(text, TAGGED, toMarks);
  text = rewrite(text, BRACKETED, bracketed);
  text = rewrite(text, AFTER_PREPOSITION, (match, written) => {
    const marks = bare(match, written);
    return marks && `the mail${marks}`;
  });
  text = rewrite(text, BARE, bare);
  text = rewrite(text, IN_PROSE, toMarks);
  // A second time for the outer brackets of "(see [m1])" and "[[1], [2]]".
  text = rewrite(text, BRACKETED, bracketed);
  text = rewrite(text, LABELLED, (match) => toMarks(match) + (match.endsWith(' ') ? ' ' : ''));
  text = rewrite(text, LEADING, toMarks);
  text = rewrite(text, LOOSELY_LABELLED, (match) => toMarks((match.match(LOOSE_ID) ?? []).join()));
  text = rewrite(text, OTHERWISE_LABELLED, toMarks);
  text = rewrite(text, TRAILING, (match) =>
    NAMED.test(match) || /^[(#]/.test(match) ? unlessMailText(match) : null,
  );

  const marks = text.match(new RegExp(MARK, 'g')) ?? [];
  for (const [pattern, noun] of NOUNS) text = text.replace(pattern, noun);
  return {
    text: text.replace(LEFTOVER, ''),
    indexes: marks.map((mark) => mark.charCodeAt(0) - FIRST_MARK - 1),
  };
}
