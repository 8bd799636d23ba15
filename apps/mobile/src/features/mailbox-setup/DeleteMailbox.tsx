import type { MailboxOverview } from '@mailsearch/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteRow } from '@/components/DeleteRow';
import { useArchive } from '@/shared/archive-context';
import { notify } from '@/shared/notify';
import { forgetDeletedMail } from '@/shared/query-client';

interface DeleteMailboxProps {
  mailbox: MailboxOverview;
  onDeleted(): void;
}

export function DeleteMailbox({ mailbox, onDeleted }: DeleteMailboxProps): ReactElement {
  const { t } = useTranslation();
  const { mailboxes } = useArchive();
  const messages = t('common.messages', { count: mailbox.messageCount });
  return (
    <DeleteRow
      title={t('mailbox.delete.title')}
      description={t('mailbox.delete.description')}
      question={t('mailbox.delete.question')}
      consequence={t('mailbox.delete.consequence', { email: mailbox.email, messages })}
      onDelete={() => mailboxes.remove(mailbox.id).finally(forgetDeletedMail)}
      onDeleted={() => {
        notify({ tone: 'success', title: t('mailbox.delete.done') });
        onDeleted();
      }}
      testID="delete-mailbox"
    />
  );
}
