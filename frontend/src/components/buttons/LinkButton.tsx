import { StyleSheet } from 'react-native';

import { sizes, spacing, type ColorName } from '../../theme';
import { Chevron } from '../graphics/Icon';
import { Text } from '../text/Text';
import { Touchable, type TouchableProps } from './Touchable';

interface LinkButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  color?: ColorName;
  hasChevron?: boolean;
}

/** A text-only button without side padding, such as "2 to review ›". */
export function LinkButton({
  label,
  color = 'brand',
  hasChevron,
  style,
  ...props
}: LinkButtonProps) {
  return (
    <Touchable aria-label={label} {...props} style={[styles.target, style]}>
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
      {hasChevron && <Chevron color={color} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
});
