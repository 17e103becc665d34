import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../../i18n';
import { createStyles, radius, spacing } from '../../theme';
import { ToastOutlet } from '../feedback/ToastProvider';
import { useAnimatedNumber } from '../graphics/useAnimatedNumber';
import { FontScaleProvider } from '../text/FontScaleProvider';
import { Text } from '../text/Text';
import { SheetHeader } from './SheetHeader';

export interface SheetContentProps extends PropsWithChildren {
  title: string;
  message?: string;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** Pass false when the child is a virtualized list. */
  isScrollable?: boolean;
}

interface SheetPanelProps extends SheetContentProps {
  isClosing: boolean;
  onRequestClose: () => void;
}

/** The backdrop and the sliding panel inside a sheet's Modal. */
export function SheetPanel({
  title,
  message,
  footer,
  isScrollable = true,
  isClosing,
  onRequestClose,
  children,
}: SheetPanelProps) {
  const styles = useStyles();
  const { direction } = useTranslation();
  const insets = useSafeAreaInsets();
  const progress = useAnimatedNumber(isClosing ? 0 : 1, 0);
  const dragOffset = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(1 - progress.get()) * 100}%` }, { translateY: dragOffset.get() }],
  }));
  const content = (
    <>
      {message ? <Text color="textMuted">{message}</Text> : null}
      {children}
    </>
  );

  // The number pads of iOS have no key that hides them.
  function handleBackdropPress() {
    if (KeyboardController.isVisible()) void KeyboardController.dismiss();
    else onRequestClose();
  }

  // A Modal is a separate native root, which inherits neither layout direction nor gestures.
  return (
    <GestureHandlerRootView style={[styles.container, { direction }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fadeStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          testID="sheet-backdrop"
          onPress={handleBackdropPress}
          style={[styles.container, { minHeight: insets.top + spacing.xl }]}
        />
        <Animated.View
          onAccessibilityEscape={onRequestClose}
          style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }, slideStyle]}
        >
          <SheetHeader title={title} dragOffset={dragOffset} onRequestClose={onRequestClose} />
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {content}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.listContent]}>{content}</View>
          )}
          {footer ? (
            <View style={styles.footer}>
              <FontScaleProvider area="footer">{footer}</FontScaleProvider>
            </View>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
      {/* Blocks touches while the panel slides out. */}
      {isClosing && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      <ToastOutlet />
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  listContent: { flexShrink: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
