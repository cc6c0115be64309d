import { useWindowDimensions } from 'react-native';
import { SCREEN_MARGIN } from '@/constants/theme';

/** The width of a full-width panel. Computing it, rather than measuring, lets a chart draw in its first frame. */
export function useChartWidth() {
  return useWindowDimensions().width - 2 * SCREEN_MARGIN;
}
