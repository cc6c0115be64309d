import { View } from 'react-native';
import { Text } from '@/components/ui/text';

/** The green panel that opens Privacy and About. */
export function NoticeHero({ overline, title, message }) {
  return (
    <View className="gap-1.5 rounded-panel bg-commons p-4">
      <Text variant="overline" tone="accent">
        {overline}
      </Text>
      <Text role="heading" variant="title" tone="onHero">
        {title}
      </Text>
      <Text tone="onHeroSecondary">{message}</Text>
    </View>
  );
}
