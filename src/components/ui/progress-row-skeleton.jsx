import { View } from 'react-native';
import { RowGroup } from './panel';
import { SkeletonBlock } from './skeleton';

const TITLE_WIDTHS = ['w-4/5', 'w-3/5', 'w-11/12', 'w-2/3', 'w-4/5', 'w-1/2'];

/** The placeholder of list rows that have a title, a progress bar and a caption. */
export function ProgressRowSkeleton() {
  return (
    <RowGroup>
      {TITLE_WIDTHS.map((width, index) => (
        <View key={index} className="gap-3 px-3.5 py-[18px]">
          <SkeletonBlock className={`h-3.5 ${width}`} />
          <SkeletonBlock className="h-1.5 w-full" />
          <SkeletonBlock className="h-3 w-2/5" />
        </View>
      ))}
    </RowGroup>
  );
}
