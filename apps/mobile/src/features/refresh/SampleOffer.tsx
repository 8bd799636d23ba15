import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useMailboxes } from '@/shared/use-mailboxes';
import { useSampleMail } from '@/shared/use-sample-mail';
import { useImportState } from '@/store/import-state';

/** Once real mail has arrived, invented mail in the results would only mislead. */
export function SampleOffer(): ReactElement | null {
  const { t } = useTranslation();
  const { remove } = useSampleMail();
  const due = useImportState(({ sampleOffer }) => sampleOffer === 'due');
  const withMail = (useMailboxes().data ?? []).filter(({ messageCount }) => messageCount > 0);
  const mixed =
    withMail.some(({ isSample }) => isSample) && withMail.some(({ isSample }) => !isSample);
  if (!due || !mixed) return null;

  const close = (): void => useImportState.setState({ sampleOffer: 'answered' });
  return (
    <Banner
      title={t('refresh.sampleOffer.title')}
      message={t('refresh.sampleOffer.body')}
      action={{
        label: t('refresh.sampleOffer.remove'),
        busy: remove.isPending,
        onPress: () => remove.mutate(undefined, { onSuccess: close }),
      }}
      onDismiss={close}
    />
  );
}
