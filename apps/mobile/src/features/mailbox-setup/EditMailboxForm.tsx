import { domainOf, mailboxFormValues, type MailboxOverview } from '@mailsearch/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { DiscardSheet } from '@/components/DiscardSheet';
import { Screen } from '@/components/Screen';
import { OlderMailOffers } from '@/features/refresh/OlderMailOffers';
import { useLeaveGuard } from '@/shared/use-leave-guard';
import { AddressField } from './AddressField';
import { DeleteMailbox } from './DeleteMailbox';
import { FieldAnchor } from './FieldAnchor';
import { FailureBanner, LastProblems } from './FormBanners';
import { ImportButton } from './ImportButton';
import { PasswordField } from './PasswordField';
import { ProviderGuide } from './ProviderGuide';
import { RemovalSheet } from './RemovalSheet';
import { ServerSection } from './ServerSection';
import { useFieldFocus } from './use-field-focus';
import { useMailboxForm } from './use-mailbox-form';
import { useSaveMailbox } from './use-save-mailbox';

export function EditMailboxForm({ mailbox }: { mailbox: MailboxOverview }): ReactElement {
  const { t } = useTranslation();
  const form = useMailboxForm(mailbox);
  const focus = useFieldFocus(form);
  const guard = useLeaveGuard(form.hasChanges);
  const save = useSaveMailbox({ form, guard, edited: mailbox, show: focus.show });
  const { email } = form.values;
  const needsPassword = mailbox.status === 'authFailed' || form.host !== mailbox.host;
  const isReset = form.host === '' || form.hostIsPreset;
  const lostServer =
    isReset && form.host !== mailbox.host && domainOf(email) !== domainOf(mailbox.email);

  return (
    <Screen
      title={t('mailbox.edit')}
      scrollRef={focus.scrollRef}
      footer={<ImportButton form={form} save={save} />}
    >
      <FailureBanner form={form} />
      <LastProblems mailbox={mailbox} />
      <OlderMailOffers mailboxId={mailbox.id} />
      <FieldAnchor name="email" focus={focus}>
        <AddressField form={form} onSubmit={() => focus.show('password')} />
      </FieldAnchor>
      {lostServer && (
        <Banner
          message={t('mailbox.server.cleared')}
          action={{
            label: t('mailbox.server.keep', { host: mailbox.host }),
            onPress: () => form.setAll({ ...mailboxFormValues(mailbox), email }),
          }}
        />
      )}
      <FieldAnchor name="password" focus={focus}>
        <PasswordField
          form={form}
          hint={t(needsPassword ? 'mailbox.password.hint' : 'mailbox.password.keepHint')}
          onSubmit={save.submit}
        />
      </FieldAnchor>
      <ProviderGuide provider={form.provider} />
      <ServerSection form={form} focus={focus} onSubmit={save.submit} />
      <DeleteMailbox mailbox={mailbox} guard={guard} />
      <RemovalSheet mailbox={mailbox} save={save} />
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
