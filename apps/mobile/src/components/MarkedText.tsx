import type { Span } from '@mailsearch/core';
import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { textRuns } from '@/shared/text-runs';
import { fontFamily, radius, themedStyles } from '@/shared/theme';
import { Text, type TextProps } from './Text';

interface Mark extends Span {
  kind: 'term' | 'date' | 'unverified';
}

interface MarkedTextProps<Fact extends Span> extends TextProps {
  text: string;
  highlights: readonly Mark[];
  /** In order and apart. They are bold, or with `onFactPress` can be tapped. */
  facts?: readonly Fact[];
  onFactPress?(fact: Fact): void;
  /** Shows only this part of the text. */
  part?: Span;
  /** The highlight that a stepper stands on. */
  current?: Mark;
}

export function MarkedText<Fact extends Span>({
  text,
  highlights,
  facts = [],
  onFactPress,
  part,
  current,
  children,
  ...rest
}: MarkedTextProps<Fact>): ReactElement {
  const styles = useStyles();
  const highlighted = (span: Span): ReactNode[] =>
    textRuns(text, highlights, span).map(({ start, end, mark }) => {
      const run = text.slice(start, end);
      if (!mark) return run;
      const isCurrent = mark.start === current?.start;
      return (
        <NativeText
          key={start}
          testID={isCurrent ? 'current-match' : `${mark.kind}-mark`}
          style={[styles.mark, styles[mark.kind], isCurrent && styles.current]}
        >
          {run}
        </NativeText>
      );
    });
  return (
    <Text {...rest}>
      {textRuns(text, facts, part).flatMap(({ mark: fact, ...span }) =>
        fact ? (
          <NativeText
            key={span.start}
            role={onFactPress && 'link'}
            onPress={onFactPress && (() => onFactPress(fact))}
            testID="fact"
            style={onFactPress ? styles.tappable : styles.fact}
          >
            {highlighted(span)}
          </NativeText>
        ) : (
          highlighted(span)
        ),
      )}
      {children}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  fact: { color: colors.text, fontFamily: fontFamily.bold },
  tappable: { color: colors.accentText, textDecorationLine: 'underline' },
  mark: { color: colors.text, borderRadius: radius.mark },
  term: { backgroundColor: colors.matchedWord },
  date: { backgroundColor: colors.matchedDate, textDecorationLine: 'underline' },
  unverified: {
    color: colors.dangerText,
    backgroundColor: colors.dangerTint,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
  },
  current: { color: colors.onCurrentMatch, backgroundColor: colors.currentMatch },
}));
