import type { Span } from '@mailsearch/core';
import type { FlashListRef } from '@shopify/flash-list';
import { firstSpanAfter } from '@/shared/text-runs';
import { depthIn } from './body-blocks';

// Shares of the list's height: a place between these two is in view, and others are brought to the third.
const TOP_OF_VIEW = 0.1;
const BOTTOM_OF_VIEW = 0.8;
const READING_LINE = 0.35;

/** Scrolls to a place in the body, unless it is in view: then the subject above it stays too. */
export function reveal(
  list: FlashListRef<Span>,
  body: string,
  blocks: readonly Span[],
  offset: number,
): void {
  const index = Math.min(firstSpanAfter(blocks, offset), blocks.length - 1);
  const block = blocks[index];
  if (!block) return;
  const depth = depthIn(body, block, offset);
  const { height } = list.getWindowSize();
  const layout = list.getLayout(index);
  if (layout) {
    const y = list.getFirstItemOffset() + layout.y + layout.height * depth;
    const share = (y - list.getAbsoluteLastScrollOffset()) / height;
    if (share > TOP_OF_VIEW && share < BOTTOM_OF_VIEW) return;
  }
  // `viewPosition` puts that depth of the block at that depth of the list, once it is measured.
  void list.scrollToIndex({
    index,
    viewPosition: depth,
    viewOffset: (depth - READING_LINE) * height,
    animated: false,
  });
}
