import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { getErrorMessage, isApiError } from './errors';

/** Shows each field error of a failed request at its field, and any other failure as `errors.root`. */
export function setFormErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const fields = (isApiError(error) && error.fields) || {};
  const fieldErrors = Object.entries(fields).filter(
    ([name]) => name in form.getValues(),
  );
  fieldErrors.forEach(([name, message], index) =>
    form.setError(
      name as Path<Values>,
      { message },
      { shouldFocus: index === 0 },
    ),
  );
  if (fieldErrors.length === 0) {
    form.setError('root', { message: getErrorMessage(error) });
  }
}
