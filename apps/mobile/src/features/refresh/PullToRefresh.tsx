import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '@/shared/theme';

/** A list's `refreshControl`. Android hands it the list as its child, with a style. */
export function PullToRefresh(props: RefreshControlProps): ReactElement {
  const colors = useColors();
  return (
    <RefreshControl
      testID="refresh-control"
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
      {...props}
    />
  );
}
