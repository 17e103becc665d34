import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { createErrorResponse, failConnection } from '../../../testing/fakeServer';
import { storeQueuedProof } from '../../../testing/queuedProofs';
import { buildSubmission, createQueueHarness, SENT_CONTRIBUTION } from './fixtures/queueHarness';
import { readStoredProofs } from './proofStorage';

const waitForEmptyStorage = () =>
  waitFor(async () => expect(await readStoredProofs('user-1')).toEqual([]));

test('stores the entry and its image before the first attempt', async () => {
  let stateAtUpload;
  const { startQueue, fileStorage } = createQueueHarness(async ({ body }) => {
    const [proof] = await readStoredProofs('user-1');
    stateAtUpload = {
      hasEntry: proof.id === body.id,
      hasImage: fileStorage.fileNames.has(proof.image.fileName),
    };
    return SENT_CONTRIBUTION;
  });

  await startQueue().submitProof(buildSubmission());

  expect(stateAtUpload).toEqual({ hasEntry: true, hasImage: true });
});

test('deletes the entry and its image once the server has the payment', async () => {
  const { startQueue, fileStorage, getUploads } = createQueueHarness();

  await startQueue().submitProof(buildSubmission());

  expect(getUploads()).toHaveLength(1);
  expect(await readStoredProofs('user-1')).toEqual([]);
  expect(fileStorage.fileNames.size).toBe(0);
});

test('the stored cache has the payment by the time its entry is deleted', async () => {
  const queue = createQueueHarness().startQueue();
  const storedCaches = [];
  queue.subscribe(() => storedCaches.push(AsyncStorage.getItem('baari.queryCache')));

  await queue.submitProof(buildSubmission());

  expect(await Promise.all(storedCaches)).toEqual([null, expect.stringContaining('"submitted"')]);
});

test('a double submission makes one payment', async () => {
  const { startQueue, getUploads } = createQueueHarness();
  const queue = startQueue();

  await Promise.all([queue.submitProof(buildSubmission()), queue.submitProof(buildSubmission())]);

  expect(getUploads()).toHaveLength(1);
});

test('a submission during startup does not duplicate a stored entry', async () => {
  const { startQueue, getUploadedIds } = createQueueHarness();
  await storeQueuedProof({ id: 'stored-payment' });

  await startQueue().submitProof(buildSubmission());

  expect(getUploadedIds()).toEqual(['stored-payment']);
});

test('a proof queued offline is uploaded once after the app is killed and reconnects', async () => {
  const { startQueue, getUploads } = createQueueHarness();
  onlineManager.setOnline(false);
  const firstRun = startQueue();
  await firstRun.submitProof(buildSubmission());
  firstRun.stopUploads();

  startQueue();
  onlineManager.setOnline(true);

  await waitForEmptyStorage();
  expect(getUploads()).toHaveLength(1);
});

test('the retry after a lost response repeats the payment id', async () => {
  const { startQueue, getUploadedIds, setUploadHandler } = createQueueHarness(failConnection);
  const queue = startQueue();
  await queue.submitProof(buildSubmission());
  const [{ id }] = queue.getProofs();

  setUploadHandler(SENT_CONTRIBUTION);
  await queue.retryUploads();

  expect(getUploadedIds()).toEqual([id, id]);
  expect(queue.getProofs()).toEqual([]);
});

test('after a 401 the proof is uploaded when its owner signs in again', async () => {
  const harness = createQueueHarness(createErrorResponse(401, 'unauthenticated'));
  const expiredSession = harness.startQueue();
  await expiredSession.submitProof(buildSubmission());
  const [{ id }] = expiredSession.getProofs();
  expiredSession.stopUploads();

  harness.setUploadHandler(SENT_CONTRIBUTION);
  harness.startQueue();

  await waitForEmptyStorage();
  expect(harness.getUploadedIds()).toEqual([id, id]);
});

test("another user neither sees nor sends the owner's proof", async () => {
  const { startQueue, getUploads } = createQueueHarness();
  await storeQueuedProof();

  const otherQueue = startQueue('user-2');
  await otherQueue.retryUploads();

  expect(otherQueue.getProofs()).toEqual([]);
  expect(getUploads()).toEqual([]);
  expect(await readStoredProofs('user-1')).toHaveLength(1);
});

test.each([
  ['a network error', failConnection],
  ['status 408', new Response('', { status: 408 })],
  ['status 429', createErrorResponse(429, 'rate_limited')],
  ['status 500', createErrorResponse(500, 'internal_error')],
  ["a proxy's 502 page", new Response('<h1>Bad Gateway</h1>', { status: 502 })],
  ['a page with status 200', new Response('<h1>Top up your balance</h1>')],
  ['an empty response with status 200', new Response('')],
])('the proof stays queued after %s', async (_description, uploadHandler) => {
  await createQueueHarness(uploadHandler).startQueue().submitProof(buildSubmission());

  expect(await readStoredProofs('user-1')).toMatchObject([{ status: 'queued' }]);
});

describe('when storage is full', () => {
  test('a failed image copy rejects and uploads nothing', async () => {
    const { startQueue, fileStorage, getUploads } = createQueueHarness();
    fileStorage.saveFile.mockRejectedValueOnce(new Error('disk full'));

    await expect(startQueue().submitProof(buildSubmission())).rejects.toThrow('disk full');

    expect(getUploads()).toEqual([]);
  });

  test('a failed entry write rejects and leaves no image', async () => {
    const { startQueue, fileStorage } = createQueueHarness();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

    await expect(startQueue().submitProof(buildSubmission())).rejects.toThrow('disk full');

    expect(fileStorage.fileNames.size).toBe(0);
  });

  test('a sent entry that could not be deleted is repeated with the same id', async () => {
    const { startQueue, getUploadedIds } = createQueueHarness();
    const queue = startQueue();
    AsyncStorage.removeItem.mockRejectedValueOnce(new Error('disk full'));
    await queue.submitProof(buildSubmission());
    const [{ id }] = queue.getProofs();

    await queue.retryUploads();

    expect(getUploadedIds()).toEqual([id, id]);
  });
});
