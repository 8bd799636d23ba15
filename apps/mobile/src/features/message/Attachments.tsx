import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { IconLine } from '@/components/IconLine';
import { Text } from '@/components/Text';
import { spacing } from '@/shared/theme';

/** Names only, wrapped in full. There is no file behind them to open. */
export function Attachments({ names }: { names: readonly string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card testID="attachments" style={styles.spaced}>
      <View
        role="list"
        aria-label={t('message.attachments', { count: names.length })}
        style={styles.spaced}
      >
        {names.map((name, index) => (
          <View key={index} role="listitem">
            <IconLine selectable bold icon={Paperclip} color="text">
              {name}
            </IconLine>
          </View>
        ))}
      </View>
      <Text variant="caption" color="secondary">
        {t('message.namesOnly')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ spaced: { gap: spacing.xs } });
