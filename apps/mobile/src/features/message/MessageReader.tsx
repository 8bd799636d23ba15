import { nameOf, type Span } from '@mailsearch/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Scissors from 'lucide-react-native/icons/scissors';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '@/components/Card';
import { Column } from '@/components/Column';
import { Header } from '@/components/Header';
import { IconLine } from '@/components/IconLine';
import { Page } from '@/components/Page';
import { Text } from '@/components/Text';
import { size, spacing } from '@/shared/theme';
import { bodyBlocks } from './body-blocks';
import { BodyBlock } from './BodyBlock';
import { CopyButton } from './CopyButton';
import { MatchStepper } from './MatchStepper';
import { MessageHead } from './MessageHead';
import { openingPlace, stepFrom, type Place } from './opening-place';
import { reveal } from './reveal';
import type { OpenedMessage } from './use-opened-message';

interface MessageReaderProps extends OpenedMessage {
  /** The place of the schedule line that was tapped. */
  line: Span | null;
}

export function MessageReader({
  message,
  marks,
  starred,
  passage,
  line,
}: MessageReaderProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const list = useRef<FlashListRef<Span>>(null);
  const body = message.bodyText;
  const blocks = useMemo(() => bodyBlocks(body), [body]);
  const [place, setPlace] = useState(() => openingPlace(marks, line ?? passage));
  const hasMatches = marks.body.length > 0;

  const show = (next: Place): void => {
    setPlace(next);
    if (list.current && next.offset !== null) reveal(list.current, body, blocks, next.offset);
  };
  return (
    <Page>
      {/* The sender stays in view when the message opens far down. */}
      <Header
        title={nameOf(message.from) || t('message.title')}
        trailing={body ? <CopyButton text={body} /> : null}
      />
      <FlashList
        ref={list}
        data={blocks}
        drawDistance={size.drawnAhead}
        keyExtractor={({ start }) => String(start)}
        renderItem={({ item, index }) => (
          <BodyBlock
            body={body}
            block={item}
            highlights={marks.body}
            current={marks.body[place.match ?? -1]}
            first={index === 0}
            last={index === blocks.length - 1}
          />
        )}
        ListHeaderComponent={
          <MessageHead message={message} subjectMarks={marks.subject} starred={starred} />
        }
        ListEmptyComponent={
          <Column>
            <Card>
              <Text color="secondary">{t('message.noText')}</Text>
            </Card>
          </Column>
        }
        ListFooterComponent={
          message.truncated ? (
            <Column style={styles.cut}>
              <IconLine icon={Scissors}>{t('message.truncated.end')}</IconLine>
            </Column>
          ) : null
        }
        onLoad={() => show(place)}
        contentContainerStyle={{ paddingBottom: spacing.lg + (hasMatches ? spacing.none : bottom) }}
        tabIndex={0}
        testID="message-body"
      />
      {hasMatches && (
        <MatchStepper
          current={place.match}
          total={marks.body.length}
          onStep={(direction) => show(stepFrom(marks.body, place, direction))}
          onTop={() => list.current?.scrollToTop({ animated: false })}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ cut: { paddingTop: spacing.md } });
