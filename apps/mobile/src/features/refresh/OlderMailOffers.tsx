import type { OlderMailOffer } from '@mailsearch/core';
import { useMutation } from '@tanstack/react-query';
import ArchiveIcon from 'lucide-react-native/icons/archive';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useArchive } from '@/shared/archive-context';
import { rereadLists } from '@/shared/query-client';
import { useStanding } from './use-standing';

/** Search shows the offers that are still open. A mailbox's own screen also keeps a declined one. */
export function OlderMailOffers({ mailboxId }: { mailboxId?: string }): ReactElement {
  const offers = useStanding(({ olderMail }) => olderMail) ?? [];
  return (
    <>
      {offers
        .filter((offer) => (mailboxId ? offer.mailboxId === mailboxId : !offer.isDeclined))
        .map((offer) => (
          <Offer key={offer.mailboxId} offer={offer} closes={!mailboxId} />
        ))}
    </>
  );
}

function Offer({ offer, closes }: { offer: OlderMailOffer; closes: boolean }): ReactElement {
  const { t } = useTranslation();
  const { importer } = useArchive();
  const [isAsking, setAsking] = useState(false);
  const { mailboxId, email, limit, exportHost } = offer;
  const answer = useMutation({
    mutationFn: (isWanted: boolean) => importer.answerOlderMail(mailboxId, isWanted),
    async onSuccess() {
      await rereadLists();
      setAsking(false);
    },
  });
  const folders = offer.folders.join(t('refresh.comma'));
  return (
    <>
      <Banner
        icon={ArchiveIcon}
        title={t('refresh.olderMail.title', { email })}
        message={t('refresh.olderMail.body', { limit, folders })}
        action={{ label: t('refresh.olderMail.get'), onPress: () => setAsking(true) }}
        onDismiss={closes ? () => answer.mutate(false) : undefined}
        testID="older-mail"
      />
      <ConfirmSheet
        visible={isAsking}
        title={t('refresh.olderMail.sheetTitle')}
        message={t('refresh.olderMail.sheetBody', { host: exportHost })}
        confirmLabel={t('refresh.olderMail.get')}
        cancelLabel={t('refresh.olderMail.later')}
        busy={answer.isPending}
        error={answer.isError ? t('refresh.olderMail.failed') : undefined}
        onConfirm={() => answer.mutate(true)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
