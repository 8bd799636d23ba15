import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Text } from '@/components/Text';
import { withServerWords } from '@/shared/server-words';
import { useMailboxes } from '@/shared/use-mailboxes';
import { useImportState } from '@/store/import-state';
import { lacksRoom, mailboxTroubles, outageOf, type MailboxTrouble, type Outage } from './problems';

const OUTAGE = 'outage';

function dismiss(key: string): void {
  useImportState.setState(({ dismissed }) => ({ dismissed: [...dismissed, key] }));
}

export function ProblemBanners(): ReactElement {
  const { t } = useTranslation();
  const mailboxes = useMailboxes().data ?? [];
  const report = useImportState((state) => state.report);
  const dismissed = useImportState((state) => state.dismissed);
  const outage = outageOf(mailboxes);
  return (
    <>
      {mailboxes.some(({ problems }) => problems.some(lacksRoom)) && (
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
      {outage && !dismissed.includes(OUTAGE) && <OutageBanner {...outage} />}
      {mailboxTroubles(mailboxes)
        .filter(({ mailboxId, isLockedOut }) => isLockedOut || !dismissed.includes(mailboxId))
        .map((trouble) => (
          <TroubleBanner key={trouble.mailboxId} {...trouble} />
        ))}
    </>
  );
}

function OutageBanner({ problems, isTotal }: Outage): ReactElement {
  const { t } = useTranslation();
  const names = problems.map(({ email }) => email).join(t('refresh.comma'));
  const causes = new Set(
    problems.map(({ code, serverText }) => withServerWords(t, t(`problem.${code}`), serverText)),
  );
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      title={isTotal ? t('refresh.offlineTitle') : t('refresh.unreachable', { names })}
      message={[...causes, t('refresh.retrying')].join('\n')}
      onDismiss={() => dismiss(OUTAGE)}
      testID="problem-banner"
    />
  );
}

function TroubleBanner({
  mailboxId,
  email,
  problems,
  isLockedOut,
  editable,
}: MailboxTrouble): ReactElement {
  const { t } = useTranslation();
  const edit = (): void =>
    router.navigate({ pathname: '/mailbox/edit', params: { id: mailboxId } });
  return (
    <Banner
      tone={isLockedOut ? 'danger' : 'warning'}
      title={email}
      action={editable ? { label: t('refresh.editMailbox'), onPress: edit } : undefined}
      onDismiss={isLockedOut ? undefined : () => dismiss(mailboxId)}
      testID="problem-banner"
    >
      {problems.map(({ folder, code, serverText }) => {
        const cause = withServerWords(t, t(`problem.${code}`), serverText);
        return (
          <Text key={`${folder}/${code}`} variant="small">
            {folder ? t('refresh.inFolder', { folder, cause }) : cause}
          </Text>
        );
      })}
    </Banner>
  );
}
