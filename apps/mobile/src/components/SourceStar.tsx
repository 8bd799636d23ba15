import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';

/** Marks a source of the card on the Search screen, and nothing else. */
export function SourceStar({ small = false }: { small?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Icon
      icon={Star}
      size={small ? 'small' : 'medium'}
      color="starOutline"
      fill="star"
      label={t('search.source')}
    />
  );
}
