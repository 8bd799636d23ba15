import { useLocalSearchParams } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { useClearNewMark } from '@/features/refresh/use-new-marks';
import { goBack } from '@/shared/go-back';
import { useNoticeable } from '@/shared/use-noticeable';
import { MessageReader } from './MessageReader';
import { useOpenedMessage } from '@/features/search/use-opened-message';

export function MessageScreen(): ReactElement {
  const { t } = useTranslation();
  const { id = '', offset = '' } = useLocalSearchParams<{ id?: string; offset?: string }>();
  const { data: opened, isError, refetch } = useOpenedMessage(id);
  useClearNewMark(id);
  const isPending = opened === undefined && !isError;
  const isSlow = useNoticeable(isPending);

  if (opened) {
    const start = Number.parseInt(offset, 10);
    const line = start >= 0 ? { start, end: start + 1 } : null;
    return (
      <MessageReader key={`${id}/${opened.message.receivedAt}/${offset}`} {...opened} line={line} />
    );
  }
  // A header that is drawn for a few milliseconds only delays the message.
  if (isPending && !isSlow) return <Page />;
  return (
    <Screen title={t('message.title')}>
      {opened === null && (
        <EmptyState
          icon={MailX}
          title={t('message.removed.title')}
          message={t('message.removed.body')}
        >
          <Button label={t('message.removed.back')} onPress={goBack} />
        </EmptyState>
      )}
      {isError && (
        <EmptyState
          icon={CircleAlert}
          title={t('search.failed.title')}
          message={t('search.failed.body')}
        >
          <Button label={t('common.tryAgain')} onPress={refetch} />
        </EmptyState>
      )}
    </Screen>
  );
}
