import { useRouter } from 'expo-router';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { getDigestItemPath } from '@/lib/digest-item';

const ICONS_BY_KIND = { bill: 'file-text', petition: 'edit-3' };

export function DigestItemRow({ item }) {
  const router = useRouter();
  return (
    <ListRow
      leading={<IconTile name={ICONS_BY_KIND[item.kind]} />}
      title={item.headline}
      subtitle={item.body}
      onPress={() => router.navigate(getDigestItemPath(item))}
    />
  );
}
