import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { notify } from '@/shared/notify';
import { FormInput, type FormInputProps } from './FormInput';
import { IconButton } from './IconButton';

type SecretInputProps<Typed extends FieldValues, Clean> = FormInputProps<Typed, Clean> & {
  onPaste(text: string): void;
};

/** A hidden field that can be shown, and filled from the clipboard in one tap. */
export function SecretInput<Typed extends FieldValues, Clean>({
  onPaste,
  ...input
}: SecretInputProps<Typed, Clean>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);

  async function paste(): Promise<void> {
    // Reading the clipboard is refused when the owner says no to the system's question.
    const text = await getStringAsync().catch(() => '');
    if (text) onPaste(text);
    else notify({ tone: 'info', title: t('form.nothingToPaste') });
  }

  return (
    <FormInput
      secureTextEntry={!shown}
      // The phone would offer the account's everyday password, which is the wrong one here.
      autoComplete="off"
      spellCheck={false}
      trailing={
        <>
          <IconButton
            small
            color="secondary"
            icon={ClipboardPaste}
            label={t('form.paste')}
            onPress={paste}
          />
          <IconButton
            small
            color="secondary"
            icon={shown ? EyeOff : Eye}
            label={t(shown ? 'form.hide' : 'form.show')}
            onPress={() => setShown(!shown)}
          />
        </>
      }
      {...input}
    />
  );
}
