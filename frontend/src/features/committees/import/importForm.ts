import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormContext, useWatch } from 'react-hook-form';
import * as z from 'zod/mini';

import {
  countCharacters,
  getToday,
  useFieldSchemas,
  useTranslation,
  type FieldSchemas,
  type Translator,
} from '../../../i18n';
import { createTermsSchema, getDefaultTermsInput, SLOT_COUNT_RANGE } from '../form/termsForm';
import { parseRoster } from './parseRoster';

const MAX_NAME_LENGTH = 60;

function getRosterError(names: string[], t: Translator): string | undefined {
  const { min, max } = SLOT_COUNT_RANGE;
  if (names.length < min) return t('committees.import.tooFewNames', { min });
  if (names.length > max) return t('committees.import.tooManyNames', { max, count: names.length });
  const number = names.findIndex((name) => countCharacters(name) > MAX_NAME_LENGTH) + 1;
  return number > 0
    ? t('committees.import.nameTooLong', { number, max: MAX_NAME_LENGTH })
    : undefined;
}

function createInputSchema(fieldSchemas: FieldSchemas, currency: string, t: Translator) {
  return z.extend(createTermsSchema(fieldSchemas, currency), {
    rosterText: z.string().check(({ value, issues }) => {
      const message = getRosterError(parseRoster(value), t);
      if (message) issues.push({ code: 'custom', message, input: value });
    }),
    /** The user holds the first of these slots and pays for the others. */
    ownRounds: z.array(z.number()).check(z.minLength(1, t('committees.import.ownSlotMissing'))),
    currentRound: z.number(),
    /** The date that the user expects for the current round. Only `startDate` is sent. */
    currentDueDate: z.string(),
    areEarlierRoundsPaid: z.boolean(),
    unpaidContributions: z.array(z.object({ payoutRound: z.number(), roundNumber: z.number() })),
  });
}

type InputSchema = ReturnType<typeof createInputSchema>;
type ImportInput = z.input<InputSchema>;

/** Leaves out the entries that the switch or a lower `currentRound` has hidden. */
export function getArrears(
  input: Pick<ImportInput, 'areEarlierRoundsPaid' | 'unpaidContributions' | 'currentRound'>,
) {
  if (input.areEarlierRoundsPaid) return [];
  return input.unpaidContributions.filter(({ roundNumber }) => roundNumber < input.currentRound);
}

function toRequestBody(output: z.output<InputSchema>) {
  const { rosterText, ownRounds, currentDueDate, areEarlierRoundsPaid, ...body } = output;
  return {
    ...body,
    members: parseRoster(rosterText).map((displayName, index) => ({
      displayName,
      isSelf: ownRounds[0] === index + 1,
      isPaidBySelf: ownRounds.slice(1).includes(index + 1),
    })),
    unpaidContributions: getArrears({ ...body, areEarlierRoundsPaid }),
  };
}

export function useImportForm() {
  const { t } = useTranslation();
  const fieldSchemas = useFieldSchemas();
  return useForm<ImportInput, unknown, ReturnType<typeof toRequestBody>>({
    defaultValues: {
      ...getDefaultTermsInput(),
      rosterText: '',
      ownRounds: [],
      currentRound: 1,
      currentDueDate: getToday(),
      areEarlierRoundsPaid: true,
      unpaidContributions: [],
    },
    resolver: (values, ...args) => {
      const inputSchema = createInputSchema(fieldSchemas, values.currency, t);
      return zodResolver(z.pipe(inputSchema, z.transform(toRequestBody)))(values, ...args);
    },
  });
}

/** The enclosing import form, with its current values and the roster's names. */
export function useImportContext() {
  const { control, setValue, formState } = useFormContext<ImportInput>();
  const values = useWatch({ control, compute: (input: ImportInput) => ({ ...input }) });
  return {
    control,
    setValue,
    errors: formState.errors,
    values,
    names: parseRoster(values.rosterText),
  };
}
