import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';
import { useArchive } from '@/shared/archive-context';

/** Imports new mail, or joins the running import. */
export function useRefresh(): () => void {
  const { importer } = useArchive();
  return useCallback(() => void importer.refresh(), [importer]);
}

/** Gives an element the screen-reader action that stands in for the pull. */
export function useRefreshAction(): AccessibilityProps {
  const { t } = useTranslation();
  const refresh = useRefresh();
  return {
    accessibilityActions: [{ name: 'refresh', label: t('refresh.action') }],
    onAccessibilityAction: ({ nativeEvent }) => {
      if (nativeEvent.actionName === 'refresh') refresh();
    },
  };
}
