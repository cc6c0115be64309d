/**
 * A transform is `{ scale, x, y }` and maps a point p to p × scale + (x, y). A chart has two: `fit` maps chart
 * units to viewport points at 1×, and `zoom` maps those to the points on screen.
 */

export const MAX_ZOOM_SCALE = 6;
export const IDENTITY_ZOOM = { scale: 1, x: 0, y: 0 };

function clampValue(value, min, max) {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function transformPoint(transform, point) {
  'worklet';
  return { x: point.x * transform.scale + transform.x, y: point.y * transform.scale + transform.y };
}

export function invertTransform({ scale, x, y }) {
  'worklet';
  return { scale: 1 / scale, x: -x / scale, y: -y / scale };
}

/** Returns the transform that applies `inner`, then `outer`. */
export function composeTransforms(outer, inner) {
  'worklet';
  const { x, y } = transformPoint(outer, inner);
  return { scale: outer.scale * inner.scale, x, y };
}

/** Moves `zoom` by (deltaX, deltaY), as far as the chart still covers the viewport. */
export function panZoom(zoom, deltaX, deltaY, viewport) {
  'worklet';
  return {
    scale: zoom.scale,
    x: clampValue(zoom.x + deltaX, viewport.width * (1 - zoom.scale), 0),
    y: clampValue(zoom.y + deltaY, viewport.height * (1 - zoom.scale), 0),
  };
}

/** Multiplies the scale by `factor`, within 1 to MAX_ZOOM_SCALE, and keeps the content under focalPoint fixed. */
export function scaleZoom(zoom, factor, focalPoint, viewport) {
  'worklet';
  const scale = clampValue(zoom.scale * factor, 1, MAX_ZOOM_SCALE);
  const shiftRatio = 1 - scale / zoom.scale;
  const deltaX = (focalPoint.x - zoom.x) * shiftRatio;
  const deltaY = (focalPoint.y - zoom.y) * shiftRatio;
  return panZoom({ scale, x: zoom.x, y: zoom.y }, deltaX, deltaY, viewport);
}

/** Returns the zoom at `scale` that puts `point`, in viewport points at 1×, nearest to the center. */
export function centerZoom(point, scale, viewport) {
  const deltaX = viewport.width / 2 - point.x * scale;
  const deltaY = viewport.height / 2 - point.y * scale;
  return panZoom({ scale, x: 0, y: 0 }, deltaX, deltaY, viewport);
}

/** Returns `{ item, x, y }`, in screen points, for each of `items` within `margin` points of the viewport. */
export function projectVisibleItems(items, transform, viewport, margin) {
  const projections = [];
  for (const item of items) {
    const { x, y } = transformPoint(transform, item);
    if (x > -margin && x < viewport.width + margin && y > -margin && y < viewport.height + margin) {
      projections.push({ item, x, y });
    }
  }
  return projections;
}
