import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { IconLine } from '@/components/IconLine';
import type { MailboxForm } from './use-mailbox-form';
import type { SaveMailbox } from './use-save-mailbox';

interface ImportButtonProps {
  form: MailboxForm;
  save: SaveMailbox;
}

/** In the footer, so that the host which gets the password never scrolls out of view. */
export function ImportButton({ form, save }: ImportButtonProps): ReactElement {
  const { t } = useTranslation();
  const { host, values } = form;
  // Cancel goes above, so that the second tap of a double tap cannot land on it.
  return (
    <>
      {save.busy && !save.unconfirmed && (
        <Button compact variant="quiet" label={t('common.cancel')} onPress={save.cancel} />
      )}
      {host !== '' && (
        <IconLine
          icon={values.tls ? Lock : LockOpen}
          color={values.tls ? 'secondary' : 'dangerText'}
          testID="password-host"
        >
          {t(values.tls ? 'mailbox.password.goesTo' : 'mailbox.password.goesOpenlyTo', { host })}
        </IconLine>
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
