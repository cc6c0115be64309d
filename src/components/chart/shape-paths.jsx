import { Path } from 'react-native-svg';
import { buildColorPaths } from '@/lib/shape-path';

/** Draws `outline` at each of `points`, as one Path for each color. Every SVG element is a native view. */
export function ShapePaths({ points, outline, getColor }) {
  return buildColorPaths(points, outline, getColor).map(({ color, pathData }) => (
    <Path key={color} d={pathData} fill={color} />
  ));
}
