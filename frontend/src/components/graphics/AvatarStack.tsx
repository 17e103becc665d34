import { View } from 'react-native';

import { createStyles, radius } from '../../theme';
import { Text } from '../text/Text';
import { Avatar } from './Avatar';

interface AvatarStackProps {
  names: string[];
  /** Slots beyond `names` are drawn as dashed circles. */
  slotCount?: number;
  maxCount?: number;
}

const SIZE = 34;
const OVERLAP = 8;

export function AvatarStack({ names, slotCount = names.length, maxCount = 5 }: AvatarStackProps) {
  const styles = useStyles();
  const visibleNames = names.length > maxCount ? names.slice(0, maxCount - 1) : names;
  const hiddenCount = names.length - visibleNames.length;
  const emptyCount = Math.max(0, Math.min(slotCount, maxCount) - names.length);

  return (
    <View aria-hidden style={styles.stack}>
      {visibleNames.map((name, index) => (
        <View key={index} style={styles.item}>
          <Avatar name={name} size={SIZE} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={[styles.item, styles.circle]}>
          <Text variant="smallStrong" color="brand" maxFontSizeMultiplier={1}>
            +{hiddenCount}
          </Text>
        </View>
      )}
      {Array.from({ length: emptyCount }, (_, index) => (
        <View key={index} style={[styles.item, styles.circle, styles.empty]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stack: { flexDirection: 'row', paddingHorizontal: OVERLAP / 2 },
  item: { marginHorizontal: -OVERLAP / 2 },
  circle: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.brandOutline,
    backgroundColor: colors.surface,
  },
  empty: { borderStyle: 'dashed' },
}));
