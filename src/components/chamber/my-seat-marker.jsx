import { Line } from 'react-native-svg';
import { MARKER_LABEL_HEIGHT, MarkerLabel } from '@/components/chart/marker-label';
import { SeatRing } from '@/components/chart/seat-ring';
import { useTheme } from '@/hooks/use-theme';
import { joinDetails } from '@/lib/format';
import { invertTransform, projectVisibleItems, transformPoint } from '@/lib/zoom';

const LABEL_TOP = 16;
const LABEL_MIN_X = 48;
/** Keeps the label clear of the zoom buttons. */
const LABEL_RIGHT_INSET = 142;
const RING_WIDTH = 2;
const RING_GAP = 3.5;

/** At 1× the label sits above the hemicycle, where it covers no seat, and a line joins it to the ring. */
function getRestingLabelX(seat, { transform, viewport }) {
  return Math.min(
    viewport.width - LABEL_RIGHT_INSET,
    Math.max(LABEL_MIN_X, transformPoint(transform, seat).x),
  );
}

export function MySeatShapes({ seat, seatRadius, layer }) {
  const { colors, getPartyColor } = useTheme();
  const toChartUnits = invertTransform(layer.transform);
  const lineStart = transformPoint(toChartUnits, {
    x: getRestingLabelX(seat, layer),
    y: LABEL_TOP + MARKER_LABEL_HEIGHT,
  });
  return (
    <>
      {layer.scale === 1 && (
        <Line
          x1={lineStart.x}
          y1={lineStart.y}
          x2={seat.x}
          y2={seat.y}
          stroke={colors.foreground}
          strokeWidth={1.25 * toChartUnits.scale}
        />
      )}
      <SeatRing
        x={seat.x}
        y={seat.y}
        seatRadius={seatRadius}
        color={getPartyColor(seat.party)}
        ringRadius={seatRadius + RING_GAP * toChartUnits.scale}
        ringWidth={RING_WIDTH * toChartUnits.scale}
      />
    </>
  );
}

export function MySeatLabel({ seat, seatRadius, layer }) {
  const { scale, transform, viewport } = layer;
  if (scale === 1) {
    const text = seat.member ? 'Your MP' : 'Your seat';
    return <MarkerLabel text={text} x={getRestingLabelX(seat, layer)} top={LABEL_TOP} viewport={viewport} />;
  }

  const [position] = projectVisibleItems([seat], transform, viewport, 0);
  if (!position) return null;
  const top = position.y - seatRadius * transform.scale - MARKER_LABEL_HEIGHT - 3 * RING_GAP;
  const text = joinDetails(seat.title, seat.member?.constituencyName ?? seat.subtitle);
  return <MarkerLabel text={text} x={position.x} top={top} viewport={viewport} />;
}
