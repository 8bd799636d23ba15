import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useBrowserBack } from './use-browser-back';

export interface LeaveGuard {
  /** True while the owner is asked whether to discard what they typed. */
  asking: boolean;
  stay(): void;
  discard(): void;
  /** Navigates with no question, once nothing is left to lose. */
  leave(navigate: () => void): void;
}

/**
 * Holds back every way out of a form (buttons, swipes, Android's back) while it has changes.
 * With `stepBack`, going back calls that instead.
 */
export function useLeaveGuard(hasChanges: boolean, stepBack?: () => void): LeaveGuard {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const released = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (released.current) navigation.dispatch(action);
    else if (stepBack) stepBack();
    else setHeld(action);
  });
  useBrowserBack(() => {
    if (hasChanges) navigation.goBack();
    return hasChanges;
  });

  return {
    asking: held !== null,
    stay: () => setHeld(null),
    discard() {
      setHeld(null);
      if (held) navigation.dispatch(held);
    },
    leave(navigate) {
      released.current = true;
      navigate();
    },
  };
}
