import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Highlighter from 'lucide-react-native/icons/highlighter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Footer } from '@/components/Footer';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { spacing } from '@/shared/theme';

interface MatchStepperProps {
  current: number | null;
  total: number;
  /** The body has more matches than `total`. */
  capped: boolean;
  onStep(direction: 1 | -1): void;
  /** A message opens at its match, which can be far below the subject and the attachment names. */
  onTop(): void;
}

export function MatchStepper({
  current,
  total,
  capped,
  onStep,
  onTop,
}: MatchStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Footer style={styles.stepper}>
      <Icon icon={Highlighter} color="accentText" />
      <View style={styles.words}>
        <Text bold aria-live="polite" testID="match-position" style={styles.position}>
          {current === null
            ? t('message.matches', { count: total })
            : t('message.position', { position: current + 1, total })}
        </Text>
        {capped && (
          <Text variant="caption" color="secondary">
            {t('message.stoppedCounting')}
          </Text>
        )}
      </View>
      <IconButton
        small
        icon={ArrowUpToLine}
        color="secondary"
        label={t('message.top')}
        onPress={onTop}
      />
      <IconButton icon={ChevronUp} label={t('message.previous')} onPress={() => onStep(-1)} />
      <IconButton icon={ChevronDown} label={t('message.next')} onPress={() => onStep(1)} />
    </Footer>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
  words: { flex: 1 },
  position: { fontVariant: ['tabular-nums'] },
});
