import {
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, TextInput, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/shared/theme';
import { Column, type ColumnProps } from './Column';
import { Footer } from './Footer';
import { Header, type HeaderProps } from './Header';
import { Page } from './Page';

interface ScreenProps extends PropsWithChildren<HeaderProps>, Pick<ColumnProps, 'width'> {
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
}

/** A header, a scrolling column of children, and a footer. */
export function Screen({
  footer,
  width = 'form',
  scrollRef,
  children,
  ...header
}: ScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const ownRef = useRef<ScrollView>(null);
  const scroller = scrollRef ?? ownRef;
  const content = useRef<View>(null);
  const scrolled = useRef(0);

  // The keyboard shrinks the scroll view, and iOS then leaves the field where it was.
  const revealFocusedField = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (!content.current) return;
    TextInput.State.currentlyFocusedInput?.()?.measureLayout(
      content.current,
      (_x, top, _width, height) => {
        const y = top + height + spacing.xxl - layout.height;
        if (y > scrolled.current) scroller.current?.scrollTo({ y });
      },
    );
  };

  return (
    <Page>
      <Header {...header} />
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        onLayout={revealFocusedField}
        onScroll={(event) => {
          scrolled.current = event.nativeEvent.contentOffset.y;
        }}
        scrollEventThrottle={SCROLL_EVENT_MS}
      >
        <View ref={content} collapsable={false} style={!footer && { paddingBottom: bottom }}>
          <Column width={width} style={styles.column}>
            {children}
          </Column>
        </View>
      </ScrollView>
      {footer ? <Footer width={width}>{footer}</Footer> : null}
    </Page>
  );
}

const SCROLL_EVENT_MS = 100;

const styles = StyleSheet.create({
  column: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
