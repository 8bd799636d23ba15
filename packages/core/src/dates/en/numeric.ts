import { behind, holdsAt } from '../../text/sticky';
import { dayInMonth, dayOfMonth, speaksOfThePast } from '../calendar';
import { withDoubt } from '../date-match';
import { form, ROW_START, type Form } from '../form';
import { eitherOrder, FIRST_NUMBER, SHORT_PAIR } from '../numeric';
import { SHIFT, shiftOf, WEEKDAY } from './words';

const LEADS_TO_A_DAY = behind(`\\b${WEEKDAY}[.,]? `, `${ROW_START}(?=\\w{3,4} ?[:|-] ?[^\\d ])`);
const NOT_A_NOUN =
  'at|from|to|until|till|through|and|or|but|so|if|for|in|as|is|works|then|instead|please|' +
  'around|between|with|when|because|i|we';

/** These share the cue of the forms in digits alone. */
export const ENGLISH_NUMERIC: Form[] = [
  // With a dot or a dash, a pair needs more to go by: "10.9 (Fri)", "on 10-9."
  form(
    FIRST_NUMBER,
    `[.-](\\d{1,2})(?:(?= ?\\(${WEEKDAY})|(?<=\\bon ${SHORT_PAIR})(?=[.,]?(?:\\s(?![a-z\\d])|$)| at ))`,
    ([first, second], context) => eitherOrder(context, Number(first), Number(second)),
  ),
  // the 20th of next month
  form(
    `(?:\\bthe )?${FIRST_NUMBER}`,
    `(?:st|nd|rd|th)(?: day)? of (?:the )?(${SHIFT}) month\\b`,
    ([first, shift], context) => dayInMonth(shiftOf(shift), Number(first), context),
  ),
  // the 20th, unless a noun follows, as in "the 20th floor"
  form(
    `(\\bthe )?${FIRST_NUMBER}`,
    `(?:st|nd|rd|th)\\b(?!-[a-z]|(?<!${WEEKDAY} \\w{3,4})\\s{1,2}(?!(?:${NOT_A_NOUN})\\b)[a-z])`,
    ([article, first], context, span) => {
      if (!article && !holdsAt(LEADS_TO_A_DAY, context.text, span.start)) return null;
      const meaning = dayOfMonth(Number(first), context, speaksOfThePast(context, span));
      return meaning && withDoubt(meaning, true);
    },
  ),
];
