import { ShapePaths } from '@/components/chart/shape-paths';
import { useSeatColors } from '@/components/chart/use-seat-colors';
import { ZoomView } from '@/components/chart/zoom-view';
import { HOUSES } from '@/constants/houses';
import { buildCircleOutline } from '@/lib/shape-path';
import { ChamberCaptions } from './chamber-captions';
import { MySeatLabel, MySeatShapes } from './my-seat-marker';
import { SeatInitials } from './seat-initials';

const MIN_INITIALS_SCALE = 3.5;
/** Covers the gaps between neighboring seats. */
const HIT_RADIUS_PER_SEAT_RADIUS = 1.8;

function describeChart({ house, seats, partyCounts }, matches, mySeat) {
  return [
    `Seating chart of the House of ${HOUSES[house].name}, ${seats.length} seats`,
    matches
      ? `${matches.length} highlighted`
      : partyCounts.map(({ name, seatCount }) => `${name} ${seatCount}`).join(', '),
    ...(mySeat ? [`Ringed: ${mySeat.title}`] : []),
    'Use the list below to open a member.',
  ].join('. ');
}

/** `matches` holds the seats that keep their color, or is null without a search. mySeat is the ringed seat. */
export function ChamberChart({ chamber, zoom, matches, mySeat, onSelectSeat }) {
  const { seats, seatRadius } = chamber;
  const getSeatColor = useSeatColors(matches, mySeat);
  const seatShapes = (
    <ShapePaths points={seats} outline={buildCircleOutline(seatRadius)} getColor={getSeatColor} />
  );

  return (
    <ZoomView
      zoom={zoom}
      summary={describeChart(chamber, matches, mySeat)}
      items={seats}
      hitRadius={seatRadius * HIT_RADIUS_PER_SEAT_RADIUS}
      onSelect={onSelectSeat}
      renderShapes={(layer) => (
        <>
          {seatShapes}
          {mySeat && <MySeatShapes seat={mySeat} seatRadius={seatRadius} layer={layer} />}
        </>
      )}
      renderLabels={(layer) => (
        <>
          <ChamberCaptions
            chamber={chamber}
            matchCount={matches?.length ?? null}
            transform={layer.transform}
          />
          {layer.scale >= MIN_INITIALS_SCALE && (
            <SeatInitials chamber={chamber} layer={layer} getSeatColor={getSeatColor} />
          )}
          {mySeat && <MySeatLabel seat={mySeat} seatRadius={seatRadius} layer={layer} />}
        </>
      )}
    />
  );
}
