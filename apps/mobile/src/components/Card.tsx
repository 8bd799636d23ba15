import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, spacing, stroke, themedStyles } from '@/shared/theme';

interface CardProps extends ViewProps {
  tinted?: boolean;
}

export function Card({ tinted = false, style, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, tinted && styles.tinted, style]} {...rest} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: stroke.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tinted: { borderColor: colors.accentBorder, backgroundColor: colors.accentTint },
}));
