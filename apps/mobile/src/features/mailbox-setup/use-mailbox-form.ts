import {
  cleanAddress,
  cleanFolders,
  cleanHost,
  domainOf,
  formValuesFor,
  hasExtra,
  INBOX,
  isGmail,
  mailboxFormSchema,
  mailboxFormValues,
  providerOf,
  withExtra,
  withoutExtra,
  type ExtraFolder,
  type FolderChoice,
  type MailboxFormError,
  type MailboxFormValues,
  type MailboxSettings,
  type Provider,
  type StoredMailbox,
} from '@mailsearch/core';
import { useRef, useState } from 'react';
import { useForm, useWatch, type PathValue, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { translatedResolver } from '@/shared/translated-resolver';
import { portAfterTls } from './presets';

export interface MailboxForm {
  api: UseFormReturn<MailboxFormValues, unknown, MailboxSettings>;
  values: MailboxFormValues;
  /** Cleaned: where the password would go. */
  host: string;
  provider: Provider | null;
  hostIsPreset: boolean;
  /** Whether a preset leaves nothing to type under Server and folders. */
  serverIsComplete: boolean;
  isGmail: boolean;
  hasChanges: boolean;
  /** A folder's name that is typed but not yet a chip. */
  folderDraft: string;
  set<Name extends keyof MailboxFormValues>(
    name: Name,
    value: PathValue<MailboxFormValues, Name>,
  ): void;
  setAll(values: MailboxFormValues): void;
  setAddress(address: string): void;
  setTls(tls: boolean): void;
  /** Moves a pasted `:993` to the port field, so that the form shows what will be used. */
  tidyHost(): void;
  setFolderDraft(name: string): void;
  addDraftedFolder(): void;
  includes(extra: ExtraFolder): boolean;
  setIncluded(extra: ExtraFolder, isIncluded: boolean): void;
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
  // Typing passes through other domains, so what was entered for one is back when it is.
  const byDomain = useRef(new Map<string, MailboxFormValues>());
  const email = cleanAddress(values.email);
  const { host } = cleanHost(values.host);
  const provider = providerOf(email, host);
  const hostIsPreset = host === providerOf(email)?.host;
  const choice: FolderChoice = {
    folders: values.folders,
    isGmail: isGmail({ email, host }),
    holdsInbox: edited?.folders.includes(INBOX) ?? false,
  };

  const set: MailboxForm['set'] = (name, value) => {
    if (value === api.getValues(name)) return;
    api.setValue(name, value, { shouldDirty: true });
    api.clearErrors(name);
  };

  function setAll(next: MailboxFormValues): void {
    for (const name of Object.keys(next) as (keyof MailboxFormValues)[]) set(name, next[name]);
    api.clearErrors();
    setFolderDraft('');
  }

  return {
    api,
    values,
    host,
    provider,
    hostIsPreset,
    serverIsComplete: hostIsPreset && provider?.needs !== 'issuedLogin',
    isGmail: choice.isGmail,
    hasChanges: api.formState.isDirty || folderDraft !== '',
    folderDraft,
    set,
    setAll,
    setFolderDraft,
    setAddress(address) {
      const before = { ...api.getValues() };
      const domain = domainOf(address);
      if (domain === domainOf(before.email)) return set('email', address);
      byDomain.current.set(domainOf(before.email), before);
      const entered = byDomain.current.get(domain);
      setAll(entered ? { ...entered, email: address } : formValuesFor(address, edited));
    },
    setTls(tls) {
      set('tls', tls);
      set('port', portAfterTls(values.port, tls));
    },
    tidyHost() {
      const typed = cleanHost(api.getValues('host'));
      set('host', typed.host);
      if (typed.port) set('port', typed.port);
    },
    addDraftedFolder() {
      if (folderDraft !== '') set('folders', cleanFolders([...values.folders, folderDraft]));
      setFolderDraft('');
    },
    includes: (extra) => hasExtra(choice, extra),
    setIncluded: (extra, isIncluded) =>
      set('folders', (isIncluded ? withExtra : withoutExtra)(choice, extra)),
  };
}
