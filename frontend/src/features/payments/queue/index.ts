export {
  ProofQueueProvider,
  useProofQueue,
  useQueuedContributionIds,
  useQueuedProof,
  useQueuedProofs,
} from './ProofQueueProvider';
export type { QueuedProof } from './proofStorage';
export type { ProofSubmission } from './proofStore';
export { QueuedProofCard } from './QueuedProofCard';
export { getRefusalMessage } from './refusal';
