import { nameOf, type Span } from '@mailsearch/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router, useNavigation } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import History from 'lucide-react-native/icons/history';
import Scissors from 'lucide-react-native/icons/scissors';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '@/components/Card';
import { Column } from '@/components/Column';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { IconLine } from '@/components/IconLine';
import { Page } from '@/components/Page';
import { Text } from '@/components/Text';
import { correspondentOf } from '@/shared/correspondent';
import { spacing } from '@/shared/theme';
import { useDateLabels } from '@/shared/use-date-labels';
import { useDrawAhead } from '@/shared/use-draw-ahead';
import { blocksOpeningAt } from './body-blocks';
import { BodyBlock } from './BodyBlock';
import { copyText } from './copy-text';
import { tappableFacts, type TappableFact } from './fact-action';
import { FactSheet } from './FactSheet';
import { MatchStepper } from './MatchStepper';
import { MessageHead } from './MessageHead';
import { openingPlace, stepFrom, type Place } from './opening-place';
import { PinnedNotice } from './PinnedNotice';
import { reveal } from './reveal';
import { StoryList } from './StoryList';
import type { OpenedMessage } from '@/features/search/use-opened-message';

interface MessageReaderProps extends OpenedMessage {
  /** The place of the schedule line that was tapped. */
  line: Span | null;
}

export function MessageReader({
  message,
  story: { others, changedBy },
  marks,
  starred,
  passage,
  line,
}: MessageReaderProps): ReactElement {
  const { t } = useTranslation();
  const labels = useDateLabels();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const list = useRef<FlashListRef<Span>>(null);
  const body = message.bodyText;
  const facts = useMemo(() => tappableFacts(message, 'body'), [message]);
  const [place, setPlace] = useState(() =>
    openingPlace(marks.body, line ?? passage ?? marks.opening),
  );
  const [opensAt] = useState(marks.body[place.match ?? -1]?.start ?? place.offset ?? 0);
  const { blocks, first } = useMemo(() => blocksOpeningAt(body, opensAt), [body, opensAt]);
  const [tapped, setTapped] = useState<TappableFact | null>(null);
  const reach = useDrawAhead(message.id);
  const hasMatches = marks.body.length > 0;

  const show = (next: Place): void => {
    setPlace(next);
    if (list.current && next.offset !== null) reveal(list.current, body, blocks, next.offset);
  };
  // Pushed, so that Back returns here. The second tap of a double tap finds this screen covered.
  const openOther = (id: string): void => {
    if (navigation.isFocused()) router.push({ pathname: '/message', params: { id } });
  };
  return (
    <Page>
      {/* The sender stays in view when the message opens far down. */}
      <Header
        title={correspondentOf(t, { ...message, sentTo: message.isOwn ? message.to : null })}
        trailing={
          // On a phone a selection ends with its block, so this is the way to take the whole text.
          body ? (
            <IconButton
              small
              icon={Copy}
              color="secondary"
              label={t('message.copy')}
              onPress={() => void copyText(t, body)}
            />
          ) : null
        }
      />
      {changedBy && (
        <PinnedNotice
          icon={History}
          title={t('message.changed', { date: labels.brief(changedBy.receivedAt) })}
          detail={changedBy.subject || nameOf(changedBy.from)}
          onPress={() => openOther(changedBy.id)}
          testID="changed-banner"
        />
      )}
      {message.textCut && (
        <PinnedNotice
          icon={Scissors}
          title={t('message.truncated.title')}
          detail={t('message.truncated.textIsCut')}
        />
      )}
      <FlashList
        ref={list}
        data={blocks}
        initialScrollIndex={first}
        {...reach}
        keyExtractor={({ start }) => String(start)}
        renderItem={({ item, index }) => (
          <BodyBlock
            body={body}
            block={item}
            highlights={marks.body}
            current={marks.body[place.match ?? -1]}
            facts={facts}
            onFactPress={setTapped}
            first={index === 0}
            last={index === blocks.length - 1}
          />
        )}
        ListHeaderComponent={
          <MessageHead message={message} marks={marks} starred={starred} onFactPress={setTapped} />
        }
        ListEmptyComponent={
          message.locked ? null : (
            <Column>
              <Card>
                <Text color="secondary">{t('message.noText')}</Text>
              </Card>
            </Column>
          )
        }
        ListFooterComponent={
          <Column style={styles.foot}>
            {message.textCut && <IconLine icon={Scissors}>{t('message.truncated.end')}</IconLine>}
            {others.length > 0 && <StoryList others={others} onOpen={openOther} />}
          </Column>
        }
        onLoad={() => first === undefined && show(place)}
        contentContainerStyle={{ paddingBottom: spacing.lg + (hasMatches ? spacing.none : bottom) }}
        tabIndex={0}
        testID="message-body"
      />
      {hasMatches && (
        <MatchStepper
          current={place.match}
          total={marks.body.length}
          capped={marks.capped}
          onStep={(direction) => show(stepFrom(marks.body, place, direction))}
          onTop={() => list.current?.scrollToTop({ animated: false })}
        />
      )}
      {tapped && <FactSheet message={message} fact={tapped} onClose={() => setTapped(null)} />}
    </Page>
  );
}

const styles = StyleSheet.create({ foot: { gap: spacing.md, paddingTop: spacing.md } });
