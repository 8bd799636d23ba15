import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { spacing } from '@/shared/theme';
import type { FieldName } from './failure-note';
import type { FieldFocus } from './use-field-focus';

interface FieldAnchorProps extends PropsWithChildren {
  name: FieldName;
  focus: FieldFocus;
}

/** Every platform's scroll view has this method, but its types leave it out. */
interface WithContent {
  getInnerViewRef(): View | null;
}

/** Scrolls its field to the top when it is shown. Focus alone would leave the error out of view. */
export function FieldAnchor({ name, focus, children }: FieldAnchorProps): ReactElement {
  const { target, scrollRef } = focus;
  const field = useRef<View>(null);

  useEffect(() => {
    if (target?.place !== name) return;
    // A frame later, the error has been laid out.
    const frame = requestAnimationFrame(() => {
      const content = (scrollRef.current as WithContent | null)?.getInnerViewRef();
      if (!content) return;
      field.current?.measureLayout(content, (_x, top) =>
        scrollRef.current?.scrollTo({ y: top - spacing.md }),
      );
    });
    return () => cancelAnimationFrame(frame);
  }, [name, target, scrollRef]);

  return (
    <View ref={field} collapsable={false}>
      {children}
    </View>
  );
}
