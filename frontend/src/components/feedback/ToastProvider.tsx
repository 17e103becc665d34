import {
  createContext,
  use,
  useEffect,
  useId,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';

import { durations, type Tone } from '../../theme';
import { useAnimatedNumber } from '../graphics/useAnimatedNumber';
import { Toast, type ToastProps } from './Toast';
import { useAnnouncement } from './useAnnouncement';

interface ToastActions {
  showToast: (message: string, tone?: Tone) => void;
  /** Returns the function that removes the outlet. */
  addOutlet: (outletId: string) => () => void;
}

const TOAST_DURATION_MS = 4000;
const ToastActionsContext = createContext<ToastActions | null>(null);
const CurrentToastContext = createContext<(ToastProps & { outletId?: string }) | null>(null);

function useToastActions(): ToastActions {
  const actions = use(ToastActionsContext);
  if (!actions) throw new Error('ToastProvider is missing from the component tree');
  return actions;
}

/** Returns `showToast(message, tone)`. The default tone is `success`. */
export function useToast() {
  return useToastActions().showToast;
}

export function ToastProvider({ children }: PropsWithChildren) {
  const [content, setContent] = useState<Omit<ToastProps, 'progress'> | null>(null);
  const [isShown, setIsShown] = useState(false);
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const progress = useAnimatedNumber(isShown ? 1 : 0);
  useAnnouncement(content?.message);

  const actions = useMemo<ToastActions>(
    () => ({
      showToast(message, tone = 'success') {
        setContent({ message, tone });
        setIsShown(true);
      },
      addOutlet(outletId) {
        setOutletIds((ids) => [...ids, outletId]);
        return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
      },
    }),
    [],
  );

  useEffect(() => {
    if (!content) return;
    const timers = [
      setTimeout(() => setIsShown(false), TOAST_DURATION_MS - durations.slow),
      setTimeout(() => setContent(null), TOAST_DURATION_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [content]);

  const toast = content && { ...content, progress, outletId: outletIds.at(-1) };
  return (
    <ToastActionsContext value={actions}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
      {toast && !toast.outletId && <Toast {...toast} />}
    </ToastActionsContext>
  );
}

/** Render it last in a Modal, which covers the app's root. The newest outlet shows the toast. */
export function ToastOutlet() {
  const outletId = useId();
  const { addOutlet } = useToastActions();
  const toast = use(CurrentToastContext);
  useEffect(() => addOutlet(outletId), [addOutlet, outletId]);
  return toast?.outletId === outletId ? <Toast {...toast} /> : null;
}
