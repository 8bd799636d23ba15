import { ADDRESS, HYPHENATED, INITIALS, joinedTerms, wholeTerm } from '../../text/compounds';
import { fold } from '../../text/normalize';
import { dialledForms, GROUPED_NUMBER, joinedDigits } from '../../text/numbers';
import { WORD } from '../../text/scripts';
import { termsOfWord } from '../../text/stem';
import { STOP_WORDS } from '../../text/stop-words';
import { withoutPublicSuffix } from '../../text/tokenize';
import { FILLER_WORDS } from './filler-words';
import { asFiller, plainWord, type Word } from './word';

const WORDS = new RegExp(WORD, 'g');
const DOMAIN = '(?:[a-z0-9-]+\\.)+(?:com|org|net|edu|gov|jp|uk)\\b';
const THINGS = new RegExp(
  `(${ADDRESS})|(${INITIALS})|(${GROUPED_NUMBER})|(${DOMAIN})|(${HYPHENATED})|${WORD}`,
  'g',
);
/** Fewer digits in groups may be several numbers, such as two years. */
const DIGITS_OF_ONE_NUMBER = 9;
/** The stop words that end a compound: check in, add on. */
const PARTICLES = new Set(['in', 'on', 'by']);

function simpleWords(text: string): Word[] {
  return (text.match(WORDS) ?? []).flatMap((typed) => {
    const terms = termsOfWord(typed).split(' ').filter(Boolean);
    return terms.map((term) => {
      const dialled = /^\d+$/.test(term) ? dialledForms(term).map((form) => [form]) : [];
      const word = plainWord(typed, [term], dialled);
      return FILLER_WORDS.has(typed) ? asFiller(word) : word;
    });
  });
}

function withVariant(words: Word[], variant: string[]): Word[] {
  if (variant.length === 0) return words;
  return words.map((word) => ({ ...word, variants: [...word.variants, variant] }));
}

function numberWords(number: string): Word[] {
  const groups = simpleWords(number);
  const digits = number.replace(/\D/g, '');
  if (digits.length < DIGITS_OF_ONE_NUMBER)
    return withVariant(groups, joinedDigits(number).includes(digits) ? [digits] : []);
  const forms = [
    groups.flatMap((group) => group.terms),
    ...dialledForms(number.startsWith('+') ? `00${digits}` : digits).map((form) => [form]),
  ];
  return [
    plainWord(
      number,
      [digits],
      forms.filter((form) => form.join(' ') !== digits),
    ),
  ];
}

function hyphenatedWords(compound: string): Word[] {
  const parts = simpleWords(compound);
  const joined = joinedTerms(compound);
  if (FILLER_WORDS.has(compound.replace(/\W/g, ''))) return parts.map(asFiller);
  // "Check-in" must say more than "check" does, though its "in" is no word.
  const losesPart = parts.filter((part) => !part.hint).length < compound.split(/[-‐]/).length;
  const whole = losesPart && joined.length === 1 ? [plainWord(compound, joined)] : [];
  return [...withVariant(parts, joined), ...whole];
}

function domainWords(domain: string): Word[] {
  const name = withoutPublicSuffix(domain);
  return [...simpleWords(name), ...simpleWords(domain.slice(name.length)).map(asFiller)];
}

function wordsOfThing([typed, address, initials, number, domain, hyphenated]: string[]): Word[] {
  if (address) return [plainWord(address, [wholeTerm(address)])];
  if (initials)
    return withVariant([plainWord(initials, [wholeTerm(initials)])], joinedTerms(initials));
  if (number) return numberWords(number);
  if (domain) return domainWords(domain);
  return hyphenated ? hyphenatedWords(hyphenated) : simpleWords(typed!);
}

/** The words of text in a script with spaces. */
export function spacedWords(text: string): Word[] {
  const things = [
    ...fold(text)
      .replace(/\b\w+n['’]t\b/g, ' ')
      .matchAll(THINGS),
  ];
  const words = things.map(wordsOfThing);
  things.forEach(({ 0: second, index, input }, at) => {
    const first = things[at - 1]?.[0] ?? '';
    const pair = `${first} ${second}`;
    if (!/^[a-z]+ [a-z]+$/.test(pair) || !input.endsWith(`${first} `, index)) return;
    if (first === 'the' && STOP_WORDS.has(second) && second.length > 1) {
      words[at] = [plainWord(pair, [wholeTerm(pair)])];
    } else if (!STOP_WORDS.has(first) && (!STOP_WORDS.has(second) || PARTICLES.has(second))) {
      // "Check up" is also written checkup.
      for (const each of [at - 1, at]) words[each] = withVariant(words[each]!, joinedTerms(pair));
    }
  });
  return words.flat();
}
