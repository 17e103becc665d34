import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { buildQueuedProof, storeQueuedProof } from '../../../testing/queuedProofs';
import { buildSubmission, createQueueHarness } from './fixtures/queueHarness';
import storedQueueV1 from './fixtures/storedQueueV1.json';
import { deleteStoredProofs, readStoredProofs, writeStoredProof } from './proofStorage';

// Phones hold rows like these. Never edit the fixture; add another one for a new format.
describe('a queue stored in format 1', () => {
  const USER_ID = '7d0c2a52-5f0e-4b7a-9a51-0c1f3e6b8d24';

  beforeEach(() =>
    AsyncStorage.multiSet(
      Object.entries(storedQueueV1).map(([key, row]) => [key, JSON.stringify(row)]),
    ),
  );

  test('is read oldest first, with the cause of its refusal', async () => {
    expect(await readStoredProofs(USER_ID)).toMatchObject([
      { status: 'queued', committeeName: 'عید کمیٹی', memberName: 'Bilal Ahmed' },
      { status: 'refused', refusalCode: 'amount_exceeds_balance', amountMinor: 400_000 },
    ]);
  });

  test('uploads its queued entry with the stored id, fields and image', async () => {
    const { startQueue, getUploads, fileStorage } = createQueueHarness();

    startQueue(USER_ID);

    await waitFor(async () => expect(await readStoredProofs(USER_ID)).toHaveLength(1));
    expect(getUploads()).toMatchObject([
      {
        route: 'POST /contributions/19c4d7e2-6b3a-4f80-9d15-a7e2c8b3f604/payments',
        body: {
          id: 'e5a7c3b1-8d24-4f69-b0e3-2c9f1a6d7b45',
          amountMinor: '1000005',
          paidDate: '2027-01-08',
          method: 'wallet',
          reference: '48210937',
        },
      },
    ]);
    expect(fileStorage.createUploadPart).toHaveBeenCalledWith(
      'file:///documents/proof-52b9e0c7.jpg',
    );
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"id":"pay'],
  ['a missing field', '{"version":1,"id":"payment-9"}'],
  ['a later format', JSON.stringify({ ...buildQueuedProof({ id: 'payment-9' }), version: 2 })],
])('a row with %s', (_description, row) => {
  const KEY = 'baari.proofQueue.user-1.payment-9';

  beforeEach(() => AsyncStorage.setItem(KEY, row));

  test('does not hide the other entries', async () => {
    await storeQueuedProof();

    expect(await readStoredProofs('user-1')).toEqual([buildQueuedProof()]);
  });

  test('is unchanged after another proof is sent', async () => {
    const { startQueue, getUploads } = createQueueHarness();

    await startQueue().submitProof(buildSubmission());

    expect(getUploads()).toHaveLength(1);
    expect(await AsyncStorage.getItem(KEY)).toBe(row);
  });
});

test('a row that storage fails to read does not hide the other entries', async () => {
  await storeQueuedProof({ id: 'payment-1' });
  await storeQueuedProof({ id: 'payment-2' });
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('I/O error'));

  expect(await readStoredProofs('user-1')).toMatchObject([{ id: 'payment-2' }]);
});

test("deleting an account's entries and images keeps those of another user", async () => {
  const { fileStorage } = createQueueHarness();
  fileStorage.fileNames.add('proof-1.jpg').add('proof-2.jpg');
  await storeQueuedProof();
  await writeStoredProof(
    'user-10',
    buildQueuedProof({ image: { fileName: 'proof-2.jpg', width: 1, height: 1 } }),
  );

  await deleteStoredProofs('user-1', fileStorage);

  expect(await readStoredProofs('user-1')).toEqual([]);
  expect(await readStoredProofs('user-10')).toHaveLength(1);
  expect([...fileStorage.fileNames]).toEqual(['proof-2.jpg']);
});
