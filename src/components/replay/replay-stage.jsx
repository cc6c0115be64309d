import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { AnimatedText } from '@/components/ui/animated-text';
import { FixedText } from '@/components/ui/fixed-text';
import { Text } from '@/components/ui/text';
import { HOUSES } from '@/constants/houses';
import { FONT_FAMILIES, TEXT_SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { getResultLabel } from '@/lib/division';
import { formatMargin, formatTally } from '@/lib/division-notes';
import { joinDetails } from '@/lib/format';
import { computeTally } from '@/lib/replay-frame';
import { LOBBY, SIDES, STAGE } from '@/lib/replay-layout';
import { DotDrawing, SeatDrawing } from './replay-drawing';

// These views take the proportions of the drawing, so they align with it at any width with no measurement.
const DRAWING_STYLE = { aspectRatio: STAGE.width / STAGE.height };
const CHAMBER_STYLE = { aspectRatio: STAGE.width / (LOBBY.y - STAGE.y) };
const LOBBY_STYLE = { width: `${(100 * LOBBY.width) / STAGE.width}%` };
const STACK_STYLE = { aspectRatio: LOBBY.width / LOBBY.height };

const TALLY_STYLE = {
  width: 56,
  height: TEXT_SIZES.display.lineHeight,
  fontFamily: FONT_FAMILIES.heading,
  fontSize: TEXT_SIZES.display.fontSize,
  fontVariant: ['tabular-nums'],
  textAlign: 'right',
};

function Lobby({ side, label, lobby, progress }) {
  const { colors } = useTheme();
  const tallyText = useDerivedValue(() => String(computeTally(lobby, progress.get())));
  return (
    <View className="rounded-control bg-background" style={LOBBY_STYLE}>
      <View className="items-start px-2 pt-1" style={STACK_STYLE}>
        {lobby.hasTellerDots && (
          <FixedText fontSize={TEXT_SIZES.footnote.fontSize} family="regular" color={colors.secondary}>
            Tellers
          </FixedText>
        )}
      </View>
      <View className="grow flex-row items-center justify-between px-2 pb-1">
        <Text variant="captionStrong" tone={side} maxFontSizeMultiplier={1.4} className="shrink">
          {label}
        </Text>
        <AnimatedText
          testID={`${side}-tally`}
          text={tallyText}
          style={[TALLY_STYLE, { color: colors.foreground }]}
        />
      </View>
    </View>
  );
}

/** The chamber above the two lobbies. Screen readers get the result from its label, whatever `progress` is. */
export function ReplayStage({ division, layout, progress, myMpId }) {
  const { ayeLabel, noLabel } = HOUSES[division.house];
  const outcome = joinDetails(formatTally(division), getResultLabel(division), formatMargin(division));
  return (
    <View accessible role="img" aria-label={`Replay of the vote: ${outcome}`}>
      <View style={CHAMBER_STYLE} />
      <View className="flex-row justify-evenly">
        {SIDES.map((side) => (
          <Lobby
            key={side}
            side={side}
            label={side === 'aye' ? ayeLabel : noLabel}
            lobby={layout.lobbies[side]}
            progress={progress}
          />
        ))}
      </View>
      <View className="absolute inset-x-0 top-0" style={DRAWING_STYLE}>
        <SeatDrawing layout={layout} />
      </View>
      <View className="absolute inset-x-0 top-0" style={DRAWING_STYLE}>
        <DotDrawing layout={layout} progress={progress} myMpId={myMpId} />
      </View>
    </View>
  );
}
