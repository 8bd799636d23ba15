import { formatPerson, type Message, type MessageMarks, type Person } from '@mailsearch/core';
import Lock from 'lucide-react-native/icons/lock';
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
import { tappableFacts, type TappableFact } from './fact-action';

const FIRST_RECIPIENTS = 3;

interface MessageHeadProps {
  message: Message;
  marks: MessageMarks;
  starred: boolean;
  onFactPress(fact: TappableFact): void;
}

export function MessageHead({
  message,
  marks,
  starred,
  onFactPress,
}: MessageHeadProps): ReactElement {
  const { t } = useTranslation();
  const labels = useDateLabels();
  const { subject, from, attachmentNames, locked } = message;
  const isSample = useMailboxes().data?.find(({ id }) => id === message.mailboxId)?.isSample;
  return (
    <Column style={styles.head}>
      <MarkedText
        selectable
        role="heading"
        variant="heading"
        text={subject || t('search.noSubject')}
        highlights={marks.subject}
        facts={tappableFacts(message, 'subject')}
        onFactPress={onFactPress}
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
        <Recipients label={t('message.to')} people={message.to} />
        <Recipients label={t('message.cc')} people={message.cc} />
        <Field label={t('message.date')} value={labels.full(message.receivedAt)} />
      </View>
      {attachmentNames.length > 0 && <Attachments names={attachmentNames} marks={marks.files} />}
      {message.truncated && !message.textCut && (
        <Banner
          icon={Scissors}
          title={t('message.truncated.title')}
          message={t('message.truncated.textIsWhole')}
        />
      )}
      {locked && (
        <Banner
          icon={Lock}
          title={t('message.locked.title')}
          message={t(`message.locked.${locked}`)}
        />
      )}
    </Column>
  );
}

function Recipients({ label, people }: { label: string; people: Person[] }): ReactElement | null {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_RECIPIENTS);
  if (people.length === 0) return null;
  return (
    <>
      <Field label={label} value={people.slice(0, shown).map(formatPerson).join(', ')} />
      {people.length > shown && (
        <ChipRow>
          <Chip
            label={t('message.moreRecipients', { total: people.length })}
            onPress={() => setShown(people.length)}
          />
        </ChipRow>
      )}
    </>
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
  head: { gap: spacing.md, paddingTop: spacing.xxs, paddingBottom: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fields: { gap: spacing.xxs },
  field: { flexDirection: 'row', gap: spacing.xs },
  label: { minWidth: size.touch },
  value: { flex: 1 },
});
