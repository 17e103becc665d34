import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import type { ContributionSummary } from '../../../api';
import {
  formatAmount,
  getToday,
  normalizeDigits,
  useFieldSchemas,
  useTranslation,
} from '../../../i18n';
import { useServices, type FileStorage, type PickedImage } from '../../../services';
import { getBalanceMinor } from '../balance';
import type { QueuedProof } from '../queue';

const MAX_REFERENCE_LENGTH = 60;

export interface ProofFormValues extends Pick<QueuedProof, 'paidDate' | 'method' | 'reference'> {
  image: PickedImage | null;
  /** The typed text, which the schema parses. */
  amountMinor: string;
}

function toFormValues(proof: QueuedProof, fileStorage: FileStorage): ProofFormValues {
  const { fileName, width, height } = proof.image;
  const image = { uri: fileStorage.getFileUri(fileName), width, height };
  return {
    image: proof.refusalCode === 'image_missing' ? null : image,
    amountMinor: formatAmount(proof.amountMinor, proof.currency),
    paidDate: proof.paidDate,
    method: proof.method,
    reference: proof.reference,
  };
}

/** Starts with the whole balance, paid today, or else with the values of `refusedProof`. */
export function useProofForm(contribution: ContributionSummary, refusedProof?: QueuedProof) {
  const { t } = useTranslation();
  const { fileStorage } = useServices();
  const fieldSchemas = useFieldSchemas();
  const { currency, latestPayment } = contribution;
  const balanceMinor = getBalanceMinor(contribution);
  const balanceText = formatAmount(balanceMinor, currency);

  const schema = z.object({
    image: z.pipe(
      z.custom<PickedImage | null>(),
      z.custom<PickedImage>(Boolean, t('payments.form.imageRequired')),
    ),
    amountMinor: fieldSchemas.amount(currency, balanceMinor),
    paidDate: z.string(),
    method: z.enum(['cash', 'bank', 'wallet']),
    reference: z.pipe(
      fieldSchemas.text({ min: 0, max: MAX_REFERENCE_LENGTH }),
      z.transform(normalizeDigits),
    ),
  });

  const form = useForm<ProofFormValues, unknown, z.output<typeof schema>>({
    resolver: zodResolver(schema),
    defaultValues: {
      image: null,
      amountMinor: balanceText,
      paidDate: getToday(),
      method: latestPayment?.proofId ? latestPayment.method : 'wallet',
      reference: '',
    },
    values: refusedProof && toFormValues(refusedProof, fileStorage),
  });

  // The form opens from the cache, whose balance may be out of date.
  const { resetField } = form;
  const isAmountUntouched = !refusedProof && !form.formState.dirtyFields.amountMinor;
  useEffect(() => {
    if (isAmountUntouched) resetField('amountMinor', { defaultValue: balanceText });
  }, [balanceText, isAmountUntouched, resetField]);

  return form;
}
