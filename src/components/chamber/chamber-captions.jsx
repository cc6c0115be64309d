import { ChartLabel } from '@/components/chart/chart-label';
import { HOUSES } from '@/constants/houses';
import { useTheme } from '@/hooks/use-theme';
import { formatCount } from '@/lib/format';
import { isSpeaker } from '@/lib/member';
import { HEMICYCLE_CENTER, HEMICYCLE_WIDTH } from '@/lib/seat-layout';
import { transformPoint } from '@/lib/zoom';

// Positions and sizes are in chart units, so the captions zoom with the seats.
const CAPTION_WIDTH = 3_000;
const CAPTION_FONT_SIZE = 352;
const COUNT_FONT_SIZE = 790;
const COUNT_Y = HEMICYCLE_CENTER.y - 1_020;
const COUNT_CAPTION_Y = HEMICYCLE_CENTER.y - 460;
const BENCH_CAPTION_Y = HEMICYCLE_CENTER.y + 560;
const BENCH_CAPTION_INSET = 1_600;

/** The count at the center, and the names of the two sides and the Chair. matchCount is null without a search. */
export function ChamberCaptions({ chamber: { house, seats, partyCounts }, matchCount, transform }) {
  const { colors } = useTheme();
  const occupiedBlocks = partyCounts.filter(({ party }) => party);
  const totalCaption = house === 'commons' ? 'seats' : 'members';

  const captions = [
    {
      text: matchCount === null ? totalCaption : `of ${formatCount(seats.length)}`,
      x: HEMICYCLE_CENTER.x,
      y: COUNT_CAPTION_Y,
    },
  ];
  if (occupiedBlocks.some(isSpeaker))
    captions.push({ text: HOUSES[house].speakerTitle, x: HEMICYCLE_CENTER.x, y: BENCH_CAPTION_Y });
  if (occupiedBlocks.some(({ party }) => party.isGovernment)) {
    captions.push(
      { text: 'Government', x: BENCH_CAPTION_INSET, y: BENCH_CAPTION_Y },
      { text: 'Opposition', x: HEMICYCLE_WIDTH - BENCH_CAPTION_INSET, y: BENCH_CAPTION_Y },
    );
  }

  const width = CAPTION_WIDTH * transform.scale;
  return (
    <>
      <ChartLabel
        testID="seat-count"
        {...transformPoint(transform, { x: HEMICYCLE_CENTER.x, y: COUNT_Y })}
        width={width}
        fontSize={COUNT_FONT_SIZE * transform.scale}
        family="heading"
        color={colors.foreground}
      >
        {formatCount(matchCount ?? seats.length)}
      </ChartLabel>
      {captions.map((caption) => (
        <ChartLabel
          key={`${caption.x},${caption.y}`}
          {...transformPoint(transform, caption)}
          width={width}
          fontSize={CAPTION_FONT_SIZE * transform.scale}
          family="regular"
          color={colors.secondary}
        >
          {caption.text}
        </ChartLabel>
      ))}
    </>
  );
}
