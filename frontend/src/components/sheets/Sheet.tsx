import X from 'lucide-react-native/icons/x';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../../i18n';
import { createStyles, radius, spacing, ThemeOverride } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { useAnimatedNumber } from '../graphics/useAnimatedNumber';
import { Column, Row } from '../layout/Flex';
import { Text } from '../text/Text';
import { DiscardPrompt } from './DiscardPrompt';

export interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose: () => void;
  title: string;
  message?: string;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** Pass false when the child is a virtualized list. */
  isScrollable?: boolean;
  /** The sheet holds unsaved input, so closing it asks first. */
  isDirty?: boolean;
}

/** A bottom sheet. Its children are mounted only while it is visible. */
export function Sheet(props: SheetProps) {
  return props.isVisible ? <SheetModal {...props} /> : null;
}

function SheetModal({ isDirty, onClose, footer, ...props }: SheetProps) {
  const [isPromptShown, setIsPromptShown] = useState(false);
  const requestClose = isDirty ? () => setIsPromptShown(true) : onClose;
  const prompt = <DiscardPrompt onDiscard={onClose} onCancel={() => setIsPromptShown(false)} />;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={requestClose}
    >
      <ThemeOverride value={null}>
        <SheetPanel {...props} onClose={requestClose} footer={isPromptShown ? prompt : footer} />
      </ThemeOverride>
    </Modal>
  );
}

function SheetPanel({
  onClose,
  title,
  message,
  footer,
  isScrollable = true,
  children,
}: SheetProps) {
  const styles = useStyles();
  const { t, isRTL } = useTranslation();
  const insets = useSafeAreaInsets();
  const progress = useAnimatedNumber(1, 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * 320 }],
  }));
  const content = (
    <>
      {message ? <Text color="textMuted">{message}</Text> : null}
      {children}
    </>
  );

  // A Modal is a separate native root, which does not inherit the app's layout direction.
  return (
    <Column fill style={{ direction: isRTL ? 'rtl' : 'ltr' }}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fadeStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.container, { minHeight: insets.top + spacing.xl }]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }, slideStyle]}
        >
          <Row style={styles.header}>
            <Column fill>
              <Text variant="title" fontSize={20} role="heading" maxFontSizeMultiplier={1.4}>
                {title}
              </Text>
            </Column>
            <IconButton icon={X} label={t('common.close')} color="textMuted" onPress={onClose} />
          </Row>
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
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Column>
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
  header: { paddingTop: 20, paddingStart: spacing.lg, paddingEnd: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  listContent: { flexShrink: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
