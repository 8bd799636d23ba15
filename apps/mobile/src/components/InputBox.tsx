import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  maxTextScale,
  radius,
  size,
  spacing,
  stroke,
  themedStyles,
  typography,
  useColors,
} from '@/shared/theme';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  leading?: ReactNode;
  /** Usually an `IconButton`. */
  trailing?: ReactNode;
}

/** The bordered input that `TextField` and the search field share. */
export function InputBox({
  invalid = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...input
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.box}>
      <View style={[styles.outline, focused && styles.focused, invalid && styles.invalid]} />
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        aria-invalid={invalid}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={maxTextScale.body}
        placeholderTextColor={colors.secondary}
        selectionColor={colors.accent}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={styles.input}
        {...input}
      />
      {trailing}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.md,
    paddingEnd: spacing.xxs,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  // Drawn over the box, so that the thicker focus line moves nothing.
  outline: {
    position: 'absolute',
    inset: spacing.none,
    pointerEvents: 'none',
    borderRadius: radius.control,
    borderWidth: stroke.border,
    borderColor: colors.border,
  },
  leading: { marginEnd: spacing.xxs },
  focused: { borderWidth: stroke.focus, borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // No line height: iOS would push the text off centre.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: spacing.none,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.xs,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: spacing.none,
  },
}));
