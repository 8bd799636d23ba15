import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Column } from '@/components/Column';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import type { OpeningFailure } from './use-opening';

interface RecoveryScreenProps {
  failure: OpeningFailure | 'crashed';
  retrying?: boolean;
  onRetry(): void;
  onErase?(): Promise<void>;
}

/** The others end by themselves, with the other tab or with an update. */
const MAY_LAST = ['damaged', 'storageFull', 'failed'];

export function RecoveryScreen({
  failure,
  retrying,
  onRetry,
  onErase,
}: RecoveryScreenProps): ReactElement {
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
            {onErase && MAY_LAST.includes(failure) && (
              <Erase disabled={retrying} onErase={onErase} />
            )}
          </EmptyState>
        </Column>
      </ScrollView>
    </Page>
  );
}

function Erase({
  disabled,
  onErase,
}: {
  disabled?: boolean;
  onErase(): Promise<void>;
}): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<'idle' | 'asking' | 'erasing' | 'failed'>('idle');
  const erase = (): void => {
    setStep('erasing');
    onErase().then(
      () => setStep('idle'),
      () => setStep('failed'),
    );
  };
  return (
    <>
      <Button
        label={t('startup.erase.action')}
        variant="secondary"
        disabled={disabled}
        onPress={() => setStep('asking')}
      />
      <ConfirmSheet
        destructive
        visible={step !== 'idle'}
        title={t('startup.erase.question')}
        message={t('startup.erase.consequence')}
        confirmLabel={t('startup.erase.confirm')}
        busy={step === 'erasing'}
        error={step === 'failed' ? t('startup.erase.failed') : undefined}
        onConfirm={erase}
        onClose={() => setStep('idle')}
      />
    </>
  );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1, justifyContent: 'center' } });
