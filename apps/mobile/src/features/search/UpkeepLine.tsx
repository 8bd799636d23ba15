import type { UpkeepProgress } from '@mailsearch/core';
import type { TFunction } from 'i18next';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconLine } from '@/components/IconLine';
import { useArchive } from '@/shared/archive-context';
import { invalidateMail } from '@/shared/query-client';

const REMEDIES = {
  storageFull: 'startup.upkeep.needsRoom',
  storageDamaged: 'problem.storageDamaged',
  storageFailed: 'startup.upkeep.needsRestart',
  unexpected: 'startup.upkeep.needsRestart',
} as const;

function describe(t: TFunction, { work, share, failure }: UpkeepProgress): string {
  if (failure) {
    return `${t(`startup.upkeep.${work}Paused`)} ${t(REMEDIES[failure])}`;
  }
  return share
    ? t('startup.upkeep.rebuildingShare', { percent: Math.round(share * 100) })
    : t(`startup.upkeep.${work}`);
}

/** One quiet line while mail is derived again or erased behind the search. */
export function UpkeepLine(): ReactElement | null {
  const { t } = useTranslation();
  const { upkeep } = useArchive();
  const progress = useSyncExternalStore(upkeep.subscribe, upkeep.progress);
  const isRebuilding = progress?.work === 'rebuilding';
  // When it ends, the rows on screen gain their stories and facts.
  useEffect(() => (isRebuilding ? () => void invalidateMail() : undefined), [isRebuilding]);
  if (!progress) return null;
  return (
    <IconLine icon={progress.failure ? CirclePause : Hourglass} testID="upkeep">
      {describe(t, progress)}
    </IconLine>
  );
}
