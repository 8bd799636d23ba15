import { MailboxError, type ImportProblem } from '@mailsearch/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { noteFailure } from './failure-note';

/** Why the last import failed, on the screen where it can be put right. */
export function LastProblems({ problems }: { problems: ImportProblem[] }): ReactElement | null {
  const { t } = useTranslation();
  if (problems.length === 0) return null;
  const notes = problems.map(({ code, serverText, folder }) => {
    const failure = new MailboxError(code, serverText, folder ? [folder] : []);
    return noteFailure(t, failure, false).message;
  });
  return (
    <Banner
      tone="warning"
      title={t('mailbox.lastProblem')}
      message={[...new Set(notes)].join('\n')}
    />
  );
}
