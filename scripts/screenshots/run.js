import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import express from 'express';
import pLimit from 'p-limit';
import { launchChromium } from '../launch-chromium';
import { PROJECT_DIRECTORY, runExpo } from '../run-expo';
import { captureScenario } from './capture';
import { VARIANTS } from './variants';

// Usage: npm run screenshots -- [name prefix ...] [--variants light,dark] [--skip-build]

const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');
const BUILD_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const MAX_CONCURRENT_PAGES = os.availableParallelism();

function loadScenarios(namePrefixes) {
  return fs
    .readdirSync(SCENARIO_DIRECTORY)
    .flatMap((fileName) => require(path.join(SCENARIO_DIRECTORY, fileName)).scenarios)
    .filter(
      ({ name }) => namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
    );
}

async function startStaticServer() {
  const server = express()
    .use(express.static(BUILD_DIRECTORY, { dotfiles: 'allow' }))
    .use((_request, response) => response.sendFile('index.html', { root: BUILD_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

async function captureScreenshots() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      variants: { type: 'string', default: Object.keys(VARIANTS).join(',') },
      'skip-build': { type: 'boolean' },
    },
  });
  const jobs = loadScenarios(positionals).flatMap((scenario) =>
    values.variants.split(',').map((variantName) => ({ scenario, variantName })),
  );
  if (jobs.length === 0) throw new Error(`No scenario name starts with ${positionals.join(' or ')}`);
  if (!values['skip-build'])
    runExpo(['export', '--platform', 'web', '--output-dir', BUILD_DIRECTORY], { cwd: DEV_DIRECTORY });

  const staticServer = await startStaticServer();
  const appOrigin = `http://127.0.0.1:${staticServer.address().port}`;
  const browser = await launchChromium();
  let failureCount = 0;

  await pLimit(MAX_CONCURRENT_PAGES).map(jobs, async ({ scenario, variantName }) => {
    const fileName = `${scenario.name}.${variantName}.png`;
    const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
    try {
      await captureScenario({ browser, appOrigin, scenario, variant: VARIANTS[variantName], outputPath });
    } catch (error) {
      failureCount += 1;
      console.error(`${fileName} failed: ${error.stack}`);
    }
  });

  await browser.close();
  staticServer.close();
  console.log(`screenshots: ${jobs.length - failureCount} passed, ${failureCount} failed`);
  process.exitCode = failureCount > 0 ? 1 : 0;
}

captureScreenshots();
