import type { Fold } from '@mailsearch/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { CardSlice } from '@/components/CardSlice';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { size, spacing, stroke, themedStyles } from '@/shared/theme';
import { toggleFold } from '@/store/query-run';

/** Under a row, on its card: shows and hides the mail that is folded there. */
export function FoldBar({ fold, open }: { fold: Fold; open: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-expanded={open}
      onPress={() => toggleFold(fold.lead.serial)}
      testID="fold"
      style={!open && styles.closed}
    >
      {({ pressed }) => (
        <CardSlice last={!open} style={[styles.bar, pressed && styles.pressed]}>
          <Text bold variant="small" color="accentText" style={styles.label}>
            {t(`search.folded.${fold.kind}`, { count: fold.folded.length })}
          </Text>
          <Icon icon={open ? ChevronUp : ChevronDown} color="accentText" />
        </CardSlice>
      )}
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  closed: { marginBottom: spacing.xs },
  bar: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: spacing.none,
    borderTopWidth: stroke.border,
  },
  pressed: { backgroundColor: colors.pressed },
  label: { flex: 1 },
}));
