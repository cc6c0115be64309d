import { groupByKey } from './collections';
import { FLIGHT_DURATION } from './replay-layout';
import { buildCircleOutline, buildShapePath } from './shape-path';

/** The worklets here run on the UI thread for each frame. `progress` is the replay's position, from 0 to 1. */

const RADIUS_STEP_COUNT = 8;
const VALUES_PER_DOT = 7;

/**
 * Returns the plain data that buildLayerPath draws. Dots are flattened to numbers, because each object that a
 * worklet captures is copied to the UI thread separately. A dot's radius changes from seatRadius to lobbyRadius.
 */
export function createLayer(dots, { seatRadius, lobbyRadius }) {
  return {
    values: dots.flatMap((dot) => [
      dot.departure,
      dot.startX,
      dot.startY,
      dot.controlX,
      dot.controlY,
      dot.endX,
      dot.endY,
    ]),
    outlines: Array.from({ length: RADIUS_STEP_COUNT + 1 }, (_, step) =>
      buildCircleOutline(Math.round(seatRadius + ((lobbyRadius - seatRadius) * step) / RADIUS_STEP_COUNT)),
    ),
  };
}

/** Returns `[{ party, layer }]` for the result of computeReplayLayout. Each layer becomes one animated Path. */
export function createPartyLayers(layout) {
  return [...groupByKey(layout.dots, ({ party }) => party.id).values()].map((dots) => ({
    party: dots[0].party,
    layer: createLayer(dots, layout),
  }));
}

/** Returns the path data of `layer`, with each dot on its quadratic Bézier curve. */
export function buildLayerPath({ values, outlines }, progress) {
  'worklet';
  let pathData = '';
  for (let offset = 0; offset < values.length; offset += VALUES_PER_DOT) {
    const elapsed = Math.min(1, Math.max(0, (progress - values[offset]) / FLIGHT_DURATION));
    const eased = elapsed * elapsed * (3 - 2 * elapsed);
    const startWeight = (1 - eased) * (1 - eased);
    const controlWeight = 2 * eased * (1 - eased);
    const endWeight = eased * eased;
    pathData += buildShapePath(
      Math.round(
        startWeight * values[offset + 1] +
          controlWeight * values[offset + 3] +
          endWeight * values[offset + 5],
      ),
      Math.round(
        startWeight * values[offset + 2] +
          controlWeight * values[offset + 4] +
          endWeight * values[offset + 6],
      ),
      outlines[Math.round(eased * RADIUS_STEP_COUNT)],
    );
  }
  return pathData;
}

/** Returns the tally of `lobby`: the share of its dots that have arrived, scaled to end on the official figure. */
export function computeTally({ officialCount, arrivals }, progress) {
  'worklet';
  if (arrivals.length === 0) return Math.floor(officialCount * progress);
  let arrivedCount = 0;
  while (arrivedCount < arrivals.length && arrivals[arrivedCount] <= progress) arrivedCount += 1;
  return Math.floor((officialCount * arrivedCount) / arrivals.length);
}
