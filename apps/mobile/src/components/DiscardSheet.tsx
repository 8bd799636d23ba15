import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LeaveGuard } from '@/shared/use-leave-guard';
import { ConfirmSheet } from './ConfirmSheet';

export function DiscardSheet({ guard }: { guard: LeaveGuard }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      destructive
      visible={guard.asking}
      title={t('form.discard.title')}
      message={t('form.discard.body')}
      confirmLabel={t('form.discard.confirm')}
      cancelLabel={t('form.discard.stay')}
      onConfirm={guard.discard}
      onClose={guard.stay}
    />
  );
}
