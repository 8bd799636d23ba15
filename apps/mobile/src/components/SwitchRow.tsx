import type { ReactElement } from 'react';
import { Pressable, Switch } from 'react-native';
import { themedStyles, useColors } from '@/shared/theme';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<
  RowProps,
  'icon' | 'title' | 'description' | 'descriptionColor' | 'testID'
> {
  value: boolean;
  onValueChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row toggles; screen readers and keyboards get the platform's switch. */
export function SwitchRow({
  value,
  onValueChange,
  disabled = false,
  testID,
  ...row
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  // react-native-web colours the knob of a switch that is on through a prop of its own.
  const knob = { thumbColor: colors.knob, activeThumbColor: colors.knob };
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Row
        {...row}
        trailing={
          // Without a pressable of its own around it, a click on the switch would also press the row.
          <Pressable accessible={false} tabIndex={-1}>
            <Switch
              aria-label={row.title}
              value={value}
              disabled={disabled}
              onValueChange={onValueChange}
              trackColor={{ true: colors.accent, false: colors.idleIcon }}
              ios_backgroundColor={colors.idleIcon}
              testID={testID}
              {...knob}
            />
          </Pressable>
        }
      />
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({ pressed: { backgroundColor: colors.pressed } }));
