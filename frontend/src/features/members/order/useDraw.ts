import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { playHaptic } from '../../../components';
import { useShuffleMutation } from './queries';
import type { OrderDraft } from './useOrderDraft';

const MIN_DRAW_DURATION_MS = 2400;

/** Runs the server's shuffle, and withholds its result until the animation has played. */
export function useDraw(committeeId: string, draft: OrderDraft) {
  const isMotionReduced = useReducedMotion();
  const mutation = useShuffleMutation(committeeId);
  const [isAnimating, setIsAnimating] = useState(false);

  function getPhase() {
    if (mutation.isPending || isAnimating) return 'drawing';
    return mutation.isSuccess ? 'drawn' : 'ready';
  }
  const phase = getPhase();

  useEffect(() => {
    if (!isAnimating) return;
    const timer = setTimeout(() => setIsAnimating(false), MIN_DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isAnimating]);

  useEffect(() => {
    if (phase === 'drawn') playHaptic('success');
  }, [phase]);

  function startDraw() {
    setIsAnimating(!isMotionReduced);
    const { pinnedIds, unsavedOrder } = draft;
    mutation.mutate(
      {
        pinnedMembershipIds: pinnedIds,
        unsavedOrder: pinnedIds.length > 0 ? unsavedOrder : undefined,
      },
      { onSuccess: draft.discardMoves, onError: () => setIsAnimating(false) },
    );
  }

  return {
    phase,
    /** The unpinned members in payout order. */
    entrants: draft.memberships.filter(({ id }) => !draft.pinnedIds.includes(id)),
    error: mutation.error,
    startDraw,
    resetDraw: mutation.reset,
  } as const;
}

export type Draw = ReturnType<typeof useDraw>;
