import { useWindowDimensions } from 'react-native';
import { useChartWidth } from '@/components/chart/use-chart-width';
import { Panel } from '@/components/ui/panel';
import { useZoom } from '@/hooks/use-zoom';
import { computeMapFrame } from '@/lib/hex-map';
import { ConstituencyMap } from './constituency-map';

const MAP_INSET = 14;
/** Leaves part of the list below in view, so the page can be scrolled while the map takes one-finger drags. */
const MAX_HEIGHT_FRACTION = 0.58;

export function MapPanel({ layout, ...mapProps }) {
  const width = useChartWidth();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const height = Math.round(Math.min(maxHeight, (width * layout.height) / layout.width));
  const zoom = useZoom(computeMapFrame(layout, { width, height }, MAP_INSET));

  return (
    <Panel>
      <ConstituencyMap cells={layout.cells} zoom={zoom} {...mapProps} />
    </Panel>
  );
}
