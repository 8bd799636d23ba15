import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { notify } from '@/shared/notify';

/** On a phone a selection ends with its block, so this is the way to take the whole text. */
export function CopyButton({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const copy = async (): Promise<void> => {
    const copied = await setStringAsync(text).catch(() => false);
    notify(
      copied
        ? { tone: 'success', title: t('message.copied') }
        : { tone: 'error', title: t('message.notCopied') },
    );
  };
  return (
    <IconButton small icon={Copy} color="secondary" label={t('message.copy')} onPress={copy} />
  );
}
