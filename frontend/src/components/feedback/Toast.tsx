import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, shadows, sizes, spacing, type Tone } from '../../theme';
import { IconTile } from '../graphics/IconTile';
import { useAnimatedNumber } from '../graphics/useAnimatedNumber';
import { Text } from '../text/Text';
import { toneIcons } from './Notice';
import { useAnnouncement } from './useAnnouncement';

interface ToastContent {
  id: number;
  message: string;
  tone: Tone;
}

type ShowToast = (message: string, tone?: Tone) => void;

const TOAST_DURATION_MS = 4000;
const ToastContext = createContext<ShowToast | null>(null);

/** Returns `showToast(message, tone)`. The default tone is `success`. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message, tone }));
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.id} {...toast} />}
    </ToastContext>
  );
}

/** Sits at the top of the screen, away from the main action, and lets touches through. */
function Toast({ message, tone }: ToastContent) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useAnimatedNumber(1, 0);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * 24 }],
  }));
  useAnnouncement(message);

  return (
    <Animated.View
      accessible
      role="alert"
      style={[styles.toast, { top: insets.top + spacing.xs }, entryStyle]}
    >
      <IconTile icon={toneIcons[tone]} tone={tone} size={34} isRound />
      <Text variant="captionStrong">{message}</Text>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
