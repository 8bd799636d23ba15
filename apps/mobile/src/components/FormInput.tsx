import type { ComponentProps, ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextField } from './TextField';

export type FormInputProps<Typed extends FieldValues, Clean> = ComponentProps<typeof TextField> & {
  control: Control<Typed, unknown, Clean>;
  name: FieldPathByValue<Typed, string>;
};

/** A `TextField` whose text and error are those of one field of a form. */
export function FormInput<Typed extends FieldValues, Clean>({
  control,
  name,
  onChangeText,
  ...input
}: FormInputProps<Typed, Clean>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      testID={`field-${name}`}
      onChangeText={(text) => {
        onChangeText?.(text);
        onChange(text);
      }}
      {...input}
    />
  );
}
