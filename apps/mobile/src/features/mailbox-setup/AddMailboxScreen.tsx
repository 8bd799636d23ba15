import { cleanAddress } from '@mailsearch/core';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DiscardSheet } from '@/components/DiscardSheet';
import { Screen } from '@/components/Screen';
import { useLeaveGuard } from '@/shared/use-leave-guard';
import { useMailboxes } from '@/shared/use-mailboxes';
import { AddressField } from './AddressField';
import { FailureBanner } from './FormBanners';
import { FieldAnchor } from './FieldAnchor';
import { ImportButton } from './ImportButton';
import { PasswordField } from './PasswordField';
import { ProviderGuide } from './ProviderGuide';
import { ServerSection } from './ServerSection';
import { StepIntro } from './StepIntro';
import { useFieldFocus } from './use-field-focus';
import { useMailboxForm } from './use-mailbox-form';
import { useSaveMailbox } from './use-save-mailbox';

export function AddMailboxScreen(): ReactElement {
  const { t } = useTranslation();
  const mailboxes = useMailboxes().data ?? [];
  const [step, setStep] = useState<'address' | 'password'>('address');
  const form = useMailboxForm();
  const focus = useFieldFocus(form);
  const guard = useLeaveGuard(form.hasChanges, step === 'password' ? stepBack : undefined);
  const save = useSaveMailbox({
    form,
    guard,
    show(place) {
      if (place === 'email') setStep('address');
      focus.show(place);
    },
  });

  function stepBack(): void {
    save.cancel();
    setStep('address');
  }

  async function next(): Promise<void> {
    if (!(await form.api.trigger('email', { shouldFocus: true }))) return;

    const address = cleanAddress(form.values.email);
    if (mailboxes.some((mailbox) => mailbox.email === address)) {
      form.api.setError('email', { message: t('mailbox.failure.alreadyAdded') });
      return;
    }
    form.setAddress(address);
    form.api.clearErrors();
    focus.setServerOpen(!form.serverIsComplete);
    setStep('password');
  }

  if (step === 'address') {
    return (
      <Screen
        key={step}
        title={t('mailbox.add')}
        footer={<Button label={t('mailbox.next')} onPress={next} testID="next" />}
      >
        <StepIntro
          step={1}
          title={t('mailbox.address.title')}
          message={t('mailbox.address.body')}
        />
        <AddressField autoFocus form={form} onSubmit={next} />
        <Banner icon={ShieldCheck} message={t('mailbox.promise')} />
        <DiscardSheet guard={guard} />
      </Screen>
    );
  }
  return (
    <Screen
      key={step}
      title={t('mailbox.add')}
      onBack={stepBack}
      scrollRef={focus.scrollRef}
      footer={<ImportButton form={form} save={save} />}
    >
      <StepIntro step={2} title={t('mailbox.password.title')} message={form.values.email} />
      <FailureBanner form={form} />
      <FieldAnchor name="password" focus={focus}>
        <PasswordField form={form} hint={t('mailbox.password.hint')} onSubmit={save.submit} />
      </FieldAnchor>
      <ProviderGuide provider={form.provider} />
      <ServerSection form={form} focus={focus} onSubmit={save.submit} />
    </Screen>
  );
}
