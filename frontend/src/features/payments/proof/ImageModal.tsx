import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Row, Text, ToastOutlet } from '../../../components';
import { useTranslation } from '../../../i18n';
import { spacing, ThemeOverride, themes } from '../../../theme';

type ImageModalProps = PropsWithChildren<{ title: string; onClose: () => void }>;

/** A dark full-screen modal. As a separate native root, it needs its own direction and gestures. */
export function ImageModal({ title, onClose, children }: ImageModalProps) {
  const { t, direction } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <ThemeOverride value="dark">
        <GestureHandlerRootView
          style={[styles.root, { direction, paddingTop: top, paddingBottom: bottom + spacing.lg }]}
        >
          <Row gap="xs" style={styles.header}>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            <Text variant="heading" role="heading" maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
          </Row>
          {children}
          <ToastOutlet />
        </GestureHandlerRootView>
      </ThemeOverride>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: themes.dark.colors.background },
  header: { minHeight: 56, paddingHorizontal: spacing.xs },
});
