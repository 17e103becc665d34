import { readFileSync, writeFileSync } from 'node:fs';

import { test, type Page } from '@playwright/test';

import { RECEIPT_PATH } from './environment';

interface TextImageOptions {
  width: number;
  height: number;
  fontSize: number;
  /** The range of the random offset of each colour value, which imitates sensor noise. */
  noiseAmplitude: number;
  format: 'jpeg' | 'png';
  isTransparent?: boolean;
}

function writeImage(fileName: string, bytes: Buffer): string {
  const imagePath = test.info().outputPath(fileName);
  writeFileSync(imagePath, bytes);
  return imagePath;
}

function drawTextImage(options: TextImageOptions) {
  const { width, height, fontSize, noiseAmplitude, format, isTransparent } = options;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d')!;
  const lighting = context.createLinearGradient(0, 0, width, height);
  lighting.addColorStop(0, '#fbf8f0');
  lighting.addColorStop(1, '#c9c0ae');
  context.fillStyle = lighting;
  if (!isTransparent) context.fillRect(0, 0, width, height);

  context.fillStyle = '#222';
  context.font = `${fontSize}px sans-serif`;
  for (let y = fontSize * 2; y < height; y += fontSize * 2.5) {
    context.fillText(`Sent Rs 10,000 to Ayesha Khan, ID ${48_210_937 + y}`, fontSize * 2, y);
  }

  const pixels = context.getImageData(0, 0, width, height);
  let seed = 1;
  pixels.data.forEach((value, index, data) => {
    seed = (seed * 48_271) % 2_147_483_647;
    if (index % 4 !== 3) data[index] = value + (seed / 2_147_483_647 - 0.5) * noiseAmplitude;
  });
  context.putImageData(pixels, 0, 0);
  return canvas.toDataURL(`image/${format}`, 0.95).split(',')[1]!;
}

/** Writes an image that is filled with lines of text, and returns its path. */
export async function createTextImage(page: Page, options: TextImageOptions): Promise<string> {
  const base64 = await page.evaluate(drawTextImage, options);
  return writeImage(`text.${options.format}`, Buffer.from(base64, 'base64'));
}

/** Writes the receipt with EXIF orientation 6 (rotate clockwise), and returns its path. */
export function createRotatedReceipt(): string {
  const receipt = readFileSync(RECEIPT_PATH);
  const exifSegment = Buffer.from(
    'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
    'hex',
  );
  return writeImage(
    'rotated.jpg',
    Buffer.concat([receipt.subarray(0, 2), exifSegment, receipt.subarray(2)]),
  );
}
