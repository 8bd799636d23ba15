import { MailboxError, type StoredMailbox } from '@mailsearch/core';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { noteFailure } from './failure-note';
import type { MailboxForm } from './use-mailbox-form';

/** A failure that no single field is at fault for. */
export function FailureBanner({ form }: { form: MailboxForm }): ReactElement | null {
  const message = useFormState({ control: form.api.control }).errors.root?.message;
  return message ? <Banner tone="danger" message={message} /> : null;
}

/** Why the last import failed, on the screen where it can be put right. */
export function LastProblems({ mailbox }: { mailbox: StoredMailbox }): ReactElement | null {
  const { t } = useTranslation();
  if (mailbox.problems.length === 0) return null;
  const notes = mailbox.problems.map(({ code, serverText, folder }) => {
    const failure = new MailboxError(code, serverText, folder ? [folder] : []);
    return noteFailure(t, failure, mailbox).message;
  });
  return (
    <Banner
      tone="warning"
      title={t('mailbox.lastProblem')}
      message={[...new Set(notes)].join('\n')}
    />
  );
}
