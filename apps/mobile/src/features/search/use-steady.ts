import { useEffect, useState } from 'react';
import type { ViewProps } from 'react-native';
import { listKey } from './list-items';
import type { Listing } from './use-listing';

/** The end of a touch is lost when its element leaves the screen first. */
const LONGEST_HOLD_MS = 5000;

/** While a finger is on the list, an import does not change the rows under it. */
export function useSteady(listing: Listing): [Listing, ViewProps] {
  const [held, setHeld] = useState<Listing | null>(null);
  useEffect(() => {
    if (!held) return;
    const timer = setTimeout(() => setHeld(null), LONGEST_HOLD_MS);
    return () => clearTimeout(timer);
  }, [held]);
  const release = (): void => setHeld(null);
  const holds = held?.kind === listing.kind && listKey(held) === listKey(listing);
  return [
    holds ? held : listing,
    { onTouchStart: () => setHeld(listing), onTouchEnd: release, onTouchCancel: release },
  ];
}
