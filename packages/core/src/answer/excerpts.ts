import type { Message } from '../model';
import { excerpt } from '../search/present/passage';
import type { Focus } from '../search/search-result';

const MAX_EXCERPT_LENGTH = 2000;
const MIN_EXCERPT_LENGTH = 10;
/** Each attempt aims a little low, so that few are needed. */
const SHRINK_MARGIN = 0.97;

/** A message as it is offered: `bodyText` is only the passages around the matches. */
export interface Excerpt extends Pick<Message, 'subject' | 'from' | 'receivedAt' | 'bodyText'> {
  whole: Message;
}

export function excerptOf(message: Message, focus: Focus, maxLength = MAX_EXCERPT_LENGTH): Excerpt {
  return { ...message, whole: message, bodyText: excerpt(message, focus, maxLength) };
}

/** On the safe side: three letters or spaces to a token, and one for any other character. */
export function estimateTokens(text: string): number {
  const costly = text.replace(/[a-z ]+/gi, '').length;
  return Math.ceil(costly + (text.length - costly) / 3);
}

function shrink(full: Excerpt, focus: Focus, maxTokens: number): Excerpt {
  let result = full;
  for (;;) {
    const tokens = estimateTokens(result.bodyText);
    if (tokens <= maxTokens) return result;
    const length = Math.floor((result.bodyText.length * maxTokens * SHRINK_MARGIN) / tokens);
    result =
      length < MIN_EXCERPT_LENGTH
        ? { ...full, bodyText: '' }
        : excerptOf(full.whole, focus, length);
  }
}

/** Shares the tokens out evenly; what a short excerpt leaves goes to the longer ones. */
export function fitExcerpts(excerpts: readonly Excerpt[], focus: Focus, tokens: number): Excerpt[] {
  const cheapestFirst = excerpts
    .map((full, index) => ({ full, index, cost: estimateTokens(full.bodyText) }))
    .sort((a, b) => a.cost - b.cost);
  const fitted: Excerpt[] = [];
  let left = Math.max(tokens, 0);
  cheapestFirst.forEach(({ full, index }, done) => {
    const result = shrink(full, focus, left / (excerpts.length - done));
    fitted[index] = result;
    left -= estimateTokens(result.bodyText);
  });
  return fitted;
}
