import { EXTRA_FOLDERS } from '@mailsearch/core';
import Archive from 'lucide-react-native/icons/archive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Send from 'lucide-react-native/icons/send';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormInput } from '@/components/FormInput';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { FieldAnchor } from './FieldAnchor';
import { FoldersField } from './FoldersField';
import { TlsSwitch } from './TlsSwitch';
import type { FieldFocus } from './use-field-focus';
import type { MailboxForm } from './use-mailbox-form';

const EXTRA_ICONS = { sent: Send, archive: Archive };

interface ServerSectionProps {
  form: MailboxForm;
  focus: FieldFocus;
  onSubmit(): void;
}

/** Server and folders. Where a preset filled them in, they are folded into one row. */
export function ServerSection({ form, focus, onSubmit }: ServerSectionProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form.api;
  const { host, port, folders } = form.values;
  const { serverOpen, setServerOpen } = focus;

  return (
    <>
      <RowGroup>
        {EXTRA_FOLDERS.map((extra) => (
          <SwitchRow
            key={extra}
            icon={EXTRA_ICONS[extra]}
            title={t(`mailbox.folders.${extra}`)}
            description={
              extra === 'archive' && form.isGmail ? t('mailbox.folders.allMail') : undefined
            }
            value={form.includes(extra)}
            onValueChange={(isIncluded) => form.setIncluded(extra, isIncluded)}
          />
        ))}
        <Row
          icon={Server}
          title={t('mailbox.server.title')}
          description={host ? `${host}:${port} · ${folders.join(', ')}` : t('mailbox.server.blank')}
          trailing={<Icon icon={serverOpen ? ChevronUp : ChevronDown} color="idleIcon" />}
          onPress={() => setServerOpen(!serverOpen)}
          testID="server-section"
        />
      </RowGroup>
      {serverOpen && (
        <>
          <FieldAnchor name="host" focus={focus}>
            <FormInput
              control={control}
              name="host"
              label={t('mailbox.server.host')}
              hint={form.hostIsPreset ? undefined : t('mailbox.server.hostHint')}
              placeholder="imap.example.com"
              inputMode="url"
              returnKeyType="go"
              onBlur={form.tidyHost}
              onSubmitEditing={onSubmit}
            />
          </FieldAnchor>
          <FieldAnchor name="port" focus={focus}>
            <FormInput
              control={control}
              name="port"
              label={t('mailbox.server.port')}
              inputMode="numeric"
              onSubmitEditing={onSubmit}
            />
          </FieldAnchor>
          <TlsSwitch tls={form.values.tls} onChange={form.setTls} />
          <FieldAnchor name="userName" focus={focus}>
            <FormInput
              control={control}
              name="userName"
              label={t('mailbox.server.userName')}
              hint={t('mailbox.server.userNameHint')}
              autoComplete="off"
              returnKeyType="go"
              onSubmitEditing={onSubmit}
            />
          </FieldAnchor>
          <FieldAnchor name="folders" focus={focus}>
            <FoldersField form={form} />
          </FieldAnchor>
        </>
      )}
    </>
  );
}
