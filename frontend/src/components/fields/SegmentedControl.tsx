import { View } from 'react-native';

import { createStyles, radius, shadows, sizes, spacing } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { playHaptic } from '../feedback/haptics';
import { Icon, type IconComponent } from '../graphics/Icon';
import { Text } from '../text/Text';
import { Field, type ControlProps, type FieldProps } from './Field';

interface SegmentedControlProps<Value> extends FieldProps, ControlProps<Value> {
  options: readonly { value: Value; label: string; icon?: IconComponent }[];
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  disabled,
  ...fieldProps
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.track}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'brand' : 'textMuted';
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              aria-label={option.label}
              disabled={disabled}
              onPress={() => {
                playHaptic('selection');
                onChange(option.value);
              }}
              style={[styles.segment, isSelected && styles.selected]}
            >
              {option.icon && <Icon icon={option.icon} color={color} size={16} />}
              <Text variant="captionStrong" color={color} align="center">
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.controlTrack,
  },
  segment: {
    flexGrow: 1,
    minWidth: '30%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.field,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.control },
}));
