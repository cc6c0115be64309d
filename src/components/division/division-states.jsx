import { View } from 'react-native';
import { Panel, RowGroup } from '@/components/ui/panel';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/skeleton';
import { StateView } from '@/components/ui/state-view';

const SKELETON_ROW_COUNT = 5;

export const DIVISION_NOT_FOUND = {
  title: 'Division not found',
  message: 'Parliament has no record of this vote. The link may be mistyped.',
};

/** The screen for a route whose House or id is invalid. */
export function DivisionNotFoundScreen() {
  return (
    <Screen title="Division">
      <ScrollBody>
        <StateView icon="help-circle" {...DIVISION_NOT_FOUND} />
      </ScrollBody>
    </Screen>
  );
}

export function DivisionSkeleton() {
  return (
    <View className="gap-2.5">
      <View className="gap-2 py-0.5">
        <SkeletonBlock className="h-4 w-4/5" />
        <SkeletonBlock className="h-3 w-3/5" />
      </View>
      <Panel className="gap-4 p-2 pt-4">
        <View className="mx-2 aspect-[2] rounded-t-full bg-dimmed" />
        <View className="flex-row gap-2">
          <View className="aspect-square flex-1 rounded-control bg-background" />
          <View className="aspect-square flex-1 rounded-control bg-background" />
        </View>
        <SkeletonBlock className="mx-2 mb-4 mt-2.5 h-3" />
      </Panel>
      <SkeletonRows rowCount={3} />
    </View>
  );
}

export function DivisionRowsSkeleton() {
  return (
    <View>
      <SkeletonBlock className="mx-1 mb-3 mt-5 h-3 w-2/5" />
      <RowGroup>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <View key={index} className="gap-3 px-3.5 py-4">
            <SkeletonBlock className="h-2.5 w-1/2" />
            <SkeletonBlock className="h-3.5 w-4/5" />
            <SkeletonBlock className="h-2" />
            <SkeletonBlock className="h-3 w-2/5" />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}
