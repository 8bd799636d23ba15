import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Text } from '@/components/Text';
import { useMailboxes } from '@/shared/use-mailboxes';
import { useImportState } from '@/store/import-state';
import { isStorageFull, isUnreachable, mailboxTroubles, type MailboxTrouble } from './problems';

export function ProblemBanners(): ReactElement {
  const { t } = useTranslation();
  const mailboxes = useMailboxes().data ?? [];
  const report = useImportState((state) => state.report);
  const dismissed = useImportState((state) => state.dismissed);
  return (
    <>
      {mailboxes.some(({ problems }) => problems.some(isStorageFull)) && (
        <Banner
          tone="danger"
          icon={HardDrive}
          title={t('refresh.storageFull')}
          testID="problem-banner"
        >
          {report && <Text variant="small">{t('refresh.saved', { count: report.saved })}</Text>}
          <Text variant="small">{t('problem.storageFull')}</Text>
        </Banner>
      )}
      {mailboxTroubles(mailboxes)
        .filter(({ mailboxId }) => !dismissed.includes(mailboxId))
        .map((trouble) => (
          <TroubleBanner key={trouble.mailboxId} {...trouble} />
        ))}
    </>
  );
}

function TroubleBanner({
  mailboxId,
  email,
  problems,
  needsPassword,
  editable,
}: MailboxTrouble): ReactElement {
  const { t } = useTranslation();
  const edit = (): void =>
    router.navigate({ pathname: '/mailbox/edit', params: { id: mailboxId } });
  const dismiss = (): void =>
    useImportState.setState(({ dismissed }) => ({ dismissed: [...dismissed, mailboxId] }));
  return (
    <Banner
      tone={needsPassword ? 'danger' : 'warning'}
      icon={problems.every(isUnreachable) ? CloudOff : undefined}
      title={email}
      action={editable ? { label: t('refresh.editMailbox'), onPress: edit } : undefined}
      onDismiss={needsPassword ? undefined : dismiss}
      testID="problem-banner"
    >
      {problems.map(({ folder, code }) => {
        const cause = t(`problem.${code}`);
        return (
          <Text key={`${folder}/${code}`} variant="small">
            {folder ? t('refresh.inFolder', { folder, cause }) : cause}
          </Text>
        );
      })}
    </Banner>
  );
}
