import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Column } from '@/components/Column';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import type { OpeningFailure } from './use-opening';

interface RecoveryScreenProps {
  failure: OpeningFailure | 'crashed';
  retrying?: boolean;
  onRetry(): void;
}

export function RecoveryScreen({ failure, retrying, onRetry }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Page>
      <ScrollView contentContainerStyle={styles.centered}>
        <Column width="form">
          <EmptyState
            icon={DatabaseZap}
            title={t(`startup.${failure}.title`)}
            message={t(`startup.${failure}.body`)}
          >
            <Button label={t('common.tryAgain')} busy={retrying} onPress={onRetry} />
          </EmptyState>
        </Column>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1, justifyContent: 'center' } });
