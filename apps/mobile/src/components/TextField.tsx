import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/shared/theme';
import { useAnnouncement } from '@/shared/use-announcement';
import { InputBox, type InputBoxProps } from './InputBox';
import { Text } from './Text';

interface TextFieldProps extends Omit<InputBoxProps, 'invalid'> {
  label: string;
  /** Shown under the field, unless there is an error. */
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, ...input }: TextFieldProps): ReactElement {
  const noteId = useId();
  const note = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text bold variant="small" aria-hidden>
        {label}
      </Text>
      <InputBox
        aria-label={label}
        aria-describedby={note ? noteId : undefined}
        accessibilityHint={note}
        invalid={Boolean(error)}
        {...input}
      />
      {note ? (
        <Text
          id={noteId}
          variant="small"
          role={error ? 'alert' : undefined}
          color={error ? 'dangerText' : 'secondary'}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
