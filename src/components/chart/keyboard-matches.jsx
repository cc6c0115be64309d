import { Keyboard, ScrollView } from 'react-native';
import { ColorDot } from '@/components/ui/color-dot';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsKeyboardVisible } from '@/hooks/use-keyboard';
import { useTheme } from '@/hooks/use-theme';

const MAX_MATCH_COUNT = 8;

/** The first matches, in a strip above the keyboard, which covers the full list below a chart. */
export function KeyboardMatches({ matches, onSelect }) {
  const { getPartyColor } = useTheme();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (!isKeyboardVisible || !matches?.length) return null;

  return (
    <ScrollView
      horizontal
      testID="keyboard-matches"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      className="shrink-0 grow-0 border-t border-border bg-panel"
      contentContainerClassName="gap-2 px-4 py-1.5"
    >
      {matches.slice(0, MAX_MATCH_COUNT).map((seat) => (
        <Touchable
          key={`${seat.x},${seat.y}`}
          className="flex-row items-center gap-2 rounded-full bg-background px-3.5"
          onPress={() => {
            Keyboard.dismiss();
            onSelect(seat);
          }}
        >
          <ColorDot color={getPartyColor(seat.party)} />
          <Text variant="captionStrong">{seat.title}</Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}
