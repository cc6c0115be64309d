import { View } from 'react-native';
import { Text } from './text';

/** A figure and its label. Put tiles in a wrapping row; `isOnHero` is for a House-colored panel. */
export function StatTile({ value, label, isOnHero = false }) {
  return (
    <View
      accessible
      aria-label={`${value} ${label}`}
      className={`shrink grow rounded-xl px-2.5 py-2 ${isOnHero ? 'bg-heroTile' : 'bg-background'}`}
    >
      <Text variant="title" tone={isOnHero ? 'onHero' : 'foreground'} isTabular>
        {value}
      </Text>
      <Text variant="footnote" tone={isOnHero ? 'onHeroSecondary' : 'secondary'}>
        {label}
      </Text>
    </View>
  );
}
