import type { Highlight } from '@mailsearch/core';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { IconLine } from '@/components/IconLine';
import { MarkedText } from '@/components/MarkedText';
import { Text } from '@/components/Text';
import { spacing } from '@/shared/theme';

interface AttachmentsProps {
  names: readonly string[];
  /** For each name. */
  marks: readonly Highlight[][];
}

/** Names only, wrapped in full. There is no file behind them to open. */
export function Attachments({ names, marks }: AttachmentsProps): ReactElement {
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
            <IconLine selectable icon={Paperclip} color="text">
              <MarkedText bold variant="small" text={name} highlights={marks[index] ?? []} />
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
