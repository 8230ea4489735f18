// Keeps the error of a rule that spans several fields up to date.
import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** After the first submit, validates every field on each change, not only the changed one. */
export function useRevalidation<Values extends FieldValues>(form: UseFormReturn<Values>): void {
  const { subscribe, trigger } = form;
  const { isSubmitted } = form.formState;
  useEffect(() => {
    if (isSubmitted) {
      return subscribe({ formState: { values: true }, callback: () => void trigger() });
    }
  }, [subscribe, trigger, isSubmitted]);
}
