import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTranslation } from '../../i18n';
import { createStyles, durations, radius, spacing } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Column, Row } from '../layout/Flex';
import { Text } from '../text/Text';

interface SheetHeaderProps {
  title: string;
  /** Receives the distance by which the header has been dragged down. */
  dragOffset: SharedValue<number>;
  onRequestClose: () => void;
}

const CLOSING_DISTANCE = 80;
const CLOSING_VELOCITY = 800;

/** The title and close button of a sheet. Dragging it down also closes the sheet. */
export function SheetHeader({ title, dragOffset, onRequestClose }: SheetHeaderProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      dragOffset.set(withTiming(0, { duration: durations.slow }));
      if (translationY > CLOSING_DISTANCE || velocityY > CLOSING_VELOCITY) {
        scheduleOnRN(onRequestClose);
      }
    });

  return (
    <GestureDetector gesture={dragGesture}>
      <View>
        <View style={styles.handle} />
        <Row style={styles.row}>
          <Column fill>
            <Text variant="title" fontSize={20} role="heading" maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
          </Column>
          <IconButton
            icon={X}
            label={t('common.close')}
            color="textMuted"
            onPress={onRequestClose}
          />
        </Row>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.borderFloating,
  },
  row: { paddingStart: spacing.lg, paddingEnd: spacing.sm },
}));
