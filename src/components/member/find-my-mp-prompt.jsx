import { useRouter } from 'expo-router';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';

// The non-breaking space keeps "MP" from wrapping alone.
const TITLE = 'Enter your postcode to find your\u00a0MP';

/** The row that stands in for "my MP" until a constituency is set. */
export function FindMyMpPrompt({ subtitle }) {
  const router = useRouter();
  return (
    <ListRow
      leading={<IconTile name="map-pin" />}
      title={TITLE}
      subtitle={subtitle}
      onPress={() => router.navigate('/find-my-mp')}
    />
  );
}
