import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../graphics/Icon';
import { ControlLabel, type ControlLabelProps } from './ControlLabel';
import type { ControlProps } from './Field';

interface CheckboxProps extends ControlLabelProps, ControlProps<boolean> {
  accessibilityLabel?: string;
}

export function Checkbox({
  label,
  description,
  accessibilityLabel = label,
  value,
  onChange,
  disabled,
}: CheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={[styles.box, value && styles.checkedBox]}>
        {value && <Icon icon={Check} color="onPrimary" size={16} strokeWidth={3} />}
      </View>
      <ControlLabel label={label} description={description} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    borderWidth: 2,
    borderColor: colors.borderStrong,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
