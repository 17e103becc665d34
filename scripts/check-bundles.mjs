// Exports the production entry for both platforms and checks the bundles' contents and sizes.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'frontend/dist';
const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_BYTES = 6_000_000;
const ENTRY_SOURCE = '/frontend/index.ts';
const DEV_SOURCE_PATTERN = /^\/(dev|e2e|frontend\/src\/testing|node_modules\/react-native-web)\//;

// Hermes ships no compiler for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

function exportBundles() {
  const flags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  if (!hasHermesCompiler) flags.push('--no-bytecode');
  execFileSync('npx', ['expo', 'export', '--source-maps', ...flags], {
    cwd: 'frontend',
    env: { BAARI_API_URL: 'https://baari.example.com', ...process.env },
    stdio: 'inherit',
  });
}

function checkBundle(platform) {
  const { fileMetadata } = readJson(`${OUTPUT_DIRECTORY}/metadata.json`);
  const bundlePath = `${OUTPUT_DIRECTORY}/${fileMetadata[platform].bundle}`;
  const { size } = statSync(bundlePath);
  const { sources } = readJson(`${bundlePath}.map`);
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  console.log(`${bundlePath}: ${size} bytes, ${sources.length} modules`);

  assert(sources.includes(ENTRY_SOURCE), `${platform} source map does not list ${ENTRY_SOURCE}`);
  assert(devSources.length === 0, `${platform} bundle contains dev code: ${devSources.join(', ')}`);
  assert(size <= MAX_BUNDLE_BYTES, `${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes: ${size}`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
