import { ChartLabel } from '@/components/chart/chart-label';
import { ShapePaths } from '@/components/chart/shape-paths';
import { useSeatColors } from '@/components/chart/use-seat-colors';
import { ZoomView } from '@/components/chart/zoom-view';
import { useTheme } from '@/hooks/use-theme';
import { HEX_OUTLINE, HEX_RADIUS, HEX_SPACING, shortenConstituencyName } from '@/lib/hex-map';
import { getLabelColor } from '@/lib/party-color';
import { projectVisibleItems } from '@/lib/zoom';
import { HexRing } from './hex-ring';

const MIN_NAME_SCALE = 4.5;
const RING_WIDTH = 2;
const FONT_SIZE_PER_HEX_WIDTH = 0.16;

function CellNames({ cells, layer: { transform, viewport }, getCellColor }) {
  const width = HEX_SPACING * transform.scale;
  return projectVisibleItems(cells, transform, viewport, width / 2).map(({ item: cell, x, y }) => {
    const name = shortenConstituencyName(cell.name);
    return (
      <ChartLabel
        key={cell.id}
        x={x}
        y={y}
        width={1.2 * width}
        fontSize={FONT_SIZE_PER_HEX_WIDTH * width}
        numberOfLines={name.split('\n').length}
        color={getLabelColor(getCellColor(cell))}
      >
        {name}
      </ChartLabel>
    );
  });
}

/** `matches` holds the cells that keep their color, or is null without a search. */
export function ConstituencyMap({ cells, zoom, matches, myCell, onSelect }) {
  const { colors } = useTheme();
  const getCellColor = useSeatColors(matches, myCell);
  const cellShapes = <ShapePaths points={cells} outline={HEX_OUTLINE} getColor={getCellColor} />;

  return (
    <ZoomView
      zoom={zoom}
      summary={`Map of ${cells.length} constituencies, coloured by party. Search, or choose a party below, to list them.`}
      items={cells}
      hitRadius={HEX_RADIUS}
      onSelect={onSelect}
      renderShapes={({ transform }) => (
        <>
          {cellShapes}
          {myCell && (
            <HexRing
              cell={myCell}
              strokeWidth={RING_WIDTH / transform.scale}
              color={colors.foreground}
              haloColor={colors.panel}
            />
          )}
        </>
      )}
      renderLabels={(layer) =>
        layer.scale >= MIN_NAME_SCALE && <CellNames cells={cells} layer={layer} getCellColor={getCellColor} />
      }
    />
  );
}
