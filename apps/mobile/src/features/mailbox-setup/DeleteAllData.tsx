import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteRow } from '@/components/DeleteRow';
import { useArchive } from '@/shared/archive-context';
import { notify } from '@/shared/notify';
import { forgetEverything } from '@/shared/query-client';
import type { LeaveGuard } from '@/shared/use-leave-guard';

/** It ends on Search. `guard` is that of a form which must not ask about its changes then. */
export function DeleteAllData({ guard }: { guard?: LeaveGuard }): ReactElement {
  const { t } = useTranslation();
  const archive = useArchive();
  const goToSearch = (): void => router.dismissTo('/');
  return (
    <DeleteRow
      title={t('settings.deleteAll.title')}
      description={t('settings.deleteAll.description')}
      question={t('settings.deleteAll.question')}
      consequence={t('settings.deleteAll.consequence')}
      onDelete={() => archive.deleteAllData().finally(forgetEverything)}
      onDeleted={() => {
        notify({ tone: 'success', title: t('settings.deleteAll.done') });
        if (guard) guard.leave(goToSearch);
        else goToSearch();
      }}
      testID="delete-all"
    />
  );
}
