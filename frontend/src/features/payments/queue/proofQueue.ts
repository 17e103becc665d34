import type { QueryClient } from '@tanstack/react-query';

import {
  invalidateCommittee,
  REQUEST_TIMEOUT_MS,
  saveQueryCache,
  type ApiClient,
} from '../../../api';
import type { FileStorage } from '../../../services';
import { cacheContribution } from '../cacheContribution';
import type { ProofStore, ProofSubmission } from './proofStore';
import { uploadProof } from './uploadProof';
import { createUploadScheduler } from './uploadScheduler';

type Dependencies = {
  store: ProofStore;
  /** Carries the token of the user who owns `store`. */
  api: ApiClient;
  fileStorage: FileStorage;
  queryClient: QueryClient;
};

/** Resolves with `upload` or after REQUEST_TIMEOUT_MS, whichever is first. The upload continues. */
function waitForUpload(upload: Promise<void>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, REQUEST_TIMEOUT_MS);
    void upload.then(resolve).finally(() => clearTimeout(timer));
  });
}

export function createProofQueue({ store, api, fileStorage, queryClient }: Dependencies) {
  const scheduler = createUploadScheduler(store, async (proof, signal) => {
    const result = await uploadProof(proof, { api, fileStorage, signal });
    if (signal.aborted) return;
    if (result.status === 'sent') {
      // The cache changes first, so that no screen shows the payment as due again, not even
      // after a restart.
      await cacheContribution(queryClient, result.contribution);
      await saveQueryCache(queryClient, store.userId);
      await store.removeProof(proof.id);
    } else {
      await store.markRefused(proof.id, result.refusalCode);
    }
    void invalidateCommittee(queryClient, proof.committeeId);
  });

  return {
    subscribe: store.subscribe,
    getProofs: store.getProofs,
    startUploads: scheduler.startUploads,

    /** Stores the proof and waits for its first attempt. Rejects only if it cannot be stored. */
    async submitProof(submission: ProofSubmission) {
      await store.addProof(submission);
      await waitForUpload(scheduler.flushQueue());
    },

    retryUploads: () => waitForUpload(scheduler.restartPass()),

    async discardProof(id: string) {
      await store.removeProof(id);
      // The discarded entry may be the one that is being uploaded.
      void scheduler.restartPass();
    },
  };
}

export type ProofQueue = ReturnType<typeof createProofQueue>;
