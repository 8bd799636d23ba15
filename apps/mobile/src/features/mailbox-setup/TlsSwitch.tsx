import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';

interface TlsSwitchProps {
  tls: boolean;
  onChange(tls: boolean): void;
}

export function TlsSwitch({ tls, onChange }: TlsSwitchProps): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <View>
      <RowGroup>
        <SwitchRow
          icon={tls ? Lock : LockOpen}
          title={t('mailbox.tls.title')}
          description={t(tls ? 'mailbox.tls.on' : 'mailbox.tls.off')}
          descriptionColor={tls ? 'secondary' : 'dangerText'}
          value={tls}
          onValueChange={(on) => (on ? onChange(true) : setAsking(true))}
        />
      </RowGroup>
      <ConfirmSheet
        destructive
        visible={asking}
        title={t('mailbox.tls.question')}
        message={t('mailbox.tls.risk')}
        confirmLabel={t('mailbox.tls.turnOff')}
        cancelLabel={t('mailbox.tls.keep')}
        onClose={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          onChange(false);
        }}
      />
    </View>
  );
}
