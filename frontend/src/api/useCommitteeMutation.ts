import { useMutation, useQueryClient, type UseMutationOptions } from '@tanstack/react-query';

import { useToast } from '../components';
import { isApiError } from './ApiError';
import { useErrorMessage } from './errorMessage';
import { invalidateCommittee, invalidateSummaries } from './queryKeys';

type Options<Data, Variables, Context> = Omit<
  UseMutationOptions<Data, Error, Variables, Context>,
  'onSettled'
> & {
  /** Without it only the summaries are refreshed. */
  committeeId?: string;
  /** Set when the caller shows `error` itself, for example in a sheet, instead of a toast. */
  hasInlineError?: boolean;
};

/**
 * A mutation that refreshes its committee whatever the outcome, since a refusal usually means that
 * the screen was out of date. A 409 always shows the "Already handled" toast.
 */
export function useCommitteeMutation<Data, Variables = void, Context = unknown>({
  committeeId,
  hasInlineError = false,
  ...options
}: Options<Data, Variables, Context>) {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  return useMutation({
    ...options,
    onSettled: (_data, error) => {
      void (committeeId
        ? invalidateCommittee(queryClient, committeeId)
        : invalidateSummaries(queryClient));
      if (isApiError(error, 'already_handled')) showToast(getErrorMessage(error), 'info');
      else if (error && !hasInlineError) showToast(getErrorMessage(error), 'danger');
    },
  });
}
