import { v4 as createUuid } from 'uuid';

import type { FileStorage, PickedImage } from '../../../services';
import { createEmitter } from '../../../services/emitter';
import {
  deleteStoredProof,
  readStoredProofs,
  writeStoredProof,
  type QueuedProof,
} from './proofStorage';

export type ProofSubmission = Omit<
  QueuedProof,
  'version' | 'id' | 'status' | 'refusalCode' | 'createdAt' | 'image'
> & { image: PickedImage };

/**
 * One user's unsent proofs, at most one for each contribution. Changes run one at a time, and each
 * is stored before subscribers see it.
 */
export function createProofStore(userId: string, fileStorage: FileStorage) {
  const { emit, subscribe } = createEmitter<void>();
  let proofs: QueuedProof[] = [];
  let isLoaded = false;
  let lastOperation: Promise<unknown> = Promise.resolve();

  function setProofs(nextProofs: QueuedProof[]) {
    proofs = nextProofs;
    emit();
  }

  async function loadOnce() {
    if (isLoaded) return;
    const storedProofs = await readStoredProofs(userId);
    isLoaded = true;
    if (storedProofs.length > 0) setProofs(storedProofs);
  }

  /** Runs `operation` after the earlier ones have settled and the stored entries are loaded. */
  function runExclusive(operation?: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(loadOnce).then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  async function saveProof(proof: QueuedProof) {
    await writeStoredProof(userId, proof);
    setProofs([...proofs.filter(({ id }) => id !== proof.id), proof]);
  }

  /** Never rejects: a leftover file must not fail a change that is already stored. */
  function deleteImage({ image }: QueuedProof) {
    return Promise.allSettled([fileStorage.deleteFile(image.fileName)]);
  }

  async function addProof({ image, ...fields }: ProofSubmission) {
    const previous = proofs.find(({ contributionId }) => contributionId === fields.contributionId);
    if (previous?.status === 'queued') return;

    const fileName = `proof-${createUuid()}.${image.uri.endsWith('.png') ? 'png' : 'jpg'}`;
    const proof: QueuedProof = {
      ...fields,
      version: 1,
      // A correction keeps the id, in case an attempt before the refusal reached the server.
      id: previous?.id ?? createUuid(),
      status: 'queued',
      createdAt: new Date().toISOString(),
      image: { fileName, width: image.width, height: image.height },
    };
    try {
      await fileStorage.saveFile(image.uri, proof.image.fileName);
      await saveProof(proof);
    } catch (error) {
      await deleteImage(proof);
      throw error;
    }
    if (previous) await deleteImage(previous);
  }

  async function markRefused(id: string, refusalCode: string) {
    const proof = proofs.find((candidate) => candidate.id === id);
    if (proof) await saveProof({ ...proof, status: 'refused', refusalCode });
  }

  async function removeProof(id: string) {
    const proof = proofs.find((candidate) => candidate.id === id);
    if (!proof) return;
    await deleteStoredProof(userId, id);
    setProofs(proofs.filter((candidate) => candidate !== proof));
    await deleteImage(proof);
  }

  return {
    userId,
    subscribe,
    getProofs: () => proofs,
    loadProofs: () => runExclusive(),
    /** Replaces the contribution's refused entry. Does nothing while it has a queued one. */
    addProof: (submission: ProofSubmission) => runExclusive(() => addProof(submission)),
    markRefused: (id: string, code: string) => runExclusive(() => markRefused(id, code)),
    removeProof: (id: string) => runExclusive(() => removeProof(id)),
  };
}

export type ProofStore = ReturnType<typeof createProofStore>;
