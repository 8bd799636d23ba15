import { isWithin } from '../insight/passage';
import type { Message, Span } from '../model';
import { focusHits } from '../search/present/hits';
import { gainOf } from '../search/present/gain';
import { readPieces } from '../search/present/telling';
import type { Focus } from '../search/search-result';
import { characterStart } from '../text/characters';

const MAX_EXCERPT_LENGTH = 2000;
const GAP = '\n…\n';
/** A longer line is kept or left out in parts. */
const LONGEST_PART = 160;
/** An excerpt grows outwards from this many of the mail's most telling pieces. */
const ANCHORS = 4;
/** Each anchor has grown this far when the next one starts. */
const HEAD_START = 100;
/** A longer web address is for tracking, and costs as many tokens as a paragraph. */
const LONGEST_LINK = 80;
/** A shorter quoted line may be in another mail by chance. */
const SHORTEST_REPEAT = 12;

const LINE = /[^\n]+/g;
const LAST_BREAK = /^[^]*[.!?。！？](?![\d０-９])|^[^]*[\s、]/;
const QUOTE_MARKS = /^[\s>＞]+/;

interface Part extends Span {
  /** With the line ends before it. */
  text: string;
}

/** The parts of a body that are worth reading, the most needed first. */
export type Excerpt = readonly Part[];

/** On the safe side: three letters or spaces to a token, and one for any other character. */
export function estimateTokens(text: string): number {
  const costly = text.replace(/[a-z ]+/gi, '').length;
  return Math.ceil(costly + (text.length - costly) / 3);
}

/** Lines, the long ones cut after a sentence or a word: half a date would be a wrong one. */
function linesOf(body: string, links: readonly Span[]): Span[] {
  const spans: Span[] = [];
  for (const line of body.matchAll(LINE)) {
    const lineEnd = line.index + line[0].length;
    for (let start = line.index, end; start < lineEnd; start = end) {
      const link = links.find((each) => each.end > start && each.start < lineEnd);
      end = link ? (link.start > start ? link.start : link.end) : lineEnd;
      if (end - start > LONGEST_PART && link?.start !== start) {
        const cut = LAST_BREAK.exec(body.slice(start, start + LONGEST_PART))?.[0].length;
        end = characterStart(body, start + (cut ?? LONGEST_PART));
      }
      spans.push({ start, end });
    }
  }
  return spans;
}

/** `saidBefore` is what the other offered mails say in their own words. */
function excerptOf(message: Message, focus: Focus, saidBefore: readonly string[]): Excerpt {
  const { bodyText: body, quoted, footers } = message;
  const facts = message.facts.filter(({ field }) => field === 'body');
  const links = facts.filter((it) => it.kind === 'link' && it.end - it.start > LONGEST_LINK);
  const asked = facts.filter(({ kind }) => kind === focus.asksFor);
  const pieces = readPieces(message, focus, focusHits(message, 'body', focus));
  const anchors = [...pieces.own, ...pieces.quoted]
    .map((piece) => ({ ...piece, gain: gainOf(piece, [], focus) }))
    .sort((a, b) => b.gain - a.gain)
    .slice(0, ANCHORS);

  function isWorthReading({ start, end }: Span): boolean {
    const text = body.slice(start, end).replace(QUOTE_MARKS, '').trim();
    if (text === '' || isWithin(links, start)) return false;
    // A firm's phone number and address are often only in its footer.
    if (isWithin(footers, end - 1))
      return [...asked, ...anchors].some((it) => it.start < end && it.end > start);
    if (!isWithin(quoted, end - 1)) return true;
    const isRepeat = text.length >= SHORTEST_REPEAT && saidBefore.some((it) => it.includes(text));
    return pieces.quoted.length > 0 && !isRepeat;
  }

  const distanceOf = ({ start, end }: Span): number =>
    Math.min(
      start + ANCHORS * HEAD_START,
      ...anchors.map((it, rank) => rank * HEAD_START + Math.max(0, it.start - end, start - it.end)),
    );
  const spans = linesOf(body, links)
    .map((span) => ({ ...span, distance: distanceOf(span) }))
    .sort((a, b) => a.distance - b.distance);
  const parts: Part[] = [];
  let length = 0;
  for (const span of spans) {
    if (length > MAX_EXCERPT_LENGTH) break;
    if (!isWorthReading(span)) continue;
    let { start } = span;
    while (start > span.start - 2 && body[start - 1] === '\n') start--;
    parts.push({ start, end: span.end, text: body.slice(start, span.end) });
    length += span.end - start;
  }
  return parts;
}

/** Each body without its footers, its tracking links and the quoted text that it only repeats. */
export function excerptsOf(messages: readonly Message[], focus: Focus): Excerpt[] {
  const ownWords = messages.map(({ bodyText, quoted }) => bodyText.slice(0, quoted[0]?.start));
  return messages.map((message) => excerptOf(message, focus, ownWords));
}

function joined(parts: Excerpt): string {
  return [...parts]
    .sort((a, b) => a.start - b.start)
    .map(({ start, text }, index, all) =>
      start > (all[index - 1]?.end ?? start) ? GAP + text.trimStart() : text,
    )
    .join('')
    .trim();
}

/** As much as fits 2,000 characters and `maxTokens`, in the mail's own order. */
export function excerptText(excerpt: Excerpt, maxTokens = Infinity): string {
  let fitting = 0;
  for (let tooMany = excerpt.length + 1; tooMany - fitting > 1;) {
    const count = (fitting + tooMany) >> 1;
    const text = joined(excerpt.slice(0, count));
    if (text.length <= MAX_EXCERPT_LENGTH && estimateTokens(text) <= maxTokens) fitting = count;
    else tooMany = count;
  }
  return joined(excerpt.slice(0, fitting));
}

/** Shares the tokens out evenly; what a short excerpt leaves goes to the longer ones. */
export function fitExcerpts(excerpts: readonly Excerpt[], tokens: number): string[] {
  const cheapestFirst = excerpts
    .map((excerpt, index) => ({ excerpt, index, cost: estimateTokens(excerptText(excerpt)) }))
    .sort((a, b) => a.cost - b.cost);
  const texts: string[] = [];
  let left = Math.max(tokens, 0);
  cheapestFirst.forEach(({ excerpt, index }, done) => {
    const text = excerptText(excerpt, left / (excerpts.length - done));
    texts[index] = text;
    left -= estimateTokens(text);
  });
  return texts;
}
