/** Returns the relative SVG path commands that draw a circle of `radius` around the current point. */
export function buildCircleOutline(radius) {
  'worklet';
  return `m${-radius} 0a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;
}

/** Returns the path data that draws `outline` around the point (x, y). */
export function buildShapePath(x, y, outline) {
  'worklet';
  return `M${x} ${y}${outline}`;
}

/** Returns one `{ color, pathData }` for each distinct `getColor(point)`, with `outline` drawn at each point. */
export function buildColorPaths(points, outline, getColor) {
  const pathDataByColor = new Map();
  for (const point of points) {
    const color = getColor(point);
    pathDataByColor.set(
      color,
      (pathDataByColor.get(color) ?? '') + buildShapePath(point.x, point.y, outline),
    );
  }
  return [...pathDataByColor].map(([color, pathData]) => ({ color, pathData }));
}
