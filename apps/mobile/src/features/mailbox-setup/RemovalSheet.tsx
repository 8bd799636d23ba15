import type { StoredMailbox } from '@mailsearch/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import type { SaveMailbox } from './use-save-mailbox';

interface RemovalSheetProps {
  mailbox: StoredMailbox;
  save: SaveMailbox;
}

/** Asks before an edit removes imported mail. */
export function RemovalSheet({ mailbox, save }: RemovalSheetProps): ReactElement | null {
  const { t } = useTranslation();
  if (!save.unconfirmed) return null;
  const { replacesAccount, removedFolders, keptFolders } = save.unconfirmed.removal;
  const cause = replacesAccount ? 'account' : 'folders';
  return (
    <ConfirmSheet
      visible
      destructive
      title={t(`mailbox.removal.${cause}.title`)}
      message={t(`mailbox.removal.${cause}.body`, {
        email: mailbox.email,
        removed: removedFolders.join(', '),
        kept: keptFolders.join(', '),
      })}
      confirmLabel={t('mailbox.removal.confirm')}
      onConfirm={save.unconfirmed.confirm}
      onClose={save.cancel}
    />
  );
}
