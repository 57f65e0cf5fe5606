import type { ReactElement } from 'react';
import {
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseFormReturn,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from '../TextField';

interface FormFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  form: UseFormReturn<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  /** The field that the keyboard's Next key moves to. */
  nextName?: FieldPath<Input>;
}

/** A text field bound to a form's value and error. */
export function FormField<Input extends FieldValues, Output>({
  form,
  name,
  nextName,
  ...fieldProps
}: FormFieldProps<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const returnKeyProps: TextFieldProps = nextName
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      }
    : { returnKeyType: fieldProps.multiline ? 'default' : 'done' };

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...returnKeyProps}
      {...fieldProps}
    />
  );
}
