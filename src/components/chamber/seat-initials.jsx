import { ChartLabel } from '@/components/chart/chart-label';
import { getInitials } from '@/lib/member';
import { getLabelColor } from '@/lib/party-color';
import { projectVisibleItems } from '@/lib/zoom';

/** The initials of the occupied seats that are visible in `layer`. */
export function SeatInitials({
  chamber: { seats, seatRadius },
  layer: { transform, viewport },
  getSeatColor,
}) {
  const radius = seatRadius * transform.scale;
  return projectVisibleItems(seats, transform, viewport, radius)
    .filter(({ item }) => item.member)
    .map(({ item: seat, x, y }) => (
      <ChartLabel
        key={seat.key}
        x={x}
        y={y}
        width={2 * radius}
        fontSize={0.8 * radius}
        color={getLabelColor(getSeatColor(seat))}
      >
        {getInitials(seat.member)}
      </ChartLabel>
    ));
}
