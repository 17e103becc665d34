import * as z from 'zod/mini';

import type { Locale } from './locale';
import { formatMoney } from './money';
import { countCharacters, parseAmount } from './parsers';
import { formatPhone, parsePhone } from './phone';
import { createTranslator } from './translator';

export const MAX_AMOUNT_MINOR = 100_000_000;

const EXAMPLE_PHONE = '+923001234567';

type Range = { min: number; max: number };

/** Builds the schema of a text input whose `parse` returns its value or calls `reject`. */
function createTextSchema<Value>(
  parse: (text: string, reject: (message: string) => never) => Value,
) {
  return z.pipe(
    z.string(),
    z.transform((text: string, context) =>
      parse(text.trim(), (message) => {
        context.issues.push({ code: 'custom', message, input: text });
        return z.NEVER;
      }),
    ),
  );
}

/** Schemas from typed text to API values, with error messages in `locale`. */
export function createFieldSchemas(locale: Locale) {
  const t = createTranslator(locale);

  /** Trimmed text of `min` to `max` characters. */
  const text = ({ min, max }: Range) =>
    createTextSchema((value, reject) => {
      const length = countCharacters(value);
      if (length === 0 && min > 0) return reject(t('errors.field.required'));
      if (length < min) return reject(t('errors.field.tooShort', { count: min }));
      if (length > max) return reject(t('errors.field.tooLong', { count: max }));
      return value;
    });

  return {
    text,
    displayName: () => text({ min: 1, max: 60 }),
    reason: () => text({ min: 1, max: 300 }),

    /** Outputs minor units. */
    amount: (currency: string, maxMinor = MAX_AMOUNT_MINOR) =>
      createTextSchema((value, reject) => {
        const { amountMinor, error } = parseAmount(value, currency);
        if (error) return reject(t(`errors.amount.${error}`));
        if (amountMinor <= maxMinor) return amountMinor;
        return reject(
          t('errors.amount.tooLarge', { max: formatMoney(maxMinor, currency, locale) }),
        );
      }),

    /** Outputs E.164, or an empty string for an empty field. */
    optionalPhone: () =>
      createTextSchema((value, reject) => {
        if (value === '') return '';
        const example = formatPhone(EXAMPLE_PHONE, locale);
        return parsePhone(value) ?? reject(t('errors.field.phone', { example }));
      }),
  };
}

export type FieldSchemas = ReturnType<typeof createFieldSchemas>;
