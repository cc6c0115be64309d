import { View } from 'react-native';
import { Panel } from '@/components/ui/panel';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/skeleton';

export function ProfileSkeleton() {
  return (
    <View className="gap-2.5">
      <Panel className="flex-row items-center gap-3 p-3.5 pt-5">
        <View className="h-[76px] w-[76px] rounded-full bg-dimmed" />
        <View className="flex-1 gap-2.5">
          <SkeletonBlock className="h-5 w-3/5" />
          <SkeletonBlock className="h-3 w-4/5" />
        </View>
      </Panel>
      <SkeletonBlock className="h-9" />
      <SkeletonRows />
    </View>
  );
}
