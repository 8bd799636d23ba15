import {
  ServerError,
  serverFormSchema,
  type ServerForm,
  type ServerFormError,
  type ServerSettings,
} from '@mailsearch/core';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useArchive } from '@/shared/archive-context';
import { goBack } from '@/shared/go-back';
import { notify } from '@/shared/notify';
import { invalidateSettings } from '@/shared/query-client';
import { translatedResolver } from '@/shared/translated-resolver';
import { useLeaveGuard, type LeaveGuard } from '@/shared/use-leave-guard';

type Action = 'test' | 'save';

interface Outcome {
  /** The form as it was then. Once it changes, the outcome says nothing about it. */
  of: ServerForm;
  failure: string | null;
}

interface ServerFormState {
  api: UseFormReturn<ServerForm, unknown, ServerForm>;
  values: ServerForm;
  guard: LeaveGuard;
  running: Action | null;
  /** Of the last test or failed save. */
  outcome: Outcome | null;
  test(): void;
  save(): void;
}

export function useServerForm(saved: ServerSettings): ServerFormState {
  const { t } = useTranslation();
  const { server } = useArchive().settings;
  const api = useForm({
    defaultValues: {
      enabled: saved.enabled,
      url: saved.url ?? '',
      secret: '',
      removeSecret: false,
    },
    resolver: translatedResolver(serverFormSchema(saved), (code: ServerFormError) =>
      t(`server.invalid.${code}`),
    ),
  });
  const values = useWatch({ control: api.control }) as ServerForm;
  const guard = useLeaveGuard(api.formState.isDirty);
  const [running, setRunning] = useState<Action | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  async function run(action: Action, form: ServerForm): Promise<boolean> {
    setOutcome(null);
    setRunning(action);
    const failure = await server[action](form).then(
      () => null,
      (error: unknown) =>
        error instanceof ServerError ? t(`server.failure.${error.code}`) : t('settings.saveFailed'),
    );
    setRunning(null);
    if (failure || action === 'test') setOutcome({ of: values, failure });
    return failure === null;
  }

  return {
    api,
    values,
    guard,
    running,
    outcome: JSON.stringify(outcome?.of) === JSON.stringify(values) ? outcome : null,
    test: api.handleSubmit(async (form) => {
      if (form.url !== '') await run('test', form);
      else api.setError('url', { message: t('server.invalid.urlRequired') }, { shouldFocus: true });
    }),
    save: api.handleSubmit(async (form) => {
      if (!(await run('save', form))) return;
      void invalidateSettings();
      notify({ tone: 'success', title: t(form.enabled ? 'server.savedOn' : 'server.savedOff') });
      guard.leave(goBack);
    }),
  };
}
