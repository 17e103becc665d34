import { StyleSheet, TextInput, View } from 'react-native';

import { Field, Text } from '../../components';
import { normalizeDigits } from '../../i18n';
import { createStyles, radius, spacing } from '../../theme';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  error?: string;
  onChange: (code: string) => void;
}

/** Reads a code from digits in any script, or from a pasted message that has other numbers too. */
function extractCode(text: string): string {
  const normalizedText = normalizeDigits(text);
  return (
    /\b\d{6}\b/.exec(normalizedText)?.[0] ?? normalizedText.replace(/\D/g, '').slice(0, CODE_LENGTH)
  );
}

/** One box a digit. A single transparent input covers them, so that paste and autofill work. */
export function CodeInput({ label, value, error, onChange }: CodeInputProps) {
  const styles = useStyles();
  return (
    <Field label={label} isLabelHidden error={error}>
      <View style={[styles.boxes, { direction: 'ltr' }]}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.box,
              index === value.length && styles.activeBox,
              Boolean(error) && styles.invalidBox,
            ]}
          >
            <Text variant="headline" maxFontSizeMultiplier={1.2}>
              {value.charAt(index)}
            </Text>
          </View>
        ))}
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={(text) => onChange(extractCode(text))}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.brand },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
}));
