import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, stroke, useColors } from '@/shared/theme';
import { useAnnouncement } from '@/shared/use-announcement';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const TONES = {
  info: { icon: Info, text: 'text', ground: 'card', border: 'border' },
  warning: {
    icon: TriangleAlert,
    text: 'warningText',
    ground: 'warningTint',
    border: 'warningBorder',
  },
  danger: { icon: CircleAlert, text: 'dangerText', ground: 'dangerTint', border: 'dangerBorder' },
} as const;

interface BannerProps extends PropsWithChildren {
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  title?: string;
  message?: string;
  action?: { label: string; onPress(): void; busy?: boolean };
  onDismiss?(): void;
  testID?: string;
}

export function Banner({
  tone = 'info',
  icon,
  title,
  message,
  action,
  onDismiss,
  testID,
  children,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const look = TONES[tone];
  useAnnouncement(tone === 'danger' ? (title ?? message) : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      testID={testID}
      style={[
        styles.banner,
        { backgroundColor: colors[look.ground], borderColor: colors[look.border] },
      ]}
    >
      <Icon icon={icon ?? look.icon} color={tone === 'info' ? 'accentText' : look.text} />
      <View style={styles.words}>
        {title ? (
          <Text bold variant="small" color={look.text}>
            {title}
          </Text>
        ) : null}
        {message ? <Text variant="small">{message}</Text> : null}
        {children}
        {action && (
          <View style={styles.action}>
            <Button compact variant="secondary" {...action} />
          </View>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            small
            icon={X}
            color="secondary"
            label={t('common.close')}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.control,
    borderWidth: stroke.border,
  },
  words: { flex: 1, gap: spacing.xxs },
  action: { alignItems: 'flex-start', marginTop: spacing.xxs },
  dismiss: { margin: -spacing.md },
});
