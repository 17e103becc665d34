import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import * as z from 'zod/mini';

import type { ContributionDetail, ContributionSummary } from '../../../api';
import { useMutationSubmit } from '../../../api/useMutationSubmit';
import { playHaptic, useToast } from '../../../components';
import { getToday, useFieldSchemas, useFormatters, useTranslation } from '../../../i18n';
import { getBalanceMinor } from '../balance';
import { useRecordCashPaymentMutation } from '../mutations';
import { useShareReceipt } from '../sharing/useShareReceipt';

export function useCashPaymentForm(contribution: ContributionSummary, onComplete: () => void) {
  const { t } = useTranslation();
  const { formatAmount, formatMoney } = useFormatters();
  const fieldSchemas = useFieldSchemas();
  const showToast = useToast();
  const shareReceipt = useShareReceipt();
  const { committeeId, currency, memberName } = contribution;
  const mutation = useRecordCashPaymentMutation(committeeId, contribution.id);
  const submitPayment = useMutationSubmit(mutation);
  // Every attempt sends the same id, so a retry after a lost response records nothing more.
  const [paymentId] = useState(() => createUuid());
  const balanceMinor = getBalanceMinor(contribution);

  const form = useForm({
    resolver: zodResolver(
      z.object({
        amountMinor: fieldSchemas.amount(currency, balanceMinor),
        paidDate: z.string(),
        creditorId: z.nullable(z.string()),
      }),
    ),
    defaultValues: {
      amountMinor: formatAmount(balanceMinor, currency),
      paidDate: getToday(),
      creditorId: null,
    },
  });

  async function reportPayment(result: ContributionDetail, shouldShareReceipt: boolean) {
    const payment = result.payments.find(({ id }) => id === paymentId);
    if (!payment) return;
    playHaptic('success');
    showToast(
      t('reviews.cash.done', {
        name: memberName,
        amount: formatMoney(payment.amountMinor, currency),
      }),
    );
    // iOS dismisses the share sheet together with the modal that presented it.
    if (shouldShareReceipt) await shareReceipt(result, payment);
  }

  function submitForm({ shouldShareReceipt }: { shouldShareReceipt: boolean }) {
    return form.handleSubmit(({ creditorId, ...values }) =>
      submitPayment(
        { ...values, id: paymentId, creditorMembershipId: creditorId ?? undefined },
        { onSuccess: (result) => reportPayment(result, shouldShareReceipt), onComplete },
      ),
    )();
  }

  return {
    form,
    submitForm,
    isDirty: form.formState.isDirty,
    error: mutation.error,
    isBusy: mutation.isPending || mutation.isSuccess,
  };
}
