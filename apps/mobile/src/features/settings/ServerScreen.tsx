import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Screen } from '@/components/Screen';
import { ServerFormView } from './ServerFormView';
import { useServerSettings } from './use-settings';

export function ServerScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: saved, isError, refetch } = useServerSettings();
  if (saved) return <ServerFormView saved={saved} />;
  return (
    <Screen title={t('server.title')}>
      {isError && (
        <Banner
          tone="danger"
          message={t('settings.readFailed')}
          action={{ label: t('common.tryAgain'), onPress: refetch }}
        />
      )}
    </Screen>
  );
}
