import { View } from 'react-native';
import { Icon } from './icon';

/** The tinted square that leads a list row. */
export function IconTile({ name, tone = 'link' }) {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-xl bg-background">
      <Icon name={name} size={18} tone={tone} />
    </View>
  );
}
