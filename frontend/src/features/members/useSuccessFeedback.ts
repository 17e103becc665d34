import { playHaptic, useToast } from '../../components';

/** Returns a callback that confirms a saved change with a haptic and a toast, then calls `onDone`. */
export function useSuccessFeedback(message: string, onDone?: () => void): () => void {
  const showToast = useToast();
  return () => {
    playHaptic('success');
    showToast(message);
    onDone?.();
  };
}
