import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { RecoveryScreen } from './RecoveryScreen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return <RecoveryScreen failure="crashed" onRetry={retry} />;
}
