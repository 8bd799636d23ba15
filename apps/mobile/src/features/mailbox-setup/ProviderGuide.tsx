import type { Provider } from '@mailsearch/core';
import ExternalLink from 'lucide-react-native/icons/external-link';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { notify } from '@/shared/notify';
import { spacing } from '@/shared/theme';

const STEPS = ['first', 'second', 'third'] as const;

/** How to get an app password: the provider's own steps, where it is known. */
export function ProviderGuide({ provider }: { provider: Provider | null }): ReactElement {
  const { t } = useTranslation();
  if (!provider?.guide) {
    const note = provider?.needs && provider.needs !== 'appPassword' ? provider.needs : 'unknown';
    return (
      <Banner icon={KeyRound} message={t(`providers.${note}`, { provider: provider?.name })} />
    );
  }

  const { id, url } = provider.guide;
  const openHelp = (): Promise<unknown> =>
    Linking.openURL(url).catch(() =>
      notify({ tone: 'error', title: t('providers.cannotOpen', { url }) }),
    );
  return (
    <Card style={styles.card} testID="provider-guide">
      <Text role="heading" bold>
        {t(`providers.${id}.title`)}
      </Text>
      {STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={styles.number}>
            <Badge label={String(index + 1)} />
          </View>
          <Text variant="small" style={styles.words}>
            {t(`providers.${id}.${step}`)}
          </Text>
        </View>
      ))}
      <Button
        compact
        variant="secondary"
        icon={ExternalLink}
        label={t(`providers.${id}.link`)}
        onPress={openHelp}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  number: { minWidth: spacing.lg },
  words: { flex: 1 },
});
