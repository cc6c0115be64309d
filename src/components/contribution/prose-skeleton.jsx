import { View } from 'react-native';
import { Panel } from '@/components/ui/panel';
import { SkeletonBlock } from '@/components/ui/skeleton';

const LINE_WIDTHS = ['w-full', 'w-11/12', 'w-full', 'w-3/5', 'w-full', 'w-10/12', 'w-full', 'w-2/5'];

/** The placeholder of a title, a member row and paragraphs of text. */
export function ProseSkeleton() {
  return (
    <View className="gap-2.5">
      <SkeletonBlock className="mt-1 h-5 w-4/5" />
      <SkeletonBlock className="h-3.5 w-1/2" />
      <Panel className="flex-row items-center gap-3 px-3.5 py-3">
        <View className="h-10 w-10 rounded-full bg-dimmed" />
        <SkeletonBlock className="h-3.5 w-2/5" />
      </Panel>
      <Panel className="gap-2.5 p-4">
        {LINE_WIDTHS.map((width, index) => (
          <SkeletonBlock key={index} className={`h-3 ${width}`} />
        ))}
      </Panel>
    </View>
  );
}
