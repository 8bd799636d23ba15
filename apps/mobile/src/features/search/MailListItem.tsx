import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionTitle } from '@/components/SectionTitle';
import { spacing } from '@/shared/theme';
import type { Answering } from '@/store/query-run';
import { AnswerSlot } from './AnswerSlot';
import { Examples } from './Examples';
import { FoldBar } from './FoldBar';
import type { ListItem } from './list-items';
import { NoMatch, OutOfRange, RangeOnlyTitle, ShowMore, UnreadableDate } from './ListNotes';
import { ListPlaceholder } from './ListPlaceholder';
import { ListStatus } from './ListStatus';
import { ResultRow } from './ResultRow';
import { ScheduleDay, ScheduleEntry, ScheduleFold, ScheduleTitle } from './Schedule';
import type { Listing } from './use-listing';

interface MailListItemProps {
  item: ListItem;
  listing: Listing;
  answering: Answering | null;
  starred: ReadonlySet<string>;
}

export function MailListItem({
  item,
  listing,
  answering,
  starred,
}: MailListItemProps): ReactElement | null {
  const { t } = useTranslation();
  const search = listing.kind === 'found' ? listing.search : null;
  switch (item.type) {
    case 'status':
      return <ListStatus listing={listing} />;
    case 'placeholder':
      return <ListPlaceholder kind={item.kind} />;
    case 'unreadableDate':
      return <UnreadableDate typed={item.typed} />;
    case 'noMatch':
      return <NoMatch search={item.search} />;
    case 'examples':
      return <Examples />;
    case 'title':
      return (
        <View style={styles.title}>
          <SectionTitle>{t(item.text)}</SectionTitle>
        </View>
      );
    case 'answer':
      return <AnswerSlot search={item.search} answering={answering} />;
    case 'scheduleTitle':
      return (
        <ScheduleTitle
          hasPlans={item.hasPlans}
          hasTopic={Boolean(search?.terms.length)}
          last={item.last}
        />
      );
    case 'dayFold':
      return <ScheduleFold fold={item} />;
    case 'day':
      return <ScheduleDay day={item.day} />;
    case 'line':
      return <ScheduleEntry line={item.line} last={item.last} />;
    case 'row':
      return (
        <ResultRow
          message={item.message}
          focus={search?.focus ?? null}
          starred={starred.has(item.message.id)}
          first={item.first}
          last={item.last}
          best={item.best}
        />
      );
    case 'fold':
      return <FoldBar fold={item.fold} open={item.open} />;
    case 'outOfRange':
      return <OutOfRange search={item.search} />;
    case 'rangeOnly':
      return <RangeOnlyTitle search={item.search} />;
    case 'more':
      return <ShowMore search={item.search} />;
  }
}

const styles = StyleSheet.create({ title: { paddingTop: spacing.lg, paddingBottom: spacing.xs } });
