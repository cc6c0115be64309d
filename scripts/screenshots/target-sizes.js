const MIN_TARGET_SIZE = 44;
const ROUNDING_TOLERANCE = 0.5;
const CONTROL_SELECTOR = ['button', 'link', 'tab', 'switch', 'radio', 'slider']
  .map((role) => `[role=${role}][tabindex="0"]`)
  .join(',');

/** Throws when a rendered control is smaller than MIN_TARGET_SIZE. Jest has no layout, so only a browser can tell. */
export async function verifyTargetSizes(page) {
  const controls = await page.locator(CONTROL_SELECTOR).evaluateAll((elements) =>
    elements.map((element) => {
      const { width, height } = element.getBoundingClientRect();
      return { label: element.ariaLabel ?? element.textContent, size: Math.min(width, height) };
    }),
  );
  const smallControl = controls.find(({ size }) => size > 0 && size < MIN_TARGET_SIZE - ROUNDING_TOLERANCE);
  if (smallControl) {
    throw new Error(
      `Control label="${smallControl.label}" has size=${smallControl.size}, expected at least ${MIN_TARGET_SIZE}`,
    );
  }
}
