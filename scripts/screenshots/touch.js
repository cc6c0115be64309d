/** Multi-touch input, which Playwright's own API lacks. Points are `{ x, y }` in page coordinates. */

const STEP_COUNT = 12;
const HOLD_DURATION_MS = 800;

async function createTouchDispatcher(page) {
  const session = await page.context().newCDPSession(page);
  return (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
}

/** Returns the point at the given fractions of the chart's width and height. */
export async function getChartPoint(page, xFraction, yFraction) {
  const box = await page.getByRole('img', { name: /chart|map/i }).boundingBox();
  return { x: box.x + box.width * xFraction, y: box.y + box.height * yFraction };
}

export async function pinchOpen(page, center, endDistance) {
  const dispatchTouch = await createTouchDispatcher(page);
  const getTouchPoints = (distance) =>
    [-1, 1].map((side, id) => ({ id, x: center.x + (side * distance) / 2, y: center.y }));
  await dispatchTouch('touchStart', getTouchPoints(30));
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await dispatchTouch('touchMove', getTouchPoints(30 + ((endDistance - 30) * step) / STEP_COUNT));
  }
  await dispatchTouch('touchEnd', []);
}

/** Presses and keeps the finger down. */
export async function holdPoint(page, point) {
  const dispatchTouch = await createTouchDispatcher(page);
  await dispatchTouch('touchStart', [point]);
  await page.waitForTimeout(HOLD_DURATION_MS);
}
