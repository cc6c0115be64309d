import { buildLayerPath, computeTally, createPartyLayers } from '@/lib/replay-frame';

const FRAME_COUNT = 480;

/** Returns the `{ x, y }` of each shape in `pathData`. */
function parsePathPoints(pathData) {
  return [...pathData.matchAll(/M(-?\d+) (-?\d+)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
}

/** Returns the position of every dot of `layout` at `progress`, read from the path data that is drawn. */
export function listDotPositions(layout, progress) {
  return createPartyLayers(layout).flatMap(({ layer }) => parsePathPoints(buildLayerPath(layer, progress)));
}

/** Returns the tally of `lobby` at each frame of a whole replay, from progress 0 to 1. */
export function listTallies(lobby) {
  return Array.from({ length: FRAME_COUNT + 1 }, (_, frame) => computeTally(lobby, frame / FRAME_COUNT));
}
