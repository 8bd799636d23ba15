import type { Span } from '@mailsearch/core';

interface Run<Mark> extends Span {
  mark?: Mark;
}

/** The index of the first span that ends after `offset`. The spans are in order and apart. */
export function firstSpanAfter(spans: readonly Span[], offset: number): number {
  let low = 0;
  let high = spans.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((spans[middle]?.end ?? 0) > offset) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Cuts a text, or a part of it, into plain and marked runs. */
export function textRuns<Mark extends Span>(
  text: string,
  marks: readonly Mark[],
  part: Span = { start: 0, end: text.length },
): Run<Mark>[] {
  const runs: Run<Mark>[] = [];
  let position = part.start;
  const runTo = (end: number, mark?: Mark): void => {
    if (end <= position) return;
    runs.push({ start: position, end, mark });
    position = end;
  };
  for (let index = firstSpanAfter(marks, part.start); ; index++) {
    const mark = marks[index];
    if (!mark || mark.start >= part.end) break;
    runTo(mark.start);
    runTo(Math.min(mark.end, part.end), mark);
  }
  runTo(part.end);
  return runs;
}
