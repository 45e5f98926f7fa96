import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { Input, type InputProps } from './Input';

interface FormInputProps<Typed extends FieldValues, Parsed> extends Omit<
  InputProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPath<Typed>;
}

/** An `Input` for a text field of a react-hook-form form. The form's schema parses the text. */
export function FormInput<Typed extends FieldValues, Parsed = Typed>({
  control,
  name,
  ...rest
}: FormInputProps<Typed, Parsed>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Input
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
