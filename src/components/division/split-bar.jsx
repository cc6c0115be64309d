import { View } from 'react-native';

/** A decorative bar divided in the ratio of ayeCount to noCount. The figures must also appear as text. */
export function SplitBar({ ayeCount, noCount }) {
  return (
    <View aria-hidden className="h-2 flex-row gap-[3px]">
      {ayeCount > 0 && <View className="min-w-2 rounded-full bg-aye" style={{ flex: ayeCount }} />}
      {noCount > 0 && <View className="min-w-2 rounded-full bg-no" style={{ flex: noCount }} />}
    </View>
  );
}
