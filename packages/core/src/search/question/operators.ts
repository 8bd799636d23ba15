import { firstDayOf } from '../../dates/question-range';
import type { Day } from '../../model';
import { withoutInvisible } from '../../text/characters';
import { compatibilityForm } from '../../text/normalize';
import { SPACED, UNSPACED } from '../../text/scripts';
import { UnreadableDateError, type Filter } from '../search-result';

const OPERATORS = {
  from: 'from|差出人|送信者',
  to: 'to|cc|宛先',
  subject: 'subject|件名',
  filename: 'filename|ファイル名',
  before: 'before|older',
  after: 'after|since|newer',
  has: 'has',
  in: 'in|is',
};
type Operator = keyof typeof OPERATORS;

const NAMES = Object.keys(OPERATORS) as Operator[];
const ANY_OPERATOR = Object.values(OPERATORS).join('|');
/** A quotation that is still being typed runs to the end. */
const VALUE = '["“”「『(]([^"“”」』)]*)["“”」』)]?|(\\S*)';
/** A Japanese keyboard types ー or − for a minus. */
const TOKENS = new RegExp(
  `(?<!\\S)([-−ー])?(?:(${ANY_OPERATOR}) ?:(?: (?! *[-−ー]?(?:${ANY_OPERATOR}):))*)?(?:${VALUE})`,
  'gi',
);
const STARTS_AS_WORD = new RegExp(`^(?![\\dー])[${SPACED}${UNSPACED}ｦ-ﾝ]`, 'i');
const WIDTH_DISTANCE = '！'.charCodeAt(0) - '!'.charCodeAt(0);

/** Unlike NFKC this keeps every offset, which a filter's `source` needs. */
function narrowed(text: string): string {
  return text
    .replace(/[！-～]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - WIDTH_DISTANCE))
    .replace(/\s/g, ' ');
}

function filterOf(operator: Operator, text: string, readDay: () => Day): Filter | null {
  switch (operator) {
    case 'before':
    case 'after':
      return { kind: operator, day: readDay() };
    case 'has':
      return /^(?:attach|file|添付)/i.test(text) ? { kind: 'hasFiles' } : null;
    case 'in':
      return /^sent$/i.test(text) ? { kind: 'sent' } : null;
    default:
      return operator === 'from' && /^me$/i.test(text)
        ? { kind: 'sent' }
        : { kind: operator, text };
  }
}

/** The operators typed in a question, and the question with spaces in their place. */
export function readOperators(
  question: string,
  now: Date,
  locale: string,
): { filters: Filter[]; rest: string } {
  const filters: Filter[] = [];
  let rest = question;
  for (const match of narrowed(question).matchAll(TOKENS)) {
    const [typed, minus, name, quoted, bare] = match;
    if (!minus && !name) continue;
    const text = compatibilityForm(withoutInvisible(quoted ?? bare ?? '')).trim();
    const source = { start: match.index, end: match.index + typed.length };
    const operator = NAMES.find((each) =>
      OPERATORS[each].split('|').includes(name?.toLowerCase() ?? ''),
    );
    const readDay = (): Day => {
      const day = firstDayOf(text, now, locale);
      if (!day) throw new UnreadableDateError(question.slice(source.start, source.end));
      return day;
    };

    // An operator without a value is still being typed, and is neither a filter nor a word.
    if (text !== '') {
      let filter: Filter | null = null;
      if (operator) filter = filterOf(operator, text, readDay);
      else if (quoted !== undefined || STARTS_AS_WORD.test(text)) filter = { kind: 'word', text };
      if (!filter) continue;
      filters.push({ ...filter, source, ...(minus && { negated: true }) });
    }
    rest = rest.slice(0, source.start) + ' '.repeat(typed.length) + rest.slice(source.end);
  }
  return { filters, rest };
}
