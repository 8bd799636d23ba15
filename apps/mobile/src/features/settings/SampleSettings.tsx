import FlaskConical from 'lucide-react-native/icons/flask-conical';
import FlaskConicalOff from 'lucide-react-native/icons/flask-conical-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useMailboxes } from '@/shared/use-mailboxes';
import { useSampleMail } from '@/shared/use-sample-mail';

export function SampleSettings(): ReactElement {
  const { t } = useTranslation();
  const sample = useSampleMail();
  const loaded = useMailboxes().data?.some((mailbox) => mailbox.isSample);
  const action = loaded ? 'remove' : 'load';
  return (
    <RowGroup title={t('settings.sample.title')}>
      <Row
        icon={loaded ? FlaskConicalOff : FlaskConical}
        title={t(`settings.sample.${action}`)}
        description={t(`settings.sample.${action}Description`)}
        trailing={null}
        busy={sample.load.isPending || sample.remove.isPending}
        onPress={() => sample[action].mutate()}
        testID={`${action}-sample`}
      />
    </RowGroup>
  );
}
