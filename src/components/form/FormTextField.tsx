import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { validateText, type TextLimits } from '../../domain/validation';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<TValues extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'errorText'
> {
  control: Control<TValues>;
  name: FieldPathByValue<TValues, string>;
  /** The server's limits for this field, from `fieldLimits`. */
  limits?: TextLimits;
  /** Replaces the check against `limits`. It returns the error to show. */
  validate?(text: string): string | undefined;
}

export function FormTextField<TValues extends FieldValues>({
  control,
  name,
  limits = {},
  validate,
  ...props
}: FormTextFieldProps<TValues>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control,
    name,
    rules: { validate: (text: string) => (validate ? validate(text) : validateText(text, limits)) },
  });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorText={fieldState.error?.message}
    />
  );
}
