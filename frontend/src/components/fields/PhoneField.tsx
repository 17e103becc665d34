import { getCountryCallingCode } from 'libphonenumber-js/min';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../i18n';
import { createStyles, sizes, spacing } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../graphics/Icon';
import { OptionSheet } from '../sheets/OptionSheet';
import { useSheet } from '../sheets/useSheet';
import { Text } from '../text/Text';
import { createPhoneEntry, getPhoneValue, type PhoneEntry } from './phoneEntry';
import { TextField, type TextFieldProps } from './TextField';

const COUNTRIES = ['PK', 'AE', 'SA', 'GB', 'US', 'OM', 'QA', 'KW', 'BH', 'AU', 'IN'] as const;

/** A calling code and a number. `value` is E.164 once the number is valid. */
export function PhoneField({ value, onChange, ...props }: TextFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const countrySheet = useSheet();
  const [typedEntry, setTypedEntry] = useState(() => createPhoneEntry(value));
  const entry = getPhoneValue(typedEntry) === value ? typedEntry : createPhoneEntry(value);

  function updateEntry(nextEntry: PhoneEntry) {
    setTypedEntry(nextEntry);
    onChange(getPhoneValue(nextEntry));
  }

  return (
    <>
      <TextField
        inputMode="tel"
        autoComplete="tel"
        placeholder="300 1234567"
        {...props}
        isLeftToRight
        value={entry.text}
        onChange={(text) => updateEntry(createPhoneEntry(text, entry.callingCode))}
        leading={
          <Touchable
            aria-label={`${t('components.phone.callingCode')}: +${entry.callingCode}`}
            disabled={props.disabled}
            onPress={countrySheet.open}
            style={styles.callingCode}
          >
            <Text variant="bodyStrong">+{entry.callingCode}</Text>
            <Icon icon={ChevronDown} size={16} />
            <View style={styles.divider} />
          </Touchable>
        }
      />
      <OptionSheet<string>
        {...countrySheet.props}
        title={t('components.phone.callingCode')}
        message={t('components.phone.otherCountry')}
        value={entry.callingCode}
        options={COUNTRIES.map((country) => {
          const callingCode = getCountryCallingCode(country);
          return {
            value: callingCode,
            label: t(`components.phone.countries.${country}`),
            leading: (
              <Text color="textMuted" style={styles.optionCode}>
                +{callingCode}
              </Text>
            ),
          };
        })}
        onSelect={(callingCode) => updateEntry({ ...entry, callingCode })}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  callingCode: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  divider: { width: 1, height: 24, backgroundColor: colors.border },
  optionCode: { minWidth: 48 },
}));
