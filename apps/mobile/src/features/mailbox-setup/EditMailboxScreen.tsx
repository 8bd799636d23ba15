import { useLocalSearchParams } from 'expo-router';
import MailX from 'lucide-react-native/icons/mail-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useMailboxes } from '@/shared/use-mailboxes';
import { EditMailboxForm } from './EditMailboxForm';

export function EditMailboxScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  // A second tap in Settings changes this screen's id. Nothing of the first mailbox may stay.
  return <MailboxEditor key={id} id={id} />;
}

function MailboxEditor({ id }: { id?: string }): ReactElement {
  const { t } = useTranslation();
  const { data, isPending } = useMailboxes();
  const listed = data?.find((mailbox) => mailbox.id === id && !mailbox.isSample);
  // Remembered, so that the form does not vanish while the screen slides away after a deletion.
  const [opened, setOpened] = useState(listed);
  if (listed && !opened) setOpened(listed);

  const mailbox = listed ?? opened;
  if (mailbox) return <EditMailboxForm mailbox={mailbox} />;
  return (
    <Screen title={t('mailbox.edit')}>
      {!isPending && (
        <EmptyState
          icon={MailX}
          title={t('mailbox.gone')}
          message={t('mailbox.failure.mailboxGone')}
        />
      )}
    </Screen>
  );
}
