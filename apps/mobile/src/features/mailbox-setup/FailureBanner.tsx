import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import type { MailboxForm } from './use-mailbox-form';

/** A failure that no single field is at fault for. */
export function FailureBanner({ form }: { form: MailboxForm }): ReactElement | null {
  const message = useFormState({ control: form.api.control }).errors.root?.message;
  return message ? <Banner tone="danger" message={message} /> : null;
}
