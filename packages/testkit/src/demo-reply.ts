// The browser preview loads this file too, so it imports nothing from Node.
import { focusOn } from '@mailsearch/core/search/question/focus-on';

const MAX_QUOTE_LENGTH = 240;

function termsOf(text: string): string[] {
  return focusOn(text).terms.map(({ term }) => term);
}

/** Quotes the first offered message's line that has most of the question's words, and a figure. */
export function demoReply(prompt: string): string {
  const [, id, body = ''] = /<mail id="(\w+)">\n[^]*?\n\n([^<]*)<\/mail>/.exec(prompt) ?? [];
  const asked = new Set(termsOf(/<question>(.*)<\/question>/.exec(prompt)?.[1] ?? ''));
  const [best] = body
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => {
      const shared = termsOf(line).filter((term) => asked.has(term)).length;
      return { line, score: shared * (/[\d０-９]/.test(line) ? 2 : 1) };
    })
    .sort((a, b) => b.score - a.score);
  return best ? `${best.line.slice(0, MAX_QUOTE_LENGTH)}\nSources: ${id}` : 'Not in this mail.';
}
