import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, size, spacing, stroke, themedStyles } from '@/shared/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon?: LucideIcon;
  /** Goes where the icon would. */
  picture?: ReactNode;
  title: string;
  message: string;
}

/** Says what happened; its children are the buttons for what to do next. */
export function EmptyState({
  icon,
  picture,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      {icon ? (
        <View style={styles.tile}>
          <Icon icon={icon} size="large" color="accentText" />
        </View>
      ) : (
        picture
      )}
      <View style={styles.words}>
        <Text role="heading" variant={picture ? 'title' : 'heading'} centered>
          {title}
        </Text>
        <Text color="secondary" centered>
          {message}
        </Text>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  state: {
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  tile: {
    padding: spacing.md,
    borderRadius: radius.group,
    borderWidth: stroke.border,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint,
  },
  words: { alignSelf: 'stretch', gap: spacing.xs },
  actions: { alignSelf: 'stretch', gap: spacing.xs, marginTop: spacing.xs },
}));
