import type { Page } from '@playwright/test';

import { expect, test } from '../support';
import { createRotatedReceipt, createTextImage } from '../support/proofImages';
import { attachImage, createDueContribution, UPLOAD_PATH } from '../support/proofs';

const RECEIPT_SIZE = { width: 720, height: 960 };

let page: Page;

test.beforeEach(async ({ signUp, openApp }) => {
  const { member, path } = await createDueContribution(signUp);
  page = await openApp(member, path);
});

/** Submits the form. Returns the size of the request, and the image as the server serves it. */
async function uploadImage() {
  const [response] = await Promise.all([
    page.waitForResponse((candidate) => UPLOAD_PATH.test(new URL(candidate.url()).pathname), {
      timeout: 90_000,
    }),
    page.getByRole('button', { name: 'Submit' }).click(),
  ]);
  const { latestPayment } = await response.json();
  const { authorization = '', 'content-length': byteCount } = await response.request().allHeaders();
  const image = await page.evaluate(
    async ({ url, headers }) => {
      const blob = await (await fetch(url, { headers })).blob();
      const bitmap = await createImageBitmap(blob);
      const context = new OffscreenCanvas(1, 1).getContext('2d')!;
      context.drawImage(bitmap, 0, 0);
      const topLeftPixel = [...context.getImageData(0, 0, 1, 1).data];
      return { type: blob.type, width: bitmap.width, height: bitmap.height, topLeftPixel };
    },
    {
      url: new URL(`/proofs/${latestPayment.proofId}`, response.url()).href,
      headers: { authorization },
    },
  );
  test.info().annotations.push({ type: 'uploaded bytes', description: byteCount });
  return { ...image, byteCount: Number(byteCount) };
}

test('a 12-megapixel photo is uploaded in under 400 KB', async () => {
  const size = { width: 3024, height: 4032 };
  await attachImage(
    page,
    await createTextImage(page, { ...size, fontSize: 100, noiseAmplitude: 32, format: 'jpeg' }),
  );

  const upload = await uploadImage();

  expect(upload).toMatchObject({ type: 'image/jpeg', width: 1200, height: 1600 });
  expect(upload.byteCount).toBeLessThan(400_000);
});

test('a long screenshot becomes a JPEG with all its pixels', async () => {
  const size = { width: 1080, height: 6000 };
  await attachImage(
    page,
    await createTextImage(page, { ...size, fontSize: 36, noiseAmplitude: 0, format: 'png' }),
  );

  const upload = await uploadImage();

  expect(upload).toMatchObject({ type: 'image/jpeg', ...size });
  expect(upload.byteCount).toBeLessThan(800_000);
});

test('a transparent background does not turn black', async () => {
  const options = { ...RECEIPT_SIZE, fontSize: 24, noiseAmplitude: 0, isTransparent: true };
  await attachImage(page, await createTextImage(page, { ...options, format: 'png' }));

  expect(await uploadImage()).toMatchObject({ type: 'image/png', topLeftPixel: [0, 0, 0, 0] });
});

test('random noise at the largest pixel count stays under 5 MB', async () => {
  const size = { width: 1200, height: 7000 };
  await attachImage(
    page,
    await createTextImage(page, { ...size, fontSize: 36, noiseAmplitude: 5000, format: 'jpeg' }),
  );

  expect((await uploadImage()).byteCount).toBeLessThan(5_000_000);
});

test('a photo with EXIF orientation 6 is uploaded upright', async () => {
  await attachImage(page, createRotatedReceipt());

  expect(await uploadImage()).toMatchObject({
    width: RECEIPT_SIZE.height,
    height: RECEIPT_SIZE.width,
  });
});

test('dragging a corner halfway up uploads half of the photo', async () => {
  await attachImage(page);
  await page.getByRole('button', { name: 'Crop' }).click();
  const top = (await page.getByRole('slider', { name: 'Top right' }).boundingBox())!;
  const bottom = (await page.getByRole('slider', { name: 'Bottom right' }).boundingBox())!;

  await page.getByRole('slider', { name: 'Bottom right' }).hover();
  await page.mouse.down();
  await page.mouse.move(bottom.x + bottom.width / 2, (top.y + bottom.y + bottom.height) / 2, {
    steps: 40,
  });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Done' }).click();

  const { width, height } = await uploadImage();
  expect(width).toBe(RECEIPT_SIZE.width);
  expect(height / RECEIPT_SIZE.height).toBeCloseTo(0.5, 1);
});
