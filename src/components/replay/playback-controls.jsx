import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { HOUSES } from '@/constants/houses';
import { useTheme } from '@/hooks/use-theme';
import { Scrubber } from './scrubber';

const HOUSE_CLASSES = { commons: 'border-commons bg-commons', lords: 'border-lords bg-lords' };

function getMainAction({ isPlaying, hasEnded, play, pause }) {
  if (isPlaying) return { icon: 'pause', label: 'Pause', onPress: pause };
  return hasEnded
    ? { icon: 'rotate-ccw', label: 'Replay', onPress: play }
    : { icon: 'play', label: 'Play', onPress: play };
}

/** `playback` is the result of usePlayback. */
export function PlaybackControls({ playback, house }) {
  const { colors } = useTheme();
  const { linkTone } = HOUSES[house];
  const isFast = playback.speed === 2;
  return (
    <View className="flex-row items-center gap-1.5 p-2">
      <IconButton
        {...getMainAction(playback)}
        size={19}
        tone="onHero"
        className={`rounded-full ${HOUSE_CLASSES[house]}`}
      />
      <Scrubber playback={playback} color={colors[linkTone]} />
      <Touchable
        role="switch"
        aria-label="Double speed"
        aria-checked={isFast}
        className="justify-center"
        onPress={playback.toggleSpeed}
      >
        <View
          className={`rounded-full border px-3.5 py-2 ${isFast ? HOUSE_CLASSES[house] : 'border-border'}`}
        >
          <Text variant="captionStrong" tone={isFast ? 'onHero' : linkTone}>
            2×
          </Text>
        </View>
      </Touchable>
    </View>
  );
}
