import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  destructive?: boolean;
  /** While the confirmed work runs, the sheet stays open. */
  busy?: boolean;
  error?: string;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  destructive = false,
  busy = false,
  error,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const close = (): void => {
    if (!busy) onClose();
  };
  return (
    <Sheet {...sheet} onClose={close}>
      {error ? <Banner tone="danger" message={error} /> : null}
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        busy={busy}
        onPress={onConfirm}
        testID="confirm"
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        disabled={busy}
        onPress={close}
      />
    </Sheet>
  );
}
