import { View } from 'react-native';
import { RowGroup } from './panel';

/** One placeholder shape; `className` gives its size. */
export function SkeletonBlock({ className }) {
  return <View className={`rounded-md bg-dimmed ${className}`} />;
}

export function SkeletonRows({ rowCount = 6 }) {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="gap-2.5 px-3.5 py-4">
          <SkeletonBlock className={index % 2 === 0 ? 'h-3.5 w-4/5' : 'h-3.5 w-3/5'} />
          <SkeletonBlock className="h-3 w-2/5" />
        </View>
      ))}
    </RowGroup>
  );
}
