import type { ReactElement } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { Banner } from '../Banner';

/** Shows the error of a submission that belongs to no single field. */
export function FormError<Input extends FieldValues, Output>({
  form,
}: {
  form: UseFormReturn<Input, unknown, Output>;
}): ReactElement | null {
  const message = useFormState({ control: form.control }).errors.root?.message;
  return message ? <Banner message={message} /> : null;
}
