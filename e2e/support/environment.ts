import { execSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_BINARY_PATH = path.join(ROOT_DIRECTORY, 'dist/dev-server');
export const RECEIPT_PATH = path.join(__dirname, 'receipt.jpg');
export const TIME_ZONE = 'Asia/Karachi';

const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8090);

export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** Each worker's API server listens on one of the ports after the preview's. */
export function getServerAddress(parallelIndex: number): string {
  return `127.0.0.1:${PREVIEW_PORT + 1 + parallelIndex}`;
}

export function findChromium(): string {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  return process.env.CHROMIUM_PATH ?? execSync(command, { encoding: 'utf8' }).trim();
}
