import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod/mini';

import type { FileStorage } from '../../../services';

/** An entry can outlive an app update, so a release must read every earlier `version`. */
const queuedProofSchema = z.object({
  version: z.literal(1),
  /** The payment's id. The server stores one payment for it, however often it is uploaded. */
  id: z.string(),
  status: z.enum(['queued', 'refused']),
  refusalCode: z.optional(z.string()),
  createdAt: z.string(),
  committeeId: z.string(),
  committeeName: z.string(),
  roundId: z.string(),
  roundNumber: z.number(),
  contributionId: z.string(),
  memberName: z.string(),
  currency: z.string(),
  amountMinor: z.number(),
  paidDate: z.string(),
  method: z.enum(['cash', 'bank', 'wallet']),
  reference: z.string(),
  image: z.object({ fileName: z.string(), width: z.number(), height: z.number() }),
});

export type QueuedProof = z.infer<typeof queuedProofSchema>;

// Each entry has its own row, so that no write can damage another entry.
const getKeyPrefix = (userId: string) => `baari.proofQueue.${userId}.`;

async function readProof(key: string): Promise<QueuedProof> {
  return queuedProofSchema.parse(JSON.parse((await AsyncStorage.getItem(key)) ?? ''));
}

/** Returns the user's entries, oldest first. An unreadable row is skipped and stays in storage. */
export async function readStoredProofs(userId: string): Promise<QueuedProof[]> {
  const allKeys = await AsyncStorage.getAllKeys();
  const userKeys = allKeys.filter((key) => key.startsWith(getKeyPrefix(userId)));
  const results = await Promise.allSettled(userKeys.map(readProof));
  return results
    .flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []))
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}

export function writeStoredProof(userId: string, proof: QueuedProof): Promise<void> {
  return AsyncStorage.setItem(getKeyPrefix(userId) + proof.id, JSON.stringify(proof));
}

export function deleteStoredProof(userId: string, id: string): Promise<void> {
  return AsyncStorage.removeItem(getKeyPrefix(userId) + id);
}

/** Erases the entries and images of a deleted account. */
export async function deleteStoredProofs(userId: string, fileStorage: FileStorage): Promise<void> {
  for (const { id, image } of await readStoredProofs(userId)) {
    await deleteStoredProof(userId, id);
    await fileStorage.deleteFile(image.fileName);
  }
}
