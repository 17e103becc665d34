import { useServices } from '../../services';
import { useErrorToast } from './useErrorToast';

/** Returns a function that opens the share sheet with `message`, and shows a toast on failure. */
export function useShareText(): (message: string) => Promise<void> {
  const { sharing } = useServices();
  const showError = useErrorToast();
  return (message) => sharing.shareText(message).catch(showError);
}
