import { useEffect, useRef, useState, type RefObject } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import type { FailureNote } from './failure-note';
import type { MailboxForm } from './use-mailbox-form';

type Place = FailureNote['field'];

const FOLDED_FIELDS: Place[] = ['host', 'port', 'userName', 'folders'];

export interface FieldFocus {
  scrollRef: RefObject<ScrollView | null>;
  /** An object, so that showing the same field twice is still a change. */
  target: { place: Place } | null;
  serverOpen: boolean;
  setServerOpen(open: boolean): void;
  /** Unfolds the field if need be and puts the cursor in it. `root` is the banner on top. */
  show(place: Place): void;
}

export function useFieldFocus({ api, serverIsComplete }: MailboxForm): FieldFocus {
  const scrollRef = useRef<ScrollView>(null);
  const [serverOpen, setServerOpen] = useState(!serverIsComplete);
  const [target, setTarget] = useState<FieldFocus['target']>(null);
  const { setFocus } = api;

  useEffect(() => {
    if (target?.place === 'root') {
      Keyboard.dismiss();
      scrollRef.current?.scrollTo({ y: 0 });
    } else if (target) {
      setFocus(target.place);
    }
  }, [target, setFocus]);

  return {
    scrollRef,
    target,
    serverOpen,
    setServerOpen(open) {
      setTarget(null);
      setServerOpen(open);
    },
    show(place) {
      if (FOLDED_FIELDS.includes(place)) setServerOpen(true);
      setTarget({ place });
    },
  };
}
