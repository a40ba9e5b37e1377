import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { setFormErrors } from '../services/api/formErrors';

/** Returns a submit handler that shows a rejection of `save` in the form, and ignores a repeated call. */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => Promise<void>,
): () => void {
  const isPending = useRef(false);

  return () => {
    if (isPending.current) {
      return;
    }
    isPending.current = true;
    const submit = form.handleSubmit(values =>
      save(values).catch(error => setFormErrors(form, error)),
    );
    void submit().finally(() => {
      isPending.current = false;
    });
  };
}
