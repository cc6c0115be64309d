import Svg from 'react-native-svg';
import { SeatRing } from '@/components/chart/seat-ring';
import { ShapePaths } from '@/components/chart/shape-paths';
import { useTheme } from '@/hooks/use-theme';
import { hasNoVote } from '@/lib/division-voters';
import { createLayer, createPartyLayers } from '@/lib/replay-frame';
import { STAGE } from '@/lib/replay-layout';
import { buildCircleOutline } from '@/lib/shape-path';
import { MovingDots } from './moving-dots';

const VIEW_BOX = `${STAGE.x} ${STAGE.y} ${STAGE.width} ${STAGE.height}`;
// The alpha channel of a #rrggbbaa fill. Group opacity would allocate a bitmap on each Android draw.
const FADED_ALPHA = '66';
const RING_RADIUS = 170;
const RING_WIDTH = 50;

function MyMpRing({ layout, seat, progress }) {
  const { colors, getPartyColor } = useTheme();
  const color = getPartyColor(seat.party);
  if (hasNoVote(seat)) {
    const { x, y } = seat;
    const ringProps = { ringRadius: RING_RADIUS, ringWidth: RING_WIDTH };
    return <SeatRing x={x} y={y} seatRadius={layout.seatRadius} color={color + FADED_ALPHA} {...ringProps} />;
  }

  const dots = layout.dots.filter(({ memberId }) => memberId === seat.id);
  return (
    <>
      <MovingDots
        testID="seat-ring"
        layer={createLayer(dots, { seatRadius: RING_RADIUS, lobbyRadius: RING_RADIUS })}
        progress={progress}
        fill={colors.panel}
        stroke={colors.foreground}
        strokeWidth={RING_WIDTH}
      />
      <MovingDots layer={createLayer(dots, layout)} progress={progress} fill={color} />
    </>
  );
}

/** The seats, which never change, for the result of computeReplayLayout. */
export function SeatDrawing({ layout }) {
  const { colors, getPartyColor } = useTheme();
  const getSeatColor = (seat) => (hasNoVote(seat) ? getPartyColor(seat.party) + FADED_ALPHA : colors.dimmed);
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <ShapePaths
        points={layout.seats}
        outline={buildCircleOutline(layout.seatRadius)}
        getColor={getSeatColor}
      />
    </Svg>
  );
}

/** The dots, in their own Svg so that a frame does not redraw the seats. */
export function DotDrawing({ layout, progress, myMpId }) {
  const { getPartyColor } = useTheme();
  const myMpSeat = layout.seats.find(({ id }) => id === myMpId);
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      {createPartyLayers(layout).map(({ party, layer }) => (
        <MovingDots
          key={party.id}
          testID="party-dots"
          layer={layer}
          progress={progress}
          fill={getPartyColor(party)}
        />
      ))}
      {myMpSeat && <MyMpRing layout={layout} seat={myMpSeat} progress={progress} />}
    </Svg>
  );
}
