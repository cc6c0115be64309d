import path from 'node:path';
import { parseArgs } from 'node:util';
import { createHttpClient } from '@/api/http-client';
import { OFFICIAL_BASE_URLS } from '@/constants/urls';
import { createClock } from '@/services/clock';
import { buildMockBaseUrls } from '../dev/constants';
import { refreshSnapshot } from './snapshot/refresh-snapshot';
import { createThrottledHttp } from './snapshot/throttled-http';

// Usage: npm run data:refresh -- [--interval-ms 300] [--mock-origin URL --output-directory PATH]

const SNAPSHOT_DIRECTORY = path.join(__dirname, '../src/data');
// The Members API has returned 429 after 650 requests with no interval.
const DEFAULT_INTERVAL_MS = 300;
const REQUEST_TIMEOUT_MS = 45_000;

function parseOptions() {
  const { values } = parseArgs({
    options: {
      'interval-ms': { type: 'string', default: String(DEFAULT_INTERVAL_MS) },
      'mock-origin': { type: 'string' },
      'output-directory': { type: 'string', default: SNAPSHOT_DIRECTORY },
    },
  });
  const { 'interval-ms': interval, 'mock-origin': mockOrigin, 'output-directory': outputDirectory } = values;
  const isMock = mockOrigin !== undefined;
  if (!/^\d+$/.test(interval)) throw new Error(`Invalid --interval-ms=${interval}, expected an integer`);
  if (isMock && path.resolve(outputDirectory) === SNAPSHOT_DIRECTORY) {
    throw new Error(
      '--mock-origin requires an --output-directory other than src/data, as its records are samples',
    );
  }
  return {
    baseUrls: isMock ? buildMockBaseUrls(mockOrigin) : OFFICIAL_BASE_URLS,
    intervalMs: Number(interval),
    outputDirectory,
  };
}

async function refreshData() {
  const { baseUrls, intervalMs, outputDirectory } = parseOptions();
  const http = createThrottledHttp(createHttpClient({ baseUrls, timeoutMs: REQUEST_TIMEOUT_MS }), {
    intervalMs,
    onRetry: (error, delayMs) => console.warn(`${error.message}; retrying in ${delayMs / 1000} s`),
  });
  await refreshSnapshot({ http, clock: createClock(), outputDirectory, log: console.log });
}

refreshData().catch((error) => {
  console.error(`Refresh failed and wrote nothing: ${error.message}`);
  // Exiting discards the requests that are still queued.
  process.exit(1);
});
