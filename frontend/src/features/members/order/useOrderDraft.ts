import { useState } from 'react';

import type { CommitteeDetail, Membership } from '../../../api';
import { getPayoutOrder } from '../selectors';

/** Assigns the turns 1, 2 and so on, as the server does when it saves an order. */
export function renumberTurns(memberships: Membership[]): Membership[] {
  return memberships.map((membership, index) => ({ ...membership, payoutRound: index + 1 }));
}

/** Sorts `memberships` by `ids`. Members who joined meanwhile go last. */
function applyOrder(memberships: Membership[], ids: string[]): Membership[] {
  const getIndex = ({ id }: Membership) => (ids.includes(id) ? ids.indexOf(id) : ids.length);
  return renumberTurns(
    [...memberships].sort((first, second) => getIndex(first) - getIndex(second)),
  );
}

/** The order and the pins on screen. Moves stay local until saved, to make one activity entry. */
export function useOrderDraft(committee: CommitteeDetail) {
  const [draftIds, setDraftIds] = useState<string[]>([]);
  const [pinnedIds, setPinnedIds] = useState<string[]>([]);
  const savedOrder = getPayoutOrder(committee);
  const draftOrder = applyOrder(savedOrder, draftIds);
  const isDirty = draftOrder.some(({ id }, index) => id !== savedOrder[index]?.id);
  const memberships = isDirty ? draftOrder : savedOrder;
  const ids = memberships.map(({ id }) => id);

  return {
    memberships,
    unsavedOrder: isDirty ? ids : undefined,
    pinnedIds: ids.filter((id) => pinnedIds.includes(id)),

    moveMember(id: string, targetIndex: number) {
      const nextIds = ids.filter((otherId) => otherId !== id);
      nextIds.splice(Math.max(targetIndex, 0), 0, id);
      setDraftIds(nextIds);
    },

    togglePin(id: string) {
      setPinnedIds(
        pinnedIds.includes(id) ? pinnedIds.filter((otherId) => otherId !== id) : [...pinnedIds, id],
      );
    },

    discardMoves: () => setDraftIds([]),
  };
}

export type OrderDraft = ReturnType<typeof useOrderDraft>;
