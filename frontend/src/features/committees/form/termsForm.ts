import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormContext, useWatch } from 'react-hook-form';
import * as z from 'zod/mini';

import {
  DEFAULT_CURRENCY,
  formatAmount,
  getToday,
  parseAmount,
  useFieldSchemas,
  type FieldSchemas,
} from '../../../i18n';

export const FREQUENCIES = ['weekly', 'fortnightly', 'monthly'] as const;
export const SLOT_COUNT_RANGE = { min: 2, max: 50 };
export const GRACE_DAYS_RANGE = { min: 0, max: 14 };

/** The steppers keep `graceDays` and `slotCount` in range, so only typed text can be invalid. */
export function createTermsSchema(fieldSchemas: FieldSchemas, currency: string) {
  return z.object({
    name: fieldSchemas.text({ min: 3, max: 60 }),
    currency: z.string(),
    contributionMinor: fieldSchemas.amount(currency),
    frequency: z.enum(FREQUENCIES),
    startDate: z.string(),
    graceDays: z.number(),
    slotCount: z.number(),
    autoConfirmRecipient: z.boolean(),
    paymentInstructions: fieldSchemas.text({ min: 0, max: 300 }),
  });
}

export type TermsInput = z.input<ReturnType<typeof createTermsSchema>>;
export type Terms = z.output<ReturnType<typeof createTermsSchema>>;

export function getDefaultTermsInput(): TermsInput {
  return {
    name: '',
    currency: DEFAULT_CURRENCY,
    contributionMinor: '',
    frequency: 'monthly',
    startDate: getToday(),
    graceDays: 2,
    slotCount: 10,
    autoConfirmRecipient: true,
    paymentInstructions: '',
  };
}

export function toTermsInput(terms: Terms): TermsInput {
  return { ...terms, contributionMinor: formatAmount(terms.contributionMinor, terms.currency) };
}

/** Returns only what differs, so that saving does not undo another admin's concurrent edit. */
export function getChangedTerms(previousTerms: Terms, terms: Terms): Partial<Terms> {
  return Object.fromEntries(
    Object.entries(terms).filter(([name, value]) => value !== previousTerms[name as keyof Terms]),
  );
}

export function useTermsForm(defaultValues: TermsInput) {
  const fieldSchemas = useFieldSchemas();
  return useForm<TermsInput, unknown, Terms>({
    defaultValues,
    resolver: (values, ...args) =>
      zodResolver(createTermsSchema(fieldSchemas, values.currency))(values, ...args),
  });
}

export function useTermsControl() {
  return useFormContext<TermsInput>().control;
}

/** The terms as typed so far, with 0 for an invalid amount. */
export function useTermsPreview(): Terms {
  return useWatch({
    control: useTermsControl(),
    compute: (values: TermsInput) => ({
      ...values,
      contributionMinor: parseAmount(values.contributionMinor, values.currency).amountMinor ?? 0,
    }),
  });
}
