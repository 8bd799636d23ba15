import {
  editEffects,
  hasAllMail,
  withAllMail,
  type MailboxSettings,
  type StoredMailbox,
} from '@mailsearch/core';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useArchive } from '@/shared/archive-context';
import { forgetDeletedMail, invalidateMail } from '@/shared/query-client';
import type { LeaveGuard } from '@/shared/use-leave-guard';
import { AllMailMissingError, noteFailure, type FailureNote, type FieldName } from './failure-note';
import type { MailboxForm } from './use-mailbox-form';

const TOP_TO_BOTTOM: FieldName[] = ['email', 'password', 'host', 'port', 'userName', 'folders'];

interface SaveMailboxInput {
  form: MailboxForm;
  guard: LeaveGuard;
  edited?: StoredMailbox;
  /** Brings an error into view. */
  show(place: FailureNote['field']): void;
}

export interface SaveMailbox {
  busy: boolean;
  submit(): void;
  /** Gives up on a slow login. Nothing is saved. */
  cancel(): void;
  /** An edit that would remove mail, waiting for `confirm` or `decline`. */
  unconfirmed: MailboxSettings | null;
  confirm(): void;
  decline(): void;
}

function removesMail(edited: StoredMailbox, settings: MailboxSettings): boolean {
  const { replacesAccount, removedFolders } = editEffects(edited, settings);
  return replacesAccount || removedFolders.length > 0;
}

/**
 * "Import mail": checks the form, saves the mailbox and returns to Search, where the import shows.
 * It is no TanStack mutation, because their cache would keep the password.
 */
export function useSaveMailbox({ form, guard, edited, show }: SaveMailboxInput): SaveMailbox {
  const { t } = useTranslation();
  const { mailboxes } = useArchive();
  const [busy, setBusy] = useState(false);
  const [unconfirmed, setUnconfirmed] = useState<MailboxSettings | null>(null);
  const running = useRef<AbortController | null>(null);
  const cancel = (): void => running.current?.abort();
  useEffect(() => cancel, []);

  async function attempt(work: (signal: AbortSignal) => Promise<void>): Promise<void> {
    // A second tap can come before the button has been drawn as busy.
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    setBusy(true);
    await work(signal).catch((error: unknown) => {
      if (signal.aborted) return;
      const { field, message } = noteFailure(t, error, form.hostIsPreset);
      form.api.setError(field, { message });
      show(field);
    });
    running.current = null;
    setBusy(false);
  }

  async function addArchived(
    typed: MailboxSettings,
    signal: AbortSignal,
  ): Promise<MailboxSettings> {
    if (!form.includesArchived || hasAllMail(typed.folders)) return typed;
    const allMail = await mailboxes.findAllMail(typed, edited?.id, signal);
    if (!allMail) throw new AllMailMissingError();
    return { ...typed, folders: withAllMail(typed.folders, allMail) };
  }

  async function save(settings: MailboxSettings, signal: AbortSignal): Promise<void> {
    if (edited) await mailboxes.edit(edited.id, settings, { signal });
    else await mailboxes.add(settings, { signal });
    void (edited && removesMail(edited, settings) ? forgetDeletedMail() : invalidateMail());
    guard.leave(() => router.dismissTo('/'));
  }

  return {
    busy,
    cancel,
    unconfirmed,
    decline: () => setUnconfirmed(null),
    confirm() {
      setUnconfirmed(null);
      if (unconfirmed) void attempt((signal) => save(unconfirmed, signal));
    },
    submit() {
      form.tidyHost();
      form.addDraftedFolder();
      void form.api.handleSubmit(
        (typed) =>
          attempt(async (signal) => {
            const settings = await addArchived(typed, signal);
            if (edited && removesMail(edited, settings)) setUnconfirmed(settings);
            else await save(settings, signal);
          }),
        (errors) => show(TOP_TO_BOTTOM.find((name) => errors[name]) ?? 'root'),
      )();
    },
  };
}
