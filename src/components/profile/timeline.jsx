import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const ICONS_BY_KIND = {
  seat: 'map-pin',
  lords: 'award',
  party: 'flag',
  government: 'briefcase',
  opposition: 'briefcase',
  post: 'briefcase',
  committee: 'users',
};
const CURRENT_MARKER_CLASSES = { commons: 'bg-commons', lords: 'bg-lords' };

/** Entries from buildTimeline, joined by a vertical line. */
export function Timeline({ entries, house }) {
  return (
    <View className="px-3.5 pt-3.5">
      {entries.map(({ kind, title, detail, period, isCurrent }, index) => (
        <View key={index} accessible className="flex-row gap-3">
          <View className="items-center">
            <View
              className={`h-8 w-8 items-center justify-center rounded-full ${isCurrent ? CURRENT_MARKER_CLASSES[house] : 'bg-dimmed'}`}
            >
              <Icon name={ICONS_BY_KIND[kind]} size={15} tone={isCurrent ? 'onHero' : 'secondary'} />
            </View>
            {index < entries.length - 1 && <View className="w-0.5 flex-1 bg-border" />}
          </View>
          <View className="flex-1 gap-0.5 pb-4 pt-1">
            <Text variant="bodyStrong">{title}</Text>
            {detail !== '' && <Text variant="caption">{detail}</Text>}
            <Text variant="caption" tone="secondary">
              {period}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
