import { useErrorMessage } from '../../api';
import { useToast } from './ToastProvider';

/** Returns a function that explains a failure in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return (error) => showToast(getErrorMessage(error), 'danger');
}
