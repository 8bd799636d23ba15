import type { Span } from '@mailsearch/core';
import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { textRuns } from '@/shared/text-runs';
import { radius, themedStyles } from '@/shared/theme';
import { Text, type TextProps } from './Text';

interface Mark extends Span {
  kind: 'term' | 'date' | 'unverified';
}

interface MarkedTextProps extends TextProps {
  text: string;
  highlights: readonly Mark[];
  /** Shows only this part of the text. */
  part?: Span;
  /** The highlight that a stepper stands on. */
  current?: Mark;
}

export function MarkedText({
  text,
  highlights,
  part,
  current,
  children,
  ...rest
}: MarkedTextProps): ReactElement {
  const styles = useStyles();
  return (
    <Text {...rest}>
      {textRuns(text, highlights, part).map(({ start, text: run, mark }) => {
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
      })}
      {children}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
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
