import { View } from 'react-native';
import { FindMyMpPrompt } from '@/components/member/find-my-mp-prompt';
import { MyMpRow } from '@/components/member/my-mp-row';
import { useChartWidth } from '@/components/chart/use-chart-width';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { useMyConstituency, useRoster } from '@/hooks/use-roster';
import { useZoom } from '@/hooks/use-zoom';
import { computeChamberFrame } from '@/lib/chamber';
import { ChamberChart } from './chamber-chart';

const SHOW_SEAT_SCALE = 5;

/** The chart and, in the Commons, my MP's card. `onShowSeat` runs when "Show seat" starts to zoom. */
export function ChamberHeader({ chamber, matches, onSelectSeat, onShowSeat }) {
  const { isDissolved } = useRoster();
  const myConstituency = useMyConstituency();
  const zoom = useZoom(computeChamberFrame(useChartWidth()));
  const isCommons = chamber.house === 'commons';
  const mySeat = chamber.seats.find(({ constituencyId }) => constituencyId === myConstituency?.id) ?? null;

  function showSeat() {
    onShowSeat();
    zoom.zoomToPoint(mySeat, SHOW_SEAT_SCALE);
  }

  return (
    <View className="gap-2.5">
      {isCommons && isDissolved && (
        <Banner message="Parliament is dissolved. Every seat is vacant until the general election." />
      )}
      <Panel>
        <ChamberChart
          chamber={chamber}
          zoom={zoom}
          matches={matches}
          mySeat={mySeat}
          onSelectSeat={onSelectSeat}
        />
        {!matches && (
          <Text variant="footnote" tone="secondary" className="px-3 py-2 text-center">
            Pinch to zoom · tap or hold a seat
          </Text>
        )}
      </Panel>
      {isCommons && !matches && (
        <Panel>
          {mySeat ? (
            <MyMpRow
              constituency={myConstituency}
              action={<Button variant="pill" icon="crosshair" label="Show seat" onPress={showSeat} />}
            />
          ) : (
            <FindMyMpPrompt />
          )}
        </Panel>
      )}
    </View>
  );
}
