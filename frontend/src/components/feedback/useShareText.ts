import { useErrorMessage } from '../../api';
import { useServices } from '../../services';
import { useToast } from './Toast';

/** Returns a function that opens the share sheet with `message`, and shows a toast if that fails. */
export function useShareText(): (message: string) => Promise<void> {
  const { sharing } = useServices();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return (message) =>
    sharing
      .shareText(message)
      .catch((error: unknown) => showToast(getErrorMessage(error), 'danger'));
}
