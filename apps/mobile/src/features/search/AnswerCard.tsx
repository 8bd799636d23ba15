import type { Answer } from '@mailsearch/core';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import History from 'lucide-react-native/icons/history';
import Server from 'lucide-react-native/icons/server';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { IconLine } from '@/components/IconLine';
import { MarkedText } from '@/components/MarkedText';
import { Shimmer } from '@/components/Shimmer';
import { SourceStar } from '@/components/SourceStar';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/shared/use-announcement';
import type { Answering } from '@/store/query-run';
import { useOpenMessage } from './use-open-message';

export const MAKER_ICONS = { device: Sparkles, server: Server, scripted: FlaskConical };

export function AnswerCard({ via, answer }: Answering): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(answer?.text);
  if (!answer) {
    return (
      <Card tinted aria-busy testID="answer-waiting">
        <IconLine bold icon={MAKER_ICONS[via]} color="accentText">
          {t(`answer.waiting.${via}`)}
        </IconLine>
        <Shimmer width="100%" />
        <Shimmer width="60%" />
      </Card>
    );
  }

  const { text, unverified } = answer;
  const maker = answer.scripted ? 'scripted' : answer.madeBy;
  const facts = unverified.map(({ start, end }) => text.slice(start, end));
  return (
    <Card tinted testID="answer-card">
      <IconLine bold role="heading" icon={MAKER_ICONS[maker]} color="accentText">
        {t(`answer.${maker}`)}
      </IconLine>
      <MarkedText
        selectable
        text={text}
        highlights={unverified.map((span) => ({ ...span, kind: 'unverified' }))}
      />
      {facts.length > 0 && (
        <IconLine icon={TriangleAlert} color="dangerText">
          {t('answer.unverified', { facts: [...new Set(facts)].join(' · ') })}
        </IconLine>
      )}
      <Sources answer={answer} />
      <Text variant="caption" color="secondary">
        {t('answer.reminder')}
      </Text>
    </Card>
  );
}

function Sources({ answer }: { answer: Answer }): ReactElement {
  const { t } = useTranslation();
  const openMessage = useOpenMessage();
  const sources = answer.sources.map(({ message }) => message);
  return (
    <View>
      <Text bold variant="caption" color="secondary">
        {answer.closestMatchOnly
          ? t('answer.closestMatch')
          : t('answer.sources', { count: sources.length })}
      </Text>
      <ChipRow>
        {sources.map(({ id, subject, isSample, changedBy }) => {
          const label = subject || t('search.noSubject');
          return (
            <Chip
              key={id}
              label={label}
              leading={<SourceStar small />}
              trailing={
                changedBy ? (
                  <Badge tone="warning" icon={History} label={t('search.changedLater')} />
                ) : (
                  isSample && <Badge label={t('common.sample')} />
                )
              }
              onPress={() => openMessage(id)}
              testID="source-chip"
            />
          );
        })}
      </ChipRow>
    </View>
  );
}
