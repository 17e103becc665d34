import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';

import { parseAmount, useFormatters, useTranslation } from '../../i18n';
import { createStyles, fontFamilies, radius, sizes, spacing } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../graphics/Icon';
import { hasArabicScript } from '../text/script';
import { Text } from '../text/Text';
import { TextField, type TextFieldProps } from './TextField';

interface AmountFieldProps extends TextFieldProps {
  currency: string;
  isLarge?: boolean;
  /** Turns the currency sign into a button. */
  onCurrencyPress?: () => void;
}

/** Holds the amount as typed text, and groups its digits when the field loses focus. */
export function AmountField({ currency, isLarge, onCurrencyPress, ...props }: AmountFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatAmount, getCurrencySymbol } = useFormatters();
  const symbol = getCurrencySymbol(currency);
  const isSymbolTrailing = !onCurrencyPress && hasArabicScript(symbol);

  const currencyControl = onCurrencyPress ? (
    <Touchable
      aria-label={t('components.currency', { currency })}
      disabled={props.disabled}
      onPress={onCurrencyPress}
      style={styles.currencyTarget}
    >
      <View style={styles.currencyPill}>
        <Text variant="captionStrong" color="brand">
          {currency}
        </Text>
        <Icon icon={ChevronDown} color="brand" size={16} />
      </View>
    </Touchable>
  ) : (
    <Text variant="captionStrong" color="textMuted" style={styles.symbol}>
      {symbol}
    </Text>
  );

  return (
    <TextField
      inputMode="decimal"
      placeholder="0"
      leading={!isSymbolTrailing && currencyControl}
      trailing={isSymbolTrailing && currencyControl}
      maxFontSizeMultiplier={isLarge ? 1 : 2}
      {...props}
      onBlur={(event) => {
        const { amountMinor } = parseAmount(props.value, currency);
        if (amountMinor && Number.isSafeInteger(amountMinor))
          props.onChange(formatAmount(amountMinor, currency));
        props.onBlur?.(event);
      }}
      style={isLarge && styles.large}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  large: { minHeight: 72, fontSize: 32, fontFamily: fontFamilies.latin.bold },
  symbol: { flexShrink: 0 },
  currencyTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  currencyPill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.brandTint,
  },
}));
