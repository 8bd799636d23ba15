import type { FlashListProps } from '@shopify/flash-list';
import { size } from './tokens';
import { useSettled } from './use-settled';

/** Longer than the gap between two keys, and shorter than a thumb takes to start scrolling. */
const SETTLE_MS = 300;

type Reach = Pick<
  FlashListProps<unknown>,
  'drawDistance' | 'maxItemsInRecyclePool' | 'overrideProps'
>;

/** By default the first screenful is drawn and measured two items at a time. */
const overrideProps = { initialDrawBatchSize: 20 };

/** Props for a list: new `content` is drawn as far as the screen's edge, and further a moment later. */
export function useDrawAhead(content: string): Reach {
  return useSettled(content, SETTLE_MS)
    ? { overrideProps, drawDistance: size.drawnAhead }
    : { overrideProps, drawDistance: 0, maxItemsInRecyclePool: 0 };
}
