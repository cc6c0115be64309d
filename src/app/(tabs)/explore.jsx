import { useRouter } from 'expo-router';
import { View } from 'react-native';
import { MapHero } from '@/components/map/map-hero';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/panel';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Text } from '@/components/ui/text';

const ENTRIES = [
  {
    path: '/divisions',
    icon: 'check-square',
    title: 'Recent divisions',
    subtitle: 'Watch how each vote split',
  },
  { path: '/bills', icon: 'file-text', title: 'Bills', subtitle: 'What is becoming law, stage by stage' },
  { path: '/petitions', icon: 'edit-3', title: 'Petitions', subtitle: 'What the public is asking for' },
  {
    path: '/debates',
    icon: 'message-square',
    title: 'Debate search',
    subtitle: 'Find who said what in Hansard',
  },
];

export default function ExploreScreen() {
  const router = useRouter();
  return (
    <Screen isTab title="Explore">
      <ScrollBody>
        <MapHero />
        <RowGroup className="mt-2.5">
          {ENTRIES.map(({ path, icon, title, subtitle }) => (
            <ListRow
              key={path}
              leading={<IconTile name={icon} />}
              title={title}
              subtitle={subtitle}
              onPress={() => router.navigate(path)}
            />
          ))}
        </RowGroup>
        <View className="items-start pt-4">
          <Text variant="caption" tone="secondary" className="px-1">
            Independent of, and not endorsed by, the UK Parliament.
          </Text>
          <Button
            variant="link"
            label="Sources"
            className="-mt-2"
            onPress={() => router.navigate('/about')}
          />
        </View>
      </ScrollBody>
    </Screen>
  );
}
