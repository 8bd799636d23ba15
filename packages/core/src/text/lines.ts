import type { Span } from '../model';

/** The line that holds an offset, without its line end. */
export function lineAround(text: string, offset: number): Span {
  const start = offset === 0 ? 0 : text.lastIndexOf('\n', offset - 1) + 1;
  const feed = text.indexOf('\n', offset);
  const end = feed < 0 ? text.length : feed;
  return { start, end: end > start && text[end - 1] === '\r' ? end - 1 : end };
}

export function lineAfter(text: string, line: Span): Span | null {
  const feed = text.indexOf('\n', line.end);
  return feed < 0 ? null : lineAround(text, feed + 1);
}

export function lineBefore(text: string, line: Span): Span | null {
  return line.start === 0 ? null : lineAround(text, line.start - 1);
}
