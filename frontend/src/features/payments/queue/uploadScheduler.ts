import { focusManager, onlineManager } from '@tanstack/react-query';

import { isApiError } from '../../../api';
import type { QueuedProof } from './proofStorage';
import type { ProofStore } from './proofStore';

const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 60_000;

/** Removes or refuses the entry. Rejects to have it retried. */
type ProofHandler = (proof: QueuedProof, signal: AbortSignal) => Promise<void>;

/** A pass attempts every queued entry once. */
type Pass = { controller: AbortController; completion: Promise<void> };

function getRetryDelayMs(failureCount: number, errors: unknown[]): number {
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  const retryAfterMs = errors.map((error) =>
    isApiError(error) ? (error.retryAfterSeconds ?? 0) * 1000 : 0,
  );
  return Math.max(backoffMs, ...retryAfterMs);
}

/** Uploads one entry at a time, so that each has all the bandwidth of a weak connection. */
export function createUploadScheduler(store: ProofStore, handleProof: ProofHandler) {
  let isStarted = false;
  let currentPass: Pass | undefined;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Returns the errors of the failed attempts. An entry that is added meanwhile is included. */
  async function attemptProofs(signal: AbortSignal): Promise<unknown[]> {
    const errors: unknown[] = [];
    const attempted = new Set<QueuedProof>();
    const isPending = (proof: QueuedProof) => proof.status === 'queued' && !attempted.has(proof);

    await store.loadProofs().catch((error) => errors.push(error));
    while (!signal.aborted && onlineManager.isOnline()) {
      const proof = store.getProofs().find(isPending);
      if (!proof) break;
      attempted.add(proof);
      await handleProof(proof, signal).catch((error) => errors.push(error));
    }
    return errors;
  }

  async function runPass(signal: AbortSignal) {
    const errors = await attemptProofs(signal);
    if (signal.aborted) return;
    currentPass = undefined;
    failureCount = errors.length > 0 ? failureCount + 1 : 0;
    if (failureCount > 0)
      retryTimer = setTimeout(flushQueue, getRetryDelayMs(failureCount, errors));
  }

  function cancelPass() {
    clearTimeout(retryTimer);
    currentPass?.controller.abort();
    currentPass = undefined;
  }

  /** Starts a pass unless one is running, and resolves when it ends. */
  async function flushQueue(): Promise<void> {
    if (isStarted && !currentPass) {
      clearTimeout(retryTimer);
      const controller = new AbortController();
      currentPass = { controller, completion: runPass(controller.signal) };
    }
    await currentPass?.completion;
  }

  /** Aborts the running attempt or skips the backoff, and starts a new pass. */
  function restartPass(): Promise<void> {
    cancelPass();
    return flushQueue();
  }

  /** Uploads now, on reconnection and on return to the foreground. Returns the stop function. */
  function startUploads() {
    isStarted = true;
    const unsubscribeOnline = onlineManager.subscribe((isOnline) => isOnline && flushQueue());
    const unsubscribeFocus = focusManager.subscribe((isFocused) => isFocused && flushQueue());
    void flushQueue();
    return () => {
      isStarted = false;
      unsubscribeOnline();
      unsubscribeFocus();
      cancelPass();
    };
  }

  return { startUploads, flushQueue, restartPass };
}
