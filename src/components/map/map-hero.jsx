import { useRouter } from 'expo-router';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { ShapePaths } from '@/components/chart/shape-paths';
import { useChartWidth } from '@/components/chart/use-chart-width';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useHexLayout } from '@/hooks/use-hex-layout';
import { useTheme } from '@/hooks/use-theme';
import { HEX_OUTLINE } from '@/lib/hex-map';
import { getPartyColor } from '@/lib/party-color';
import { HexRing } from './hex-ring';

const THUMBNAIL_WIDTH_FRACTION = 0.36;
const RING_WIDTH = 1.2;

// The hero is dark in both themes.
const getCellColor = ({ party }) => getPartyColor(party, 'dark');

export function MapHero() {
  const router = useRouter();
  const { colors } = useTheme();
  const { layout, myCell } = useHexLayout();
  const scale = (useChartWidth() * THUMBNAIL_WIDTH_FRACTION) / layout.width;

  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-2 gap-y-4 rounded-panel bg-commons p-4">
      <View className="grow items-start justify-between gap-5 self-stretch">
        <View className="gap-1">
          <Text variant="overline" tone="accent">
            {layout.cells.length} seats
          </Text>
          <Text role="heading" variant="title" tone="onHero">
            Constituency{'\n'}map
          </Text>
        </View>
        <Button variant="accent" label="Open the map" onPress={() => router.navigate('/map')} />
      </View>
      <Svg
        aria-hidden
        width={layout.width * scale}
        height={layout.height * scale}
        viewBox={`0 0 ${layout.width} ${layout.height}`}
      >
        <ShapePaths points={layout.cells} outline={HEX_OUTLINE} getColor={getCellColor} />
        {myCell && (
          <HexRing
            cell={myCell}
            strokeWidth={RING_WIDTH / scale}
            color={colors.onHero}
            haloColor={colors.commons}
          />
        )}
      </Svg>
    </View>
  );
}
