import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useSampleMail } from '@/shared/use-sample-mail';
import { WelcomeDrawing } from './WelcomeDrawing';

/** Shares of the screen's height, so that both buttons fit on a small phone. */
const DRAWING_SHARE = 0.22;
const CENTRING_SHARE = 0.7;

export function Welcome(): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { load } = useSampleMail();
  return (
    <View style={[styles.centred, { minHeight: height * CENTRING_SHARE }]}>
      <EmptyState
        picture={<WelcomeDrawing height={height * DRAWING_SHARE} />}
        title={t('search.welcome.title')}
        message={t('search.welcome.body')}
      >
        <Button
          icon={Plus}
          label={t('search.welcome.addMailbox')}
          onPress={() => router.navigate('/mailbox/new')}
        />
        <Button
          variant="secondary"
          label={t('search.welcome.trySample')}
          busy={load.isPending}
          onPress={load.mutate}
        />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ centred: { justifyContent: 'center' } });
