import { PREFERENCES_STORAGE_KEY } from '@/store/preferences-store';
import { startMockServer } from '../../dev/mock-server/server';
import { DEV_STORAGE_PREFIX } from '../../dev/stand-ins/prefixed-storage';
import { TEST_NOW_MS, TEST_TODAY } from '../../test/support/test-time';
import { verifyTargetSizes } from './target-sizes';
import { buildFontScaleStylesheet } from './variants';

const ACTION_TIMEOUT_MS = 45_000;
const SETTLE_DURATION_MS = 500;

function configurePage({ devSettings, storageKey, preferences }) {
  globalThis.devSettings = devSettings;
  if (!localStorage.getItem(storageKey)) localStorage.setItem(storageKey, JSON.stringify(preferences));
}

/**
 * Opens one scenario in one variant, and saves it to outputPath. Rejects on a page error or a small target.
 *
 * A scenario is `{ name, path, preferences?, isOffline?, setUpServer?(server), interact?({ page, server }),
 * expectedText, settleMs? }`. The capture waits until expectedText is visible, so it proves that the state was
 * reached. Set `isLoading: true`, instead of expectedText, for a skeleton.
 */
export async function captureScenario({ browser, appOrigin, scenario, variant, outputPath }) {
  const server = await startMockServer({ today: TEST_TODAY });
  const { width, height, colorScheme, insets, fontScale } = variant;
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: 2,
    colorScheme,
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  });

  try {
    await scenario.setUpServer?.(server);
    const page = await context.newPage();
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    // An error boundary logs the error that it catches; failed requests are part of some scenarios.
    page.on('console', (message) => {
      const isRequestError = message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isRequestError) pageErrors.push(new Error(message.text()));
    });
    await (await context.newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.addInitScript(configurePage, {
      devSettings: { mockOrigin: server.origin, nowMs: TEST_NOW_MS, isOffline: scenario.isOffline },
      storageKey: DEV_STORAGE_PREFIX + PREFERENCES_STORAGE_KEY,
      preferences: { version: 1, lastSyncAtMs: TEST_NOW_MS, ...scenario.preferences },
    });
    await page.goto(appOrigin + scenario.path);
    await page.addStyleTag({ content: buildFontScaleStylesheet(fontScale) });

    try {
      await scenario.interact?.({ page, server });
      const expected = scenario.isLoading
        ? page.getByLabel('Loading')
        : page.getByText(scenario.expectedText);
      await expected.filter({ visible: true }).first().waitFor();
      await page.waitForTimeout(scenario.settleMs ?? SETTLE_DURATION_MS);
      await verifyTargetSizes(page);
    } catch (error) {
      pageErrors.push(error);
    }
    await page.screenshot({ path: outputPath });
    if (pageErrors.length > 0) throw pageErrors[0];
  } finally {
    await context.close();
    await server.close();
  }
}
