import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useColors } from '@/shared/theme';
import { WhenOpen } from './WhenOpen';

export function Screens(): ReactElement {
  const contentStyle = { backgroundColor: useColors().page };
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle }}
      screenLayout={({ children }) => <WhenOpen>{children}</WhenOpen>}
    />
  );
}
