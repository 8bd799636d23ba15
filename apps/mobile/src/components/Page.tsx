import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@/shared/theme';

/** The ground of every screen: clear of the status bar, a notch at the side and the keyboard. */
export function Page({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    // Android draws edge to edge, so it no longer resizes the window and needs the padding too.
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
