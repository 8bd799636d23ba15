import type { Message } from '@mailsearch/core';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { notify } from '@/shared/notify';
import { radius, spacing, themedStyles } from '@/shared/theme';
import { copyText } from './copy-text';
import { actionFor, type FactAction, type TappableFact } from './fact-action';

const ICONS = { call: Phone, open: ExternalLink };

interface FactSheetProps {
  message: Message;
  fact: TappableFact;
  onClose(): void;
}

/** Shows a fact whole. Nothing in a mail is opened or dialled but from here. */
export function FactSheet({ message, fact, onClose }: FactSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, field, start, end } = fact;
  const written = (field === 'body' ? message.bodyText : message.subject).slice(start, end);
  const action = actionFor(fact);
  const copy = (): void => {
    onClose();
    void copyText(t, written);
  };
  const follow = ({ kind: done, url }: FactAction): void => {
    onClose();
    Linking.openURL(url).catch(() =>
      notify({ tone: 'error', title: t(`message.fact.failed.${done}`) }),
    );
  };
  return (
    <Sheet visible title={t(`message.fact.${kind}`)} onClose={onClose}>
      <View style={styles.value}>
        <Text selectable variant={kind === 'link' ? 'body' : 'title'} testID="fact-value">
          {written}
        </Text>
      </View>
      {action?.host ? (
        <Text variant="small" color="secondary" style={styles.note}>
          {t('message.fact.site', { host: action.host })}
        </Text>
      ) : null}
      {action && (
        <Button
          icon={ICONS[action.kind]}
          label={t(`message.fact.${action.kind}`)}
          onPress={() => follow(action)}
        />
      )}
      <Button
        icon={Copy}
        variant={action ? 'secondary' : 'primary'}
        label={t('message.fact.copy')}
        onPress={copy}
      />
      <Button variant="quiet" label={t('common.close')} onPress={onClose} />
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  value: {
    marginBottom: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
  note: { marginBottom: spacing.xs },
}));
