import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Toasts } from '@/components/Toasts';
import { ImportWatcher } from '@/features/refresh/ImportWatcher';
import { i18n } from '@/shared/i18n';
import { queryClient } from '@/shared/query-client';
import { themedStyles, ThemeProvider } from '@/shared/theme';
import { useNoticeable } from '@/shared/use-noticeable';
import { ArchiveContext } from '@/shared/archive-context';
import { RecoveryScreen } from './RecoveryScreen';
import { Screens } from './Screens';
import { useOpening } from './use-opening';

void SplashScreen.preventAutoHideAsync();

/** One element, so that the navigator is not drawn again with the root. */
const SCREENS = <Screens />;

export function AppRoot(): ReactElement {
  return (
    <ThemeProvider>
      <App />
    </ThemeProvider>
  );
}

function App(): ReactElement {
  const styles = useStyles();
  const { archive, failure, retrying, retry, erase } = useOpening();
  const ready = Boolean(archive ?? failure);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  // Toasts load the animation library, which the first rows need not wait for. An early one is kept.
  const isSettled = useNoticeable(ready);

  return (
    <GestureHandlerRootView style={styles.ground}>
      <I18nextProvider i18n={i18n}>
        <StatusBar style="auto" />
        {failure ? (
          <RecoveryScreen failure={failure} retrying={retrying} onRetry={retry} onErase={erase} />
        ) : (
          <ArchiveContext value={archive ?? null}>
            <QueryClientProvider client={queryClient}>
              {SCREENS}
              {archive && <ImportWatcher />}
              {isSettled && <Toasts />}
            </QueryClientProvider>
          </ArchiveContext>
        )}
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((colors) => ({ ground: { flex: 1, backgroundColor: colors.page } }));
