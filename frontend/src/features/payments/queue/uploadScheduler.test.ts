import { focusManager, onlineManager } from '@tanstack/react-query';

import { buildSubmission, createQueueHarness, SENT_CONTRIBUTION } from './fixtures/queueHarness';

const failUpload = () => Promise.reject(new TypeError('Network request failed'));

const answerAfter =
  (delayMs) =>
  (_request, { signal }) =>
    new Promise((resolve, reject) => {
      setTimeout(() => resolve(new Response(JSON.stringify(SENT_CONTRIBUTION))), delayMs);
      signal.addEventListener('abort', () => reject(new Error('aborted')));
    });

/** Submits a proof at time 0 and records each attempt's start and abort signal. */
async function startUpload(respond) {
  const queue = createQueueHarness().startQueue();
  const attempts = [];
  globalThis.fetch = (request, init) => {
    attempts.push({ startSecond: Date.now() / 1000, signal: init.signal });
    return respond(request, init);
  };
  const onSettled = jest.fn();
  void queue.submitProof(buildSubmission()).then(onSettled);
  await advanceSeconds(0);
  return {
    queue,
    attempts,
    onSettled,
    getStartSeconds: () => attempts.map((attempt) => attempt.startSecond),
  };
}

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(() => {
  jest.useFakeTimers({ now: 0, doNotFake: ['nextTick', 'queueMicrotask'] });
  // Node's AbortSignal.timeout ignores fake timers.
  jest.spyOn(AbortSignal, 'timeout').mockImplementation((timeoutMs) => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), timeoutMs);
    return controller.signal;
  });
});

afterEach(() => jest.useRealTimers());

describe('after a failure', () => {
  test('the delay doubles from 2 s up to 60 s', async () => {
    const { getStartSeconds } = await startUpload(failUpload);

    await advanceSeconds(182);

    expect(getStartSeconds()).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
  });

  test('Retry-After lengthens the delay', async () => {
    const init = { status: 429, headers: { 'Retry-After': '90' } };
    const { getStartSeconds } = await startUpload(async () => new Response('{}', init));

    await advanceSeconds(90);

    expect(getStartSeconds()).toEqual([0, 90]);
  });

  test('nothing is attempted offline, and reconnecting skips the delay', async () => {
    const { getStartSeconds } = await startUpload(failUpload);

    onlineManager.setOnline(false);
    await advanceSeconds(500);
    onlineManager.setOnline(true);
    await advanceSeconds(0);

    expect(getStartSeconds()).toEqual([0, 500]);
  });

  test('returning to the foreground skips the delay', async () => {
    const { getStartSeconds } = await startUpload(failUpload);

    focusManager.setFocused(false);
    await advanceSeconds(1);
    focusManager.setFocused(true);
    await advanceSeconds(0);

    expect(getStartSeconds()).toEqual([0, 1]);
  });

  test('a later entry is still sent', async () => {
    const { queue } = await startUpload((request, init) =>
      request.url.includes('contribution-1') ? failUpload() : answerAfter(0)(request, init),
    );

    void queue.submitProof(buildSubmission({ contributionId: 'contribution-2' }));
    await advanceSeconds(1);

    expect(queue.getProofs()).toMatchObject([{ contributionId: 'contribution-1' }]);
  });

  test('signing out ends the retries', async () => {
    const { queue, getStartSeconds } = await startUpload(failUpload);

    queue.stopUploads();
    await advanceSeconds(500);

    expect(getStartSeconds()).toEqual([0]);
  });
});

describe('a slow upload', () => {
  test('is reported as queued after 15 s', async () => {
    const { queue, onSettled } = await startUpload(answerAfter(100_000));

    await advanceSeconds(14);
    expect(onSettled).not.toHaveBeenCalled();
    await advanceSeconds(1);

    expect(onSettled).toHaveBeenCalled();
    expect(queue.getProofs()).toMatchObject([{ status: 'queued' }]);
  });

  test('goes on and completes in one attempt', async () => {
    const { queue, getStartSeconds } = await startUpload(answerAfter(119_000));

    await advanceSeconds(119.5);

    expect(queue.getProofs()).toEqual([]);
    expect(getStartSeconds()).toEqual([0]);
  });

  test('times out after 120 s and is retried', async () => {
    const { getStartSeconds } = await startUpload(answerAfter(500_000));

    await advanceSeconds(122);

    expect(getStartSeconds()).toEqual([0, 122]);
  });

  test('delays a second entry instead of sharing its bandwidth', async () => {
    const { queue, getStartSeconds } = await startUpload(answerAfter(40_000));

    void queue.submitProof(buildSubmission({ contributionId: 'contribution-2' }));
    await advanceSeconds(81);

    expect(getStartSeconds()).toEqual([0, 40]);
    expect(queue.getProofs()).toEqual([]);
  });

  test('is aborted and restarted by Retry', async () => {
    const { queue, attempts } = await startUpload(answerAfter(100_000));

    void queue.retryUploads();
    await advanceSeconds(10);

    expect(attempts.map(({ signal }) => signal.aborted)).toEqual([true, false]);
  });

  test('is aborted by Discard', async () => {
    const { queue, attempts } = await startUpload(answerAfter(100_000));

    await queue.discardProof(queue.getProofs()[0].id);
    await advanceSeconds(10);

    expect(attempts.map(({ signal }) => signal.aborted)).toEqual([true]);
  });
});
