import { existsSync } from 'node:fs';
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

/** In order of preference: the headless shell needs much less CPU than the full browser. */
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (executablePath) return executablePath;
  throw new Error(`PATH has none of ${CHROMIUM_COMMANDS.join(', ')}; set CHROMIUM_PATH`);
}
