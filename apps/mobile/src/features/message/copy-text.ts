import { setStringAsync } from 'expo-clipboard';
import type { TFunction } from 'i18next';
import { notify } from '@/shared/notify';

export async function copyText(t: TFunction, text: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  notify(
    copied
      ? { tone: 'success', title: t('message.copied') }
      : { tone: 'error', title: t('message.notCopied') },
  );
}
