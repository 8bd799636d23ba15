import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, stroke, themedStyles } from '@/shared/theme';
import { Column, type ColumnProps } from './Column';

const KEYBOARD_MOMENT = Platform.OS === 'ios' ? 'Will' : 'Did';

/** Sits on the home bar, or on the keyboard while that covers the home bar. */
export function Footer({ style, ...column }: ColumnProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [onKeyboard, setOnKeyboard] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(`keyboard${KEYBOARD_MOMENT}Show`, () => setOnKeyboard(true)),
      Keyboard.addListener(`keyboard${KEYBOARD_MOMENT}Hide`, () => setOnKeyboard(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return (
    <View style={[styles.footer, !onKeyboard && { paddingBottom: bottom }]}>
      <Column style={[styles.column, style]} {...column} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  footer: {
    borderTopWidth: stroke.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  column: { gap: spacing.xs, paddingVertical: spacing.xs },
}));
