import { cleanAddress, unusableReason } from '@mailsearch/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { FormInput } from '@/components/FormInput';
import { language } from '@/shared/i18n';
import { FieldStack } from './FieldStack';
import { suggestDomains, withDomain } from './presets';
import type { MailboxForm } from './use-mailbox-form';

interface AddressFieldProps {
  form: MailboxForm;
  autoFocus?: boolean;
  onSubmit(): void;
}

export function AddressField({ form, autoFocus, onSubmit }: AddressFieldProps): ReactElement {
  const { t } = useTranslation();
  const { email } = form.values;
  // Said at once, before the owner goes off to make an app password.
  const unusable = unusableReason(cleanAddress(email));
  const domains = suggestDomains(email, language);
  const provider = form.hostIsPreset && form.provider;

  return (
    <FieldStack>
      <FormInput
        control={form.api.control}
        name="email"
        label={t('mailbox.address.label')}
        placeholder="name@example.com"
        hint={provider ? t('mailbox.address.known', { provider: provider.name }) : undefined}
        inputMode="email"
        autoComplete="email"
        autoFocus={autoFocus}
        returnKeyType="next"
        onChangeText={form.setAddress}
        onSubmitEditing={onSubmit}
        {...(unusable && { error: t(`mailbox.invalid.${unusable}`) })}
      />
      {domains.length > 0 && (
        <ChipRow>
          {domains.map((domain) => (
            <Chip
              key={domain}
              label={`@${domain}`}
              onPress={() => form.setAddress(withDomain(email, domain))}
            />
          ))}
        </ChipRow>
      )}
    </FieldStack>
  );
}
