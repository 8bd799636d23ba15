import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, View, type RefreshControlProps } from 'react-native';
import { Icon } from '@/components/Icon';
import { radius, size, spacing, stroke, themedStyles, useColors } from '@/shared/theme';
import { PULL_TO_REFRESH, watchPull } from './watch-pull.web';

/** react-native-web's RefreshControl does nothing, so the preview reads the touches itself. */
export function PullToRefresh({
  refreshing,
  onRefresh,
  children,
}: RefreshControlProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const frame = useRef<View>(null);
  const [pulled, setPulled] = useState(0);
  const refresh = useEffectEvent(() => onRefresh?.());
  useEffect(
    () => watchPull(frame.current as unknown as HTMLElement, setPulled, () => refresh()),
    [],
  );

  const drop = refreshing ? PULL_TO_REFRESH : pulled;
  const rotate = `${Math.min(1, drop / PULL_TO_REFRESH) / 2}turn`;
  return (
    <View ref={frame} testID="refresh-control" style={styles.frame}>
      {children}
      {drop > 0 && (
        <View aria-hidden style={[styles.dial, { transform: [{ translateY: drop }, { rotate }] }]}>
          {refreshing ? (
            <ActivityIndicator color={colors.accent} />
          ) : (
            <Icon icon={ArrowDown} color="accent" />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, overflow: 'hidden' },
  dial: {
    position: 'absolute',
    top: -size.iconTile,
    alignSelf: 'center',
    padding: spacing.xs,
    pointerEvents: 'none',
    borderRadius: radius.round,
    borderWidth: stroke.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
