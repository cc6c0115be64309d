/** Chart units. They are fine enough for integer coordinates to stay within 0.2 pt at 6× zoom. */
export const HEMICYCLE_WIDTH = 10_000;
export const HEMICYCLE_CENTER = { x: HEMICYCLE_WIDTH / 2, y: HEMICYCLE_WIDTH / 2 };

const OUTER_RADIUS = 4_880;
const INNER_RADIUS = 1_800;
const SEAT_RADIUS_PER_SPACING = 0.42;
/** One step is about 3 chart units on the outer row. */
const ANGLE_STEP_COUNT = 5_000;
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

function computePosition(radius, angle) {
  return {
    x: Math.round(HEMICYCLE_CENTER.x - radius * Math.cos(angle)),
    y: Math.round(HEMICYCLE_CENTER.y - radius * Math.sin(angle)),
  };
}

/** Returns the seats of `rows` by angle, with a counting sort into ANGLE_STEP_COUNT steps; outer rows break ties. */
function listPositionsByAngle(rows, seatCount) {
  const getStep = (angle) => Math.round((ANGLE_STEP_COUNT * angle) / Math.PI);
  const nextIndexes = new Uint32Array(ANGLE_STEP_COUNT + 2);
  for (const { angles } of rows) for (const angle of angles) nextIndexes[getStep(angle) + 1] += 1;
  for (let step = 1; step <= ANGLE_STEP_COUNT; step += 1) nextIndexes[step] += nextIndexes[step - 1];

  const positions = new Array(seatCount);
  for (const { radius, angles } of [...rows].reverse()) {
    for (const angle of angles) {
      const step = getStep(angle);
      positions[nextIndexes[step]] = computePosition(radius, angle);
      nextIndexes[step] += 1;
    }
  }
  return positions;
}

/**
 * Returns `{ seatRadius, positions: [{ x, y }] }` for a hemicycle around HEMICYCLE_CENTER, in integer chart units.
 * Positions are ordered by angle from left to right, so consecutive indexes form a wedge.
 */
export function computeSeatLayout(seatCount) {
  const radii = computeRowRadii(seatCount);
  let minSpacing = radii.length > 1 ? radii[1] - radii[0] : Infinity;

  const rows = computeRowSeatCounts(seatCount, radii).map((rowSeatCount, rowIndex) => {
    const radius = radii[rowIndex];
    const angleStep = Math.PI / Math.max(1, rowSeatCount - 1);
    minSpacing = Math.min(minSpacing, 2 * radius * Math.sin(angleStep / 2));
    const angles = Array.from({ length: rowSeatCount }, (_, index) => index * angleStep);
    return { radius, angles: rowSeatCount === 1 ? [Math.PI / 2] : angles };
  });

  return {
    seatRadius: Math.min(MAX_SEAT_RADIUS, Math.floor(minSpacing * SEAT_RADIUS_PER_SPACING)),
    positions: listPositionsByAngle(rows, seatCount),
  };
}
