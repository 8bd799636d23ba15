import { toQueryRun } from '@mailsearch/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/components/Column';
import { PullToRefresh } from '@/features/refresh/PullToRefresh';
import { usePull } from '@/features/refresh/use-pull';
import { spacing } from '@/shared/theme';
import { useDrawAhead } from '@/shared/use-draw-ahead';
import { useQueryRun, type Answering } from '@/store/query-run';
import { listItems, listKey, type ListItem } from './list-items';
import { MailListItem } from './MailListItem';
import { useAnswering } from './use-answering';
import type { Listing } from './use-listing';
import { useSteady } from './use-steady';

export function MailList({ listing: latest }: { listing: Listing }): ReactElement {
  const [listing, touches] = useSteady(latest);
  const answering = useAnswering(listing);
  return (
    <View style={styles.frame} {...touches}>
      <Items listing={listing} answering={answering} />
    </View>
  );
}

interface ItemsProps {
  listing: Listing;
  answering: Answering | null;
}

/** Each render measures every row, so a touch or a search that is still running must cause none. */
const Items = memo(function Items({ listing, answering }: ItemsProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const list = useRef<FlashListRef<ListItem>>(null);
  const pull = usePull();
  const unfolded = useQueryRun((state) => state.unfolded);
  const starred = useMemo(
    () =>
      new Set(
        listing.kind === 'found'
          ? toQueryRun(listing.search, answering?.answer ?? null).sourceIds
          : [],
      ),
    [listing, answering],
  );
  const items = useMemo(
    () => listItems(listing, { starred, unfolded }),
    [listing, starred, unfolded],
  );
  const key = listKey(listing);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [key]);
  const reach = useDrawAhead(listing.kind + key);
  const renderItem = useCallback(
    ({ item }: { item: ListItem }) => (
      <Column>
        <MailListItem item={item} listing={listing} answering={answering} starred={starred} />
      </Column>
    ),
    [listing, answering, starred],
  );

  return (
    <FlashList
      ref={list}
      data={items}
      {...reach}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      refreshControl={<PullToRefresh {...pull} />}
      keyboardDismissMode={KEYBOARD_ON_DRAG}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottom + spacing.lg }}
      testID="result-list"
    />
  );
});

// react-native-web takes every scroll for a drag, also the one to the top while the owner types.
const KEYBOARD_ON_DRAG = Platform.OS === 'web' ? 'none' : 'on-drag';

const styles = StyleSheet.create({ frame: { flex: 1 } });
