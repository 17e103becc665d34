import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';

import { useApi } from '../../../api';
import { useServices } from '../../../services';
import { useSession } from '../../auth';
import { createProofQueue, type ProofQueue } from './proofQueue';
import type { QueuedProof } from './proofStorage';
import { createProofStore } from './proofStore';

const ProofQueueContext = createContext<ProofQueue | null>(null);

/** Uploads the signed-in user's stored proofs for as long as it is mounted. */
export function ProofQueueProvider({ children }: PropsWithChildren) {
  const userId = useSession().user.id;
  const api = useApi();
  const queryClient = useQueryClient();
  const { fileStorage } = useServices();

  const store = useMemo(() => createProofStore(userId, fileStorage), [userId, fileStorage]);
  const queue = useMemo(
    () => createProofQueue({ store, api, fileStorage, queryClient }),
    [store, api, fileStorage, queryClient],
  );
  useEffect(() => queue.startUploads(), [queue]);

  return <ProofQueueContext value={queue}>{children}</ProofQueueContext>;
}

export function useProofQueue(): ProofQueue {
  const queue = use(ProofQueueContext);
  if (!queue) throw new Error('ProofQueueProvider is missing from the component tree');
  return queue;
}

/** The user's unsent proofs, both queued and refused. */
export function useQueuedProofs(): QueuedProof[] {
  const { subscribe, getProofs } = useProofQueue();
  return useSyncExternalStore(subscribe, getProofs);
}

/** The contributions whose proof is waiting to be sent. One with a refused proof is still owed. */
export function useQueuedContributionIds(): ReadonlySet<string> {
  const proofs = useQueuedProofs();
  return useMemo(
    () =>
      new Set(
        proofs
          .filter(({ status }) => status === 'queued')
          .map(({ contributionId }) => contributionId),
      ),
    [proofs],
  );
}

export function useQueuedProof(contributionId?: string): QueuedProof | undefined {
  return useQueuedProofs().find((proof) => proof.contributionId === contributionId);
}
