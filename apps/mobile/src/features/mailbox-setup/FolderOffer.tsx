import { MailboxError, type ExtraFolder, type MailboxOverview } from '@mailsearch/core';
import { useMutation } from '@tanstack/react-query';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { useArchive } from '@/shared/archive-context';
import { notify } from '@/shared/notify';
import { rereadLists } from '@/shared/query-client';
import { useMailboxes } from '@/shared/use-mailboxes';
import { withServerWords } from '@/shared/server-words';
import { noteFailure } from './failure-note';

/** After an INBOX-only import, offers Sent and Archive until the owner answers. Problems go first. */
export function FolderOffer(): ReactElement | null {
  const mailboxes = useMailboxes().data ?? [];
  const mailbox = mailboxes.find(
    ({ offeredFolders, lastSyncAt }) => offeredFolders.length > 0 && lastSyncAt !== null,
  );
  if (!mailbox || mailboxes.some(({ problems }) => problems.length > 0)) return null;
  return <Offer key={mailbox.id} mailbox={mailbox} />;
}

function Offer({ mailbox }: { mailbox: MailboxOverview }): ReactElement {
  const { t } = useTranslation();
  const { mailboxes } = useArchive();
  const { id, email, offeredFolders } = mailbox;
  const answer = useMutation({
    // Each answer edits the folders that the one before left.
    scope: { id },
    async mutationFn(extra: ExtraFolder | null) {
      await (extra ? mailboxes.takeFolderOffer(id, extra) : mailboxes.declineFolderOffer(id));
    },
    onError: (error) =>
      notify({
        tone: 'warning',
        title: t('mailbox.offer.failed'),
        description:
          error instanceof MailboxError && error.code === 'folderMissing'
            ? withServerWords(t, t('mailbox.offer.missing'), error.serverText)
            : noteFailure(t, error, mailbox).message,
      }),
    onSettled: () => void rereadLists(),
  });

  return (
    <Banner
      icon={FolderPlus}
      title={t('mailbox.offer.title')}
      message={t('mailbox.offer.body', { email })}
      onDismiss={() => answer.mutate(null)}
      testID="folder-offer"
    >
      <ChipRow>
        {offeredFolders.map((extra) => {
          const isSought = answer.isPending && answer.variables === extra;
          return (
            <Chip
              key={extra}
              selected
              label={t(isSought ? 'mailbox.offer.seeking' : `mailbox.offer.${extra}`)}
              onPress={() => isSought || answer.mutate(extra)}
            />
          );
        })}
      </ChipRow>
    </Banner>
  );
}
