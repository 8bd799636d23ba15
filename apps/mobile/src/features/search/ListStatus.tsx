import Hourglass from 'lucide-react-native/icons/hourglass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { IconLine } from '@/components/IconLine';
import { Text } from '@/components/Text';
import { FolderOffer } from '@/features/mailbox-setup/FolderOffer';
import { ImportProgressCard } from '@/features/refresh/ImportProgressCard';
import { OlderMailOffers } from '@/features/refresh/OlderMailOffers';
import { ProblemBanners } from '@/features/refresh/ProblemBanners';
import { SampleOffer } from '@/features/refresh/SampleOffer';
import { useRefresh } from '@/features/refresh/use-refresh';
import { useStanding } from '@/features/refresh/use-standing';
import { size, spacing } from '@/shared/theme';
import { timeAgo } from '@/shared/time-ago';
import { useMailboxes } from '@/shared/use-mailboxes';
import { useNow } from '@/shared/use-now';
import { useImportState } from '@/store/import-state';
import { QuestionReading } from './QuestionReading';
import { UpkeepLine } from './UpkeepLine';
import type { Listing } from './use-listing';

/** Made once, as a new listing is no reason to draw them again. */
const NOTICES = (
  <>
    <ImportProgressCard />
    <ProblemBanners />
    <OlderMailOffers />
    <UpkeepLine />
    <SampleOffer />
  </>
);

/** The top of the list: the import, its problems, and one line about what is listed. */
export function ListStatus({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const refresh = useRefresh();
  return (
    <View style={styles.status}>
      {NOTICES}
      {(listing.kind === 'idle' || listing.kind === 'emptyMailbox') && <FolderOffer />}
      {(listing.kind === 'idle' || listing.kind === 'found') && (
        <View style={styles.line}>
          <View style={styles.summary}>
            {listing.kind === 'idle' ? (
              <Holdings count={listing.overview.messageCount} />
            ) : (
              <QuestionReading search={listing.search} />
            )}
          </View>
          {/* The pull, for a mouse, a keyboard and anyone who cannot drag. */}
          <IconButton
            small
            icon={RefreshCw}
            color="secondary"
            label={t('refresh.action')}
            onPress={refresh}
          />
        </View>
      )}
      <Waiting />
    </View>
  );
}

/** While mail waits, no list is the whole truth, least of all an empty one. */
function Waiting(): ReactElement | null {
  const { t } = useTranslation();
  const count = useStanding(({ waiting }) => waiting);
  const barShows = useImportState(({ progress }) => Boolean(progress?.total));
  // A pull does not help a mailbox that waits for its password, whose banner says what does.
  const isLockedOut = useMailboxes().data?.some(({ status }) => status === 'authFailed');
  if (!count || barShows) return null;
  return (
    <IconLine icon={Hourglass} testID="waiting">
      {t(isLockedOut ? 'refresh.waiting' : 'refresh.waitingHint', { count })}
    </IconLine>
  );
}

function Holdings({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const updated = useStanding(({ updatedAt }) => updatedAt);
  const messages = t('common.messages', { count });
  return (
    <Text variant="small" color="secondary" testID="holdings">
      {updated ? t('search.updated', { messages, ago: timeAgo(t, updated, now) }) : messages}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Never zero high, or the list would hold the next item in place and push a new banner out of view.
  status: { gap: spacing.xs, paddingBottom: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'flex-start', marginEnd: -spacing.xs },
  summary: { flex: 1, minHeight: size.touch, justifyContent: 'center' },
});
