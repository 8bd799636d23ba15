import type { MailboxOverview } from '@mailsearch/core';
import { router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Mail from 'lucide-react-native/icons/mail';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';
import { timeAgo } from '@/shared/time-ago';
import { useNow } from '@/shared/use-now';

export function MailboxRow({ mailbox }: { mailbox: MailboxOverview }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { id, email, status, lastSyncAt, messageCount, isSample } = mailbox;
  const messages = t('common.messages', { count: messageCount });

  if (isSample) {
    return (
      <Row
        icon={FlaskConical}
        title={t('settings.sample.mailbox')}
        description={messages}
        trailing={<Badge tone="warning" label={t('common.sample')} />}
        testID="mailbox-row"
      />
    );
  }
  const failing = status === 'error' || status === 'authFailed';
  const synced = lastSyncAt
    ? t('settings.synced', { ago: timeAgo(t, lastSyncAt, now) })
    : t('settings.neverSynced');
  return (
    <Row
      icon={failing ? MailWarning : Mail}
      title={email}
      description={`${t(`settings.status.${status}`)} · ${messages}\n${synced}`}
      descriptionColor={failing ? 'dangerText' : 'secondary'}
      onPress={() => router.navigate({ pathname: '/mailbox/edit', params: { id } })}
      testID="mailbox-row"
    />
  );
}
