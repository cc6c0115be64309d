import fs from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY, runExpo } from './run-expo';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 7_500_000;
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const NON_PRODUCTION_SOURCE = /^\/?(dev|test|bench|scripts)\//;

const readJson = (filePath) => JSON.parse(fs.readFileSync(filePath, 'utf8'));

function verifyBundle(platform) {
  const { bundle } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json')).fileMetadata[platform];
  const bundlePath = path.join(OUTPUT_DIRECTORY, bundle);
  const { sources } = readJson(`${bundlePath}.map`);
  const byteCount = fs.statSync(bundlePath).size;

  if (!sources.includes('/src/app-root.jsx')) {
    throw new Error(
      `Source map for platform=${platform} lacks /src/app-root.jsx, so its paths cannot be checked`,
    );
  }
  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`Bundle for platform=${platform} contains ${forbiddenSources.join(', ')}`);
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(
      `Bundle for platform=${platform} has byteCount=${byteCount}, expected at most ${MAX_BUNDLE_BYTES}`,
    );
  }
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/`);
}

// The Hermes compiler has no build for Linux on Arm, where the bundles stay JavaScript.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

runExpo([
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
]);
PLATFORMS.forEach(verifyBundle);
