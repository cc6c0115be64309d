import { invertTransform, transformPoint } from './zoom';

/** A touch this many points from a seat selects it, even when the seat itself is smaller. */
const MIN_TOUCH_RADIUS = 12;

/** Returns the index of the position nearest to `point`, or -1 when none is within maxDistance. */
function findNearestSeatIndex(point, positions, maxDistance) {
  'worklet';
  let nearestIndex = -1;
  let nearestSquaredDistance = maxDistance * maxDistance;
  for (let index = 0; index < positions.length; index += 1) {
    const deltaX = positions[index].x - point.x;
    const deltaY = positions[index].y - point.y;
    const squaredDistance = deltaX * deltaX + deltaY * deltaY;
    if (squaredDistance < nearestSquaredDistance) {
      nearestIndex = index;
      nearestSquaredDistance = squaredDistance;
    }
  }
  return nearestIndex;
}

/**
 * Returns the index of the seat under screenPoint, or -1 for empty space. `transform` maps chart units, in which
 * `positions` and hitRadius are given, to screen points.
 */
export function findTouchedSeatIndex(screenPoint, transform, positions, hitRadius) {
  'worklet';
  const point = transformPoint(invertTransform(transform), screenPoint);
  return findNearestSeatIndex(point, positions, Math.max(hitRadius, MIN_TOUCH_RADIUS / transform.scale));
}
