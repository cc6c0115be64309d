import { View } from 'react-native';
import { FixedText } from '@/components/ui/fixed-text';
import { useTheme } from '@/hooks/use-theme';

export const MARKER_LABEL_HEIGHT = 26;

// An upper estimate of the pill's width, which lets it be positioned without a layout pass.
const CHARACTER_WIDTH = 7.2;
const PADDING_WIDTH = 24;

/** The dark pill that names the ringed seat. It is centered on x, as far as `viewport` allows, and starts at `top`. */
export function MarkerLabel({ text, x, top, viewport }) {
  const { colors } = useTheme();
  const width = Math.min(viewport.width, text.length * CHARACTER_WIDTH + PADDING_WIDTH);
  const left = Math.min(viewport.width - width, Math.max(0, x - width / 2));

  return (
    <View className="absolute items-center" style={{ top, left, width }}>
      <View
        className="max-w-full justify-center rounded-full bg-foreground px-2.5"
        style={{ height: MARKER_LABEL_HEIGHT }}
      >
        <FixedText fontSize={12} color={colors.panel}>
          {text}
        </FixedText>
      </View>
    </View>
  );
}
