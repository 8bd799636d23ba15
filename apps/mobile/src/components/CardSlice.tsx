import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, spacing, stroke, themedStyles } from '@/shared/theme';

interface CardSliceProps extends ViewProps {
  first?: boolean;
  last?: boolean;
  tinted?: boolean;
}

/** One item of a virtualised list, drawn so that it and its neighbours look like one card. */
export function CardSlice({ first, last, tinted, style, ...rest }: CardSliceProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.slice,
        first && styles.first,
        last && styles.last,
        tinted && styles.tinted,
        style,
      ]}
      {...rest}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  slice: {
    paddingHorizontal: spacing.md,
    borderLeftWidth: stroke.border,
    borderRightWidth: stroke.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: {
    paddingTop: spacing.md,
    borderTopWidth: stroke.border,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    paddingBottom: spacing.md,
    borderBottomWidth: stroke.border,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  tinted: { borderColor: colors.accentBorder, backgroundColor: colors.accentTint },
}));
