import { MailboxError, type MailboxOverview } from '@mailsearch/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { DeleteRow } from '@/components/DeleteRow';
import { useArchive } from '@/shared/archive-context';
import { goBack } from '@/shared/go-back';
import { notify } from '@/shared/notify';
import { forgetDeletedMail } from '@/shared/query-client';
import type { LeaveGuard } from '@/shared/use-leave-guard';
import { DeleteAllData } from './DeleteAllData';

interface DeleteMailboxProps {
  mailbox: MailboxOverview;
  guard: LeaveGuard;
}

export function DeleteMailbox({ mailbox, guard }: DeleteMailboxProps): ReactElement {
  const { t } = useTranslation();
  const { mailboxes } = useArchive();
  const messages = t('common.messages', { count: mailbox.messageCount });
  const [isDamaged, setDamaged] = useState(false);

  function noteDamage(error: unknown): never {
    setDamaged(error instanceof MailboxError && error.code === 'storageDamaged');
    throw error;
  }

  if (isDamaged) {
    return (
      <>
        <Banner tone="danger" message={t('mailbox.delete.damaged')} />
        <DeleteAllData guard={guard} />
      </>
    );
  }
  return (
    <DeleteRow
      title={t('mailbox.delete.title')}
      description={t('mailbox.delete.description')}
      question={t('mailbox.delete.question')}
      consequence={t('mailbox.delete.consequence', { email: mailbox.email, messages })}
      onDelete={() => mailboxes.remove(mailbox.id).catch(noteDamage).finally(forgetDeletedMail)}
      onDeleted={() => {
        notify({ tone: 'success', title: t('mailbox.delete.done') });
        guard.leave(goBack);
      }}
      testID="delete-mailbox"
    />
  );
}
