import type { MailboxSettings, Removal, StoredMailbox } from '@mailsearch/core';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useArchive } from '@/shared/archive-context';
import { forgetDeletedMail, invalidateMail } from '@/shared/query-client';
import type { LeaveGuard } from '@/shared/use-leave-guard';
import { noteFailure, type FailureNote, type FieldName } from './failure-note';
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
  /** Gives up on a slow login, or declines a removal. Nothing is saved. */
  cancel(): void;
  /** Mail that the edit would remove, waiting for `confirm` or `cancel`. */
  unconfirmed: { removal: Removal; confirm(): void } | null;
}

/**
 * "Import mail": checks the form, saves the mailbox and returns to Search, where the import shows.
 * It is no TanStack mutation, because their cache would keep the password.
 */
export function useSaveMailbox({ form, guard, edited, show }: SaveMailboxInput): SaveMailbox {
  const { t } = useTranslation();
  const { mailboxes } = useArchive();
  const [busy, setBusy] = useState(false);
  const [unconfirmed, setUnconfirmed] = useState<SaveMailbox['unconfirmed']>(null);
  const running = useRef<AbortController | null>(null);
  const cancel = (): void => running.current?.abort();
  useEffect(() => cancel, []);

  async function save(settings: MailboxSettings, signal: AbortSignal): Promise<void> {
    let removesMail = false;
    async function confirmRemoval(removal: Removal): Promise<boolean> {
      if (signal.aborted) return false;
      removesMail = await new Promise<boolean>((answer) => {
        signal.addEventListener('abort', () => answer(false));
        setUnconfirmed({ removal, confirm: () => answer(true) });
      });
      setUnconfirmed(null);
      return removesMail;
    }

    if (edited) await mailboxes.edit(edited.id, settings, { signal, confirmRemoval });
    else await mailboxes.add(settings, { signal });
    void (removesMail ? forgetDeletedMail() : invalidateMail());
    guard.leave(() => router.dismissTo('/'));
  }

  async function attempt(settings: MailboxSettings): Promise<void> {
    // A second tap can come before the button has been drawn as busy.
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    setBusy(true);
    await save(settings, signal).catch((error: unknown) => {
      if (signal.aborted) return;
      const { field, message } = noteFailure(t, error, settings);
      form.api.setError(field, { message });
      show(field);
    });
    running.current = null;
    setBusy(false);
  }

  return {
    busy,
    cancel,
    unconfirmed,
    submit() {
      form.tidyHost();
      form.addDraftedFolder();
      void form.api.handleSubmit(attempt, (errors) =>
        show(TOP_TO_BOTTOM.find((name) => errors[name]) ?? 'root'),
      )();
    },
  };
}
