import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { IconButton, TextField } from '../../../components';
import { useTranslation } from '../../../i18n';
import { fontFamilies, spacing } from '../../../theme';

interface CodeFieldProps {
  value: string;
  error?: string;
  onChange: (text: string) => void;
  onSubmit: () => void;
}

/** Has no length limit, so that a whole invite message can be pasted into it. */
export function CodeField({ value, error, onChange, onSubmit }: CodeFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('members.join.code')}
      placeholder="––– –––"
      value={value}
      error={error}
      onChange={onChange}
      onSubmitEditing={onSubmit}
      isLeftToRight
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      maxFontSizeMultiplier={1.1}
      style={styles.input}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            label={t('members.join.clear')}
            color="textMuted"
            onPress={() => onChange('')}
            style={styles.clearButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 72,
    paddingHorizontal: spacing.xxl,
    fontFamily: fontFamilies.latin.bold,
    fontSize: 28,
    letterSpacing: 3,
    textAlign: 'center',
  },
  clearButton: { position: 'absolute', right: spacing.xs },
});
