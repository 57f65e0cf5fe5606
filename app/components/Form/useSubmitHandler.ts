import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { getErrorMessage, getErrorResponse } from '@/api';

function showSubmitError<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  error: unknown,
): void {
  const fieldErrors = Object.entries(getErrorResponse(error)?.body.fieldErrors ?? {}).filter(
    ([name]) => name in form.getValues(),
  );

  fieldErrors.forEach(([name, message], index) => {
    form.setError(name as FieldPath<Input>, { message }, { shouldFocus: index === 0 });
  });
  if (fieldErrors.length === 0) {
    form.setError('root', { message: getErrorMessage(error) });
  }
}

/**
 * Returns a handler that validates the form and then calls `onSubmit`, one call at a time. If that
 * throws, the error appears beside the fields that it names, or in `FormError`.
 */
export function useSubmitHandler<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onSubmit: (values: Output) => Promise<void>,
): () => Promise<void> {
  const isSubmittingRef = useRef(false);
  const submitForm = form.handleSubmit((values) =>
    onSubmit(values).catch((error: unknown) => showSubmitError(form, error)),
  );

  return async () => {
    if (!isSubmittingRef.current) {
      isSubmittingRef.current = true;
      await submitForm();
      isSubmittingRef.current = false;
    }
  };
}
