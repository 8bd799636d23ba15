import { MAX_QUESTION_LENGTH } from '@mailsearch/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Inbox from 'lucide-react-native/icons/inbox';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useRefresh } from '@/features/refresh/use-refresh';
import { invalidateMail } from '@/shared/query-client';
import { LoadingRows } from './LoadingRows';
import type { Placeholder } from './use-listing';
import { Welcome } from './Welcome';

/** What stands where the rows would. */
export function ListPlaceholder({ kind }: { kind: Placeholder }): ReactElement | null {
  const { t } = useTranslation();
  const refresh = useRefresh();
  switch (kind) {
    case 'blank':
      return null;
    case 'loading':
      return <LoadingRows />;
    case 'welcome':
      return <Welcome />;
    case 'emptyMailbox':
      return (
        <EmptyState
          icon={Inbox}
          title={t('search.emptyMailbox.title')}
          message={t('search.emptyMailbox.body')}
        >
          <Button variant="secondary" label={t('refresh.action')} onPress={refresh} />
        </EmptyState>
      );
    case 'tooLong':
      return (
        <EmptyState
          icon={Scissors}
          title={t('search.tooLong.title')}
          message={t('search.tooLong.body', { limit: MAX_QUESTION_LENGTH })}
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon={CircleAlert}
          title={t('search.failed.title')}
          message={t('search.failed.body')}
        >
          <Button label={t('common.tryAgain')} onPress={invalidateMail} />
        </EmptyState>
      );
  }
}
