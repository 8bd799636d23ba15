import type { MessageSummary } from '@mailsearch/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { correspondentOf } from '@/shared/correspondent';
import { useDateLabels } from '@/shared/use-date-labels';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 20;

interface StoryListProps {
  others: readonly MessageSummary[];
  onOpen(id: string): void;
}

/** The other mails about the same thing, newest first. */
export function StoryList({ others, onOpen }: StoryListProps): ReactElement {
  const { t } = useTranslation();
  const labels = useDateLabels();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const describe = (other: MessageSummary): string =>
    [
      correspondentOf(t, other),
      labels.brief(other.receivedAt),
      other.isSample && t('common.sample'),
      other.changedBy && t('search.changedLater'),
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <>
      <RowGroup title={t('message.story')}>
        {others.slice(0, shown).map((other) => (
          <Row
            key={other.serial}
            title={other.subject || t('search.noSubject')}
            description={describe(other)}
            onPress={() => onOpen(other.id)}
            testID="story-row"
          />
        ))}
      </RowGroup>
      {others.length > shown && (
        <Button
          variant="secondary"
          label={t('search.showMore')}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </>
  );
}
