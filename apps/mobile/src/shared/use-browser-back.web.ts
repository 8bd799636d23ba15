import { useEffect } from 'react';

/**
 * The browser's Back button does not ask the navigator first. While `takeOver` returns true, the
 * button does nothing else. Browsers without the Navigation API just go back.
 */
export function useBrowserBack(takeOver: () => boolean): void {
  useEffect(() => {
    const intercept = (event: NavigateEvent): void => {
      const byButton = event.navigationType === 'traverse' && event.userInitiated;
      if (byButton && event.cancelable && takeOver()) event.preventDefault();
    };
    window.navigation?.addEventListener('navigate', intercept);
    return () => window.navigation?.removeEventListener('navigate', intercept);
  }, [takeOver]);
}
