import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { parseInteger, useTranslation } from '../../i18n';
import { IconButton } from '../buttons/IconButton';
import { playHaptic } from '../feedback/haptics';
import type { ControlProps, FieldProps } from './Field';
import { TextField } from './TextField';

interface StepperProps extends FieldProps, ControlProps<number> {
  min: number;
  max: number;
}

/** A whole number that can be stepped or typed. `onChange` receives values from `min` to `max`. */
export function Stepper({ value, onChange, min, max, disabled, ...fieldProps }: StepperProps) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState<string | null>(null);
  const isTextInvalid = Boolean(typedText) && parseInteger(typedText ?? '') !== value;

  function updateText(text: string) {
    setTypedText(text);
    const number = parseInteger(text);
    if (number !== undefined) onChange(Math.min(max, Math.max(min, number)));
  }

  function renderButton(step: 1 | -1) {
    return (
      <IconButton
        icon={step > 0 ? Plus : Minus}
        label={t(step > 0 ? 'components.increase' : 'components.decrease', {
          label: fieldProps.label,
        })}
        color="brand"
        disabled={disabled || value + step < min || value + step > max}
        onPress={() => {
          playHaptic('selection');
          setTypedText(null);
          onChange(value + step);
        }}
        style={styles.button}
      />
    );
  }

  return (
    <TextField
      {...fieldProps}
      error={isTextInvalid ? t('errors.field.integerRange', { min, max }) : fieldProps.error}
      disabled={disabled}
      inputMode="numeric"
      selectTextOnFocus
      value={typedText ?? String(value)}
      onChange={updateText}
      onBlur={() => setTypedText(null)}
      leading={renderButton(-1)}
      trailing={renderButton(1)}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: -10 },
  input: { textAlign: 'center' },
});
