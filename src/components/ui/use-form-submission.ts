import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { showWriteError } from '@/lib/feedback/toast';

interface FormSubmission {
  submitForm: () => void;
  /** True during a submission and after one that succeeded. */
  isSubmitDisabled: boolean;
}

/**
 * Validates `form` and calls `saveValues`, once for a double tap. A mutation's `isPending` cannot
 * guard that, because it renders a task later than the press.
 */
export function useFormSubmission<Values extends FieldValues, Output>(
  { formState, handleSubmit }: UseFormReturn<Values, unknown, Output>,
  saveValues: (values: Output) => Promise<unknown>,
): FormSubmission {
  const { isSubmitting, isSubmitSuccessful } = formState;
  const isSubmitDisabled = isSubmitting || isSubmitSuccessful;

  function submitForm(): void {
    if (!isSubmitDisabled) handleSubmit((values) => saveValues(values))().catch(showWriteError);
  }

  return { submitForm, isSubmitDisabled };
}
