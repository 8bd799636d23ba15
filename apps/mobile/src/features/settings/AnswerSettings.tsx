import type { AiStatus } from '@mailsearch/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import Server from 'lucide-react-native/icons/server';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { useArchive } from '@/shared/archive-context';
import { notify } from '@/shared/notify';
import { invalidateSettings } from '@/shared/query-client';
import { useAiStatus, useServerSettings } from './use-settings';

function describeAi(t: TFunction, { availability, scripted }: AiStatus): string {
  if (!availability) return t('settings.ai.unchecked');
  if (!availability.available) return t(`settings.ai.${availability.reason}`);
  return t(scripted ? 'answer.scripted' : 'settings.ai.available');
}

export function AnswerSettings(): ReactElement {
  const { t } = useTranslation();
  const { ai } = useArchive().settings;
  const status = useAiStatus().data;
  const server = useServerSettings().data;
  const toggle = useMutation({
    mutationFn: (enabled: boolean) => ai.setEnabled(enabled),
    onSuccess: invalidateSettings,
    onError: () => notify({ tone: 'error', title: t('settings.saveFailed') }),
  });

  return (
    <RowGroup
      title={t('settings.answers')}
      note={status?.needsConsent ? t('settings.ai.consent') : undefined}
    >
      <SwitchRow
        icon={Sparkles}
        title={t('settings.ai.title')}
        description={server?.enabled ? t('settings.ai.byServer') : status && describeAi(t, status)}
        value={toggle.isPending ? toggle.variables : (status?.enabled ?? false)}
        disabled={!status}
        onValueChange={toggle.mutate}
        testID="ai-answers"
      />
      <Row
        icon={Server}
        title={t('server.title')}
        description={t(server?.enabled ? 'settings.serverOn' : 'settings.serverOff')}
        onPress={() => router.navigate('/settings/server')}
        testID="server-integration"
      />
    </RowGroup>
  );
}
