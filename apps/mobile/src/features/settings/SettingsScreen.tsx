import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteRow } from '@/components/DeleteRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useArchive } from '@/shared/archive-context';
import { notify } from '@/shared/notify';
import { forgetEverything } from '@/shared/query-client';
import { AnswerSettings } from './AnswerSettings';
import { MailboxList } from './MailboxList';
import { SampleSettings } from './SampleSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const archive = useArchive();
  return (
    <Screen title={t('settings.title')}>
      <MailboxList />
      <AnswerSettings />
      <SampleSettings />
      <DeleteRow
        title={t('settings.deleteAll.title')}
        description={t('settings.deleteAll.description')}
        question={t('settings.deleteAll.question')}
        consequence={t('settings.deleteAll.consequence')}
        onDelete={() => archive.deleteAllData().finally(forgetEverything)}
        onDeleted={() => {
          notify({ tone: 'success', title: t('settings.deleteAll.done') });
          router.dismissTo('/');
        }}
        testID="delete-all"
      />
      <Text centered variant="small" color="secondary">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
