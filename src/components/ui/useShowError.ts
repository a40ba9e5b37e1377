import { getErrorMessage } from '../../services/api/errors';
import { useShowToast } from './Toast';

/** Returns a function that shows a failed request's error in a toast. */
export function useShowError(): (error: unknown) => void {
  const showToast = useShowToast();
  return error => showToast({ message: getErrorMessage(error), isError: true });
}
