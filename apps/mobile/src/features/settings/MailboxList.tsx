import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useMailboxes } from '@/shared/use-mailboxes';
import { MailboxRow } from './MailboxRow';

export function MailboxList(): ReactElement {
  const { t } = useTranslation();
  const { data: mailboxes, isError } = useMailboxes();
  return (
    <RowGroup title={t('settings.mailboxes')} note={isError ? t('settings.readFailed') : undefined}>
      {mailboxes?.map((mailbox) => (
        <MailboxRow key={mailbox.id} mailbox={mailbox} />
      ))}
      <Row
        icon={Plus}
        title={t('mailbox.add')}
        description={t('settings.addDescription')}
        onPress={() => router.navigate('/mailbox/new')}
        testID="add-mailbox"
      />
    </RowGroup>
  );
}
