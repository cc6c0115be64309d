import fc from 'fast-check';
import { IDENTITY_ZOOM, MAX_ZOOM_SCALE, panZoom, scaleZoom } from '@/lib/zoom';

const VIEWPORT = { width: 358, height: 257 };

test('keeps the scale in range and the viewport covered after any sequence of pinches and pans', () => {
  const createNumberArbitrary = (min, max) => fc.double({ min, max, noNaN: true });
  const stepArbitrary = fc.record({
    factor: createNumberArbitrary(0.01, 20),
    x: createNumberArbitrary(-900, 900),
    y: createNumberArbitrary(-900, 900),
  });
  const applyStep = (zoom, { factor, x, y }) =>
    panZoom(scaleZoom(zoom, factor, { x, y }, VIEWPORT), y, x, VIEWPORT);

  fc.assert(
    fc.property(fc.array(stepArbitrary), (steps) => {
      const { scale, x, y } = steps.reduce(applyStep, IDENTITY_ZOOM);
      const isCovered =
        x <= 0 && y <= 0 && x >= VIEWPORT.width * (1 - scale) && y >= VIEWPORT.height * (1 - scale);
      return scale >= 1 && scale <= MAX_ZOOM_SCALE && isCovered;
    }),
    { seed: 1 },
  );
});

test('does not drift when a pinch continues past the maximum scale', () => {
  const zoom = { scale: MAX_ZOOM_SCALE, x: -500, y: -300 };

  expect(scaleZoom(zoom, 2, { x: 100, y: 100 }, VIEWPORT)).toEqual(zoom);
});
