import fc from 'fast-check';
import { computeSeatLayout, HEMICYCLE_CENTER, HEMICYCLE_WIDTH } from '@/lib/seat-layout';

const assertForSeatCounts = (assertLayout) =>
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 900 }), (seatCount) =>
      assertLayout(computeSeatLayout(seatCount), seatCount),
    ),
    { seed: 1, numRuns: 40, examples: [[0], [1], [2], [649], [650]] },
  );

function listNeighborDistances(positions) {
  return positions.map((position) =>
    Math.min(
      ...positions
        .filter((other) => other !== position)
        .map(({ x, y }) => Math.hypot(x - position.x, y - position.y)),
    ),
  );
}

test('returns seatCount positions', () => {
  assertForSeatCounts(({ positions }, seatCount) => positions.length === seatCount);
});

test('never overlaps two seats', () => {
  assertForSeatCounts(({ positions, seatRadius }) =>
    listNeighborDistances(positions).every((distance) => distance > 2 * seatRadius),
  );
});

test('keeps every seat inside the chart', () => {
  assertForSeatCounts(({ positions, seatRadius }) =>
    positions.every(({ x, y }) => Math.min(x, y) >= seatRadius && x <= HEMICYCLE_WIDTH - seatRadius),
  );
});

test('orders positions by angle from left to right', () => {
  const ROUNDING_TOLERANCE = 0.001;
  assertForSeatCounts(({ positions }) => {
    const angles = positions.map(({ x, y }) => Math.atan2(HEMICYCLE_CENTER.y - y, HEMICYCLE_CENTER.x - x));
    return angles.every((angle, index) => index === 0 || angle >= angles[index - 1] - ROUNDING_TOLERANCE);
  });
});

test('spaces 650 seats evenly, within 10%', () => {
  const distances = listNeighborDistances(computeSeatLayout(650).positions);

  expect(Math.max(...distances) / Math.min(...distances)).toBeLessThan(1.1);
});
