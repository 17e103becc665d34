import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { normalizeDigits, useTranslation } from '../../i18n';
import { fontFamilies, sizes, spacing, useTheme } from '../../theme';
import { hasArabicScript } from '../text/script';
import { Field, FieldFrame, type ControlProps, type FieldProps } from './Field';

export interface TextFieldProps
  extends
    FieldProps,
    ControlProps<string>,
    Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText'> {
  leading?: ReactNode;
  trailing?: ReactNode;
  /** For phone numbers, e-mail addresses and codes, which are never mirrored. */
  isLeftToRight?: boolean;
  ref?: Ref<TextInput>;
}

/** These fields show Urdu and Arabic digits as Latin ones, like all other numbers in the app. */
const NUMBER_INPUT_MODES: TextInputProps['inputMode'][] = ['decimal', 'numeric', 'tel'];

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  fill,
  onChange,
  disabled,
  leading,
  trailing,
  isLeftToRight,
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const { direction } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const writingDirection = isLeftToRight ? 'ltr' : direction;
  const isNumber = NUMBER_INPUT_MODES.includes(inputProps.inputMode);
  const isUrdu = hasArabicScript(inputProps.value || (inputProps.placeholder ?? ''));

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} fill={fill}>
      <FieldFrame
        isFocused={isFocused}
        isInvalid={Boolean(error)}
        disabled={disabled}
        style={isLeftToRight && { direction: 'ltr' }}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          readOnly={disabled}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.brand}
          selectionColor={Platform.select({ ios: colors.brand, android: colors.brandOutline })}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onChangeText={(text) => onChange(isNumber ? normalizeDigits(text) : text)}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            {
              color: disabled ? colors.textMuted : colors.text,
              fontFamily: fontFamilies.latin[inputProps.value ? 'semibold' : 'regular'],
              writingDirection,
              // Unlike Text, an input does not mirror its alignment.
              textAlign: writingDirection === 'rtl' ? 'right' : 'left',
            },
            inputProps.multiline && styles.multiline,
            isUrdu && styles.urdu,
            style,
          ]}
        />
        {trailing}
      </FieldFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: 0,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
  urdu: { fontFamily: fontFamilies.urdu.regular, paddingHorizontal: spacing.xs },
});
