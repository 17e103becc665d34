import { View, type ViewProps } from 'react-native';

import { createStyles, radius, spacing } from '../../theme';
import { Touchable } from '../buttons/Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
  isHighlighted?: boolean;
}

export function Card({ onPress, isHighlighted, style, ...props }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, isHighlighted && styles.highlighted, style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlighted: { borderWidth: 2, borderColor: colors.primary },
}));
