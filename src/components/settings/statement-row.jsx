import { View } from 'react-native';
import { Text } from '@/components/ui/text';

/** A title and a paragraph. Unlike ListRow, it aligns `leading` with the first line. */
export function StatementRow({ leading, title, text, ...props }) {
  return (
    <View accessible className="flex-row gap-3 p-3.5" {...props}>
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" tone="secondary">
          {text}
        </Text>
      </View>
    </View>
  );
}
