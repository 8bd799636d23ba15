import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { radius, spacing, stroke, themedStyles } from '@/shared/theme';
import { SectionTitle } from './SectionTitle';
import { Text } from './Text';

interface RowGroupProps extends PropsWithChildren {
  title?: string;
  /** Small print under the rows. */
  note?: string;
}

/** Settings rows on one card, with a line between its children. */
export function RowGroup({ title, note, children }: RowGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <View style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <View key={row.key} style={index > 0 && styles.divided}>
              {row}
            </View>
          ))}
      </View>
      {note ? (
        <Text variant="small" color="secondary">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { gap: spacing.xs },
  card: {
    overflow: 'hidden',
    borderRadius: radius.group,
    borderWidth: stroke.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  divided: { borderTopWidth: stroke.border, borderColor: colors.border },
}));
