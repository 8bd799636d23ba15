import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SecretInput } from '@/components/SecretInput';
import type { MailboxForm } from './use-mailbox-form';

interface PasswordFieldProps {
  form: MailboxForm;
  hint: string;
  onSubmit(): void;
}

export function PasswordField({ form, hint, onSubmit }: PasswordFieldProps): ReactElement {
  const { t } = useTranslation();
  const lacksHost = form.values.host === '';
  return (
    <SecretInput
      control={form.api.control}
      name="password"
      label={t('mailbox.password.label')}
      hint={hint}
      returnKeyType={lacksHost ? 'next' : 'go'}
      onSubmitEditing={lacksHost ? () => form.api.setFocus('host') : onSubmit}
      onPaste={(text) => form.set('password', text)}
    />
  );
}
