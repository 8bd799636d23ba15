import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { goBack } from '@/shared/go-back';
import { size, spacing } from '@/shared/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  /** By default, the screen before. */
  onBack?(): void;
  /** Usually an `IconButton`. */
  trailing?: ReactNode;
}

export function Header({ title, onBack = goBack, trailing }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} testID="back" />
      <Text role="heading" variant="subheading" centered numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
  },
  title: { flex: 1 },
  trailing: { minWidth: size.touch, alignItems: 'center' },
});
