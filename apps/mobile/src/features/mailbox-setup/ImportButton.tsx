import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import type { SaveMailbox } from './use-save-mailbox';

export function ImportButton({ save }: { save: SaveMailbox }): ReactElement {
  const { t } = useTranslation();
  // Cancel goes above, so that the second tap of a double tap cannot land on it.
  return (
    <>
      {save.busy && (
        <Button compact variant="quiet" label={t('common.cancel')} onPress={save.cancel} />
      )}
      <Button
        label={t(save.busy ? 'mailbox.signingIn' : 'mailbox.import')}
        busy={save.busy}
        onPress={save.submit}
        testID="import-mail"
      />
    </>
  );
}
