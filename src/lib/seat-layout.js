/** Chart units. They are fine enough for integer coordinates to stay within 0.2 pt at 6× zoom. */
export const HEMICYCLE_WIDTH = 10_000;
export const HEMICYCLE_CENTER = { x: HEMICYCLE_WIDTH / 2, y: HEMICYCLE_WIDTH / 2 };

const OUTER_RADIUS = 4_880;
const INNER_RADIUS = 1_800;
const SEAT_RADIUS_PER_SPACING = 0.42;
const SEATS_PER_BUCKET = 4;
const MAX_SEAT_RADIUS = HEMICYCLE_WIDTH / 2 - OUTER_RADIUS;

/** Returns the row radii whose separation is closest to the distance between neighbors within a row. */
function computeRowRadii(seatCount) {
  const bandWidth = OUTER_RADIUS - INNER_RADIUS;
  const meanArcLength = (Math.PI * (OUTER_RADIUS + INNER_RADIUS)) / 2;
  // The positive root of: seatCount = rowCount × meanArcLength / spacing, spacing = bandWidth / (rowCount - 1).
  const rowCount = Math.round(0.5 + Math.sqrt(0.25 + (seatCount * bandWidth) / meanArcLength));
  if (rowCount === 1) return [OUTER_RADIUS];
  return Array.from({ length: rowCount }, (_, index) => INNER_RADIUS + (bandWidth * index) / (rowCount - 1));
}

/** Divides seatCount between the rows in proportion to their radii. Cumulative rounding keeps the sum exact. */
function computeRowSeatCounts(seatCount, radii) {
  const radiusSum = radii.reduce((sum, radius) => sum + radius, 0);
  let cumulativeRadius = 0;
  let allocatedCount = 0;
  return radii.map((radius) => {
    cumulativeRadius += radius;
    const rowSeatCount = Math.round((seatCount * cumulativeRadius) / radiusSum) - allocatedCount;
    allocatedCount += rowSeatCount;
    return rowSeatCount;
  });
}

/** A bucket sort. Angles are evenly distributed, so it is linear; Hermes's own sort is slow on presorted runs. */
function sortByAngle(seats) {
  const bucketCount = Math.ceil(seats.length / SEATS_PER_BUCKET);
  const buckets = Array.from({ length: bucketCount + 1 }, () => []);
  for (const seat of seats) buckets[Math.round((bucketCount * seat.angle) / Math.PI)].push(seat);
  return buckets.flatMap((bucket) =>
    bucket.sort((first, second) => first.angle - second.angle || second.radius - first.radius),
  );
}

/**
 * Returns `{ seatRadius, positions: [{ x, y }] }` for a hemicycle around HEMICYCLE_CENTER, in integer chart units.
 * Positions are ordered by angle from left to right, so consecutive indexes form a wedge.
 */
export function computeSeatLayout(seatCount) {
  const radii = computeRowRadii(seatCount);
  const seats = [];
  let minSpacing = radii.length > 1 ? radii[1] - radii[0] : Infinity;

  computeRowSeatCounts(seatCount, radii).forEach((rowSeatCount, rowIndex) => {
    const radius = radii[rowIndex];
    const angleStep = Math.PI / Math.max(1, rowSeatCount - 1);
    minSpacing = Math.min(minSpacing, 2 * radius * Math.sin(angleStep / 2));
    for (let index = 0; index < rowSeatCount; index += 1) {
      seats.push({ radius, angle: rowSeatCount === 1 ? Math.PI / 2 : index * angleStep });
    }
  });

  return {
    seatRadius: Math.min(MAX_SEAT_RADIUS, Math.floor(minSpacing * SEAT_RADIUS_PER_SPACING)),
    positions: sortByAngle(seats).map(({ radius, angle }) => ({
      x: Math.round(HEMICYCLE_CENTER.x - radius * Math.cos(angle)),
      y: Math.round(HEMICYCLE_CENTER.y - radius * Math.sin(angle)),
    })),
  };
}
