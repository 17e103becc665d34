import { createTranslator } from '../../../i18n';
import { createErrorResponse } from '../../../testing/fakeServer';
import { buildQueuedProof, storeQueuedProof } from '../../../testing/queuedProofs';
import { buildSubmission, createQueueHarness, SENT_CONTRIBUTION } from './fixtures/queueHarness';
import { readStoredProofs } from './proofStorage';
import { getRefusalMessage } from './refusal';

async function refuseProof(status = 422, code = 'amount_exceeds_balance') {
  const harness = createQueueHarness(createErrorResponse(status, code));
  const queue = harness.startQueue();
  await queue.submitProof(buildSubmission());
  return { ...harness, queue, proof: queue.getProofs()[0] };
}

test.each([
  [400, 'validation_failed'],
  [403, 'forbidden'],
  [404, 'not_found'],
  [409, 'already_handled'],
  [413, 'payload_too_large'],
  [422, 'invalid_image'],
])('status %i keeps the entry and its image, with the cause %s', async (status, code) => {
  const { fileStorage, proof } = await refuseProof(status, code);

  expect(await readStoredProofs('user-1')).toMatchObject([
    { status: 'refused', refusalCode: code },
  ]);
  expect([...fileStorage.fileNames]).toEqual([proof.image.fileName]);
});

test('a missing image file refuses the entry without a request', async () => {
  const { startQueue, fileStorage, getUploads } = createQueueHarness();
  fileStorage.createUploadPart.mockRejectedValue(new Error('file does not exist'));

  await startQueue().submitProof(buildSubmission());

  expect(await readStoredProofs('user-1')).toMatchObject([{ refusalCode: 'image_missing' }]);
  expect(getUploads()).toEqual([]);
});

test('a refused entry is not retried and does not block a later one', async () => {
  const { startQueue, getUploads } = createQueueHarness();
  await storeQueuedProof({ status: 'refused', refusalCode: 'invalid_image' });

  await startQueue().submitProof(buildSubmission({ contributionId: 'contribution-2' }));

  expect(getUploads()).toMatchObject([{ route: 'POST /contributions/contribution-2/payments' }]);
});

test('a correction is sent under the same payment id and leaves no file', async () => {
  const { queue, proof, fileStorage, getUploads, setUploadHandler } = await refuseProof();
  setUploadHandler(SENT_CONTRIBUTION);

  await queue.submitProof(buildSubmission({ amountMinor: 600_000 }));

  expect(getUploads()[1].body).toMatchObject({ id: proof.id, amountMinor: '600000' });
  expect(fileStorage.fileNames.size).toBe(0);
});

test('a correction that cannot be stored keeps the refused entry and its image', async () => {
  const { queue, proof, fileStorage } = await refuseProof();
  fileStorage.saveFile.mockRejectedValueOnce(new Error('disk full'));

  await expect(queue.submitProof(buildSubmission())).rejects.toThrow('disk full');

  expect(await readStoredProofs('user-1')).toEqual([proof]);
  expect([...fileStorage.fileNames]).toEqual([proof.image.fileName]);
});

test('discarding deletes the entry and its image', async () => {
  const { queue, proof, fileStorage } = await refuseProof();

  await queue.discardProof(proof.id);

  expect(await readStoredProofs('user-1')).toEqual([]);
  expect(fileStorage.fileNames.size).toBe(0);
});

test('a refusal code from a newer server gets the general message', () => {
  const proof = buildQueuedProof({ status: 'refused', refusalCode: 'unknown_code' });

  expect(getRefusalMessage(proof, createTranslator('en'))).toMatch('Something went wrong');
});
