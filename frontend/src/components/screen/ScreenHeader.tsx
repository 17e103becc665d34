import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../../i18n';
import { spacing } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Column, Row } from '../layout/Flex';
import { Text } from '../text/Text';

export interface ScreenHeaderProps {
  title: string;
  /** `none` is for root tabs, and enlarges the title. */
  leading?: 'back' | 'close' | 'none';
  /** Replaces the default of going back one screen. */
  onBack?: () => void;
  /** An IconButton, a small Button, or a string such as "Step 1 of 3". */
  trailing?: ReactNode;
}

/** A longer title is set smaller instead of being truncated. */
const LONG_TITLE_LENGTH = 28;

export function ScreenHeader({ title, leading = 'back', onBack, trailing }: ScreenHeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top }}>
      <Row gap="xs" style={styles.header}>
        {leading !== 'none' && <LeadingButton kind={leading} onPress={onBack} />}
        <Column fill>
          <Text
            variant={leading === 'none' ? 'title' : 'heading'}
            role="heading"
            fontSize={title.length > LONG_TITLE_LENGTH ? 15 : undefined}
          >
            {title}
          </Text>
        </Column>
        {typeof trailing === 'string' ? (
          <Text variant="caption" color="textMuted">
            {trailing}
          </Text>
        ) : (
          trailing
        )}
      </Row>
    </View>
  );
}

function LeadingButton({ kind, onPress }: { kind: 'back' | 'close'; onPress?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.leading}>
      <IconButton
        icon={kind === 'back' ? ChevronLeft : X}
        label={t(`common.${kind}`)}
        isMirrored
        onPress={onPress ?? (() => navigation.goBack())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  leading: { marginStart: -spacing.md },
});
