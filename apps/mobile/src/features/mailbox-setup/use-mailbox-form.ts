import {
  hasAllMail,
  withoutAllMail,
  cleanAddress,
  cleanFolders,
  cleanHost,
  mailboxFormSchema,
  mailboxFormValues,
  providerOf,
  type MailboxFormError,
  type MailboxFormValues,
  type MailboxSettings,
  type Provider,
  type StoredMailbox,
} from '@mailsearch/core';
import { useState } from 'react';
import { useForm, useWatch, type PathValue, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { translatedResolver } from '@/shared/translated-resolver';
import { hostAfterAddress, portAfterTls, presetHost } from './presets';

export interface MailboxForm {
  api: UseFormReturn<MailboxFormValues, unknown, MailboxSettings>;
  values: MailboxFormValues;
  provider: Provider | null;
  hostIsPreset: boolean;
  hasChanges: boolean;
  /** A folder's name that is typed but not yet a chip. */
  folderDraft: string;
  includesArchived: boolean;
  set<Name extends keyof MailboxFormValues>(
    name: Name,
    value: PathValue<MailboxFormValues, Name>,
  ): void;
  setAddress(address: string): void;
  setTls(tls: boolean): void;
  /** Moves a pasted `:993` to the port field, so that the form shows what will be used. */
  tidyHost(): void;
  setFolderDraft(name: string): void;
  addDraftedFolder(): void;
  setIncludesArchived(included: boolean): void;
}

/** The fields of Add and Edit mailbox, and how they follow each other. */
export function useMailboxForm(edited?: StoredMailbox): MailboxForm {
  const { t } = useTranslation();
  const api = useForm({
    defaultValues: mailboxFormValues(edited),
    resolver: translatedResolver(mailboxFormSchema(edited), (code: MailboxFormError) =>
      t(`mailbox.invalid.${code}`),
    ),
    // The field may be folded away or on the other step, so `useFieldFocus` does this.
    shouldFocusError: false,
  });
  const values = useWatch({ control: api.control }) as MailboxFormValues;
  const [folderDraft, setFolderDraft] = useState('');
  const [wantsArchived, setWantsArchived] = useState(false);
  const provider = providerOf(cleanAddress(values.email), cleanHost(values.host).host);

  const set: MailboxForm['set'] = (name, value) => {
    if (value === api.getValues(name)) return;
    api.setValue(name, value, { shouldDirty: true });
    api.clearErrors(name);
  };

  return {
    api,
    values,
    provider,
    hostIsPreset: values.host !== '' && values.host === presetHost(values.email),
    hasChanges: api.formState.isDirty || folderDraft !== '' || wantsArchived,
    folderDraft,
    includesArchived: provider?.id === 'gmail' && (wantsArchived || hasAllMail(values.folders)),
    set,
    setFolderDraft,
    setAddress(address) {
      const { host, email } = api.getValues();
      set('host', hostAfterAddress(host, email, address));
      set('email', address);
    },
    setTls(tls) {
      set('tls', tls);
      set('port', portAfterTls(values.port, tls));
    },
    tidyHost() {
      const { host, port } = cleanHost(api.getValues('host'));
      set('host', host);
      if (port) set('port', port);
    },
    addDraftedFolder() {
      if (folderDraft !== '') set('folders', cleanFolders([...values.folders, folderDraft]));
      setFolderDraft('');
    },
    setIncludesArchived(included) {
      setWantsArchived(included);
      if (!included) set('folders', withoutAllMail(values.folders));
    },
  };
}
