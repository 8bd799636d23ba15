import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { RecoveryScreen } from './RecoveryScreen';

/** Takes the place of a screen that failed to render. The archive under it stays open. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return <RecoveryScreen failure="crashed" onRetry={retry} />;
}
