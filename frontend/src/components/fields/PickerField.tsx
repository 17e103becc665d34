import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { radius } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconComponent } from '../graphics/Icon';
import { Column } from '../layout/Flex';
import { Text } from '../text/Text';
import { Field, FieldFrame, type FieldProps } from './Field';

interface PickerFieldProps extends FieldProps {
  valueText: string;
  /** Without an icon the field ends with a chevron. */
  icon?: IconComponent;
  disabled?: boolean;
  onPress: () => void;
}

/** A field that shows a value and opens a picker or an OptionSheet. */
export function PickerField({
  valueText,
  icon,
  disabled,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText}`}
        disabled={disabled}
        isDimmed={false}
        onPress={onPress}
        style={{ borderRadius: radius.field }}
      >
        <FieldFrame isInvalid={Boolean(fieldProps.error)} disabled={disabled}>
          {icon && <Icon icon={icon} color="textMuted" size={18} />}
          <Column fill>
            <Text variant="bodyStrong" color={disabled ? 'textMuted' : 'text'}>
              {valueText}
            </Text>
          </Column>
          {!icon && <Icon icon={ChevronDown} color="textMuted" size={18} />}
        </FieldFrame>
      </Touchable>
    </Field>
  );
}
