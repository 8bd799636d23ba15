import type { Message } from '../../model';
import { densestStretch } from './closeness';
import { highlightsOf, termHits, within } from './hits';
import { focusHits, widen } from './passage';
import type { Focus, MarkedText, RowPreview } from '../search-result';
import { hasUnspaced } from '../../text/scripts';

const SNIPPET_LENGTH = 160;
/** About what two lines of a row show, so that the matches are not in the part that is cut off. */
const VISIBLE = { spaced: 72, unspaced: 36 };
const HITS_PER_TERM = 40;
const NO_FOCUS: Focus = { terms: [], range: null, asksFor: null };

function oneLine(text: string): string {
  return text.replace(/\s*\n[\s>]*|\s+/g, ' ');
}

function bodySnippet(message: Message, focus: Focus): MarkedText | null {
  const body = message.bodyText;
  const hits = focusHits(message, focus, HITS_PER_TERM);
  const visible = hasUnspaced(body.slice(0, SNIPPET_LENGTH)) ? VISIBLE.unspaced : VISIBLE.spaced;
  const stretch = densestStretch(hits, visible);
  if (!stretch) return null;
  const lead = Math.min(visible / 2, Math.max(8, visible - (stretch.end - stretch.start)));
  const span = widen(body, stretch, SNIPPET_LENGTH, lead);

  let text = span.start > 0 && body[span.start - 1] !== '\n' ? '…' : '';
  let reached = span.start;
  const highlights = highlightsOf(within(hits, span)).map(({ start, end, kind }) => {
    const between = oneLine(body.slice(reached, start));
    text += text === '' ? between.replace(/^[\s>]+/, '') : between;
    const marked = oneLine(body.slice(start, end));
    text += marked;
    reached = end;
    return { start: text.length - marked.length, end: text.length, kind };
  });
  return { text: text + oneLine(body.slice(reached, span.end)).trimEnd(), highlights };
}

function marked(text: string, focus: Focus): MarkedText {
  return { text, highlights: highlightsOf(termHits(text, focus)) };
}

/** The best passage of the body; or else the file name that matched; or else the body's start. */
function snippetOf(message: Message, focus: Focus): MarkedText {
  const { bodyText, attachmentNames } = message;
  const opening = widen(bodyText, { start: 0, end: 0 }, SNIPPET_LENGTH, 0);
  return (
    bodySnippet(message, focus) ??
    attachmentNames
      .map((name) => marked(name, focus))
      .find((name) => name.highlights.length > 0) ?? {
      text: oneLine(bodyText.slice(0, opening.end)).trim(),
      highlights: [],
    }
  );
}

export function previewOf(message: Message, focus: Focus | null): RowPreview {
  return {
    id: message.id,
    subject: marked(message.subject, focus ?? NO_FOCUS),
    snippet: snippetOf(message, focus ?? NO_FOCUS),
  };
}
