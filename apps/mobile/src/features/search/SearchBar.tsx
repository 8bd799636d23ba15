import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Column } from '@/components/Column';
import { IconButton } from '@/components/IconButton';
import { spacing } from '@/shared/theme';
import { useQueryRun } from '@/store/query-run';
import { QuestionField } from './QuestionField';

function openSettings(): void {
  Keyboard.dismiss();
  router.navigate('/settings');
}

export function SearchBar(): ReactElement {
  const { t } = useTranslation();
  const rewrites = useQueryRun((state) => state.rewrites);
  return (
    <Column style={styles.bar}>
      <View style={styles.field}>
        <QuestionField key={rewrites} />
      </View>
      <View style={styles.gear}>
        <IconButton
          icon={Settings}
          label={t('search.settings')}
          onPress={openSettings}
          testID="gear"
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxs,
  },
  field: { flex: 1 },
  // Lines the glyph, not its touch target, up with the cards.
  gear: { marginEnd: -spacing.xs },
});
