import type { UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { useErrorToast } from '../components';
import { isApiError } from './ApiError';

interface SubmitCallbacks<Data> {
  /** Awaited before `onComplete`. */
  onSuccess?: (data: Data) => unknown;
  /** Called after a success or a 409, when there is nothing left to retry. */
  onComplete?: () => void;
}

/**
 * Returns a function that runs a mutation with `hasInlineError` and ignores calls until it settles.
 * Unlike a busy button, it also ignores a second tap that arrives before the next render.
 */
export function useMutationSubmit<Data, Variables>(
  mutation: Pick<UseMutationResult<Data, Error, Variables>, 'mutateAsync'>,
) {
  const showErrorToast = useErrorToast();
  const isRunning = useRef(false);

  return async (variables: Variables, { onSuccess, onComplete }: SubmitCallbacks<Data>) => {
    if (isRunning.current) return;
    isRunning.current = true;
    let isErrorDelivered = false;
    try {
      // These callbacks are skipped once the caller has unmounted.
      await mutation.mutateAsync(variables, {
        onSuccess: async (data) => {
          await onSuccess?.(data);
          onComplete?.();
        },
        onError: (error) => {
          isErrorDelivered = true;
          if (isApiError(error, 'already_handled')) onComplete?.();
        },
      });
    } catch (error) {
      // A sheet that was closed during the request cannot show its inline error.
      if (!isErrorDelivered && !isApiError(error, 'already_handled')) showErrorToast(error);
    } finally {
      isRunning.current = false;
    }
  };
}
