import { Stack, useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { WhenOpen } from './WhenOpen';

/**
 * A browser stack takes covered screens out of the layout, where a virtualised list measures every
 * row as 0 and loses its place. Under a transparent screen they keep their layout.
 */
export function Screens(): ReactElement {
  return (
    <Stack
      screenOptions={{ headerShown: false, presentation: 'transparentModal' }}
      screenLayout={({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>}
    />
  );
}

function HiddenWhenCovered({ children }: PropsWithChildren): ReactElement {
  const visibility = useIsFocused() ? 'visible' : 'hidden';
  return (
    <div style={{ display: 'flex', height: '100%', visibility }}>
      <WhenOpen>{children}</WhenOpen>
    </div>
  );
}
