import type { Message } from '../../model';
import type { Focus, RowPreview, Snippet } from '../search-result';
import { GAP } from './cuts';
import { fileNameHits, focusHits, highlightsOf } from './hits';
import { snippetOf } from './snippet';

const NO_FOCUS: Focus = { terms: [], range: null, asksFor: null };

/** Puts a file's name first when only that shows why the mail was found, or there is no text. */
function withFileName(snippet: Snippet, { attachmentNames }: Message, focus: Focus): Snippet {
  const names = attachmentNames.map((text) => ({
    text,
    highlights: highlightsOf(fileNameHits(text, focus)),
    facts: [],
  }));
  const matched = names.find(({ highlights }) => highlights.length > 0);
  if (!snippet.text) return matched ?? names[0] ?? snippet;
  if (!matched) return snippet;
  const shift = matched.text.length + GAP.length;
  return {
    ...matched,
    text: matched.text + GAP + snippet.text,
    facts: snippet.facts.map(({ start, end }) => ({ start: start + shift, end: end + shift })),
  };
}

export function previewOf(message: Message, asked: Focus | null): RowPreview {
  const focus = asked ?? NO_FOCUS;
  const highlights = highlightsOf(focusHits(message, 'subject', focus));
  const { snippet } = snippetOf(message, focus);
  const showsWhy = snippet.text !== '' && highlights.length + snippet.highlights.length > 0;
  return {
    id: message.id,
    subject: { text: message.subject, highlights },
    snippet: showsWhy ? snippet : withFileName(snippet, message, focus),
  };
}
