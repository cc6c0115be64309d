import { View } from 'react-native';
import { Panel } from './panel';
import { SkeletonBlock, SkeletonRows } from './skeleton';

/** The placeholder of a screen that has a hero panel above its rows. */
export function HeroSkeleton() {
  return (
    <View className="gap-2.5">
      <Panel className="gap-3 p-4">
        <SkeletonBlock className="h-3 w-1/3" />
        <SkeletonBlock className="h-5 w-11/12" />
        <SkeletonBlock className="h-5 w-3/5" />
        <SkeletonBlock className="my-2 h-1.5 w-full" />
        <SkeletonBlock className="h-20 w-full" />
      </Panel>
      <SkeletonRows rowCount={4} />
    </View>
  );
}
