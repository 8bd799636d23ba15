import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { DeleteAllData } from '@/features/mailbox-setup/DeleteAllData';
import { AnswerSettings } from './AnswerSettings';
import { MailboxList } from './MailboxList';
import { SampleSettings } from './SampleSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <MailboxList />
      <AnswerSettings />
      <SampleSettings />
      <DeleteAllData />
      <Text centered variant="small" color="secondary">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
