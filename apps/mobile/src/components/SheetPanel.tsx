import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, spacing, spring, themedStyles } from '@/shared/theme';
import { Text } from './Text';

const DISMISS_DISTANCE = 80;
/** Longer than a double tap, whose second half would land on whatever the sheet puts under it. */
const OPENING_MS = 500;

export interface SheetPanelProps extends PropsWithChildren {
  title: string;
  message?: string;
  /** Called by a tap outside, a drag down, Android's back button and Escape. */
  onClose(): void;
}

/** Apart from `Sheet`, so that a screen with a closed sheet does not load the animation library. */
export function SheetPanel({ title, message, onClose, children }: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(useWindowDimensions().height / 2);
  useEffect(() => drop.set(withSpring(0, spring)), [drop]);
  const [isOpening, setIsOpening] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsOpening(false), OPENING_MS);
    return () => clearTimeout(timer);
  }, []);
  const dropped = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate((event) => drop.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      drop.set(withSpring(0, spring));
      if (event.translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <GestureHandlerRootView style={[styles.ground, { paddingTop: insets.top + spacing.lg }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, dropped]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.head}>
            <View style={styles.handle} />
            <Text role="heading" variant="heading">
              {title}
            </Text>
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {message ? (
            <Text color="secondary" style={styles.message}>
              {message}
            </Text>
          ) : null}
          {children}
        </ScrollView>
      </Animated.View>
      {isOpening && <View collapsable={false} style={styles.shield} />}
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  scrim: { position: 'absolute', inset: spacing.none, backgroundColor: colors.scrim },
  shield: { position: 'absolute', inset: spacing.none },
  panel: {
    width: '100%',
    maxWidth: size.form,
    flexShrink: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  head: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  handle: {
    alignSelf: 'center',
    width: size.handle,
    height: spacing.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  body: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  message: { marginBottom: spacing.md },
}));
