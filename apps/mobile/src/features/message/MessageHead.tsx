import { formatPerson, type Highlight, type Message } from '@mailsearch/core';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Column } from '@/components/Column';
import { MarkedText } from '@/components/MarkedText';
import { SourceStar } from '@/components/SourceStar';
import { Text } from '@/components/Text';
import { size, spacing, useLayout } from '@/shared/theme';
import { useDateLabels } from '@/shared/use-date-labels';
import { useMailboxes } from '@/shared/use-mailboxes';
import { Attachments } from './Attachments';

const FIRST_RECIPIENTS = 3;

interface MessageHeadProps {
  message: Message;
  subjectMarks: Highlight[];
  starred: boolean;
}

export function MessageHead({ message, subjectMarks, starred }: MessageHeadProps): ReactElement {
  const { t } = useTranslation();
  const labels = useDateLabels();
  const [recipients, setRecipients] = useState(FIRST_RECIPIENTS);
  const { subject, from, to, attachmentNames } = message;
  const isSample = useMailboxes().data?.find(({ id }) => id === message.mailboxId)?.isSample;
  return (
    <Column style={styles.head}>
      <MarkedText
        selectable
        role="heading"
        variant="heading"
        text={subject || t('search.noSubject')}
        highlights={subjectMarks}
      />
      {(starred || isSample) && (
        <View style={styles.line}>
          {starred && <SourceStar />}
          {starred && (
            <Text aria-hidden bold variant="small">
              {t('search.source')}
            </Text>
          )}
          {isSample && <Badge label={t('common.sample')} />}
        </View>
      )}
      <View style={styles.fields}>
        <Field label={t('message.from')} value={formatPerson(from) || t('search.noSender')} />
        {to.length > 0 && (
          <Field
            label={t('message.to')}
            value={to.slice(0, recipients).map(formatPerson).join(', ')}
          />
        )}
        {to.length > recipients && (
          <ChipRow>
            <Chip
              label={t('message.moreRecipients', { total: to.length })}
              onPress={() => setRecipients(to.length)}
            />
          </ChipRow>
        )}
        <Field label={t('message.date')} value={labels.full(message.receivedAt)} />
      </View>
      {attachmentNames.length > 0 && <Attachments names={attachmentNames} />}
      {message.truncated && (
        <Banner
          tone="warning"
          icon={Scissors}
          title={t('message.truncated.title')}
          message={t('message.truncated.body')}
        />
      )}
    </Column>
  );
}

function Field({ label, value }: { label: string; value: string }): ReactElement {
  const { stacked } = useLayout();
  return (
    <View style={!stacked && styles.field}>
      <Text variant="small" color="secondary" style={styles.label}>
        {label}
      </Text>
      <Text selectable variant="small" style={!stacked && styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { gap: spacing.md, paddingBottom: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fields: { gap: spacing.xxs },
  field: { flexDirection: 'row', gap: spacing.xs },
  label: { minWidth: size.touch },
  value: { flex: 1 },
});
